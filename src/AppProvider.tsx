import { useState, type PropsWithChildren, type ReactElement } from 'react'
import type { Adapters } from '@/core/ports/adapters'
import { createCatalogService } from '@/core/services/catalog.service'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { createRepository } from '@/infrastructure/repository/repository'
import { AppContext, type AppServices } from '@/shared/providers/AppContext'
import type { DatePickerComponent } from '@/shared/providers/date-picker.types'
import { createStores } from '@/shared/store/createStores'

interface Props {
  adapters: Adapters
  DatePicker: DatePickerComponent
}

/** The composition root: creates one app instance's services and stores from `adapters`. */
export function AppProvider({
  adapters,
  DatePicker,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const [services] = useState((): AppServices => {
    const catalog = createCatalogService(bundledCatalog)
    const stores = createStores(adapters, createRepository(adapters.storage), catalog)
    return { adapters, catalog, stores, DatePicker }
  })
  return <AppContext value={services}>{children}</AppContext>
}
