import { randomUUID } from 'node:crypto'
import { FakeBrowser } from './browser.fake'
import { FakeClipboard } from './clipboard.fake'
import { FakeFiles } from './files.fake'
import { FakeHaptics } from './haptics.fake'
import { FakeMail } from './mail.fake'
import { FakeNotifications } from './notifications.fake'
import { FakeShare } from './share.fake'
import { FakeStorage } from './storage.fake'

export function createFakes() {
  return {
    storage: new FakeStorage(),
    notifications: new FakeNotifications(),
    mail: new FakeMail(),
    browser: new FakeBrowser(),
    clipboard: new FakeClipboard(),
    share: new FakeShare(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    createUuid: () => randomUUID(),
  }
}

export type Fakes = ReturnType<typeof createFakes>
