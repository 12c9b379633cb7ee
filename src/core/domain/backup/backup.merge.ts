import { MAX_NOTES_LENGTH } from '../cleanup/cleanup.schema'
import { isResponsePeriodStart } from '../cleanup/cleanup.status'
import type { Checklist, CleanupItem, HistoryEntry } from '../cleanup/cleanup.types'
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings.schema'
import { compareText } from '../text/text.fold'
import type { Backup } from './backup.schema'

export interface RestorePlan {
  addedItems: CleanupItem[]
  updatedItems: CleanupItem[]
}

/** Returns what restoring `backupItems` changes. Applying the plan makes the next one empty. */
export function planRestore(
  checklist: Checklist,
  backupItems: readonly CleanupItem[]
): RestorePlan {
  const changes = new Map<string, CleanupItem>()
  for (const backupItem of backupItems) {
    const localItem = changes.get(backupItem.companyId) ?? checklist.get(backupItem.companyId)
    const mergedItem = localItem ? mergeItems(localItem, backupItem) : backupItem
    if (mergedItem !== localItem) changes.set(mergedItem.companyId, mergedItem)
  }
  const changedItems = [...changes.values()]
  return {
    addedItems: changedItems.filter((item) => !checklist.has(item.companyId)),
    updatedItems: changedItems.filter((item) => checklist.has(item.companyId)),
  }
}

/** Returns the backup's value of each setting that is still at its default locally. */
export function getRestoredSettings(settings: Settings, backup: Backup): Partial<Settings> {
  const keys = Object.keys(backup.settings) as (keyof Backup['settings'])[]
  return Object.fromEntries(
    keys
      .filter((key) => settings[key] === DEFAULT_SETTINGS[key])
      .map((key) => [key, backup.settings[key]])
  )
}

/** Returns `localItem` itself when `backupItem` adds nothing to it. */
function mergeItems(localItem: CleanupItem, backupItem: CleanupItem): CleanupItem {
  const joinedNotes = joinNotes(localItem.notes, backupItem.notes)
  const areNotesTooLong = joinedNotes.length > MAX_NOTES_LENGTH
  const notesEntry: HistoryEntry = {
    type: 'restored-notes',
    at: backupItem.createdAt,
    notes: backupItem.notes,
  }
  const backupHistory = areNotesTooLong ? [notesEntry, ...backupItem.history] : backupItem.history

  const mergedItem: CleanupItem = {
    ...mergeProgress(localItem, backupItem),
    id: localItem.id,
    createdAt:
      backupItem.createdAt < localItem.createdAt ? backupItem.createdAt : localItem.createdAt,
    notes: areNotesTooLong ? localItem.notes : joinedNotes,
    accountIdentifier: localItem.accountIdentifier || backupItem.accountIdentifier,
    recipientEmail: localItem.recipientEmail ?? backupItem.recipientEmail,
    history: mergeHistories(localItem.history, backupHistory),
  }
  const keys = Object.keys(mergedItem) as (keyof CleanupItem)[]
  return keys.every((key) => mergedItem[key] === localItem[key]) ? localItem : mergedItem
}

function joinNotes(localNotes: string, backupNotes: string): string {
  if (localNotes.includes(backupNotes)) return localNotes
  return backupNotes.includes(localNotes) ? backupNotes : `${localNotes}\n\n${backupNotes}`
}

/** The later state change supplies the state, and the later request supplies the response period. */
function mergeProgress(localItem: CleanupItem, backupItem: CleanupItem): CleanupItem {
  function findLaterItem(isRelevant: (entry: HistoryEntry) => boolean): CleanupItem | undefined {
    const localTime = localItem.history.filter(isRelevant).at(-1)?.at ?? ''
    const backupTime = backupItem.history.filter(isRelevant).at(-1)?.at ?? ''
    if (localTime === backupTime) return undefined
    return localTime > backupTime ? localItem : backupItem
  }

  const laterRequestItem = findLaterItem(isResponsePeriodStart)
  const laterStateItem = findLaterItem(({ type }) => type === 'state') ?? laterRequestItem
  const copies = [localItem, backupItem]
  const requestSourceItem =
    laterRequestItem ??
    copies.find(({ law }) => law !== null) ??
    copies.find(({ requestedAt }) => requestedAt !== null) ??
    localItem
  return {
    ...(laterStateItem ?? {
      ...localItem,
      reminderAt: localItem.reminderAt ?? backupItem.reminderAt,
    }),
    law: requestSourceItem.law,
    requestedAt: requestSourceItem.requestedAt,
    extendedAt: laterRequestItem
      ? laterRequestItem.extendedAt
      : (localItem.extendedAt ?? backupItem.extendedAt),
  }
}

function mergeHistories(
  localHistory: HistoryEntry[],
  backupHistory: HistoryEntry[]
): HistoryEntry[] {
  const getEntryKey = (entry: HistoryEntry): string =>
    JSON.stringify(entry, Object.keys(entry).sort())
  const localKeys = new Set(localHistory.map(getEntryKey))
  const missingEntries = backupHistory.filter((entry) => !localKeys.has(getEntryKey(entry)))
  if (missingEntries.length === 0) return localHistory
  return [...missingEntries, ...localHistory].sort((left, right) => compareText(left.at, right.at))
}
