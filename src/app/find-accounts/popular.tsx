import type { ReactElement } from 'react'
import { PopularServicesScreen } from '@/features/find-accounts/PopularServicesScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function PopularServicesRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <PopularServicesScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
