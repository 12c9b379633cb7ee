import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  getScoreBreakdown,
  MAX_DIFFICULTY_POINTS,
  MAX_SENSITIVITY_POINTS,
} from '@/core/domain/company/company.score'
import type { Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { HeroCard, SplitColumns } from '@/shared/components/Card'
import { HeroFigure } from '@/shared/components/HeroFigure'
import { Icon } from '@/shared/components/Icon'
import { ProgressBar } from '@/shared/components/ProgressBar'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { Tag } from '@/shared/components/Tag'
import { formatScoreLabel, formatScoreTitle } from '@/shared/format/company'
import { getRiskPresentation } from '@/shared/format/presentation'
import { layout } from '@/shared/theme'
import { ScoreSheet } from './ScoreSheet'

export function ScoreCard({ company }: { company: Company }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const band = getRiskPresentation(company.riskScore)
  const { sensitivityPoints, difficultyPoints } = getScoreBreakdown(company)

  return (
    <HeroCard>
      <SpringPressable
        aria-label={`About this score: ${formatScoreLabel(company)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.score}
      >
        <View style={layout.tightRow}>
          <AppText variant="label" color="neutral">
            {formatScoreTitle(company)}
          </AppText>
          <Icon name="information-circle-outline" size={16} color="neutral" />
        </View>
        <HeroFigure value={String(company.riskScore)} unit="/ 100" />
        <Tag {...band} />
      </SpringPressable>
      <SplitColumns
        left={
          <ScorePart
            label="Data sensitivity"
            points={sensitivityPoints}
            maxPoints={MAX_SENSITIVITY_POINTS}
          />
        }
        right={
          <ScorePart
            label="Hard to leave"
            points={difficultyPoints}
            maxPoints={MAX_DIFFICULTY_POINTS}
          />
        }
      />
      {isSheetOpen && <ScoreSheet company={company} onClose={() => setIsSheetOpen(false)} />}
    </HeroCard>
  )
}

function ScorePart({
  label,
  points,
  maxPoints,
}: {
  label: string
  points: number
  maxPoints: number
}): ReactElement {
  const fraction = points / maxPoints
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${points} of ${maxPoints}`}
      style={styles.part}
    >
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
      <AppText variant="figure" isNumeric>
        {points}
        <AppText variant="caption" color="neutral">{` of ${maxPoints}`}</AppText>
      </AppText>
      <ProgressBar fraction={fraction} tone={getRiskPresentation(100 * fraction).tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: 2 },
  part: { gap: 2 },
})
