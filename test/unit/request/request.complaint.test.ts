import {
  correctRequestDay,
  recordLetter,
  recordResponse,
} from '@/core/domain/cleanup/cleanup.request'
import {
  formatComplaintGrounds,
  formatComplaintTimeline,
} from '@/core/domain/request/request.complaint'
import { buildRequestedItem, createContext, ERASURE_LETTER, toTimestamp } from '../support/builders'
import { buildLetter } from './request.support'

const today = new Date('2027-03-01T00:00')
const REQUEST_LINE = '- 4 January 2027: I sent my request to privacy@example.com.'
const refusedItem = recordResponse(buildRequestedItem(), 'refused', new Date('2027-01-20T09:00'))
const extendedItem = buildRequestedItem({ extendedAt: toTimestamp('2027-01-25T09:00') })

describe('formatComplaintGrounds', () => {
  it('cites a missed deadline', () => {
    expect(formatComplaintGrounds(buildRequestedItem(), today)).toContain('deadline has passed')
  })

  it('cites a refusal instead of the deadline', () => {
    expect(formatComplaintGrounds(refusedItem, today)).toBe('It refused.')
  })

  it.each([
    ['during an extension', extendedItem],
    ['without a law', buildRequestedItem({ law: null })],
  ])('claims no missed deadline %s', (_, item) => {
    expect(formatComplaintGrounds(item, today)).not.toContain('deadline')
  })
})

describe('formatComplaintTimeline', () => {
  it('orders the request, the deadline and a follow-up by date', () => {
    const item = recordLetter(
      buildRequestedItem(),
      { ...ERASURE_LETTER, kind: 'no-reply' },
      createContext('2027-02-10T09:00')
    )
    expect(formatComplaintTimeline(item, today).split('\n')).toEqual([
      REQUEST_LINE,
      '- 4 February 2027: The response was due.',
      '- 10 February 2027: I sent a reminder.',
    ])
  })

  it.each([
    ['a refusal', refusedItem, /^- 20 January 2027: .*refused/],
    ['an extension', extendedItem, /^- 25 January 2027: .*extended/],
  ])('lists %s and no missed deadline', (_, item, expectedPattern) => {
    expect(formatComplaintTimeline(item, today).split('\n')).toEqual([
      REQUEST_LINE,
      expect.stringMatching(expectedPattern),
    ])
  })

  it('lists the request once, on its corrected date', () => {
    const item = correctRequestDay(buildRequestedItem(), new Date('2026-12-21T00:00'), today)
    expect(formatComplaintTimeline(item, today).split('\n')).toEqual([
      '- 21 December 2026: I sent my request to privacy@example.com.',
      '- 21 January 2027: The response was due.',
    ])
  })
})

describe.each(['gdpr', 'ccpa'] as const)('a %s complaint', (law) => {
  const item = buildRequestedItem({ law, notes: 'private text' })
  const { body } = buildLetter({ kind: 'complaint', law, item, today })

  it('addresses the authority', () => {
    expect(body).toMatch(/^Dear Example Authority,/)
  })

  it('includes the timeline', () => {
    expect(body).toContain(REQUEST_LINE)
  })

  it('omits the notes', () => {
    expect(body).not.toContain('private text')
  })
})
