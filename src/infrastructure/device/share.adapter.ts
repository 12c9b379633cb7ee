import { Share } from 'react-native'
import type { SharePort } from '@/core/ports/share.port'

export function createShareAdapter(): SharePort {
  return {
    async shareText(text) {
      // Android reports `sharedAction` for a dismissed sheet too.
      const { action } = await Share.share({ message: text })
      return action === Share.dismissedAction ? 'cancelled' : 'shared'
    },
  }
}
