import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStylesHook, radius, spacing, useTheme, type Tone } from '../theme'

/** The tinted card that holds a screen's main figure. */
export function HeroCard({
  tone = 'neutral',
  style,
  ...viewProps
}: ViewProps & { tone?: Tone }): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <View style={[styles.hero, { backgroundColor: colors[`${tone}Tint`] }, style]} {...viewProps} />
  )
}

export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.outlined, style]} {...viewProps} />
}

interface SplitColumnsProps {
  left: ReactElement
  right: ReactElement
}

/** A hero card's row of two figures. */
export function SplitColumns({ left, right }: SplitColumnsProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{left}</View>
      <View style={styles.columnDivider} />
      <View style={styles.column}>{right}</View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  hero: { gap: spacing.md, padding: 20, borderRadius: radius.card },
  outlined: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, justifyContent: 'flex-end' },
  columnDivider: { width: 1, backgroundColor: colors.border },
}))
