import type { ReactElement } from 'react'
import { LoginImportScreen } from '@/features/find-accounts/LoginImportScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'
import { StorageGate } from '@/shared/layout/StorageGate'

export default function LoginImportRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <StorageGate>
        <LoginImportScreen />
      </StorageGate>
    </ScreenErrorBoundary>
  )
}
