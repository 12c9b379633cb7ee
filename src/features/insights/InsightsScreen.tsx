import { router } from 'expo-router'
import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { CompanyFilters } from '@/core/domain/company/company.model'
import { computeInsights } from '@/core/domain/insight/insight.model'
import { CompanyRow } from '@/shared/components/company/CompanyRow'
import { Section } from '@/shared/components/Section'
import { TextButton } from '@/shared/components/TextButton'
import { TabHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'
import { DataTypeChart } from './components/DataTypeChart'
import { DifficultyCard } from './components/DifficultyCard'

export function InsightsScreen(): ReactElement {
  const { catalog, stores } = useServices()
  const insights = useMemo(
    () => computeInsights(catalog.getCompanies(), catalog.getDataTypes()),
    [catalog]
  )

  function openCatalog(filters: Partial<CompanyFilters>): void {
    const { resetSearch, setSortOrder } = stores.search.getState()
    resetSearch(filters)
    setSortOrder('risk')
    router.navigate('/')
  }

  return (
    <ScrollScreen isTab header={<TabHeader title="Insights" />}>
      <DifficultyCard
        insights={insights}
        onSelect={(difficulty) => openCatalog({ difficulties: [difficulty] })}
      />
      <DataTypeChart
        shares={insights.topDataTypes}
        onSelect={(dataTypeId) => openCatalog({ dataTypeIds: [dataTypeId] })}
      />
      <Section
        title="Most invasive"
        hasDivider
        accessory={<TextButton label="See all" onPress={() => openCatalog({})} />}
      >
        <View style={layout.fullWidth}>
          {insights.riskiestCompanies.map((company) => (
            <CompanyRow key={company.id} company={company} />
          ))}
        </View>
      </Section>
    </ScrollScreen>
  )
}
