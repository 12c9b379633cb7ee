import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { COMPACT_FONT_SCALE, createStylesHook, layout, radius, spacing } from '../theme'
import { AppText } from './AppText'
import { MarkupText } from './MarkupText'

interface StepRowProps {
  marker: ReactNode
  isLast: boolean
  children: ReactNode
}

/** A round marker, joined by a line to the next row's marker. */
export function StepRow({ marker, isLast, children }: StepRowProps): ReactElement {
  const styles = useStyles()
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.markerColumn}>
        <View style={styles.marker}>{marker}</View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[layout.fill, styles.content, !isLast && styles.spacedContent]}>{children}</View>
    </View>
  )
}

/** `steps` are in guide markup. */
export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow
          key={index}
          isLast={index === steps.length - 1}
          marker={
            <AppText
              variant="labelStrong"
              color="primary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {index + 1}
            </AppText>
          }
        >
          <MarkupText markup={step} />
        </StepRow>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingTop: 3 },
  spacedContent: { paddingBottom: spacing.lg },
}))
