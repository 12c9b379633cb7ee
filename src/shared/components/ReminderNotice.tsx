import type { ReactElement } from 'react'
import { useAppStore, useServices } from '../providers/AppContext'
import { Notice } from './Notice'

/** Explains why a needed reminder is not scheduled. */
export function ReminderNotice(): ReactElement | null {
  const { adapters } = useServices()
  const { status, syncReminders } = useAppStore('reminder', (state) => state)
  const showToast = useAppStore('toast', (state) => state.showToast)

  function openSystemSettings(): void {
    adapters.notifications.openSystemSettings().catch(() => showToast("Couldn't open settings"))
  }

  if (status === 'ok') return null
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Couldn't set your reminders"
        action={{ label: 'Try again', onPress: syncReminders }}
      />
    )
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Tracking still works, but Offboard can't remind you."
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    />
  )
}
