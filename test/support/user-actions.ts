import { fireEvent, screen } from 'expo-router/testing-library'
import { advanceTime } from './render-app'

const SEARCH_DEBOUNCE_MS = 150

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export async function pressTab(title: string) {
  fireEvent.press(screen.getAllByText(title).at(-1))
  await advanceTime()
}

export async function longPressRow(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'longPress')
  await advanceTime()
}

export async function swipeRow(name: RegExp, direction: 'left' | 'right') {
  fireEvent(screen.getByRole('button', { name }), 'swipeableOpen', direction)
  await advanceTime()
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

export async function searchCatalog(query: string) {
  await typeText('Search companies', query)
  await advanceTime(SEARCH_DEBOUNCE_MS)
}
