import { Badge } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { isScoreEstimated } from '@/core/domain/company/company.model'
import type { Company } from '@/core/domain/company/company.types'
import { getRiskPresentation } from '../../format/presentation'
import { COMPACT_FONT_SCALE, radius, spacing, useTheme } from '../../theme'
import { AppText } from '../AppText'

export function ScoreBadge({ company }: { company: Company }): ReactElement {
  const { colors } = useTheme()
  const { label, tone } = getRiskPresentation(company.riskScore)
  const isEstimated = isScoreEstimated(company)
  const textProps = { color: tone, maxFontSizeMultiplier: COMPACT_FONT_SCALE }
  return (
    <Badge
      value={
        <>
          <AppText variant="bodyStrong" isNumeric style={styles.score} {...textProps}>
            {company.riskScore}
            {isEstimated && (
              <AppText variant="small" {...textProps}>
                {' est.'}
              </AppText>
            )}
          </AppText>
          <AppText variant="small" {...textProps}>
            {label}
          </AppText>
        </>
      }
      badgeStyle={[
        styles.badge,
        isEstimated
          ? [styles.estimated, { borderColor: `${colors[tone]}99` }]
          : { backgroundColor: colors[`${tone}Tint`] },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  badge: {
    height: 'auto',
    minWidth: 70,
    paddingHorizontal: spacing.xs,
    paddingVertical: 5,
    borderRadius: radius.control,
    borderWidth: 0,
  },
  estimated: {
    paddingVertical: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  score: { lineHeight: 19 },
})
