import type { ReactElement } from 'react'
import { View } from 'react-native'
import { parseLocalDate } from '@/core/domain/date/date.calendar'
import { formatMonthAndYear } from '@/core/domain/date/date.format'
import { BREACH_SOURCE_URL } from '@/core/domain/evidence/evidence.model'
import type { BreachEvidence } from '@/core/domain/evidence/evidence.types'
import { AppText } from '@/shared/components/AppText'
import { OutlinedCard } from '@/shared/components/Card'
import { ExternalLink } from '@/shared/components/ExternalLink'
import { Section } from '@/shared/components/Section'
import { Tag } from '@/shared/components/Tag'
import { formatCount } from '@/shared/format/number'
import { layout } from '@/shared/theme'

export function BreachSection({ breaches }: { breaches: BreachEvidence[] }): ReactElement {
  return (
    <Section
      title="Data breaches"
      detail={formatCount(breaches.length, 'breach', 'breaches')}
      hasDivider
    >
      <View style={layout.tightStack}>
        {breaches.map((breach) => (
          <OutlinedCard key={breach.name} accessible>
            <View style={layout.splitRow}>
              <AppText variant="bodyStrong">
                {formatMonthAndYear(parseLocalDate(breach.date))}
              </AppText>
              {breach.isVerified ? (
                <Tag label="Verified" tone="danger" />
              ) : (
                <Tag label="Reported" tone="warning" />
              )}
            </View>
            <AppText variant="label">{`${breach.title} · ${formatCount(breach.accountCount, 'account')}`}</AppText>
            <AppText variant="caption" color="neutral">
              {`${breach.isVerified ? 'Leaked' : 'Reportedly leaked'}: ${breach.exposedData.join(', ')}`}
            </AppText>
          </OutlinedCard>
        ))}
      </View>
      <ExternalLink label="From Have I Been Pwned" url={BREACH_SOURCE_URL} />
    </Section>
  )
}
