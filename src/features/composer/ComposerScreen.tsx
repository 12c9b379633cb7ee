import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { createCatalogTarget } from '@/core/domain/cleanup/cleanup.target'
import { LETTER_KINDS } from '@/core/domain/request/request.types'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { NotFoundScreen } from '@/shared/layout/NotFoundScreen'
import { StorageGate } from '@/shared/layout/StorageGate'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { LetterForm } from './components/LetterForm'

export function ComposerScreen(): ReactElement {
  const params = useLocalSearchParams<{ companyId: string; kind?: string }>()
  const company = useServices().catalog.findCompany(params.companyId)
  const item = useCleanupItem(params.companyId)
  const isLoading = useAppStore('storage', (state) => state.status === 'loading')
  const target = item ?? (company && createCatalogTarget(company))

  if (!target || isLoading) {
    return (
      <StorageGate>
        <NotFoundScreen
          title="Company not found"
          message="It isn't in the catalog or on your checklist."
        />
      </StorageGate>
    )
  }
  // Every other kind of letter cites an earlier request.
  const kind =
    (item?.requestedAt && LETTER_KINDS.find((entry) => entry === params.kind)) || 'erasure'
  return <LetterForm key={`${target.companyId}:${kind}`} target={target} kind={kind} />
}
