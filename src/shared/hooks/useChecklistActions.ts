import { useMemo } from 'react'
import { transitionItem } from '@/core/domain/cleanup/cleanup.model'
import { MAX_ITEM_COUNT } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupItem, CleanupState, CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { formatCount } from '../format/number'
import { STATE_PRESENTATION } from '../format/presentation'
import { useServices, type AppServices } from '../providers/AppContext'
import type { ChangeResult } from '../store/checklist.store'

/** Checklist changes with their feedback. Each returns whether the change was applied. */
interface ChecklistActions {
  /** Shows `message` with Undo for an applied change, and the reason for a refused one. */
  reportChange: (result: ChangeResult, message: string) => boolean
  addTargets: (targets: readonly CleanupTarget[]) => boolean
  moveItem: (item: CleanupItem, state: CleanupState) => boolean
}

function createChecklistActions({ stores, adapters }: AppServices): ChecklistActions {
  const { showToast } = stores.toast.getState()
  const { addItems, updateItem } = stores.checklist.getState()

  function reportChange(result: ChangeResult, message: string): boolean {
    if (result.status === 'applied')
      showToast(message, { label: 'Undo', onPress: result.undoChange })
    if (result.status === 'not-writable') stores.storage.getState().setPromptOpen(true)
    if (result.status === 'limit-exceeded') {
      showToast(
        `Your checklist holds up to ${formatCount(MAX_ITEM_COUNT, 'account')}. Nothing was added.`
      )
    }
    return result.status === 'applied'
  }

  return {
    reportChange,
    addTargets(targets) {
      const subject =
        targets.length === 1 ? targets[0]?.companyName : formatCount(targets.length, 'account')
      return reportChange(addItems(targets), `${subject} added to cleanup`)
    },
    moveItem({ companyId, companyName }, state) {
      adapters.haptics.triggerHaptic(state === 'deleted' ? 'success' : 'impact')
      const result = updateItem(companyId, (item, context) => transitionItem(item, state, context))
      return reportChange(result, `${companyName} moved to ${STATE_PRESENTATION[state].label}`)
    },
  }
}

export function useChecklistActions(): ChecklistActions {
  const services = useServices()
  return useMemo(() => createChecklistActions(services), [services])
}
