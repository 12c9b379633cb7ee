import type { PlannedNotification } from '../domain/reminder/reminder.types'

/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface NotificationsPort {
  getPermissionStatus(): Promise<PermissionStatus>
  requestPermission(): Promise<'granted' | 'denied'>
  openSystemSettings(): Promise<void>
  getScheduledIds(): Promise<string[]>
  scheduleNotification(notification: PlannedNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  /**
   * Calls `listener` once per tap, including the tap that launched the app, with the
   * notification's `companyId`. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (companyId: string | null) => void): () => void
}
