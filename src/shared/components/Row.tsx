import { ListItem } from '@rneui/themed'
import type { ReactElement, ReactNode } from 'react'
import type { PressableProps } from 'react-native'
import { createStylesHook, sizes, spacing } from '../theme'

export interface RowProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress'
> {
  children: ReactNode
  onPress: () => void
  isHighlighted?: boolean
  isCompact?: boolean
  isDisabled?: boolean
}

/** A full-width pressable list row over an inset hairline. */
export function Row({
  children,
  onPress,
  isHighlighted,
  isCompact,
  isDisabled,
  ...pressableProps
}: RowProps): ReactElement {
  const styles = useStyles()
  return (
    <ListItem
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={({ pressed }) => [isHighlighted && styles.highlighted, pressed && styles.pressed]}
      containerStyle={[styles.content, isCompact && styles.compact]}
    >
      {/* One child, so that ListItem inserts no spacers of its own. */}
      <>{children}</>
    </ListItem>
  )
}

const useStyles = createStylesHook((colors) => ({
  highlighted: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.neutralTint },
  content: {
    minHeight: sizes.row,
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: 'transparent',
  },
  compact: { minHeight: sizes.button, paddingVertical: spacing.md },
}))
