import { useEffect } from 'react'
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'

/** Eases from 0 to `target`, then to each new target. Reanimated skips it under Reduce Motion. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const animatedNumber = useSharedValue(0)
  useEffect(() => {
    animatedNumber.set(withTiming(target, { duration: 600, easing: Easing.out(Easing.cubic) }))
  }, [animatedNumber, target])
  return animatedNumber
}
