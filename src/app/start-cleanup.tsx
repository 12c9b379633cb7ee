import type { ReactElement } from 'react'
import { GuidedCleanupScreen } from '@/features/guided-cleanup/GuidedCleanupScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function GuidedCleanupRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <GuidedCleanupScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
