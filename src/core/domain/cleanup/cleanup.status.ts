import { countDaysBetween } from '../date/date.calendar'
import { getResponseDeadline } from '../request/request.deadline'
import type { CleanupItem, HistoryEntry, LetterEntry } from './cleanup.types'

/** Returns null unless the item is Requested under a law. */
export function getItemDeadline({ state, law, requestedAt, extendedAt }: CleanupItem): Date | null {
  if (state !== 'requested' || law === null || requestedAt === null) return null
  return getResponseDeadline({ law, requestedAt, isExtended: extendedAt !== null })
}

/** A refusal is a response, so a refused request is never overdue. */
export function isOverdue(item: CleanupItem, today: Date): boolean {
  const deadline = getItemDeadline(item)
  return deadline !== null && countDaysBetween(today, deadline) < 0 && !isRefused(item)
}

export function getErasureLetters(item: CleanupItem): LetterEntry[] {
  return item.history
    .filter((entry) => entry.type === 'letter')
    .filter((letter) => letter.kind === 'erasure')
}

export function isResponsePeriodStart(entry: HistoryEntry): boolean {
  return entry.type === 'letter' && entry.startsResponsePeriod
}

/** Returns the entries after the letter that last started the response period, or all when there is none. */
export function getEntriesSinceRequest({ history }: CleanupItem): HistoryEntry[] {
  return history.slice(history.map(isResponsePeriodStart).lastIndexOf(true) + 1)
}

export function isRefused(item: CleanupItem): boolean {
  return getEntriesSinceRequest(item).some(
    (entry) => entry.type === 'response' && entry.response === 'refused'
  )
}

export function canFileComplaint(item: CleanupItem, today: Date): boolean {
  return item.state === 'requested' && (isRefused(item) || isOverdue(item, today))
}
