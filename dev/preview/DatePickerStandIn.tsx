import { useState, type ReactElement } from 'react'
import { parseLocalDate } from '@/core/domain/date/date.calendar'
import { formatIsoDate } from '@/core/domain/date/date.format'
import { Button } from '@/shared/components/Button'
import { Sheet } from '@/shared/components/Sheet'
import type { DatePickerProps } from '@/shared/providers/date-picker.types'
import { hasFault } from './preview.store'

export function DatePickerStandIn({
  title,
  initialDate,
  minimumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const [isoDate, setIsoDate] = useState(formatIsoDate(initialDate))
  const minimumIsoDate = minimumDate && formatIsoDate(minimumDate)
  // The picker is the only component that the entry passes in, so it triggers the error boundary.
  if (hasFault('render-error')) throw new Error('Simulated failure: fault=render-error')

  function confirmDate(): void {
    onSelect(parseLocalDate(isoDate))
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label="Date"
        value={isoDate}
        min={minimumIsoDate}
        max="9999-12-31"
        onChange={(event) => setIsoDate(event.target.value)}
      />
      <Button label="Done" isDisabled={isoDate < (minimumIsoDate ?? '1')} onPress={confirmDate} />
    </Sheet>
  )
}
