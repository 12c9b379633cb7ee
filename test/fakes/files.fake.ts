import type { FilesPort } from '@/core/ports/files.port'

export class FakeFiles implements FilesPort {
  /** What the picker returns; null cancels it. */
  contentToPick: Uint8Array | string | null = null
  hasPickedCopy = false
  readCount = 0
  sharedFiles: { fileName: string; json: string }[] = []

  async pickFile() {
    const content = this.contentToPick
    if (content === null) return null
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    this.hasPickedCopy = true
    const readBytes = async () => {
      this.readCount += 1
      return bytes
    }
    return { byteCount: bytes.length, readBytes }
  }

  async deletePickedFiles() {
    this.hasPickedCopy = false
  }

  async shareJsonFile(fileName: string, json: string) {
    this.sharedFiles = [{ fileName, json }]
  }

  async deleteSharedFiles() {
    this.sharedFiles = []
  }
}
