import type { BrowserPort } from './browser.port'
import type { ClipboardPort } from './clipboard.port'
import type { FilesPort } from './files.port'
import type { HapticsPort } from './haptics.port'
import type { MailPort } from './mail.port'
import type { NotificationsPort } from './notifications.port'
import type { SharePort } from './share.port'
import type { StoragePort } from './storage.port'

/** The system surfaces that an entry point passes to the app. */
export interface Adapters {
  storage: StoragePort
  notifications: NotificationsPort
  mail: MailPort
  browser: BrowserPort
  clipboard: ClipboardPort
  share: SharePort
  files: FilesPort
  haptics: HapticsPort
  createUuid: () => string
}
