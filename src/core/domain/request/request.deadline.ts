import { addDays, getStartOfDay } from '../date/date.calendar'
import type { Law } from './request.types'

const SUNDAY = 0
const SATURDAY = 6

interface DeadlineInput {
  law: Law
  /** ISO date and time. */
  requestedAt: string
  isExtended: boolean
}

/** Returns the start of the local day on which the response is due. Holidays are not counted. */
export function getResponseDeadline({ law, requestedAt, isExtended }: DeadlineInput): Date {
  const requestDay = getStartOfDay(new Date(requestedAt))
  return law === 'gdpr'
    ? skipWeekend(addMonths(requestDay, isExtended ? 3 : 1))
    : addDays(requestDay, isExtended ? 90 : 45)
}

/** A date that the target month lacks becomes that month's last day (Regulation 1182/71). */
function addMonths(date: Date, monthCount: number): Date {
  const targetMonth = date.getMonth() + monthCount
  const lastDate = new Date(date.getFullYear(), targetMonth + 1, 0).getDate()
  return new Date(date.getFullYear(), targetMonth, Math.min(date.getDate(), lastDate))
}

function skipWeekend(date: Date): Date {
  if (date.getDay() === SATURDAY) return addDays(date, 2)
  return date.getDay() === SUNDAY ? addDays(date, 1) : date
}
