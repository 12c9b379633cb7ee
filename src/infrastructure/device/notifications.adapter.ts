import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { NotificationTrigger } from '@/core/domain/reminder/reminder.types'
import type { NotificationsPort, PermissionStatus } from '@/core/ports/notifications.port'

const CHANNEL_ID = 'reminders'
/** iOS truncates a trigger date to whole seconds, and rejects it unless it is in the future. */
const MIN_TRIGGER_DELAY_MS = 1000

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}

/** Idempotent: Android keeps the user's settings for a channel that exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Follow-ups and your weekly summary',
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID)
  return channel?.importance === Notifications.AndroidImportance.NONE
}

async function resolvePermissionStatus(
  permissions: Notifications.NotificationPermissionsStatus
): Promise<PermissionStatus> {
  // A provisional authorization delivers notifications, but its `status` is `undetermined`.
  if (permissions.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted'
  if (permissions.status === 'granted') {
    return (await isAndroidChannelBlocked()) ? 'denied' : 'granted'
  }
  // Android 13+ reports the status `denied` before its first prompt.
  return permissions.canAskAgain ? 'undetermined' : 'denied'
}

function createTriggerInput(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes
  return trigger.type === 'date'
    ? { ...trigger, type: DATE, channelId: CHANNEL_ID }
    : { ...trigger, type: WEEKLY, channelId: CHANNEL_ID }
}

function isTriggerExpired(trigger: NotificationTrigger): boolean {
  return trigger.type === 'date' && trigger.date.getTime() - Date.now() <= MIN_TRIGGER_DELAY_MS
}

export function createNotificationsAdapter(): NotificationsPort {
  let mayHaveStaleRequests = Platform.OS === 'android'
  let lastTapKey: string | undefined

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })

  return {
    async getPermissionStatus() {
      return resolvePermissionStatus(await Notifications.getPermissionsAsync())
    },

    async requestPermission() {
      // Android 13+ shows the prompt only when a channel exists.
      await createAndroidChannel()
      const permissions = await Notifications.requestPermissionsAsync()
      return (await resolvePermissionStatus(permissions)) === 'granted' ? 'granted' : 'denied'
    },

    openSystemSettings: () => Linking.openSettings(),

    async getScheduledIds() {
      // An Android force stop cancels the alarms, but expo-notifications still lists their
      // requests. Requests from an earlier launch are dropped so that the caller reschedules them.
      if (mayHaveStaleRequests) {
        await Notifications.cancelAllScheduledNotificationsAsync()
        mayHaveStaleRequests = false
      }
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return requests.map(({ identifier }) => identifier)
    },

    async scheduleNotification({ id, title, body, companyId, trigger }) {
      await createAndroidChannel()
      if (isTriggerExpired(trigger)) return
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores `data` as a property list, which has no null value.
        content: { title, body, sound: true, data: companyId === null ? {} : { companyId } },
        trigger: createTriggerInput(trigger),
      })
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse()
        // A cold-start tap can arrive both as the last response and as an event. The key includes
        // `date` because a weekly notification keeps its identifier.
        const tapKey = `${notification.request.identifier}:${notification.date}`
        if (tapKey === lastTapKey) return
        lastTapKey = tapKey
        const companyId = notification.request.content.data?.companyId
        listener(typeof companyId === 'string' ? companyId : null)
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      const lastResponse = Notifications.getLastNotificationResponse()
      if (lastResponse) handleResponse(lastResponse)
      return () => subscription.remove()
    },
  }
}
