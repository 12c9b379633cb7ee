import type * as z from 'zod'
import { cleanupItemSchema } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { DEFAULT_SETTINGS, settingsSchema } from '@/core/domain/settings/settings.schema'
import type { LoadResult, RepositoryPort } from '@/core/ports/repository.port'
import type { StoragePort } from '@/core/ports/storage.port'
import { getItemKey, isCurrentKey, isNewerKey, SETTINGS_KEY } from './storage-keys'
import { createWriteQueue, type Write } from './write-queue'

function parseStoredValue<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(json))
  } catch {
    return undefined
  }
}

export function createRepository(storage: StoragePort): RepositoryPort {
  let corruptKeys: string[] = []
  let writeListener: ((isSaved: boolean) => void) | undefined
  const { enqueueWrites, flushWrites } = createWriteQueue(storage, (isSaved) =>
    writeListener?.(isSaved)
  )

  async function readData(): Promise<LoadResult> {
    const keys = await storage.getKeys()
    if (keys.some(isNewerKey)) return { status: 'newer-version' }

    const entries = await storage.getEntries(keys.filter(isCurrentKey).sort())
    const items: CleanupItem[] = []
    let settings = DEFAULT_SETTINGS
    corruptKeys = []
    for (const [key, json] of entries) {
      // A listed key without a value is a failed read; loading on would let a write replace it.
      if (json === null) return { status: 'unreadable' }
      if (key === SETTINGS_KEY) {
        const storedSettings = parseStoredValue(settingsSchema, json)
        if (storedSettings) settings = storedSettings
        else corruptKeys.push(key)
      } else {
        const item = parseStoredValue(cleanupItemSchema, json)
        if (item && getItemKey(item.companyId) === key) items.push(item)
        else corruptKeys.push(key)
      }
    }
    return { status: corruptKeys.length > 0 ? 'corrupt' : 'ready', items, settings }
  }

  return {
    loadData: () => readData().catch(() => ({ status: 'unreadable' })),
    saveItemChanges: (savedItems, removedCompanyIds) =>
      enqueueWrites([
        ...savedItems.map((item): Write => [getItemKey(item.companyId), JSON.stringify(item)]),
        ...removedCompanyIds.map((companyId): Write => [getItemKey(companyId), null]),
      ]),
    saveSettings: (settings) => enqueueWrites([[SETTINGS_KEY, JSON.stringify(settings)]]),
    removeCorruptValues: () => enqueueWrites(corruptKeys.map((key) => [key, null])),
    flushWrites,
    setWriteListener: (listener) => {
      writeListener = listener
    },
  }
}
