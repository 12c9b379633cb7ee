import type { ComponentType } from 'react'

export interface DatePickerProps {
  title: string
  initialDate: Date
  minimumDate?: Date
  /** Called when the user confirms a date, before `onClose`. */
  onSelect: (date: Date) => void
  /** Called after a selection and on cancel. The caller then unmounts the picker. */
  onClose: () => void
}

/** A modal date picker that opens when it mounts. */
export type DatePickerComponent = ComponentType<DatePickerProps>
