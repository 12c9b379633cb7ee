import {
  getEntriesSinceRequest,
  getErasureLetters,
  getItemDeadline,
  isOverdue,
  isRefused,
} from '../cleanup/cleanup.status'
import type { CleanupItem, HistoryEntry } from '../cleanup/cleanup.types'
import { countDaysBetween } from '../date/date.calendar'
import { formatLongDate } from '../date/date.format'
import type { LetterKind } from './request.types'

const LETTER_SENTENCES: Record<LetterKind, string> = {
  erasure: 'I sent my request again.',
  'no-reply': 'I sent a reminder.',
  refused: 'I asked the company to reconsider.',
  'id-requested': 'I answered its request for proof of identity.',
  complaint: 'I filed a complaint.',
}

export function formatComplaintGrounds(item: CleanupItem, today: Date): string {
  if (isRefused(item)) return 'It refused.'
  return isOverdue(item, today)
    ? 'The legal deadline has passed, and I have not had its decision.'
    : 'I have not had its decision.'
}

function formatEntrySentence(entry: HistoryEntry): string | null {
  if (entry.type === 'letter') return LETTER_SENTENCES[entry.kind]
  if (entry.type !== 'response') return null
  return entry.response === 'refused'
    ? 'I noted that the company had refused.'
    : 'I noted that the company had asked for proof of identity.'
}

/** One dated line per event of the current request, oldest first. Notes are never included. */
export function formatComplaintTimeline(item: CleanupItem, today: Date): string {
  if (item.requestedAt === null) return ''
  // `requestedAt` dates the request, because the user may have corrected the letter's own date.
  const request = getErasureLetters(item)
    .filter((letter) => letter.startsResponsePeriod)
    .at(-1)
  const recipientClause = request?.recipient ? ` to ${request.recipient}` : ''
  const events = getEntriesSinceRequest(item).flatMap((entry) => {
    const sentence = formatEntrySentence(entry)
    return sentence === null ? [] : [{ date: new Date(entry.at), sentence }]
  })
  events.unshift({
    date: new Date(item.requestedAt),
    sentence: `I sent my request${recipientClause}.`,
  })
  if (item.extendedAt !== null) {
    const sentence = 'I noted that the company had extended its deadline.'
    events.push({ date: new Date(item.extendedAt), sentence })
  }
  const deadline = getItemDeadline(item)
  if (deadline && isOverdue(item, today)) {
    events.push({ date: deadline, sentence: 'The response was due.' })
  }
  return events
    .sort((left, right) => countDaysBetween(right.date, left.date))
    .map(({ date, sentence }) => `- ${formatLongDate(date)}: ${sentence}`)
    .join('\n')
}
