import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const SPRING = { duration: 180, dampingRatio: 0.8 }

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>
}

/** Shrinks and dims while pressed. Reanimated skips the spring under Reduce Motion. */
export function SpringPressable({ style, ...pressableProps }: Props): ReactElement {
  const pressProgress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }))
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, animatedStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
    />
  )
}
