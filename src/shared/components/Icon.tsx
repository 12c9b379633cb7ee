import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons'
import type { ReactElement } from 'react'
import { useTheme, type ColorName } from '../theme'

export type IconName = IoniconsIconName

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: Props): ReactElement {
  const { colors } = useTheme()
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
