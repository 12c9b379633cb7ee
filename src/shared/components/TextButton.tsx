import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { layout, sizes, spacing, type ColorName, type TextVariant } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { SpringPressable } from './SpringPressable'

interface Props {
  label: string
  onPress: () => void
  icon?: IconName
  color?: ColorName
  variant?: TextVariant
  accessibilityLabel?: string
  role?: 'button' | 'link'
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  variant = 'label',
  accessibilityLabel = label,
  role = 'button',
}: Props): ReactElement {
  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={variant === 'body' ? 20 : 16} color={color} />}
      <AppText variant={variant} color={color} style={layout.shrink}>
        {label}
      </AppText>
    </SpringPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
})
