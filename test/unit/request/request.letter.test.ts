import { formatLetterText } from '@/core/domain/request/request.letter'
import { LAWS, LETTER_KINDS } from '@/core/domain/request/request.types'
import { buildRequestedItem, createTarget } from '../support/builders'
import { buildLetter } from './request.support'

const LETTER_VARIANTS = LAWS.flatMap((law) => [
  ...LETTER_KINDS.map((kind) => ({ law, kind, isDataBroker: false })),
  { law, kind: 'erasure' as const, isDataBroker: true },
])

describe.each(LETTER_VARIANTS)('the $law $kind letter, isDataBroker=$isDataBroker', (variant) => {
  const letter = buildLetter({ ...variant, item: buildRequestedItem({ law: variant.law }) })

  it('has no placeholder or prompt when every value is set', () => {
    expect(formatLetterText(letter)).not.toMatch(/[{}[\]]|undefined|null/)
  })

  it('has no placeholder when every optional value is blank', () => {
    const target = { ...createTarget(), companyDomain: null }
    const blankLetter = buildLetter({ ...variant, target, userName: '', authorityName: undefined })
    expect(formatLetterText(blankLetter)).not.toMatch(/[{}]|undefined|null/)
  })

  it('has the company, account, name and date', () => {
    expect(letter.body).toMatch(/Acme.*user@example\.com.*Account Holder\n1 March 2027$/s)
  })

  it('previews the text that is sent', () => {
    expect(letter.bodySegments.map(({ text }) => text).join('')).toBe(letter.body)
  })
})

describe('user text', () => {
  const SPECIAL_TEXTS = ['B&H', '#', '$&', '$1', '{company}', '{date}', 'Søren 李', '<b>%20</b>']

  it.each(SPECIAL_TEXTS)('keeps the name %j unchanged', (userName) => {
    expect(buildLetter({ userName }).body).toContain(`\n${userName}\n`)
  })

  it.each(SPECIAL_TEXTS)('keeps the account %j unchanged', (accountIdentifier) => {
    const target = { ...createTarget(), accountIdentifier }
    expect(buildLetter({ target }).body).toContain(`: ${accountIdentifier}\n`)
  })

  it.each(SPECIAL_TEXTS)('keeps the company %j unchanged in a subject', (companyName) => {
    const target = { ...createTarget(), companyName }
    expect(buildLetter({ kind: 'complaint', target }).subject).toContain(` ${companyName} `)
  })

  it.each(['\n', '\r\n', '\u0085', '\u2028'])(
    'keeps line break %# out of the subject',
    (lineBreak) => {
      const target = { ...createTarget(), companyName: `Acme${lineBreak}Shop` }
      expect(buildLetter({ kind: 'complaint', target }).subject).toContain('Acme Shop')
    }
  )

  it('replaces blank values with bracketed prompts', () => {
    const { bodySegments } = buildLetter({ userName: '  ', target: createTarget() })
    expect(bodySegments.filter(({ isPrompt }) => isPrompt).map(({ text }) => text)).toEqual([
      '[your account email or username]',
      '[your name]',
    ])
  })
})

it.each(['2027-07-01T00:30', '2027-07-01T23:30'])(
  'dates a letter at %s with the local date',
  (time) => {
    expect(buildLetter({ today: new Date(time) }).body).toMatch(/\n1 July 2027$/)
  }
)

it('copies the subject and body that an email carries', () => {
  const letter = buildLetter()
  expect(formatLetterText(letter)).toBe(`${letter.subject}\n\n${letter.body}`)
})

it('uses the subject that a company requires', () => {
  expect(buildLetter({ requiredSubject: 'DELETE ACCOUNT' }).subject).toBe('DELETE ACCOUNT')
})

describe('a letter to a data broker', () => {
  it.each(LETTER_VARIANTS.filter(({ isDataBroker }) => !isDataBroker))(
    'has no account to close ($law $kind)',
    (variant) => {
      expect(buildLetter({ ...variant, isDataBroker: true }).body).not.toMatch(/my account/i)
    }
  )

  it('objects to marketing under the GDPR', () => {
    expect(buildLetter({ isDataBroker: true }).body).toMatch(/I object .*marketing/)
  })

  it('opts out of sale and sharing under the CCPA', () => {
    expect(buildLetter({ law: 'ccpa', isDataBroker: true }).body).toMatch(
      /opt out .*sale and sharing/
    )
  })
})

describe('a follow-up or complaint', () => {
  it.each(LETTER_VARIANTS.filter(({ kind }) => kind !== 'erasure'))(
    "cites the request's date ($law $kind)",
    (variant) => {
      const item = buildRequestedItem({ law: variant.law })
      expect(buildLetter({ ...variant, item }).body).toContain('On 4 January 2027 I asked')
    }
  )

  it.each([
    ['gdpr', '4 February 2027'],
    ['ccpa', '18 February 2027'],
  ] as const)('states the %s deadline', (law, expectedDate) => {
    const letter = buildLetter({ kind: 'no-reply', law, item: buildRequestedItem({ law }) })
    expect(letter.body).toContain(`the deadline is ${expectedDate}`)
  })

  it.each([null, 'ccpa'] as const)('states no GDPR deadline when item.law is %j', (law) => {
    const letter = buildLetter({ kind: 'no-reply', law: 'gdpr', item: buildRequestedItem({ law }) })
    expect(letter.body).not.toContain('February')
  })
})
