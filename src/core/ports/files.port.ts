export interface PickedFile {
  byteCount: number
  readBytes(): Promise<Uint8Array>
}

export interface FilesPort {
  /** Opens the system picker, which copies the file into the cache. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>
  /** Deletes every copy that `pickFile` left in the cache. */
  deletePickedFiles(): Promise<void>
  /** Shares `json` as a temporary file, which replaces the previous one and outlives the call. */
  shareJsonFile(fileName: string, json: string): Promise<void>
  /** Deletes every file that `shareJsonFile` wrote. */
  deleteSharedFiles(): Promise<void>
}
