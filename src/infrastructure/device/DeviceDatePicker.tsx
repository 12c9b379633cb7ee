import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { Button } from '@/shared/components/Button'
import { Sheet } from '@/shared/components/Sheet'
import type { DatePickerComponent, DatePickerProps } from '@/shared/providers/date-picker.types'
import { useTheme } from '@/shared/theme'

/** Opens the system dialog once; the declarative component would reset it on every render. */
function AndroidDatePicker({ initialDate, minimumDate, onSelect, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onSelect(date)
        onClose()
      },
    })
  )
  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])
  return null
}

function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const { mode, colors } = useTheme()
  const [date, setDate] = useState(initialDate)

  function confirmDate(): void {
    onSelect(date)
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        minimumDate={minimumDate}
        themeVariant={mode}
        accentColor={colors.primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  )
}

export const DeviceDatePicker: DatePickerComponent =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker
