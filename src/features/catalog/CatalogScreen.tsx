import { useState, type ReactElement } from 'react'
import { useComparedCompanies } from '@/shared/hooks/useCompareTray'
import { TabHeader } from '@/shared/layout/Headers'
import { ScreenLayout } from '@/shared/layout/ScreenLayout'
import { CompanyList } from './components/CompanyList'
import { CompareTray } from './components/CompareTray'
import { FilterChips } from './components/FilterChips'
import { NoMatchView } from './components/NoMatchView'
import { ResultSummary } from './components/ResultSummary'
import { SearchField } from './components/SearchField'
import { useSearchResults } from './hooks/useSearchResults'

export function CatalogScreen(): ReactElement {
  const { query, companies } = useSearchResults()
  const comparedCompanies = useComparedCompanies()
  const [trayHeight, setTrayHeight] = useState(0)
  const hasTray = comparedCompanies.length > 0
  const bottomInset = hasTray ? trayHeight : 0

  return (
    <ScreenLayout isTab header={<TabHeader title="Catalog" />} toastOffset={bottomInset}>
      <SearchField />
      <FilterChips />
      {companies.length === 0 ? (
        <NoMatchView query={query} bottomInset={bottomInset} />
      ) : (
        <>
          <ResultSummary companyCount={companies.length} />
          <CompanyList companies={companies} bottomInset={bottomInset} />
        </>
      )}
      {hasTray && <CompareTray companies={comparedCompanies} onHeightChange={setTrayHeight} />}
    </ScreenLayout>
  )
}
