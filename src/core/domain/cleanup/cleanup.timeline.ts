import { formatDateTime } from '../date/date.format'
import { LAW_LABELS, LETTER_LABELS } from '../request/request.labels'
import { compareText } from '../text/text.fold'
import type { CleanupItem, HistoryEntry } from './cleanup.types'

export interface TimelineEvent {
  type:
    | 'added'
    | 'requested'
    | 'deleted'
    | 'reopened'
    | 'letter'
    | 'response'
    | 'extension'
    | 'restored-notes'
  at: string
  title: string
  detail?: string
}

function createEvent(entry: HistoryEntry): TimelineEvent {
  const { at } = entry
  switch (entry.type) {
    case 'state':
      if (entry.to === 'deleted') return { type: 'deleted', at, title: 'Marked as Deleted' }
      if (entry.from === 'deleted') return { type: 'reopened', at, title: 'Reopened' }
      return { type: 'requested', at, title: 'Marked as Requested' }
    case 'letter':
      return {
        type: 'letter',
        at,
        title: `${LETTER_LABELS[entry.kind]} sent under ${LAW_LABELS[entry.law]}`,
        detail: entry.recipient === null ? 'No address recorded' : `To ${entry.recipient}`,
      }
    case 'response':
      return {
        type: 'response',
        at,
        title: entry.response === 'refused' ? 'Request refused' : 'Proof of identity requested',
      }
    case 'restored-notes':
      return { type: 'restored-notes', at, title: 'Notes from a backup', detail: entry.notes }
  }
}

/** Oldest first. */
export function getTimeline({
  createdAt,
  requestedAt,
  extendedAt,
  history,
}: CleanupItem): TimelineEvent[] {
  const events: TimelineEvent[] = [
    { type: 'added', at: createdAt, title: 'Added to cleanup' },
    ...history.map(createEvent),
  ]
  if (requestedAt !== null && !history.some((entry) => entry.at === requestedAt)) {
    events.push({ type: 'requested', at: requestedAt, title: 'Request made (date corrected)' })
  }
  if (extendedAt !== null)
    events.push({ type: 'extension', at: extendedAt, title: 'Extension recorded' })
  return events.sort((left, right) => compareText(left.at, right.at))
}

/** The timeline as text to share. Notes are private, so they are left out. */
export function formatTimelineText(item: CleanupItem): string {
  const domainSuffix = item.companyDomain === null ? '' : ` (${item.companyDomain})`
  const lines = getTimeline(item)
    .filter((event) => event.type !== 'restored-notes')
    .map(
      ({ at, title, detail }) =>
        `${formatDateTime(new Date(at))}: ${title}${detail ? `. ${detail}` : ''}`
    )
  return [`Deletion timeline for ${item.companyName}${domainSuffix}`, '', ...lines].join('\n')
}
