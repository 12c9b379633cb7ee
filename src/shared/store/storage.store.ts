import { createStore, type StoreApi } from 'zustand'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import type { Settings } from '@/core/domain/settings/settings.schema'
import type { LoadResult, RepositoryPort } from '@/core/ports/repository.port'

export interface StorageState {
  /** Nothing is written unless the status is `ready`. */
  status: 'loading' | LoadResult['status']
  /** With `corrupt`, the items that can be kept. */
  readableItems: CleanupItem[]
  hasFailedWrite: boolean
  isPromptOpen: boolean
  loadData: () => Promise<void>
  resolveCorruption: (choice: 'keep-readable' | 'reset') => void
  retryWrites: () => Promise<void>
  setPromptOpen: (isPromptOpen: boolean) => void
}

interface Dependencies {
  repository: RepositoryPort
  getSettings: () => Settings
  onItemsLoaded: (items: CleanupItem[]) => void
  onSettingsLoaded: (settings: Settings) => void
}

export function createStorageStore({
  repository,
  getSettings,
  onItemsLoaded,
  onSettingsLoaded,
}: Dependencies): StoreApi<StorageState> {
  const store = createStore<StorageState>((set, get) => ({
    status: 'loading',
    readableItems: [],
    hasFailedWrite: false,
    isPromptOpen: false,

    async loadData() {
      const result = await repository.loadData()
      // An overlapping load finished first, and the user may have made changes since.
      if (get().status === 'ready') return
      if ('settings' in result) onSettingsLoaded(result.settings)
      if (result.status === 'ready') onItemsLoaded(result.items)
      set({
        status: result.status,
        readableItems: result.status === 'corrupt' ? result.items : [],
        isPromptOpen: result.status !== 'ready',
      })
    },

    resolveCorruption(choice) {
      const { status, readableItems } = get()
      if (status !== 'corrupt') return
      repository.removeCorruptValues()
      repository.saveSettings(getSettings())
      if (choice === 'keep-readable') onItemsLoaded(readableItems)
      else
        repository.saveItemChanges(
          [],
          readableItems.map((item) => item.companyId)
        )
      set({ status: 'ready', readableItems: [], isPromptOpen: false })
    },

    retryWrites: () => repository.flushWrites(),
    setPromptOpen: (isPromptOpen) => set({ isPromptOpen }),
  }))
  repository.setWriteListener((isSaved) => store.setState({ hasFailedWrite: !isSaved }))
  return store
}
