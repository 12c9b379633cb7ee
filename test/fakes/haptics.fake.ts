import type { HapticsPort } from '@/core/ports/haptics.port'

export class FakeHaptics implements HapticsPort {
  kinds: string[] = []

  triggerHaptic(kind: string) {
    this.kinds.push(kind)
  }
}
