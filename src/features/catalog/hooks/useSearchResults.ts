import { useEffect, useMemo, useState } from 'react'
import { filterCompanies } from '@/core/domain/company/company.model'
import { searchCompanies } from '@/core/domain/company/company.search'
import type { Company } from '@/core/domain/company/company.types'
import { useAppStore, useServices } from '@/shared/providers/AppContext'

const SEARCH_DEBOUNCE_MS = 150

/** Returns the debounced query and the companies that match it and the filters. */
export function useSearchResults(): { query: string; companies: readonly Company[] } {
  const { catalog } = useServices()
  const { query: typedQuery, filters, sortOrder } = useAppStore('search', (state) => state)
  const [query, setQuery] = useState(typedQuery)

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(typedQuery), SEARCH_DEBOUNCE_MS)
    return () => clearTimeout(timeout)
  }, [typedQuery])

  const companies = useMemo(
    () => filterCompanies(searchCompanies(catalog.getSearchIndex(sortOrder), query), filters),
    [catalog, sortOrder, query, filters]
  )
  return { query, companies }
}
