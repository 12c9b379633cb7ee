import type { CleanupItem, CleanupState, SentLetter } from '@/core/domain/cleanup/cleanup.types'
import type { Settings } from '@/core/domain/settings/settings.schema'

export interface ModelItem extends Pick<
  CleanupItem,
  'state' | 'law' | 'requestedAt' | 'reminderAt' | 'notes'
> {
  stateChanges: { from: CleanupState; to: CleanupState }[]
  letters: SentLetter[]
}

interface ModelData {
  items: Record<string, ModelItem>
  settings: Pick<Settings, 'remindersOn' | 'followUpDays'>
}

export const NEW_ITEM: ModelItem = {
  state: 'todo',
  law: null,
  requestedAt: null,
  reminderAt: null,
  notes: '',
  stateChanges: [],
  letters: [],
}

export function getFutureDate(dayCount: number): Date {
  const date = new Date()
  date.setDate(date.getDate() + dayCount)
  return date
}

/** The expected behaviour of the stores. It shares no logic with `src`. */
export class ReferenceModel {
  data: ModelData = { items: {}, settings: { remindersOn: true, followUpDays: 30 } }
  /** What a relaunch must load. */
  savedData = this.data
  failsWrites = false

  saveData(): void {
    if (!this.failsWrites) this.savedData = this.data
  }

  /** An undefined `item` removes the company. */
  setItem(companyId: string, item: ModelItem | undefined): void {
    const items = { ...this.data.items }
    if (item) items[companyId] = item
    else delete items[companyId]
    this.data = { ...this.data, items }
    this.saveData()
  }

  updateSettings(changes: Partial<ModelData['settings']>): void {
    this.data = { ...this.data, settings: { ...this.data.settings, ...changes } }
    this.saveData()
  }

  getMovedItem(item: ModelItem, state: CleanupState): ModelItem {
    const stateChanges = [...item.stateChanges, { from: item.state, to: state }]
    if (state === 'deleted') return { ...item, state, stateChanges }
    const keepsReminder = item.state === 'deleted' && isInFuture(item.reminderAt)
    return {
      ...item,
      state,
      stateChanges,
      requestedAt: item.requestedAt ?? new Date().toISOString(),
      reminderAt: keepsReminder ? item.reminderAt : this.getFollowUpTime(),
    }
  }

  getItemWithLetter(item: ModelItem, letter: SentLetter): ModelItem {
    const requests = item.letters.filter(({ kind }) => kind === 'erasure')
    const hasNewRecipient =
      letter.recipient !== null && requests.every(({ recipient }) => recipient !== letter.recipient)
    const startsResponsePeriod =
      letter.kind === 'erasure' && (requests.length === 0 || hasNewRecipient)
    return {
      ...(item.state === 'requested' ? item : this.getMovedItem(item, 'requested')),
      ...(startsResponsePeriod && {
        law: letter.law,
        requestedAt: new Date().toISOString(),
        reminderAt: this.getFollowUpTime(),
      }),
      letters: [...item.letters, letter],
    }
  }

  /** Returns the earliest pending reminder of each local day, in order and without a limit. */
  getDailyReminders(): { time: string; companyId: string | null }[] {
    const reminders = this.getNotifiedEntries()
      .flatMap(([companyId, { reminderAt }]) =>
        isInFuture(reminderAt) ? [{ time: reminderAt, companyId }] : []
      )
      .sort((left, right) => Date.parse(left.time) - Date.parse(right.time))
    const remindersByDay = new Map<string, { time: string; companyId: string | null }>()
    for (const reminder of reminders) {
      const day = new Date(reminder.time).toDateString()
      const earlierReminder = remindersByDay.get(day)
      remindersByDay.set(day, earlierReminder ? { ...earlierReminder, companyId: null } : reminder)
    }
    return [...remindersByDay.values()]
  }

  /** Returns the open items by company id, or none when reminders are off. */
  getNotifiedEntries(): [string, ModelItem][] {
    if (!this.data.settings.remindersOn) return []
    return Object.entries(this.data.items).filter(([, { state }]) => state !== 'deleted')
  }

  private getFollowUpTime(): string {
    return getFutureDate(this.data.settings.followUpDays).toISOString()
  }
}

function isInFuture(timestamp: string | null): timestamp is string {
  return timestamp !== null && Date.parse(timestamp) > Date.now()
}
