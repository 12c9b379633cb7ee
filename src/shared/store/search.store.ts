import { createStore, type StoreApi } from 'zustand'
import {
  EMPTY_FILTERS,
  type CompanyFilters,
  type SortOrder,
} from '@/core/domain/company/company.model'
import { toggleValue } from '../utils/toggleValue'

export interface SearchState {
  query: string
  filters: CompanyFilters
  sortOrder: SortOrder
  setQuery: (query: string) => void
  setSortOrder: (sortOrder: SortOrder) => void
  toggleFilter: <Key extends keyof CompanyFilters>(
    key: Key,
    value: CompanyFilters[Key][number]
  ) => void
  /** Clears the query, and replaces every filter with `filters`. */
  resetSearch: (filters?: Partial<CompanyFilters>) => void
}

export function createSearchStore(): StoreApi<SearchState> {
  return createStore<SearchState>((set) => ({
    query: '',
    filters: EMPTY_FILTERS,
    sortOrder: 'risk',
    setQuery: (query) => set({ query }),
    setSortOrder: (sortOrder) => set({ sortOrder }),
    toggleFilter: (key, value) =>
      set(({ filters }) => ({
        filters: { ...filters, [key]: toggleValue<string>(filters[key], value) },
      })),
    resetSearch: (filters) => set({ query: '', filters: { ...EMPTY_FILTERS, ...filters } }),
  }))
}
