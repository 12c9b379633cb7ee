import { cacheResult } from '../cache-result'

/** Returns the instant whose UTC fields equal the local fields of `date`. */
function shiftToUtc(date: Date): Date {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
}

/** The formatter is created on first use, because construction is slow on Hermes. */
function createFormatter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
  // A cached formatter keeps its time zone when the device changes zone, so it formats the local
  // wall-clock time as UTC.
  const getFormatter = cacheResult(
    () => new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' })
  )
  return (date) => getFormatter().format(shiftToUtc(date))
}

/** `4 January 2027` */
export const formatLongDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' })

/** `4 Jan 2027` */
export const formatShortDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' })

/** `4 Jan` */
export const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' })

/** `January 2027` */
export const formatMonthAndYear = createFormatter({ month: 'long', year: 'numeric' })

const formatTime = createFormatter({ hour: '2-digit', minute: '2-digit' })

/** `4 Jan 2027, 18:12` */
export function formatDateTime(date: Date): string {
  return `${formatShortDate(date)}, ${formatTime(date)}`
}

/** `2027-01-04`, in local time. */
export function formatIsoDate(date: Date): string {
  return shiftToUtc(date).toISOString().slice(0, 10)
}
