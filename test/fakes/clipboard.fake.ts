import type { ClipboardPort } from '@/core/ports/clipboard.port'

export class FakeClipboard implements ClipboardPort {
  text: string | null = null

  async copyText(text: string) {
    this.text = text
  }
}
