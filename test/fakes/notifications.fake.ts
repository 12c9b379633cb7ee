import type { PlannedNotification } from '@/core/domain/reminder/reminder.types'
import type { NotificationsPort, PermissionStatus } from '@/core/ports/notifications.port'

export class FakeNotifications implements NotificationsPort {
  permission: PermissionStatus = 'granted'
  promptAnswer: 'granted' | 'denied' = 'granted'
  promptCount = 0
  settingsOpenCount = 0
  scheduled = new Map<string, PlannedNotification>()
  private tapListener?: (companyId: string | null) => void
  private undeliveredTaps: (string | null)[] = []

  async getPermissionStatus() {
    return this.permission
  }

  async requestPermission() {
    this.promptCount += 1
    this.permission = this.promptAnswer
    return this.promptAnswer
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1
  }

  async getScheduledIds() {
    return [...this.scheduled.keys()]
  }

  async scheduleNotification(notification: PlannedNotification) {
    this.scheduled.set(notification.id, notification)
  }

  async cancelNotification(id: string) {
    this.scheduled.delete(id)
  }

  subscribeToTaps(listener: (companyId: string | null) => void) {
    this.tapListener = listener
    this.undeliveredTaps.splice(0).forEach((companyId) => listener(companyId))
    return () => {
      this.tapListener = undefined
    }
  }

  /** Before the app renders, this is the tap that launches it. */
  tapNotification(companyId: string | null) {
    if (this.tapListener) this.tapListener(companyId)
    else this.undeliveredTaps.push(companyId)
  }

  /** The trigger dates of the pending follow-ups, without the weekly summary. */
  getFollowUpDates() {
    return [...this.scheduled.values()].flatMap(({ trigger }) =>
      trigger.type === 'date' ? [trigger.date] : []
    )
  }
}
