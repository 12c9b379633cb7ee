import type { ReactElement } from 'react'
import { CompareScreen } from '@/features/compare/CompareScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function CompareRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <CompareScreen />
    </ScreenErrorBoundary>
  )
}
