import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoragePort } from '@/core/ports/storage.port'

export function createStorageAdapter(): StoragePort {
  return {
    getKeys: () => AsyncStorage.getAllKeys(),

    async getEntries(keys) {
      const entries = await AsyncStorage.multiGet(keys)
      // Despite its type, `multiGet` returns undefined for a key that the native result omits.
      return entries.map(([key, value]) => [key, value ?? null])
    },

    async setEntries(entries) {
      // `multiSet` throws for an empty array.
      if (entries.length > 0) await AsyncStorage.multiSet(entries)
    },

    removeKeys: (keys) => AsyncStorage.multiRemove(keys),
  }
}
