import { randomUUID } from 'expo-crypto'
import type { Adapters } from '@/core/ports/adapters'
import { filesStandIn } from './files.stand-in'
import { notificationsStandIn } from './notifications.stand-in'
import { hasFault, logEvent } from './preview.store'
import { storageStandIn } from './storage.stand-in'

export const standIns: Adapters = {
  storage: storageStandIn,
  notifications: notificationsStandIn,
  files: filesStandIn,
  mail: {
    async composeEmail({ recipient, subject, body }) {
      if (hasFault('no-mail-app')) return 'unavailable'
      logEvent('Mail composer', `To: ${recipient}\nSubject: ${subject}\n\n${body}`)
      return 'composed'
    },
  },
  browser: {
    async openUrl(url) {
      if (hasFault('url-refused')) return 'refused'
      logEvent('Browser', url)
      return 'opened'
    },
  },
  clipboard: { copyText: async (text) => logEvent('Clipboard', text) },
  share: {
    async shareText(text) {
      logEvent('Share sheet', text)
      return 'shared'
    },
  },
  haptics: { triggerHaptic: () => {} },
  createUuid: randomUUID,
}
