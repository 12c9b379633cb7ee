import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { formatShortDate } from '@/core/domain/date/date.format'
import { Chip } from '@/shared/components/Chip'
import { FieldRow } from '@/shared/components/FieldRow'
import type { IconName } from '@/shared/components/Icon'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

interface Props {
  icon: IconName
  label: string
  date: Date | null
  minimumDate?: Date
  onSelect: (date: Date) => void
  /** A control after the date. */
  children?: ReactNode
}

export function DateRow({
  icon,
  label,
  date,
  minimumDate,
  onSelect,
  children,
}: Props): ReactElement {
  const { DatePicker } = useServices()
  const today = useAppStore('clock', (state) => state.today)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const shownDate = date ?? today
  const initialDate = minimumDate && shownDate < minimumDate ? minimumDate : shownDate
  const dateText = date ? formatShortDate(date) : 'Pick a date'
  return (
    <FieldRow icon={icon} label={label}>
      <View style={layout.tightRow}>
        <Chip
          label={dateText}
          accessibilityLabel={`${label}: ${dateText}`}
          onPress={() => setIsPickerOpen(true)}
        />
        {children}
      </View>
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
