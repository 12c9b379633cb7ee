import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { useAppStore } from '../providers/AppContext'

export function useCleanupItem(companyId: string): CleanupItem | undefined {
  return useAppStore('checklist', (state) => state.checklist.get(companyId))
}
