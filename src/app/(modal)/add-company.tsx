import type { ReactElement } from 'react'
import { AddCompanyScreen } from '@/features/add-company/AddCompanyScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function AddCompanyRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <AddCompanyScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
