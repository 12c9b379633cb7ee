import { fireEvent, screen } from 'expo-router/testing-library'
import { advanceTime } from './render-app'
import { pressControl, typeText } from './user-actions'

/** Picks `isoDate` (`YYYY-MM-DD`) in the date row named `rowLabel`. */
export async function pickDate(rowLabel: string, isoDate: string) {
  await pressControl(new RegExp(`^${rowLabel}:`))
  await typeText('Date', isoDate)
}

export async function setSwitch(label: string, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await advanceTime()
}

export async function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur')
  await advanceTime()
}

export async function sendLetter() {
  await pressControl('Send by email')
  await pressControl('Yes, I sent it')
}

/** The accessibility labels of the mounted checklist rows, in tree order. */
export function getChecklistRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (To Do|Requested|Deleted)/ })
    .map((row) => row.props.accessibilityLabel)
}
