import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoragePort } from '@/core/ports/storage.port'

const TEMPORARY_KEY = 'offboard:temporary'

export function createStorageAdapter(): StoragePort {
  let hasFailedWrite = false

  /**
   * iOS updates its in-memory manifest before the file, so it can skip a retried write as
   * unchanged. Setting and removing a key after a failure forces the manifest to disk.
   */
  async function runWrite(writeValues: () => Promise<void>): Promise<void> {
    try {
      await writeValues()
      if (!hasFailedWrite) return
      await AsyncStorage.setItem(TEMPORARY_KEY, '1')
      await AsyncStorage.removeItem(TEMPORARY_KEY)
      hasFailedWrite = false
    } catch (error) {
      hasFailedWrite = true
      throw error
    }
  }

  return {
    getKeys: () => AsyncStorage.getAllKeys(),

    async getEntries(keys) {
      const entries = await AsyncStorage.multiGet(keys)
      // Despite its type, `multiGet` returns undefined for a key that the native result omits.
      return entries.map(([key, value]) => [key, value ?? null])
    },

    async setEntries(entries) {
      // `multiSet` throws for an empty array.
      if (entries.length > 0) await runWrite(() => AsyncStorage.multiSet(entries))
    },

    removeKeys: (keys) => runWrite(() => AsyncStorage.multiRemove(keys)),
  }
}
