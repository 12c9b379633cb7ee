import { useState, type ReactElement } from 'react'
import { formatShortDate } from '@/core/domain/date/date.format'
import { Chip } from '@/shared/components/Chip'
import { FieldRow } from '@/shared/components/FieldRow'
import type { IconName } from '@/shared/components/Icon'
import { useAppStore, useServices } from '@/shared/providers/AppContext'

interface Props {
  icon: IconName
  label: string
  date: Date | null
  minimumDate?: Date
  onSelect: (date: Date) => void
}

export function DateRow({ icon, label, date, minimumDate, onSelect }: Props): ReactElement {
  const { DatePicker } = useServices()
  const today = useAppStore('clock', (state) => state.today)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const shownDate = date ?? today
  const initialDate = minimumDate && shownDate < minimumDate ? minimumDate : shownDate
  const dateText = date ? formatShortDate(date) : 'Pick a date'
  return (
    <FieldRow icon={icon} label={label}>
      <Chip
        label={dateText}
        accessibilityLabel={`${label}: ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
      />

      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={initialDate}
          minimumDate={minimumDate}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldRow>
  )
}
