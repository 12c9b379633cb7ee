import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { DataTypeShare } from '@/core/domain/insight/insight.model'
import { AppText } from '@/shared/components/AppText'
import { Dot } from '@/shared/components/Dot'
import { LIGHT_FILL_OPACITY, ProgressBar } from '@/shared/components/ProgressBar'
import { Section } from '@/shared/components/Section'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { layout, sizes, spacing } from '@/shared/theme'

const LEGEND = [
  { label: 'Documented', opacity: 1 },
  { label: 'Estimated', opacity: LIGHT_FILL_OPACITY },
]

interface Props {
  shares: DataTypeShare[]
  onSelect: (dataTypeId: string) => void
}

export function DataTypeChart({ shares, onSelect }: Props): ReactElement {
  return (
    <Section title="Collected most often" detail="of companies">
      <View style={[layout.wrappingRow, styles.legend]}>
        {LEGEND.map(({ label, opacity }) => (
          <View key={label} style={layout.tightRow}>
            <Dot tone="primary" opacity={opacity} />
            <AppText variant="small" color="neutral">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {shares.map(({ dataType, percent, documentedPercent }) => (
        <SpringPressable
          key={dataType.id}
          aria-label={`${dataType.label}: ${percent}% of companies, ${documentedPercent}% documented and ${percent - documentedPercent}% estimated`}
          onPress={() => onSelect(dataType.id)}
          style={styles.row}
        >
          <View style={layout.splitRow}>
            <AppText variant="caption">{dataType.label}</AppText>
            <AppText variant="labelStrong" isNumeric>{`${percent}%`}</AppText>
          </View>
          <ProgressBar fraction={percent / 100} solidFraction={documentedPercent / 100} />
        </SpringPressable>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
})
