import * as fc from 'fast-check'
import { setReminderDay, transitionItem } from '@/core/domain/cleanup/cleanup.model'
import {
  correctRequestDay,
  recordLetter,
  recordResponse,
} from '@/core/domain/cleanup/cleanup.request'
import type { ChangeContext, CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { addDays } from '@/core/domain/date/date.calendar'
import { LAWS, LETTER_KINDS } from '@/core/domain/request/request.types'

export type ArbitraryValue<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never

const characterArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'a "\\/:\n\0\u0085\u200b\u2028\u0301\ufdfaİß🔒', '\ud800')
)

/** Any text that a field with `maxLength` accepts, including full fields and lone surrogates. */
export function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc
    .tuple(fc.string({ unit: characterArbitrary }), fc.constantFrom(1, maxLength))
    .map(([text, repeatCount]) => text.repeat(repeatCount).slice(0, maxLength))
}

export const letterArbitrary = fc.record({
  kind: fc.oneof(fc.constant('erasure'), fc.constantFrom(...LETTER_KINDS)),
  law: fc.constantFrom(...LAWS),
  recipient: fc.constantFrom('privacy@example.com', 'dpo@example.com', null),
})

export const itemEditArbitrary = fc.oneof(
  fc.record({ type: fc.constant('move'), state: fc.constantFrom('requested', 'deleted') }),
  fc.record({ type: fc.constant('letter'), letter: letterArbitrary }),
  fc.record({
    type: fc.constant('response'),
    response: fc.constantFrom('refused', 'id-requested'),
  }),
  fc.record({ type: fc.constantFrom('reminder', 'request-day'), dayCount: fc.nat(400) }),
  fc.record({ type: fc.constant('extension') }),
  fc.record({ type: fc.constant('notes'), notes: createTextArbitrary(1000) }),
  fc.record({ type: fc.constant('account'), accountIdentifier: createTextArbitrary(255) })
)

export function applyItemEdit(
  item: CleanupItem,
  edit: ArbitraryValue<typeof itemEditArbitrary>,
  context: ChangeContext
): CleanupItem {
  const { now } = context
  switch (edit.type) {
    case 'move':
      return transitionItem(item, edit.state, context)
    case 'letter':
      return recordLetter(item, edit.letter, context)
    case 'response':
      return item.state === 'requested' ? recordResponse(item, edit.response, now) : item
    case 'reminder':
      return setReminderDay(item, addDays(now, edit.dayCount))
    case 'request-day':
      return correctRequestDay(item, addDays(now, -edit.dayCount), now)
    case 'extension':
      return item.law === null ? item : { ...item, extendedAt: now.toISOString() }
    case 'notes':
      return { ...item, notes: edit.notes }
    case 'account':
      return { ...item, accountIdentifier: edit.accountIdentifier }
  }
}
