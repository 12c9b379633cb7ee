import type { CleanupItem } from '../domain/cleanup/cleanup.types'
import type { Settings } from '../domain/settings/settings.schema'

export type LoadResult =
  /** With `corrupt`, `items` and `settings` hold what was readable. */
  | { status: 'ready' | 'corrupt'; items: CleanupItem[]; settings: Settings }
  | { status: 'unreadable' | 'newer-version' }

/** Writes are queued in order. A failed write stays queued until a later flush succeeds. */
export interface RepositoryPort {
  loadData(): Promise<LoadResult>
  saveItemChanges(savedItems: readonly CleanupItem[], removedCompanyIds: readonly string[]): void
  saveSettings(settings: Settings): void
  /** Removes the values that the last `loadData` could not parse. */
  removeCorruptValues(): void
  /** Resolves when every queued write has been attempted. Never rejects. */
  flushWrites(): Promise<void>
  /** Sets the function that receives the result of each write attempt. */
  setWriteListener(listener: (isSaved: boolean) => void): void
}
