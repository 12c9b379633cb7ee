import { createStore, type StoreApi } from 'zustand'
import type { Checklist, CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { hasPendingReminder, planNotifications } from '@/core/domain/reminder/reminder.plan'
import type { PlannedNotification } from '@/core/domain/reminder/reminder.types'
import type { NotificationsPort } from '@/core/ports/notifications.port'
import type { RepositoryPort } from '@/core/ports/repository.port'
import { reconcileNotifications, type ReminderStatus } from '@/core/services/reminder.service'
import type { ChecklistState } from './checklist.store'
import type { SettingsState } from './settings.store'
import type { StorageState } from './storage.store'

export interface ReminderState {
  status: ReminderStatus
  /** Reconciles the system's notifications without a permission prompt. */
  syncReminders: () => Promise<void>
}

interface Dependencies {
  notifications: NotificationsPort
  repository: RepositoryPort
  storage: StoreApi<StorageState>
  checklist: StoreApi<ChecklistState>
  settings: StoreApi<SettingsState>
}

/** Returns the items whose change can alter the notification plan. */
function getRescheduledItems(checklist: Checklist, previousChecklist: Checklist): CleanupItem[] {
  return [...checklist.values()].filter((item) => {
    const previousItem = previousChecklist.get(item.companyId)
    return previousItem?.state !== item.state || previousItem.reminderAt !== item.reminderAt
  })
}

export function createReminderStore({
  notifications,
  repository,
  storage,
  checklist,
  settings,
}: Dependencies): StoreApi<ReminderState> {
  const store = createStore<ReminderState>(() => ({
    status: 'ok',
    syncReminders: () => enqueueSync([]),
  }))
  let lastSync = Promise.resolve()

  function getPlan(): PlannedNotification[] {
    return planNotifications(
      checklist.getState().checklist,
      settings.getState().settings,
      new Date()
    )
  }

  /** Prompts for permission only when one of `changedItems` needs a reminder. */
  function enqueueSync(changedItems: CleanupItem[]): Promise<void> {
    // An unloaded checklist is empty, and its plan would cancel every reminder.
    if (storage.getState().status !== 'ready') return lastSync
    const now = new Date()
    const canPrompt =
      settings.getState().settings.remindersOn &&
      changedItems.some((item) => hasPendingReminder(item, now))
    lastSync = lastSync.then(async () => {
      if (canPrompt) await repository.flushWrites()
      store.setState({
        status: await reconcileNotifications(notifications, { getPlan, canPrompt }),
      })
    })
    return lastSync
  }

  storage.subscribe((state, previousState) => {
    if (state.status !== previousState.status) void enqueueSync([])
  })
  settings.subscribe((state, previousState) => {
    if (state.settings.remindersOn === previousState.settings.remindersOn) return
    void enqueueSync([...checklist.getState().checklist.values()])
  })
  checklist.subscribe((state, previousState) => {
    const rescheduledItems = getRescheduledItems(state.checklist, previousState.checklist)
    const hasRemovedItems = state.checklist.size < previousState.checklist.size
    if (rescheduledItems.length > 0 || hasRemovedItems) void enqueueSync(rescheduledItems)
  })
  return store
}
