import type { StoragePort } from '@/core/ports/storage.port'

export class FakeStorage implements StoragePort {
  values = new Map<string, string>()
  /** The keys of each successful set or remove call. */
  writes: (readonly string[])[] = []
  failsReads = false
  failsWrites = false

  async getKeys() {
    if (this.failsReads) throw new Error('FakeStorage read rejected: failsReads=true')
    return [...this.values.keys()]
  }

  async getEntries(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const)
  }

  async setEntries(entries: [string, string][]) {
    this.recordWrite(entries.map(([key]) => key))
    entries.forEach(([key, value]) => this.values.set(key, value))
  }

  async removeKeys(keys: readonly string[]) {
    this.recordWrite(keys)
    keys.forEach((key) => this.values.delete(key))
  }

  private recordWrite(keys: readonly string[]) {
    if (this.failsWrites) throw new Error('FakeStorage write rejected: failsWrites=true')
    this.writes.push(keys)
  }
}
