import type { SharePort } from '@/core/ports/share.port'

export class FakeShare implements SharePort {
  result: 'shared' | 'cancelled' = 'shared'
  texts: string[] = []

  async shareText(text: string) {
    this.texts.push(text)
    return this.result
  }
}
