import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ComponentType, ReactElement } from 'react'
import type { Adapters } from '@/core/ports/adapters'
import type { DatePickerComponent } from '@/shared/providers/date-picker.types'
import { AppProvider } from './AppProvider'

export function createApp(adapters: Adapters, DatePicker: DatePickerComponent): ComponentType {
  void preventAutoHideAsync()
  const routes = require.context('./app')
  return function App(): ReactElement {
    return (
      <AppProvider adapters={adapters} DatePicker={DatePicker}>
        <ExpoRoot context={routes} />
      </AppProvider>
    )
  }
}
