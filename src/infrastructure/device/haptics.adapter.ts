import * as Haptics from 'expo-haptics'
import type { HapticsPort } from '@/core/ports/haptics.port'

export function createHapticsAdapter(): HapticsPort {
  return {
    triggerHaptic(kind) {
      const feedback =
        kind === 'success'
          ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
          : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
      // Haptic feedback is optional, so a rejection is ignored.
      feedback.catch(() => undefined)
    },
  }
}
