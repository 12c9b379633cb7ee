import { TextInput } from 'react-native'
import { parseLocalDate } from '@/core/domain/date/date.calendar'
import type { DatePickerProps } from '@/shared/providers/date-picker.types'

/** Selects the `YYYY-MM-DD` date that a test types. */
export function FakeDatePicker({ onSelect, onClose }: DatePickerProps) {
  function selectDate(isoDate: string) {
    onSelect(parseLocalDate(isoDate))
    onClose()
  }
  return <TextInput aria-label="Date" onChangeText={selectDate} />
}
