import { randomUUID } from 'expo-crypto'
import type { Adapters } from '@/core/ports/adapters'
import { createBrowserAdapter } from './browser.adapter'
import { createClipboardAdapter } from './clipboard.adapter'
import { createFilesAdapter } from './files.adapter'
import { createHapticsAdapter } from './haptics.adapter'
import { createMailAdapter } from './mail.adapter'
import { createNotificationsAdapter } from './notifications.adapter'
import { createShareAdapter } from './share.adapter'
import { createStorageAdapter } from './storage.adapter'

export function createDeviceAdapters(): Adapters {
  return {
    storage: createStorageAdapter(),
    notifications: createNotificationsAdapter(),
    mail: createMailAdapter(),
    browser: createBrowserAdapter(),
    clipboard: createClipboardAdapter(),
    share: createShareAdapter(),
    files: createFilesAdapter(),
    haptics: createHapticsAdapter(),
    createUuid: randomUUID,
  }
}
