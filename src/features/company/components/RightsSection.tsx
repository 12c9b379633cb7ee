import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { RightsSummary } from '@/core/domain/request/request.types'
import { AppText } from '@/shared/components/AppText'
import { OutlinedCard } from '@/shared/components/Card'
import { Section } from '@/shared/components/Section'
import { Tag } from '@/shared/components/Tag'
import { TextButton } from '@/shared/components/TextButton'
import { useServices } from '@/shared/providers/AppContext'
import { layout, spacing } from '@/shared/theme'

const COLLAPSED_PARAGRAPH_COUNT = 2

export function RightsSection(): ReactElement {
  const { catalog } = useServices()
  return (
    <Section title="Your rights" hasDivider>
      <View style={layout.tightStack}>
        {catalog.getRightsSummaries().map((summary) => (
          <RightsCard key={summary.law} summary={summary} />
        ))}
        <AppText variant="caption" color="neutral">
          This is general information, not legal advice.
        </AppText>
      </View>
    </Section>
  )
}

function RightsCard({ summary }: { summary: RightsSummary }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  const paragraphs = isExpanded
    ? summary.paragraphs
    : summary.paragraphs.slice(0, COLLAPSED_PARAGRAPH_COUNT)
  return (
    <OutlinedCard>
      <View style={layout.splitRow}>
        <AppText role="heading" variant="bodyStrong">
          {summary.title}
        </AppText>
        <Tag
          tone="primary"
          label={
            summary.law === 'gdpr' ? 'Reply in 1 month' : `Reply in ${summary.responseDays} days`
          }
        />
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="caption" color="neutral">
          {paragraph}
        </AppText>
      ))}
      <View style={{ marginVertical: -spacing.sm }}>
        <TextButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Less' : 'More'} about ${summary.title}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </OutlinedCard>
  )
}
