import type { ReactElement } from 'react'
import { SettingsScreen } from '@/features/settings/SettingsScreen'
import { ScreenErrorBoundary } from '@/shared/layout/ScreenErrorBoundary'

export default function SettingsRoute(): ReactElement {
  return (
    <ScreenErrorBoundary>
      <SettingsScreen />
    </ScreenErrorBoundary>
  )
}
