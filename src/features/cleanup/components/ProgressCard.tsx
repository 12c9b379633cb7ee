import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CLEANUP_STATES } from '@/core/domain/cleanup/cleanup.schema'
import { getProgressPercent, type CleanupSections } from '@/core/domain/cleanup/cleanup.sections'
import { AppText } from '@/shared/components/AppText'
import { HeroCard } from '@/shared/components/Card'
import { Dot } from '@/shared/components/Dot'
import { formatNumber } from '@/shared/format/number'
import { STATE_PRESENTATION } from '@/shared/format/presentation'
import { layout, spacing } from '@/shared/theme'
import { ProgressRing } from './ProgressRing'

export function ProgressCard({ sections }: { sections: CleanupSections }): ReactElement {
  const totalCount = sections.todo.length + sections.requested.length + sections.deleted.length
  return (
    <HeroCard style={styles.card}>
      <ProgressRing percent={getProgressPercent(sections.deleted.length, totalCount)} />
      <View style={styles.counts}>
        {CLEANUP_STATES.map((state) => {
          const { label, tone } = STATE_PRESENTATION[state]
          const count = formatNumber(sections[state].length)
          return (
            <View
              key={state}
              accessible
              role="group"
              aria-label={`${label}: ${count}`}
              style={[layout.row, styles.count]}
            >
              <Dot tone={tone} />
              <AppText variant="label" style={styles.countLabel}>
                {label}
              </AppText>
              <AppText variant="heading" isNumeric>
                {count}
              </AppText>
            </View>
          )
        })}
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: '7%',
    padding: spacing.lg,
  },
  counts: { flexGrow: 1, gap: spacing.md },
  count: { gap: 6 },
  countLabel: { flexGrow: 1 },
})
