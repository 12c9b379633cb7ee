import * as Clipboard from 'expo-clipboard'
import type { ClipboardPort } from '@/core/ports/clipboard.port'

export function createClipboardAdapter(): ClipboardPort {
  return {
    async copyText(text) {
      const isCopied = await Clipboard.setStringAsync(text)
      if (!isCopied) throw new Error('Clipboard.setStringAsync returned false')
    },
  }
}
