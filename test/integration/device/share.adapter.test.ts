import { Share } from 'react-native'
import { createShareAdapter } from '@/infrastructure/device/share.adapter'

const shareSpy = jest.spyOn(Share, 'share')
const share = createShareAdapter()

beforeEach(() => {
  shareSpy.mockReset().mockResolvedValue({ action: Share.sharedAction })
})

test('shares the text unchanged', async () => {
  await share.shareText('B&H\nSøren 李')
  expect(shareSpy).toHaveBeenCalledWith({ message: 'B&H\nSøren 李' })
})

test('reports a completed share as shared', async () => {
  expect(await share.shareText('Letter')).toBe('shared')
})

test('reports a dismissed sheet as cancelled', async () => {
  shareSpy.mockResolvedValue({ action: Share.dismissedAction })
  expect(await share.shareText('Letter')).toBe('cancelled')
})

test('rejects when the sheet does not open', async () => {
  shareSpy.mockRejectedValue(new Error('Failed to open share dialog'))
  await expect(share.shareText('Letter')).rejects.toThrow('Failed to open share dialog')
})
