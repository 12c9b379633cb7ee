export interface HapticsPort {
  /** Never throws. */
  triggerHaptic(kind: 'impact' | 'success'): void
}
