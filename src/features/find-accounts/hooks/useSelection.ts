import { useCallback, useState } from 'react'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { useAppStore } from '@/shared/providers/AppContext'

export type SelectionStatus = 'selected' | 'unselected' | 'in-cleanup'

export interface Selection {
  selectedTargets: CleanupTarget[]
  selectableCount: number
  getStatus: (companyId: string) => SelectionStatus
  toggleTarget: (companyId: string) => void
  toggleAll: () => void
}

/** Multi-select over the `targets` that are not on the checklist. Starts empty. */
export function useSelection(targets: readonly CleanupTarget[]): Selection {
  const checklist = useAppStore('checklist', (state) => state.checklist)
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())
  const selectableTargets = targets.filter(({ companyId }) => !checklist.has(companyId))
  const selectedTargets = selectableTargets.filter(({ companyId }) => selectedIds.has(companyId))

  const toggleTarget = useCallback((companyId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds)
      if (!nextIds.delete(companyId)) nextIds.add(companyId)
      return nextIds
    })
  }, [])

  return {
    selectedTargets,
    selectableCount: selectableTargets.length,
    getStatus(companyId) {
      if (checklist.has(companyId)) return 'in-cleanup'
      return selectedIds.has(companyId) ? 'selected' : 'unselected'
    },
    toggleTarget,
    toggleAll() {
      const areAllSelected = selectedTargets.length === selectableTargets.length
      setSelectedIds(
        new Set(areAllSelected ? [] : selectableTargets.map(({ companyId }) => companyId))
      )
    },
  }
}
