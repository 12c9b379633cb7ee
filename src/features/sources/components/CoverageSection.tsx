import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '@/shared/components/AppText'
import { Definition } from '@/shared/components/Definition'
import { FieldRow } from '@/shared/components/FieldRow'
import type { IconName } from '@/shared/components/Icon'
import { Section } from '@/shared/components/Section'
import { formatNumber } from '@/shared/format/number'
import { useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

export function CoverageSection(): ReactElement {
  const { companyCount, coverage } = useServices().catalog.getMeta()
  const rows: { icon: IconName; label: string; count: number }[] = [
    { icon: 'library-outline', label: 'Companies', count: companyCount },
    { icon: 'list-outline', label: 'With a specific guide', count: coverage.specificGuideCount },
    { icon: 'document-text-outline', label: 'With a policy on file', count: coverage.policyCount },
    {
      icon: 'help-circle-outline',
      label: 'With an estimated score',
      count: coverage.estimatedCount,
    },
    {
      icon: 'business-outline',
      label: 'Registered data brokers',
      count: coverage.registeredBrokerCount,
    },
    { icon: 'warning-outline', label: 'With a breach on record', count: coverage.breachedCount },
    { icon: 'mail-outline', label: 'More in the directory', count: coverage.contactCount },
  ]
  return (
    <>
      <Section title="How sure we are" hasDivider>
        <View style={layout.stack}>
          <Definition
            term="What estimated means"
            description="When we have no privacy policy for a company, we add the types that at least half of similar companies state. Those types, and the score that uses them, are marked as estimated."
          />
          <Definition
            term="What can be wrong"
            description="A language model wrote the guides and labelled the categories and policies, from the sources below. They weren't checked against the live sites. A type that isn't listed may still be collected."
          />
        </View>
      </Section>
      <Section title="Coverage" hasDivider>
        {rows.map(({ icon, label, count }) => (
          <FieldRow key={label} icon={icon} label={label}>
            <AppText variant="bodyStrong" isNumeric>
              {formatNumber(count)}
            </AppText>
          </FieldRow>
        ))}
      </Section>
    </>
  )
}
