import { setStringAsync } from 'expo-clipboard'
import { createClipboardAdapter } from '@/infrastructure/device/clipboard.adapter'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

const clipboard = createClipboardAdapter()

test('copies the text unchanged', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true)
  await clipboard.copyText('B&H\nSøren 李')
  expect(setStringAsync).toHaveBeenLastCalledWith('B&H\nSøren 李')
})

test('rejects when the text was not copied', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false)
  await expect(clipboard.copyText('Letter')).rejects.toThrow('returned false')
})
