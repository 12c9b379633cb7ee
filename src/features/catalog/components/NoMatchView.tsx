import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import { parsePublicHostname } from '@/core/domain/address/address.model'
import { suggestCompanies } from '@/core/domain/company/company.search'
import { Button, ButtonRow } from '@/shared/components/Button'
import { CompanyRow } from '@/shared/components/company/CompanyRow'
import { ContactMatches } from '@/shared/components/company/ContactMatches'
import { MessageView } from '@/shared/components/MessageView'
import { Section } from '@/shared/components/Section'
import { ScrollContent } from '@/shared/layout/ScrollScreen'
import { openAddCompany } from '@/shared/navigation'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

interface Props {
  query: string
  bottomInset: number
}

export function NoMatchView({ query, bottomInset }: Props): ReactElement {
  const { catalog } = useServices()
  const resetSearch = useAppStore('search', (state) => state.resetSearch)
  const suggestions = useMemo(
    () => suggestCompanies(catalog.getSearchIndex(), query),
    [catalog, query]
  )

  function addTypedCompany(): void {
    const website = parsePublicHostname(query)
    openAddCompany(website === null ? { name: query.trim() } : { website })
  }

  return (
    <ScrollContent bottomInset={bottomInset}>
      <MessageView
        icon="search"
        title="No companies match"
        message="Check the spelling, or track a company that isn't in the catalog."
      >
        <ButtonRow>
          <Button label="Clear filters" isCompact onPress={resetSearch} />
          <Button label="Add it yourself" variant="secondary" isCompact onPress={addTypedCompany} />
        </ButtonRow>
      </MessageView>
      {suggestions.length > 0 && (
        <Section title="Did you mean">
          <View style={layout.fullWidth}>
            {suggestions.map((company) => (
              <CompanyRow key={company.id} company={company} />
            ))}
          </View>
        </Section>
      )}
      <ContactMatches query={query} onSelect={openAddCompany} />
    </ScrollContent>
  )
}
