import { useTemporaryFlag } from './useTemporaryFlag'

export const DOUBLE_TAP_INTERVAL_MS = 400

export interface DoubleTapGuard {
  /** For the view around the buttons. */
  pointerEvents: 'none' | 'auto'
  blockTaps: () => void
}

/** Stops the second half of a double tap from reaching the button that replaced the first. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isBlocked, blockTaps] = useTemporaryFlag(DOUBLE_TAP_INTERVAL_MS)
  return { pointerEvents: isBlocked ? 'none' : 'auto', blockTaps }
}
