/** A key-value store. Every method rejects when the device fails it. */
export interface StoragePort {
  getKeys(): Promise<readonly string[]>
  getEntries(
    keys: readonly string[]
  ): Promise<readonly (readonly [key: string, value: string | null])[]>
  setEntries(entries: [key: string, value: string][]): Promise<void>
  removeKeys(keys: readonly string[]): Promise<void>
}
