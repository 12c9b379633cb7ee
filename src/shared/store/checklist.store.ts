import { createStore, type StoreApi } from 'zustand'
import { createItem, revertItem } from '@/core/domain/cleanup/cleanup.model'
import { recordLetter } from '@/core/domain/cleanup/cleanup.request'
import { MAX_ITEM_COUNT } from '@/core/domain/cleanup/cleanup.schema'
import type {
  ChangeContext,
  Checklist,
  CleanupItem,
  CleanupTarget,
  SentLetter,
} from '@/core/domain/cleanup/cleanup.types'
import type { RepositoryPort } from '@/core/ports/repository.port'

export type ChangeResult =
  | { status: 'applied'; undoChange: () => void }
  | { status: 'unchanged' | 'limit-exceeded' | 'not-writable' }

export type ItemUpdate = (item: CleanupItem, context: ChangeContext) => CleanupItem

export interface ChecklistState {
  checklist: Checklist
  /** Adds or replaces `items`, all or none. */
  saveItems: (items: CleanupItem[]) => ChangeResult
  /** Skips a target whose company is already on the checklist. */
  addItems: (targets: readonly CleanupTarget[]) => ChangeResult
  updateItem: (companyId: string, applyUpdate: ItemUpdate) => ChangeResult
  /** Creates the item when the company has none. */
  confirmLetter: (target: CleanupTarget, letter: SentLetter) => ChangeResult
  removeItems: (companyIds: string[]) => void
}

interface Dependencies {
  repository: RepositoryPort
  isWritable: () => boolean
  getFollowUpDays: () => number
  createUuid: () => string
}

export function createChecklistStore({
  repository,
  isWritable,
  getFollowUpDays,
  createUuid,
}: Dependencies): StoreApi<ChecklistState> {
  return createStore<ChecklistState>((set, get) => {
    const createContext = (): ChangeContext => ({
      now: new Date(),
      followUpDays: getFollowUpDays(),
    })

    function commitChanges(savedItems: CleanupItem[], removedCompanyIds: string[]): void {
      const checklist = new Map(get().checklist)
      for (const item of savedItems) checklist.set(item.companyId, item)
      for (const companyId of removedCompanyIds) checklist.delete(companyId)
      repository.saveItemChanges(savedItems, removedCompanyIds)
      set({ checklist })
    }

    function revertItems(items: CleanupItem[], previousChecklist: Checklist): void {
      const revertedItems: CleanupItem[] = []
      const addedCompanyIds: string[] = []
      for (const changedItem of items) {
        const { id, companyId } = changedItem
        const currentItem = get().checklist.get(companyId)
        if (currentItem?.id !== id) continue
        const previousItem = previousChecklist.get(companyId)
        if (previousItem) revertedItems.push(revertItem(currentItem, previousItem, changedItem))
        else addedCompanyIds.push(companyId)
      }
      commitChanges(revertedItems, addedCompanyIds)
    }

    function saveItems(items: CleanupItem[]): ChangeResult {
      if (!isWritable()) return { status: 'not-writable' }
      if (items.length === 0) return { status: 'unchanged' }
      const previousChecklist = get().checklist
      const addedCount = items.filter((item) => !previousChecklist.has(item.companyId)).length
      if (previousChecklist.size + addedCount > MAX_ITEM_COUNT) return { status: 'limit-exceeded' }
      commitChanges(items, [])
      return { status: 'applied', undoChange: () => revertItems(items, previousChecklist) }
    }

    return {
      checklist: new Map(),
      saveItems,

      addItems(targets) {
        const now = new Date()
        const newTargets = targets.filter((target) => !get().checklist.has(target.companyId))
        return saveItems(newTargets.map((target) => createItem(createUuid(), target, now)))
      },

      updateItem(companyId, applyUpdate) {
        const item = get().checklist.get(companyId)
        const updatedItem = item && applyUpdate(item, createContext())
        return saveItems(updatedItem && updatedItem !== item ? [updatedItem] : [])
      },

      confirmLetter(target, letter) {
        const context = createContext()
        const item =
          get().checklist.get(target.companyId) ?? createItem(createUuid(), target, context.now)
        return saveItems([recordLetter(item, letter, context)])
      },

      removeItems(companyIds) {
        if (isWritable()) commitChanges([], companyIds)
      },
    }
  })
}
