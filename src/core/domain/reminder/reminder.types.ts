export type NotificationTrigger =
  | { type: 'date'; date: Date }
  /** `weekday` 1 is Sunday. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number }

export interface PlannedNotification {
  /** Encodes the time and content, so equal ids mean equal notifications. */
  id: string
  title: string
  body: string
  /** The item that a tap opens, or null for the Cleanup tab. */
  companyId: string | null
  trigger: NotificationTrigger
}
