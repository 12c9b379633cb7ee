import type { PlannedNotification } from '../domain/reminder/reminder.types'
import type { NotificationsPort } from '../ports/notifications.port'

/** `blocked` means that a needed notification lacks the user's permission. */
export type ReminderStatus = 'ok' | 'blocked' | 'failed'

interface ReconcileOptions {
  /** Called after any permission prompt, since the plan can change while the prompt is open. */
  getPlan: () => PlannedNotification[]
  canPrompt: boolean
}

/** Makes the system's pending notifications equal the plan. Never rejects. */
export async function reconcileNotifications(
  notifications: NotificationsPort,
  { getPlan, canPrompt }: ReconcileOptions
): Promise<ReminderStatus> {
  try {
    let permission = await notifications.getPermissionStatus()
    if (permission === 'undetermined' && canPrompt)
      permission = await notifications.requestPermission()

    const plan = getPlan()
    await applyPlan(notifications, permission === 'granted' ? plan : [])

    // Android reports `undetermined` again after a first refusal.
    const hasFollowUp = plan.some(({ trigger }) => trigger.type === 'date')
    const isBlocked =
      permission === 'denied' ? plan.length > 0 : permission === 'undetermined' && hasFollowUp
    return isBlocked ? 'blocked' : 'ok'
  } catch {
    return 'failed'
  }
}

async function applyPlan(
  notifications: NotificationsPort,
  plan: PlannedNotification[]
): Promise<void> {
  const scheduledIds = new Set(await notifications.getScheduledIds())
  const plannedIds = new Set(plan.map(({ id }) => id))
  for (const id of scheduledIds) {
    if (!plannedIds.has(id)) await notifications.cancelNotification(id)
  }
  for (const notification of plan) {
    if (!scheduledIds.has(notification.id)) await notifications.scheduleNotification(notification)
  }
}
