import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme, type Tone } from '../theme'

const DOT_SIZE = 10

/** A legend's colour key. */
export function Dot({ tone, opacity }: { tone: Tone; opacity?: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={{
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
        backgroundColor: colors[tone],
        opacity,
      }}
    />
  )
}
