import type { Fakes } from '../../fakes'
import { advanceTime } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'

/** Covers the zero-delay timers with which the import yields between its steps. */
export const IMPORT_DURATION_MS = 10

/** Picks `content` on the import screen and runs the import to its end; null cancels the pick. */
export async function importFile(fakes: Fakes, content: string | Uint8Array | null) {
  fakes.files.contentToPick = content
  await pressControl('Choose the file')
  await advanceTime(IMPORT_DURATION_MS)
}
