import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer'
import { Linking } from 'react-native'
import { createMailAdapter } from '@/infrastructure/device/mail.adapter'

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}))

const DRAFT = { recipient: 'privacy@example.com', subject: 'Erasure', body: 'Letter' }
const USER_TEXT = 'B&H #1 $& {company} 100% a+b=c? Søren 李'
const composeMock = jest.mocked(composeAsync)
const openUrlSpy = jest.spyOn(Linking, 'openURL')
const mail = createMailAdapter()

function getOpenedUrl(): URL {
  return new URL(openUrlSpy.mock.lastCall?.[0] ?? '')
}

beforeEach(() => {
  composeMock.mockReset().mockResolvedValue({ status: MailComposerStatus.SENT })
  openUrlSpy.mockReset().mockResolvedValue(undefined)
})

describe('with the system composer', () => {
  beforeEach(() => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true)
  })

  test('passes user text unchanged', async () => {
    await mail.composeEmail({ ...DRAFT, subject: USER_TEXT, body: USER_TEXT })
    expect(composeMock).toHaveBeenCalledWith({
      recipients: [DRAFT.recipient],
      subject: USER_TEXT,
      body: USER_TEXT,
    })
  })

  test('removes line breaks from the recipient and the subject only', async () => {
    await mail.composeEmail({ recipient: 'a@example.com\n', subject: 'A\r\nB', body: 'C\nD' })
    expect(composeMock).toHaveBeenCalledWith({
      recipients: ['a@example.com'],
      subject: 'A B',
      body: 'C\nD',
    })
  })

  test.each([
    [MailComposerStatus.SENT, 'composed'],
    [MailComposerStatus.CANCELLED, 'cancelled'],
    [MailComposerStatus.SAVED, 'cancelled'],
  ])('reports the status "%s" as %s', async (status, expectedResult) => {
    composeMock.mockResolvedValue({ status })
    expect(await mail.composeEmail(DRAFT)).toBe(expectedResult)
  })

  test('reports unavailable when the composer throws', async () => {
    composeMock.mockRejectedValue(new Error('Mail services are not available'))
    expect(await mail.composeEmail(DRAFT)).toBe('unavailable')
  })

  test('cancels a second call while the composer is open', async () => {
    const results = await Promise.all([mail.composeEmail(DRAFT), mail.composeEmail(DRAFT)])
    expect(results).toEqual(['composed', 'cancelled'])
  })

  test('opens the composer again after a failure', async () => {
    composeMock.mockRejectedValueOnce(new Error('Sending the mail failed'))
    await mail.composeEmail(DRAFT)
    expect(await mail.composeEmail(DRAFT)).toBe('composed')
  })
})

describe('without the system composer', () => {
  beforeEach(() => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false)
  })

  test('composes through a mailto URL', async () => {
    expect(await mail.composeEmail(DRAFT)).toBe('composed')
    expect(openUrlSpy).toHaveBeenCalledWith(
      'mailto:privacy@example.com?subject=Erasure&body=Letter'
    )
  })

  test('encodes user text in the subject and the body', async () => {
    await mail.composeEmail({ ...DRAFT, subject: USER_TEXT, body: USER_TEXT })
    expect(Object.fromEntries(getOpenedUrl().searchParams)).toEqual({
      subject: USER_TEXT,
      body: USER_TEXT,
    })
  })

  test('encodes URL delimiters in the recipient', async () => {
    await mail.composeEmail({ ...DRAFT, recipient: 'a+b?c=d&e#f@example.com' })
    expect(getOpenedUrl().pathname).toBe('a%2Bb%3Fc%3Dd%26e%23f@example.com')
  })

  test('encodes each line break in the body as CRLF', async () => {
    await mail.composeEmail({ ...DRAFT, body: 'A\nB\r\nC' })
    expect(getOpenedUrl().searchParams.get('body')).toBe('A\r\nB\r\nC')
  })

  test('reports unavailable when no app handles the mailto URL', async () => {
    openUrlSpy.mockRejectedValue(new Error('Unable to open URL'))
    expect(await mail.composeEmail(DRAFT)).toBe('unavailable')
  })
})
