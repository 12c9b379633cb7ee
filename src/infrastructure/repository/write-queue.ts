import type { StoragePort } from '@/core/ports/storage.port'

/** A null `value` removes the key. */
export type Write = readonly [key: string, value: string | null]

export interface WriteQueue {
  enqueueWrites(writes: readonly Write[]): void
  flushWrites(): Promise<void>
}

/** Runs one batch at a time, so writes to a key stay in order. A failed batch stays queued. */
export function createWriteQueue(
  storage: StoragePort,
  onResult: (isSaved: boolean) => void
): WriteQueue {
  const pendingWrites = new Map<string, string | null>()
  let lastFlush = Promise.resolve()

  async function writeBatch(): Promise<void> {
    const batch = [...pendingWrites]
    if (batch.length === 0) return
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key)
    const entries = batch.filter((write): write is [string, string] => write[1] !== null)
    try {
      if (removedKeys.length > 0) await storage.removeKeys(removedKeys)
      if (entries.length > 0) await storage.setEntries(entries)
    } catch {
      onResult(false)
      return
    }
    for (const [key, value] of batch) {
      if (pendingWrites.get(key) === value) pendingWrites.delete(key)
    }
    onResult(true)
  }

  function flushWrites(): Promise<void> {
    lastFlush = lastFlush.then(writeBatch)
    return lastFlush
  }

  function enqueueWrites(writes: readonly Write[]): void {
    for (const [key, value] of writes) pendingWrites.set(key, value)
    void flushWrites()
  }

  return { enqueueWrites, flushWrites }
}
