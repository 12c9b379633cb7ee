import { addDays } from '../date/date.calendar'
import type {
  ChangeContext,
  CleanupItem,
  CleanupState,
  CleanupTarget,
  HistoryEntry,
} from './cleanup.types'

const ALLOWED_TRANSITIONS: Record<CleanupState, CleanupState[]> = {
  todo: ['requested', 'deleted'],
  requested: ['deleted'],
  deleted: ['requested'],
}

/** The state that a swipe leads to. */
export const NEXT_STATES: Record<CleanupState, CleanupState | null> = {
  todo: 'requested',
  requested: 'deleted',
  deleted: null,
}

const REMINDER_HOUR = 10

export function createItem(id: string, target: CleanupTarget, now: Date): CleanupItem {
  return {
    id,
    companyId: target.companyId,
    companyName: target.companyName,
    companyDomain: target.companyDomain,
    state: 'todo',
    createdAt: now.toISOString(),
    requestedAt: null,
    deletedAt: null,
    reminderAt: null,
    extendedAt: null,
    law: null,
    notes: '',
    accountIdentifier: target.accountIdentifier ?? '',
    recipientEmail: target.recipientEmail ?? null,
    history: [],
  }
}

export function appendHistoryEntry(item: CleanupItem, entry: HistoryEntry): CleanupItem {
  return { ...item, history: [...item.history, entry] }
}

/** Returns `item` itself when the transition to `state` is not allowed, as on a double tap. */
export function transitionItem(
  item: CleanupItem,
  state: CleanupState,
  { now, followUpDays }: ChangeContext
): CleanupItem {
  if (!ALLOWED_TRANSITIONS[item.state].includes(state)) return item
  const at = now.toISOString()
  const loggedItem = appendHistoryEntry(item, { type: 'state', at, from: item.state, to: state })
  if (state === 'deleted') return { ...loggedItem, state, deletedAt: at }

  const keepsReminder = item.state === 'deleted' && item.reminderAt !== null && item.reminderAt > at
  return {
    ...loggedItem,
    state,
    deletedAt: null,
    requestedAt: item.requestedAt ?? at,
    reminderAt: keepsReminder ? item.reminderAt : addDays(now, followUpDays).toISOString(),
  }
}

/** Sets the reminder to the morning of `day`, or clears it when `day` is null. */
export function setReminderDay(item: CleanupItem, day: Date | null): CleanupItem {
  const reminder = day && new Date(day.getFullYear(), day.getMonth(), day.getDate(), REMINDER_HOUR)
  return { ...item, reminderAt: reminder?.toISOString() ?? null }
}

/** Restores `previousItem`, and keeps any text that the user has typed since `changedItem`. */
export function revertItem(
  item: CleanupItem,
  previousItem: CleanupItem,
  changedItem: CleanupItem
): CleanupItem {
  function getText<Key extends keyof CleanupItem>(key: Key): CleanupItem[Key] {
    return item[key] === changedItem[key] ? previousItem[key] : item[key]
  }
  return {
    ...previousItem,
    notes: getText('notes'),
    accountIdentifier: getText('accountIdentifier'),
    recipientEmail: getText('recipientEmail'),
  }
}
