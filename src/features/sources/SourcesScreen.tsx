import type { ReactElement } from 'react'
import { View } from 'react-native'
import { parseLocalDate } from '@/core/domain/date/date.calendar'
import { formatShortDate } from '@/core/domain/date/date.format'
import { OutlinedCard } from '@/shared/components/Card'
import { Definition } from '@/shared/components/Definition'
import { ExternalLink } from '@/shared/components/ExternalLink'
import { Section } from '@/shared/components/Section'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { useServices } from '@/shared/providers/AppContext'
import { layout, spacing } from '@/shared/theme'
import { CoverageSection } from './components/CoverageSection'
import { FormulaSection } from './components/FormulaSection'

export function SourcesScreen(): ReactElement {
  const { catalog } = useServices()
  return (
    <ScrollScreen header={<StackHeader title="Scores and sources" />}>
      <FormulaSection />
      <CoverageSection />
      <Section title="Sources">
        <View style={layout.tightStack}>
          {catalog.getSourceCredits().map(({ name, usage, license, url, date }) => (
            <OutlinedCard key={name} style={{ gap: 0, paddingBottom: spacing.xs }}>
              <Definition
                term={name}
                description={`${usage}\nLicence: ${license}. Copy of ${formatShortDate(parseLocalDate(date))}.`}
              />
              <ExternalLink label={`Open ${name}`} url={url} />
            </OutlinedCard>
          ))}
        </View>
      </Section>
    </ScrollScreen>
  )
}
