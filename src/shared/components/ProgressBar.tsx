import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Rect } from 'react-native-svg'
import { useAnimatedNumber } from '../hooks/useAnimatedNumber'
import { useTheme, type Tone } from '../theme'

const AnimatedRect = Animated.createAnimatedComponent(Rect)
const BAR_HEIGHT = 8

export const LIGHT_FILL_OPACITY = 0.4

interface Props {
  /** From 0 to 1. */
  fraction: number
  /** The leading part of `fraction` that is drawn solid; the rest is lighter. */
  solidFraction?: number
  tone?: Tone
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({
  fraction,
  solidFraction = fraction,
  tone = 'primary',
}: Props): ReactElement {
  const { colors } = useTheme()
  const [trackWidth, setTrackWidth] = useState(0)
  return (
    <View aria-hidden onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.border} />
        {fraction > solidFraction && (
          <BarFill
            width={trackWidth * fraction}
            color={colors[tone]}
            opacity={LIGHT_FILL_OPACITY}
          />
        )}
        <BarFill width={trackWidth * solidFraction} color={colors[tone]} opacity={1} />
      </Svg>
    </View>
  )
}

function BarFill({
  width,
  color,
  opacity,
}: {
  width: number
  color: string
  opacity: number
}): ReactElement {
  const animatedWidth = useAnimatedNumber(width)
  // The easing can undershoot on its first frame, and SVG rejects a negative width.
  const animatedProps = useAnimatedProps(() => ({ width: Math.max(0, animatedWidth.get()) }))
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      fill={color}
      opacity={opacity}
    />
  )
}
