import type { StoragePort } from '@/core/ports/storage.port'
import type { Fault } from './faults'
import { hasFault } from './preview.store'

export const localStoragePort: StoragePort = {
  getKeys: async () => Object.keys(localStorage),
  getEntries: async (keys) => keys.map((key) => [key, localStorage.getItem(key)]),
  setEntries: async (entries) =>
    entries.forEach(([key, value]) => localStorage.setItem(key, value)),
  removeKeys: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
}

async function rejectOnFault(fault: Fault): Promise<void> {
  if (hasFault(fault)) throw new Error(`Simulated storage failure: fault=${fault}`)
}

export const storageStandIn: StoragePort = {
  ...localStoragePort,
  getKeys: () => rejectOnFault('read-fails').then(localStoragePort.getKeys),
  setEntries: (entries) =>
    rejectOnFault('write-fails').then(() => localStoragePort.setEntries(entries)),
  removeKeys: (keys) => rejectOnFault('write-fails').then(() => localStoragePort.removeKeys(keys)),
}
