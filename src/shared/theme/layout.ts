import { StyleSheet } from 'react-native'
import { spacing } from './tokens'

/** Layout styles that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  gutter: { paddingHorizontal: spacing.lg },
  /** Cancels `gutter`, for rows that pad themselves. */
  fullWidth: { marginHorizontal: -spacing.lg },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
})
