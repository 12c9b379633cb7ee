import type { FilesPort, PickedFile } from '@/core/ports/files.port'
import { logEvent } from './preview.store'

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const file = input.files?.[0]
      resolve(
        file
          ? {
              byteCount: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null
      )
    })
    input.click()
  })
}

/** A browser makes no temporary copies, so there is nothing to delete. */
export const filesStandIn: FilesPort = {
  pickFile,
  async shareJsonFile(fileName, json) {
    logEvent('Share sheet', fileName)
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }))
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
  },
  deletePickedFiles: async () => {},
  deleteSharedFiles: async () => {},
}
