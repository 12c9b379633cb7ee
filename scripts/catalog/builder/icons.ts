import * as simpleIcons from 'simple-icons'

import type { Icon } from './logos'

export function listIcons(): Icon[] {
  // CommonJS interop adds a `default` export that is not an icon.
  return Object.values(simpleIcons).filter((icon) => 'slug' in icon)
}
