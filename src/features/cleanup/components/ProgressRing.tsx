import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { AppText } from '@/shared/components/AppText'
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber'
import { COMPACT_FONT_SCALE, useTheme } from '@/shared/theme'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)
const RING_SIZE = 120
const STROKE_WIDTH = 12
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
}

export function ProgressRing({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme()
  const fraction = useAnimatedNumber(percent / 100)
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Accounts deleted"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {percent > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              animatedProps={animatedProps}
              stroke={colors.success}
              strokeDasharray={CIRCUMFERENCE}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="title"
        maxFontSizeMultiplier={1.1}
        style={styles.percent}
      >{`${percent}%`}</AppText>
      <AppText variant="small" color="neutral" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        deleted
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  percent: { fontSize: 26, lineHeight: 30 },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
