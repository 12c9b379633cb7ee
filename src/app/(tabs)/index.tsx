import type { ReactElement } from 'react'
import { CatalogScreen } from '@/features/catalog/CatalogScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function CatalogRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <CatalogScreen />
    </ScreenErrorBoundary>
  )
}
