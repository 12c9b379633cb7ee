import type { ReactElement } from 'react'
import { CompanyScreen } from '@/features/company/CompanyScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function CompanyRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <CompanyScreen />
    </ScreenErrorBoundary>
  )
}
