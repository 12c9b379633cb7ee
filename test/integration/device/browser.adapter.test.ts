import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser'
import { createBrowserAdapter } from '@/infrastructure/device/browser.adapter'

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}))

const DELETION_URL = 'https://example.com/account?action=delete#confirm'
const { OPENED, CANCEL, DISMISS, LOCKED } = WebBrowserResultType
const openBrowserMock = jest.mocked(openBrowserAsync)
const browser = createBrowserAdapter()

beforeEach(() => {
  openBrowserMock.mockReset().mockResolvedValue({ type: OPENED })
})

test('passes the URL unchanged', async () => {
  await browser.openUrl(DELETION_URL)
  expect(openBrowserMock).toHaveBeenCalledWith(DELETION_URL)
})

test.each([OPENED, CANCEL, DISMISS])('reports the result "%s" as opened', async (type) => {
  openBrowserMock.mockResolvedValue({ type })
  expect(await browser.openUrl(DELETION_URL)).toBe('opened')
})

test('reports a locked browser as refused', async () => {
  openBrowserMock.mockResolvedValue({ type: LOCKED })
  expect(await browser.openUrl(DELETION_URL)).toBe('refused')
})

test('reports a missing browser as refused', async () => {
  openBrowserMock.mockRejectedValue(new Error('No matching browser activity found'))
  expect(await browser.openUrl(DELETION_URL)).toBe('refused')
})

test.each(['http://example.com', 'mailto:privacy@example.com', 'example.com', 'https://', ''])(
  'refuses "%s" without opening the browser',
  async (url) => {
    expect(await browser.openUrl(url)).toBe('refused')
    expect(openBrowserMock).not.toHaveBeenCalled()
  }
)
