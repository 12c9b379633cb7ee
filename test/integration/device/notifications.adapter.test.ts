import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { PlannedNotification } from '@/core/domain/reminder/reminder.types'
import type { NotificationsPort } from '@/core/ports/notifications.port'
import { createNotificationsAdapter } from '@/infrastructure/device/notifications.adapter'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const NOW_MS = Date.parse('2027-03-01T10:00:00.000Z')
const FOLLOW_UP: PlannedNotification = {
  id: 'follow-up',
  title: 'Title',
  body: 'Body',
  companyId: 'spotify',
  trigger: { type: 'date', date: new Date('2027-03-15T10:00:00.000Z') },
}
const SUMMARY: PlannedNotification = {
  ...FOLLOW_UP,
  id: 'summary',
  companyId: null,
  trigger: { type: 'weekly', weekday: 1, hour: 11, minute: 0 },
}

const expoMock = jest.mocked(Notifications)
let notifications: NotificationsPort

function mockPermissions(fields: {
  status: string
  canAskAgain: boolean
  ios?: { status: number }
}): void {
  const permissions = fields as Notifications.NotificationPermissionsStatus
  expoMock.getPermissionsAsync.mockResolvedValue(permissions)
  expoMock.requestPermissionsAsync.mockResolvedValue(permissions)
}

function mockScheduledRequests(): void {
  let requests: Notifications.NotificationRequest[] = []
  expoMock.getAllScheduledNotificationsAsync.mockImplementation(async () => requests)
  expoMock.scheduleNotificationAsync.mockImplementation(async ({ identifier = '' }) => {
    requests.push({ identifier } as Notifications.NotificationRequest)
    return identifier
  })
  expoMock.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    requests = []
  })
}

function createResponse(
  data: Record<string, unknown>,
  date = NOW_MS
): Notifications.NotificationResponse {
  const notification = { date, request: { identifier: 'reminder', content: { data } } }
  return { notification } as Notifications.NotificationResponse
}

function emitResponse(response: Notifications.NotificationResponse): void {
  const [responseListener] = expoMock.addNotificationResponseReceivedListener.mock.lastCall!
  responseListener(response)
}

beforeEach(() => {
  jest.resetAllMocks()
  jest.useFakeTimers({ now: NOW_MS })
  mockPermissions({ status: 'granted', canAskAgain: true })
  mockScheduledRequests()
  notifications = createNotificationsAdapter()
})

afterEach(() => {
  jest.useRealTimers()
})

describe('permission', () => {
  test.each([
    { status: 'granted', canAskAgain: true, expectedStatus: 'granted' },
    { status: 'undetermined', canAskAgain: true, expectedStatus: 'undetermined' },
    { status: 'denied', canAskAgain: true, expectedStatus: 'undetermined' },
    { status: 'denied', canAskAgain: false, expectedStatus: 'denied' },
  ])(
    'maps status=$status, canAskAgain=$canAskAgain to $expectedStatus',
    async ({ expectedStatus, ...permissions }) => {
      mockPermissions(permissions)
      expect(await notifications.getPermissionStatus()).toBe(expectedStatus)
    }
  )

  test('treats a provisional iOS authorization as granted', async () => {
    const ios = { status: Notifications.IosAuthorizationStatus.PROVISIONAL }
    mockPermissions({ status: 'undetermined', canAskAgain: true, ios })
    expect(await notifications.getPermissionStatus()).toBe('granted')
  })

  test('reads the status without a prompt', async () => {
    await notifications.getPermissionStatus()
    expect(expoMock.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  test('reports an accepted prompt as granted', async () => {
    expect(await notifications.requestPermission()).toBe('granted')
  })

  test('reports a refused prompt as denied even when canAskAgain is true', async () => {
    mockPermissions({ status: 'denied', canAskAgain: true })
    expect(await notifications.requestPermission()).toBe('denied')
  })

  test('opens the system settings', async () => {
    const openSettingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    await notifications.openSystemSettings()
    expect(openSettingsSpy).toHaveBeenCalled()
  })
})

describe('scheduling', () => {
  test('schedules a date trigger with its companyId', async () => {
    await notifications.scheduleNotification(FOLLOW_UP)
    expect(expoMock.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'follow-up',
      content: { title: 'Title', body: 'Body', sound: true, data: { companyId: 'spotify' } },
      trigger: { ...FOLLOW_UP.trigger, channelId: 'reminders' },
    })
  })

  test('schedules a weekly trigger without a companyId', async () => {
    await notifications.scheduleNotification(SUMMARY)
    expect(expoMock.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'summary',
      content: { title: 'Title', body: 'Body', sound: true, data: {} },
      trigger: { ...SUMMARY.trigger, channelId: 'reminders' },
    })
  })

  test.each([-60_000, 0, 999])('skips a trigger date %i ms from now', async (delayMs) => {
    const date = new Date(NOW_MS + delayMs)
    await notifications.scheduleNotification({ ...FOLLOW_UP, trigger: { type: 'date', date } })
    expect(expoMock.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  test('lists a notification scheduled since the previous listing', async () => {
    await notifications.getScheduledIds()
    await notifications.scheduleNotification(FOLLOW_UP)
    expect(await notifications.getScheduledIds()).toEqual(['follow-up'])
  })

  test('cancels by id', async () => {
    await notifications.cancelNotification('follow-up')
    expect(expoMock.cancelScheduledNotificationAsync).toHaveBeenCalledWith('follow-up')
  })

  test('shows a notification that arrives in the foreground', async () => {
    const [handler] = expoMock.setNotificationHandler.mock.lastCall!
    const behavior = await handler?.handleNotification(createResponse({}).notification)
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true })
  })
})

describe('taps', () => {
  const listener = jest.fn()
  const response = createResponse({ companyId: 'spotify' })

  test('delivers the companyId of a tapped notification', () => {
    notifications.subscribeToTaps(listener)
    emitResponse(response)
    expect(listener.mock.calls).toEqual([['spotify']])
  })

  test('delivers null for a notification without a companyId', () => {
    notifications.subscribeToTaps(listener)
    emitResponse(createResponse({}))
    expect(listener.mock.calls).toEqual([[null]])
  })

  test('delivers a cold-start tap', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(response)
    notifications.subscribeToTaps(listener)
    expect(listener.mock.calls).toEqual([['spotify']])
  })

  test('delivers a cold-start tap once when it also arrives as an event', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(response)
    notifications.subscribeToTaps(listener)
    emitResponse(response)
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('does not replay a tap to a later subscriber', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(response)
    notifications.subscribeToTaps(jest.fn())
    notifications.subscribeToTaps(listener)
    expect(listener).not.toHaveBeenCalled()
  })

  test('clears the native last response after a tap', () => {
    notifications.subscribeToTaps(listener)
    emitResponse(response)
    expect(expoMock.clearLastNotificationResponse).toHaveBeenCalled()
  })

  test('delivers a tap on each occurrence of a repeating notification', () => {
    notifications.subscribeToTaps(listener)
    emitResponse(createResponse({}, Date.parse('2027-03-07')))
    emitResponse(createResponse({}, Date.parse('2027-03-14')))
    expect(listener).toHaveBeenCalledTimes(2)
  })

  test('removes the native subscription on unsubscribe', () => {
    const subscription = { remove: jest.fn() }
    expoMock.addNotificationResponseReceivedListener.mockReturnValue(subscription)
    const unsubscribe = notifications.subscribeToTaps(listener)
    unsubscribe()
    expect(subscription.remove).toHaveBeenCalled()
  })
})

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('creates the channel before the prompt', async () => {
      await notifications.requestPermission()
      const [channelCallIndex] = expoMock.setNotificationChannelAsync.mock.invocationCallOrder
      const [promptCallIndex] = expoMock.requestPermissionsAsync.mock.invocationCallOrder
      expect(channelCallIndex).toBeLessThan(promptCallIndex!)
    })

    test('creates the channel when scheduling needed no prompt', async () => {
      await notifications.scheduleNotification(FOLLOW_UP)
      expect(expoMock.setNotificationChannelAsync).toHaveBeenCalledWith(
        'reminders',
        expect.objectContaining({ name: 'Reminders' })
      )
    })

    test('treats a blocked channel as denied', async () => {
      expoMock.getNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
      } as Notifications.NotificationChannel)
      expect(await notifications.getPermissionStatus()).toBe('denied')
    })

    test('drops the requests from an earlier launch', async () => {
      await notifications.scheduleNotification(FOLLOW_UP)
      expect(await createNotificationsAdapter().getScheduledIds()).toEqual([])
    })
  })
} else {
  describe('on iOS', () => {
    test('creates no channel', async () => {
      await notifications.requestPermission()
      expect(expoMock.setNotificationChannelAsync).not.toHaveBeenCalled()
    })

    test('lists the requests from an earlier launch', async () => {
      await notifications.scheduleNotification(FOLLOW_UP)
      expect(await createNotificationsAdapter().getScheduledIds()).toEqual(['follow-up'])
    })
  })
}
