import type { ReactElement } from 'react'
import { CleanupScreen } from '@/features/cleanup/CleanupScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function CleanupRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate tabTitle="Cleanup">
        <CleanupScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
