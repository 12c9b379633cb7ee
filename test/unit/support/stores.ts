import { transitionItem } from '@/core/domain/cleanup/cleanup.model'
import type { CleanupState } from '@/core/domain/cleanup/cleanup.types'
import { createCatalogService } from '@/core/services/catalog.service'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { createRepository } from '@/infrastructure/repository/repository'
import type { ChangeResult } from '@/shared/store/checklist.store'
import { createStores, type Stores } from '@/shared/store/createStores'
import { createFakes } from '../../fakes'

const catalog = createCatalogService(bundledCatalog)

export function setLocalTime(localTime: string): void {
  jest.useFakeTimers({ now: new Date(localTime), doNotFake: ['setImmediate', 'nextTick'] })
}

/** The fakes resolve in microtasks, so this completes all queued writes and notification calls. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}

/** Returns the stores before their first load, with the actions that tests call most. */
export function createApp(fakes = createFakes()) {
  const stores: Stores = createStores(fakes, createRepository(fakes.storage), catalog)
  const { addItems, confirmLetter, removeItems, saveItems, updateItem } =
    stores.checklist.getState()
  return {
    fakes,
    stores,
    addItems,
    confirmLetter,
    removeItems,
    saveItems,
    updateItem,
    updateSettings: stores.settings.getState().updateSettings,
    moveItem: (companyId: string, state: CleanupState) =>
      updateItem(companyId, (item, context) => transitionItem(item, state, context)),
    getChecklist: () => stores.checklist.getState().checklist,
    getSettings: () => stores.settings.getState().settings,
    getStorageState: () => stores.storage.getState(),
  }
}

export type App = ReturnType<typeof createApp>

/** Pass the `fakes` of an earlier app to relaunch it. */
export async function launchApp(fakes = createFakes()): Promise<App> {
  await flushPromises()
  const app = createApp(fakes)
  await app.getStorageState().loadData()
  await flushPromises()
  return app
}

export function undoChange(result: ChangeResult): void {
  if (result.status !== 'applied') throw new Error(`Cannot undo status=${result.status}`)
  result.undoChange()
}
