import type { ReactElement } from 'react'
import { CleanupItemScreen } from '@/features/cleanup-item/CleanupItemScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function CleanupItemRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <CleanupItemScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
