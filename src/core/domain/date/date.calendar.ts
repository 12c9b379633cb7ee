const MILLISECONDS_PER_DAY = 86_400_000

/** Adds local calendar days, so the time of day survives a daylight-saving change. */
export function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date)
  result.setDate(result.getDate() + dayCount)
  return result
}

export function getStartOfDay(date: Date): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate())
}

/** Counts local calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: Date, end: Date): number {
  const duration = getStartOfDay(end).getTime() - getStartOfDay(start).getTime()
  return Math.round(duration / MILLISECONDS_PER_DAY)
}

/** Returns the local date of `day` at the local time of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  const result = new Date(time)
  result.setFullYear(day.getFullYear(), day.getMonth(), day.getDate())
  return result
}

/** Parses `YYYY-MM-DD` as a local date; `new Date` alone would parse it as UTC. */
export function parseLocalDate(isoDate: string): Date {
  return new Date(`${isoDate}T00:00:00`)
}
