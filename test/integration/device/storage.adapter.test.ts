import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStorageAdapter } from '@/infrastructure/device/storage.adapter'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)

const storage = createStorageAdapter()

beforeEach(async () => {
  await AsyncStorage.clear()
  await storage.setEntries([
    ['first', 'Søren 李'],
    ['second', '2'],
  ])
  jest.clearAllMocks()
})

test('lists the written keys', async () => {
  expect(await storage.getKeys()).toEqual(['first', 'second'])
})

test('reads a written value', async () => {
  expect(await storage.getEntries(['first'])).toEqual([['first', 'Søren 李']])
})

test('returns null for a key that the native result omits', async () => {
  jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([['first', undefined as never]])
  expect(await storage.getEntries(['first'])).toEqual([['first', null]])
})

test('removes only the given keys', async () => {
  await storage.removeKeys(['first'])
  expect(await storage.getKeys()).toEqual(['second'])
})

test('does not pass an empty array to multiSet', async () => {
  await storage.setEntries([])
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled()
})

test('rejects when a read fails', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('SQLITE_IOERR'))
  await expect(storage.getEntries(['first'])).rejects.toThrow('SQLITE_IOERR')
})

test('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'))
  await expect(storage.setEntries([['third', '3']])).rejects.toThrow('SQLITE_FULL')
})

test('a retried removal rejects while the manifest still cannot be written', async () => {
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('ENOSPC'))
  await expect(storage.removeKeys(['first'])).rejects.toThrow('ENOSPC')

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('ENOSPC'))
  await expect(storage.removeKeys(['first'])).rejects.toThrow('ENOSPC')
})
