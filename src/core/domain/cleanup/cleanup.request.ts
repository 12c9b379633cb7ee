import { addDays, combineDayAndTime } from '../date/date.calendar'
import { FOLLOW_UP_DAY_OPTIONS } from '../settings/settings.schema'
import { appendHistoryEntry, transitionItem } from './cleanup.model'
import { getEntriesSinceRequest, getErasureLetters } from './cleanup.status'
import type { ChangeContext, CleanupItem, CompanyResponse, SentLetter } from './cleanup.types'

/** True for the first erasure request, and for one to a recipient that has had none. */
export function isNewRequest(item: CleanupItem, { kind, recipient }: SentLetter): boolean {
  if (kind !== 'erasure') return false
  const earlierRecipients = getErasureLetters(item).map((letter) => letter.recipient?.toLowerCase())
  if (item.law === null || earlierRecipients.length === 0) return true
  return recipient !== null && !earlierRecipients.includes(recipient.toLowerCase())
}

/** Logs a letter that the user confirmed as sent, and moves the item to Requested. */
export function recordLetter(
  item: CleanupItem,
  letter: SentLetter,
  context: ChangeContext
): CleanupItem {
  const at = context.now.toISOString()
  const startsResponsePeriod = isNewRequest(item, letter)
  const requestedItem = appendHistoryEntry(transitionItem(item, 'requested', context), {
    type: 'letter',
    at,
    ...letter,
    startsResponsePeriod,
  })
  if (!startsResponsePeriod) return requestedItem
  return {
    ...requestedItem,
    law: letter.law,
    requestedAt: at,
    extendedAt: null,
    reminderAt: addDays(context.now, context.followUpDays).toISOString(),
  }
}

/** Returns `item` itself when `response` is already the latest response to the request. */
export function recordResponse(
  item: CleanupItem,
  response: CompanyResponse,
  now: Date
): CleanupItem {
  const responses = getEntriesSinceRequest(item).filter((entry) => entry.type === 'response')
  if (responses.at(-1)?.response === response) return item
  return appendHistoryEntry(item, { type: 'response', at: now.toISOString(), response })
}

export function removeResponse(item: CleanupItem, recordedAt: string): CleanupItem {
  return {
    ...item,
    history: item.history.filter(({ type, at }) => type !== 'response' || at !== recordedAt),
  }
}

/** Returns the time of the first letter or response after the request, which it cannot postdate. */
export function findFirstFollowUpDate(item: CleanupItem): Date | null {
  const entry = getEntriesSinceRequest(item).find(
    ({ type }) => type === 'letter' || type === 'response'
  )
  return entry ? new Date(entry.at) : null
}

/** Moves the request to `day`. An automatic reminder moves with it; one that the user set stays. */
export function correctRequestDay(item: CleanupItem, day: Date, now: Date): CleanupItem {
  if (item.requestedAt === null) return item
  const previousDate = new Date(item.requestedAt)
  const correctedDate = new Date(
    Math.min(combineDayAndTime(day, previousDate).getTime(), now.getTime())
  )
  const followUpDays = FOLLOW_UP_DAY_OPTIONS.find(
    (dayCount) => addDays(previousDate, dayCount).toISOString() === item.reminderAt
  )
  return {
    ...item,
    requestedAt: correctedDate.toISOString(),
    reminderAt: followUpDays ? addDays(correctedDate, followUpDays).toISOString() : item.reminderAt,
  }
}
