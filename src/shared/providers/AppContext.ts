import { createContext, use } from 'react'
import { useStore, type StoreApi } from 'zustand'
import type { Adapters } from '@/core/ports/adapters'
import type { CatalogService } from '@/core/services/catalog.service'
import type { Stores, StoreStates } from '../store/createStores'
import type { DatePickerComponent } from './date-picker.types'

export interface AppServices {
  adapters: Adapters
  catalog: CatalogService
  stores: Stores
  DatePicker: DatePickerComponent
}

export const AppContext = createContext<AppServices | null>(null)

export function useServices(): AppServices {
  const services = use(AppContext)
  if (services === null) throw new Error('useServices requires an AppProvider ancestor')
  return services
}

export function useAppStore<Name extends keyof StoreStates, Selection>(
  storeName: Name,
  selectState: (state: StoreStates[Name]) => Selection
): Selection {
  const store: Stores[Name] = useServices().stores[storeName]
  return useStore<StoreApi<StoreStates[Name]>, Selection>(store, selectState)
}
