import { impactAsync, notificationAsync } from 'expo-haptics'
import { createHapticsAdapter } from '@/infrastructure/device/haptics.adapter'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}))

const haptics = createHapticsAdapter()

test('triggers a light impact', () => {
  haptics.triggerHaptic('impact')
  expect(impactAsync).toHaveBeenCalledWith('light')
})

test('triggers a success notification', () => {
  haptics.triggerHaptic('success')
  expect(notificationAsync).toHaveBeenCalledWith('success')
})

test('handles a rejection from the native module', () => {
  const rejection = Promise.reject(new Error('No vibrator'))
  const catchSpy = jest.spyOn(rejection, 'catch')
  jest.mocked(impactAsync).mockReturnValueOnce(rejection)
  haptics.triggerHaptic('impact')
  expect(catchSpy).toHaveBeenCalled()
})
