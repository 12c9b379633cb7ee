import { setNotificationHandler } from 'expo-notifications'
import { createDeviceAdapters } from '@/infrastructure/device/device-adapters'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))

const handlerCountAfterImport = jest.mocked(setNotificationHandler).mock.calls.length

test('sets no notification handler at import', () => {
  expect(handlerCountAfterImport).toBe(0)
})

test('creates UUIDs with expo-crypto', () => {
  expect(createDeviceAdapters().createUuid()).toBe('native-uuid')
})
