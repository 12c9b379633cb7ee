import { useCallback } from 'react'
import type { Company } from '@/core/domain/company/company.types'
import { MAX_COMPARE_COUNT } from '@/core/domain/settings/settings.schema'
import { useAppStore, useServices } from '../providers/AppContext'

export function useComparedCompanies(): Company[] {
  const { catalog } = useServices()
  const compareIds = useAppStore('settings', (state) => state.settings.compareIds)
  return compareIds.flatMap((companyId) => catalog.findCompany(companyId) ?? [])
}

export function useIsCompared(companyId: string): boolean {
  return useAppStore('settings', (state) => state.settings.compareIds.includes(companyId))
}

/** The returned function shows the limit, and returns false, when the tray is full. */
export function useToggleCompare(): (companyId: string) => boolean {
  const { stores } = useServices()
  return useCallback(
    (companyId) => {
      const isToggled = stores.settings.getState().toggleCompareId(companyId)
      if (!isToggled) stores.toast.getState().showToast(`Compare up to ${MAX_COMPARE_COUNT}`)
      return isToggled
    },
    [stores]
  )
}
