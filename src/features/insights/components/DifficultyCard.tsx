import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Difficulty } from '@/core/domain/company/company.types'
import type { Insights } from '@/core/domain/insight/insight.model'
import { AppText } from '@/shared/components/AppText'
import { HeroCard } from '@/shared/components/Card'
import { Dot } from '@/shared/components/Dot'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { formatCount } from '@/shared/format/number'
import { DIFFICULTY_PRESENTATION } from '@/shared/format/presentation'
import { layout, sizes, spacing, useTheme } from '@/shared/theme'

interface Props {
  insights: Insights
  onSelect: (difficulty: Difficulty) => void
}

export function DifficultyCard({
  insights: { difficultyShares, hardToLeavePercent },
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme()
  return (
    <HeroCard style={styles.card}>
      <View accessible>
        <AppText variant="label" color="neutral">
          Hard or impossible to leave
        </AppText>
        <AppText variant="display">{`${hardToLeavePercent}%`}</AppText>
      </View>
      <View style={styles.bar}>
        {difficultyShares.map(({ difficulty, companyCount }) => (
          <View
            key={difficulty}
            style={[
              styles.segment,
              {
                flex: companyCount,
                backgroundColor: colors[DIFFICULTY_PRESENTATION[difficulty].tone],
              },
            ]}
          />
        ))}
      </View>
      <View style={[layout.splitRow, styles.legend]}>
        {difficultyShares.map(({ difficulty, companyCount, percent }) => {
          const { label, tone } = DIFFICULTY_PRESENTATION[difficulty]
          return (
            <SpringPressable
              key={difficulty}
              aria-label={`${label}: ${percent}%, ${formatCount(companyCount, 'company', 'companies')}`}
              onPress={() => onSelect(difficulty)}
              style={styles.legendEntry}
            >
              <View style={layout.tightRow}>
                <Dot tone={tone} />
                <AppText variant="small" color="neutral">
                  {label}
                </AppText>
              </View>
              <AppText variant="labelStrong">{`${percent.toFixed(1)}%`}</AppText>
            </SpringPressable>
          )
        })}
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 14, borderRadius: 4 },
  legend: { columnGap: spacing.xs },
  legendEntry: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
})
