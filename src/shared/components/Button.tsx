import { Children, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, radius, sizes, spacing, useTheme, type ColorName } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { SpringPressable } from './SpringPressable'

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'danger', foreground: 'onPrimary' },
  disabled: { background: 'neutralTint', foreground: 'neutral' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>

interface Props {
  label: string
  onPress: () => void
  icon?: IconName
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>
  isCompact?: boolean
  isDisabled?: boolean
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme()
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant]
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        variant === 'surface' && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </AppText>
    </SpringPressable>
  )
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
})
