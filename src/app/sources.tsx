import type { ReactElement } from 'react'
import { SourcesScreen } from '@/features/sources/SourcesScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function SourcesRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <SourcesScreen />
    </ScreenErrorBoundary>
  )
}
