import type { ReactElement } from 'react'
import { setReminderDay } from '@/core/domain/cleanup/cleanup.model'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { addDays } from '@/core/domain/date/date.calendar'
import { Section } from '@/shared/components/Section'
import { TextButton } from '@/shared/components/TextButton'
import { useAppStore } from '@/shared/providers/AppContext'
import { DateRow } from './DateRow'

export function ReminderSection({ item }: { item: CleanupItem }): ReactElement {
  const today = useAppStore('clock', (state) => state.today)
  const remindersOn = useAppStore('settings', (state) => state.settings.remindersOn)
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const reminderDate = item.reminderAt === null ? null : new Date(item.reminderAt)
  const upcomingDate = reminderDate && reminderDate >= today ? reminderDate : null

  function selectDay(day: Date | null): void {
    updateItem(item.companyId, (currentItem) => setReminderDay(currentItem, day))
  }

  return (
    <Section
      title="Reminder"
      detail={remindersOn ? undefined : 'Off in Settings'}
      accessory={
        upcomingDate && (
          <TextButton
            icon="close"
            label="Clear"
            accessibilityLabel="Clear reminder"
            onPress={() => selectDay(null)}
          />
        )
      }
    >
      <DateRow
        icon="notifications-outline"
        label="Remind me on"
        date={upcomingDate}
        minimumDate={addDays(today, 1)}
        onSelect={selectDay}
      />
    </Section>
  )
}
