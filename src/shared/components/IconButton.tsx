import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, type ColorName } from '../theme'
import { Icon, type IconName } from './Icon'
import { SpringPressable } from './SpringPressable'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  size?: number
  color?: ColorName
}

export function IconButton({ icon, label, onPress, size = 24, color }: Props): ReactElement {
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </SpringPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
