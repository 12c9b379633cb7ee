import type { StoreApi } from 'zustand'
import type { Adapters } from '@/core/ports/adapters'
import type { RepositoryPort } from '@/core/ports/repository.port'
import type { CatalogService } from '@/core/services/catalog.service'
import { createChecklistStore, type ChecklistState } from './checklist.store'
import { createClockStore, type ClockState } from './clock.store'
import { createReminderStore, type ReminderState } from './reminder.store'
import { createSearchStore, type SearchState } from './search.store'
import { createSettingsStore, type SettingsState } from './settings.store'
import { createSheetStore, type SheetState } from './sheet.store'
import { createStorageStore, type StorageState } from './storage.store'
import { createToastStore, type ToastState } from './toast.store'

export interface StoreStates {
  checklist: ChecklistState
  clock: ClockState
  reminder: ReminderState
  search: SearchState
  settings: SettingsState
  sheet: SheetState
  storage: StorageState
  toast: ToastState
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> }

export function createStores(
  adapters: Adapters,
  repository: RepositoryPort,
  catalog: CatalogService
): Stores {
  const isWritable = (): boolean => storage.getState().status === 'ready'
  const settings = createSettingsStore({ repository, isWritable })
  const checklist = createChecklistStore({
    repository,
    isWritable,
    getFollowUpDays: () => settings.getState().settings.followUpDays,
    createUuid: adapters.createUuid,
  })
  const storage = createStorageStore({
    repository,
    getSettings: () => settings.getState().settings,
    onItemsLoaded(items) {
      checklist.setState({ checklist: new Map(items.map((item) => [item.companyId, item])) })
    },
    onSettingsLoaded(storedSettings) {
      const compareIds = storedSettings.compareIds.filter((companyId) =>
        catalog.findCompany(companyId)
      )
      settings.setState({ settings: { ...storedSettings, compareIds } })
    },
  })
  const { notifications } = adapters

  return {
    checklist,
    settings,
    storage,
    reminder: createReminderStore({ notifications, repository, storage, checklist, settings }),
    clock: createClockStore(),
    search: createSearchStore(),
    sheet: createSheetStore(),
    toast: createToastStore(),
  }
}
