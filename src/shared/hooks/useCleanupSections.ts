import { useMemo } from 'react'
import { groupItemsByState, type CleanupSections } from '@/core/domain/cleanup/cleanup.sections'
import { useAppStore, useServices } from '../providers/AppContext'

export function useCleanupSections(): CleanupSections {
  const { catalog } = useServices()
  const checklist = useAppStore('checklist', (state) => state.checklist)
  return useMemo(
    () => groupItemsByState(checklist, (companyId) => catalog.findCompany(companyId)?.riskScore),
    [checklist, catalog]
  )
}
