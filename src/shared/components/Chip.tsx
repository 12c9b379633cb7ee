import { Chip as ElementsChip } from '@rneui/themed'
import type { ReactElement } from 'react'
import { createStylesHook, layout, radius, sizes, spacing } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface Props {
  label?: string
  accessibilityLabel?: string
  onPress: () => void
  icon?: IconName
  trailingIcon?: IconName
  variant?: 'tinted' | 'filled' | 'dashed'
  /** Makes the chip a checkbox, filled while checked. */
  isChecked?: boolean
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  trailingIcon,
  isChecked,
  variant = isChecked ? 'filled' : 'tinted',
}: Props): ReactElement {
  const styles = useStyles()
  const color = variant === 'filled' ? 'background' : 'text'
  return (
    <ElementsChip
      accessibilityRole={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onPress()}
      android_ripple={null}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      containerStyle={styles.container}
      buttonStyle={[styles.chip, styles[variant]]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {label !== undefined && (
        <AppText variant="label" color={color} style={layout.shrink}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </ElementsChip>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { maxWidth: '100%', borderRadius: 0 },
  touchTarget: { paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  tinted: { backgroundColor: colors.neutralTint, borderColor: `${colors.border}80` },
  filled: { backgroundColor: colors.text, borderColor: colors.text },
  dashed: {
    backgroundColor: 'transparent',
    borderStyle: 'dashed',
    borderColor: `${colors.neutral}99`,
  },
}))
