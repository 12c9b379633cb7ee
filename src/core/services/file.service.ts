import type { FilesPort } from '../ports/files.port'

export class FileTooLargeError extends Error {
  readonly code = 'too-large'

  constructor(byteCount: number, maxByteCount: number) {
    super(`File of byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`)
    this.name = 'FileTooLargeError'
  }
}

/**
 * Returns the content of a file that the user picks, or null on cancel. The cached copy is deleted
 * on success and on failure.
 *
 * @throws FileTooLargeError before reading a file of more than `maxByteCount` bytes.
 */
export async function readPickedFile(
  files: FilesPort,
  maxByteCount: number
): Promise<Uint8Array | null> {
  try {
    const file = await files.pickFile()
    if (file === null) return null
    if (file.byteCount > maxByteCount) throw new FileTooLargeError(file.byteCount, maxByteCount)
    return await file.readBytes()
  } finally {
    await files.deletePickedFiles()
  }
}
