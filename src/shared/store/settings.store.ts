import { createStore, type StoreApi } from 'zustand'
import {
  DEFAULT_SETTINGS,
  MAX_COMPARE_COUNT,
  type Settings,
} from '@/core/domain/settings/settings.schema'
import type { RepositoryPort } from '@/core/ports/repository.port'
import { toggleValue } from '../utils/toggleValue'

export interface SettingsState {
  settings: Settings
  updateSettings: (changes: Partial<Settings>) => void
  /** Returns false, and changes nothing, when the tray is full. */
  toggleCompareId: (companyId: string) => boolean
}

interface Dependencies {
  repository: RepositoryPort
  isWritable: () => boolean
}

export function createSettingsStore({
  repository,
  isWritable,
}: Dependencies): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes }
      if (isWritable()) repository.saveSettings(settings)
      set({ settings })
    },

    toggleCompareId(companyId) {
      const compareIds = toggleValue(get().settings.compareIds, companyId)
      if (compareIds.length > MAX_COMPARE_COUNT) return false
      get().updateSettings({ compareIds })
      return true
    },
  }))
}
