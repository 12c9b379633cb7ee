import { setReminderDay, transitionItem } from '@/core/domain/cleanup/cleanup.model'
import {
  correctRequestDay,
  recordLetter,
  recordResponse,
} from '@/core/domain/cleanup/cleanup.request'
import { canFileComplaint, getItemDeadline, isOverdue } from '@/core/domain/cleanup/cleanup.status'
import type { SentLetter } from '@/core/domain/cleanup/cleanup.types'
import {
  buildItem,
  buildRequestedItem,
  createContext,
  ERASURE_LETTER,
  toTimestamp,
} from '../support/builders'

const context = createContext('2027-01-10T12:00', 14)
const { now } = context

const ORIGINAL_CLOCK = {
  law: 'gdpr',
  requestedAt: toTimestamp('2027-01-04T18:00'),
  reminderAt: toTimestamp('2027-02-03T18:00'),
}
const NEW_CLOCK = {
  law: 'gdpr',
  requestedAt: toTimestamp('2027-01-10T12:00'),
  reminderAt: toTimestamp('2027-01-24T12:00'),
}
const NEW_RECIPIENT_LETTER = { ...ERASURE_LETTER, recipient: 'dpo@example.com' }

describe('recordLetter', () => {
  it('starts the response period with the first request', () => {
    expect(recordLetter(buildItem(), ERASURE_LETTER, context)).toMatchObject({
      state: 'requested',
      ...NEW_CLOCK,
    })
  })

  it('starts the response period with a first request that has no recipient', () => {
    const letter = { ...ERASURE_LETTER, recipient: null }
    expect(recordLetter(buildItem(), letter, context)).toMatchObject(NEW_CLOCK)
  })

  it('starts the response period at the letter, not at an earlier swipe', () => {
    const swipedItem = transitionItem(buildItem(), 'requested', createContext('2027-01-02T09:00'))
    expect(recordLetter(swipedItem, ERASURE_LETTER, context)).toMatchObject(NEW_CLOCK)
  })

  it('restarts the response period under the law of a request to a new recipient', () => {
    const letter: SentLetter = { ...NEW_RECIPIENT_LETTER, law: 'ccpa' }
    expect(recordLetter(buildRequestedItem(), letter, context)).toMatchObject({
      ...NEW_CLOCK,
      law: 'ccpa',
    })
  })

  it('clears the extension when the response period restarts', () => {
    const item = buildRequestedItem({ extendedAt: toTimestamp('2027-01-06T09:00') })
    expect(recordLetter(item, NEW_RECIPIENT_LETTER, context).extendedAt).toBeNull()
  })

  it.each<[string, Partial<SentLetter>]>([
    ['the same request', {}],
    ['the same recipient in upper case', { recipient: 'PRIVACY@example.com' }],
    ['a copy without a recipient', { recipient: null }],
    ['a follow-up to a new recipient', { kind: 'no-reply', recipient: 'dpo@example.com' }],
    ['a follow-up under the other law', { kind: 'no-reply', law: 'ccpa' }],
    ['a reply to a refusal', { kind: 'refused' }],
    ['a reply to an identity check', { kind: 'id-requested' }],
    ['a complaint', { kind: 'complaint', recipient: 'Example Authority' }],
  ])('keeps the response period for %s', (_, overrides) => {
    const item = recordLetter(buildRequestedItem(), { ...ERASURE_LETTER, ...overrides }, context)
    expect(item).toMatchObject(ORIGINAL_CLOCK)
  })

  it('appends the kind, law, recipient and date to the history', () => {
    const item = buildRequestedItem()
    const letter: SentLetter = { ...ERASURE_LETTER, kind: 'no-reply' }
    expect(recordLetter(item, letter, context).history).toMatchObject([
      ...item.history,
      { type: 'letter', ...letter, at: now.toISOString() },
    ])
  })

  it('reopens a Deleted item', () => {
    const item = transitionItem(buildRequestedItem(), 'deleted', createContext('2027-01-06T09:00'))
    expect(recordLetter(item, ERASURE_LETTER, context)).toMatchObject({
      state: 'requested',
      deletedAt: null,
    })
  })
})

describe('recordResponse', () => {
  it('logs a repeated response once', () => {
    const item = recordResponse(buildRequestedItem(), 'refused', now)
    expect(recordResponse(item, 'refused', new Date('2027-01-11T09:00'))).toBe(item)
  })
})

describe('correctRequestDay', () => {
  const day = new Date('2026-12-21T00:00')

  it('moves the deadline', () => {
    const item = correctRequestDay(buildRequestedItem(), day, now)
    expect(getItemDeadline(item)).toEqual(new Date('2027-01-21T00:00'))
  })

  it('moves an automatic reminder', () => {
    expect(correctRequestDay(buildRequestedItem(), day, now).reminderAt).toBe(
      toTimestamp('2027-01-20T18:00')
    )
  })

  it('keeps a reminder that the user set', () => {
    const item = setReminderDay(buildRequestedItem(), new Date('2027-01-15T00:00'))
    expect(correctRequestDay(item, day, now).reminderAt).toBe(item.reminderAt)
  })

  it('never sets requestedAt later than now', () => {
    expect(correctRequestDay(buildRequestedItem(), now, now).requestedAt).toBe(now.toISOString())
  })

  it('keeps a refusal that was recorded on the corrected day', () => {
    const refusalTime = new Date('2027-01-05T11:00')
    const refusedItem = recordResponse(buildRequestedItem(), 'refused', refusalTime)
    const item = correctRequestDay(refusedItem, new Date('2027-01-05T00:00'), now)
    expect(canFileComplaint(item, now)).toBe(true)
  })
})

describe('getItemDeadline', () => {
  it.each([{ law: null }, { state: 'deleted' as const }])('returns null for %j', (overrides) => {
    expect(getItemDeadline(buildRequestedItem(overrides))).toBeNull()
  })

  it('includes a recorded extension', () => {
    const item = buildRequestedItem({ extendedAt: now.toISOString() })
    expect(getItemDeadline(item)).toEqual(new Date('2027-04-05T00:00'))
  })
})

describe('isOverdue', () => {
  it.each([
    ['2027-02-04T23:59', false],
    ['2027-02-05T00:00', true],
  ])('at %s returns %s for a response due on 4 February', (time, expected) => {
    expect(isOverdue(buildRequestedItem(), new Date(time))).toBe(expected)
  })
})

describe('canFileComplaint', () => {
  const refusedItem = recordResponse(buildRequestedItem(), 'refused', new Date('2027-01-06T09:00'))

  it('is true after a missed deadline', () => {
    expect(canFileComplaint(buildRequestedItem(), new Date('2027-02-05T00:00'))).toBe(true)
  })

  it('is true after a refusal', () => {
    expect(canFileComplaint(refusedItem, now)).toBe(true)
  })

  it.each([
    ['before the deadline', buildRequestedItem()],
    ['after an identity check', recordResponse(buildRequestedItem(), 'id-requested', now)],
    ['once the item is Deleted', transitionItem(refusedItem, 'deleted', context)],
    [
      'when a new request follows a refusal',
      recordLetter(refusedItem, NEW_RECIPIENT_LETTER, context),
    ],
  ])('is false %s', (_, item) => {
    expect(canFileComplaint(item, now)).toBe(false)
  })
})
