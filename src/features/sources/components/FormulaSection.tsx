import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '@/shared/components/AppText'
import { HeroCard } from '@/shared/components/Card'
import { Definition } from '@/shared/components/Definition'
import { Section } from '@/shared/components/Section'
import { RISK_BAND_RANGES, TIER_PRESENTATION, TIERS_DESCENDING } from '@/shared/format/presentation'
import { useServices } from '@/shared/providers/AppContext'
import { layout, spacing } from '@/shared/theme'

export function FormulaSection(): ReactElement {
  const dataTypes = useServices().catalog.getDataTypes()
  return (
    <>
      <HeroCard accessible style={{ gap: spacing.xs }}>
        <AppText variant="label" color="neutral" style={layout.centeredText}>
          Privacy risk, rounded
        </AppText>
        <AppText variant="title" style={layout.centeredText}>
          0.6 × S + 0.4 × D
        </AppText>
        <AppText variant="caption" color="neutral" style={layout.centeredText}>
          {RISK_BAND_RANGES}
        </AppText>
      </HeroCard>
      <Definition
        term="S is data sensitivity"
        description="Tiers 1 to 5 are worth 0, 25, 50, 75 and 100. S is 70% of the company's highest tier plus 30% of its average tier."
      />
      <Definition
        term="D is how hard it is to leave"
        description="Easy is worth 0, Medium 40, Hard 75 and Impossible 100."
      />
      <Section title="Tiers" hasDivider>
        <View style={layout.stack}>
          {TIERS_DESCENDING.map((tier) => (
            <Definition
              key={tier}
              term={TIER_PRESENTATION[tier].label}
              value={`Tier ${tier}`}
              description={dataTypes
                .filter((dataType) => dataType.tier === tier)
                .map(({ label }) => label)
                .join(', ')}
            />
          ))}
        </View>
      </Section>
    </>
  )
}
