import type { ReactElement } from 'react'
import { InsightsScreen } from '@/features/insights/InsightsScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function InsightsRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <InsightsScreen />
    </ScreenErrorBoundary>
  )
}
