import { act, renderRouter, screen } from 'expo-router/testing-library'
import { AppProvider } from '@/AppProvider'
import { createFakes, type Fakes } from '../fakes'
import { FakeDatePicker } from '../fakes/FakeDatePicker'

/** Each test starts on Monday 1 February 2027, at 09:00 local time. */
export const START_TIME = new Date(2027, 1, 1, 9)

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))

/** Runs pending promises, and the timers that are due within `milliseconds`. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

/** Launches the app at `url`, with the real routes and catalog over `fakes`. */
export async function renderApp(url = '/', fakes: Fakes = createFakes()) {
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProvider adapters={fakes} DatePicker={FakeDatePicker}>
        {children}
      </AppProvider>
    ),
  })
  await advanceTime()
  await advanceTime()
  return fakes
}

/** Kills the app and launches it again over the same device state. */
export async function relaunchApp(url: string, fakes: Fakes) {
  screen.unmount()
  return renderApp(url, fakes)
}
