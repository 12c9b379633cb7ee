import type { ReactElement } from 'react'
import { ComposerScreen } from '@/features/composer/ComposerScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function ComposerRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <ComposerScreen />
    </ScreenErrorBoundary>
  )
}
