import { createContext, use, type ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { LinearTransition } from 'react-native-reanimated'

/** True only around a move; otherwise a cell that is recycled during a scroll would slide too. */
export const CellAnimationContext = createContext(false)

export function AnimatedCell(viewProps: ViewProps): ReactElement {
  return (
    <Animated.View
      {...viewProps}
      layout={use(CellAnimationContext) ? LinearTransition : undefined}
    />
  )
}
