import type { ReactElement } from 'react'
import { FindAccountsScreen } from '@/features/find-accounts/FindAccountsScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function FindAccountsRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <FindAccountsScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
