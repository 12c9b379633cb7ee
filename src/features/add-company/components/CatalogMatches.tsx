import type { ReactElement } from 'react'
import { View } from 'react-native'
import { searchCompanies } from '@/core/domain/company/company.search'
import { CompanyRow } from '@/shared/components/company/CompanyRow'
import { Section } from '@/shared/components/Section'
import { useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

const MIN_QUERY_LENGTH = 3
const MAX_MATCH_COUNT = 2

interface Props {
  query: string
  onSelect: (companyId: string) => void
}

/** Offers the catalog's company before the user adds a duplicate of it. */
export function CatalogMatches({ query, onSelect }: Props): ReactElement | null {
  const { catalog } = useServices()
  if (query.trim().length < MIN_QUERY_LENGTH) return null
  const companies = searchCompanies(catalog.getSearchIndex(), query).slice(0, MAX_MATCH_COUNT)
  if (companies.length === 0) return null
  return (
    <Section title="Already in the catalog">
      <View style={layout.fullWidth}>
        {companies.map((company) => (
          <CompanyRow key={company.id} company={company} onPress={() => onSelect(company.id)} />
        ))}
      </View>
    </Section>
  )
}
