import { getItemDeadline, isRefused } from '@/core/domain/cleanup/cleanup.status'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { countDaysBetween } from '@/core/domain/date/date.calendar'
import type { Tone } from '../theme'
import { formatCount } from './number'

export interface RequestCountdown {
  label: string
  tone: Tone
  /** What `date` is. */
  dateLabel: 'Requested' | 'Reply due' | 'Reply was due'
  date: Date
}

/** Returns null unless the item is Requested. Without a law it counts days waiting. */
export function getRequestCountdown(item: CleanupItem, today: Date): RequestCountdown | null {
  if (item.state !== 'requested' || item.requestedAt === null) return null
  const date = new Date(item.requestedAt)
  if (isRefused(item)) return { label: 'Refused', tone: 'warning', dateLabel: 'Requested', date }

  const deadline = getItemDeadline(item)
  if (deadline === null) {
    const dayCount = Math.max(0, countDaysBetween(date, today))
    return {
      label: dayCount === 0 ? 'Waiting' : `${formatCount(dayCount, 'day')} waiting`,
      tone: 'neutral',
      dateLabel: 'Requested',
      date,
    }
  }

  const remainingDayCount = countDaysBetween(today, deadline)
  if (remainingDayCount < 0) {
    return {
      label: `${formatCount(-remainingDayCount, 'day')} late`,
      tone: 'danger',
      dateLabel: 'Reply was due',
      date: deadline,
    }
  }
  const label =
    remainingDayCount === 0 ? 'Due today' : `${formatCount(remainingDayCount, 'day')} left`
  return { label, tone: 'primary', dateLabel: 'Reply due', date: deadline }
}
