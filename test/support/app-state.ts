import { act } from 'expo-router/testing-library'
import { AppState, type AppStateStatus } from 'react-native'
import { advanceTime } from './render-app'

const listeners = new Set<(status: AppStateStatus) => void>()

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
})

export async function changeAppState(status: AppStateStatus) {
  act(() => listeners.forEach((listener) => listener(status)))
  await advanceTime()
}

/** Sends the app to the background, and returns it to the foreground at `resumeTime`. */
export async function resumeApp(resumeTime = new Date()) {
  await changeAppState('background')
  jest.setSystemTime(resumeTime)
  await changeAppState('active')
}
