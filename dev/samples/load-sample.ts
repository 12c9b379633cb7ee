import { MAX_ITEM_COUNT } from '@/core/domain/cleanup/cleanup.schema'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import type { Adapters } from '@/core/ports/adapters'
import { getItemKey } from '@/infrastructure/repository/storage-keys'
import { createFinishedChecklist, createLargeChecklist, createMixedChecklist } from './checklists'

type StorageEntry = [key: string, value: string]

function createEntries(items: CleanupItem[]): StorageEntry[] {
  return items.map((item) => [getItemKey(item.companyId), JSON.stringify(item)])
}

const SAMPLES = {
  empty: () => [],
  mixed: (createUuid) => createEntries(createMixedChecklist(createUuid)),
  finished: (createUuid) => createEntries(createFinishedChecklist(createUuid)),
  large: (createUuid) => createEntries(createLargeChecklist(createUuid, 150)),
  full: (createUuid) => createEntries(createLargeChecklist(createUuid, MAX_ITEM_COUNT)),
  corrupt: (createUuid) => [
    ...createEntries(createMixedChecklist(createUuid)),
    [getItemKey('spotify'), '{"id":'],
  ],
  'newer-version': () => [['offboard:v999:settings', '{}']],
} satisfies Record<string, (createUuid: () => string) => StorageEntry[]>

export type SampleName = keyof typeof SAMPLES
export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[]

/** Replaces the app's stored data. The app reads it at its next launch. */
export async function loadSample(
  { storage, createUuid }: Pick<Adapters, 'storage' | 'createUuid'>,
  sampleName: SampleName
): Promise<void> {
  const storedKeys = (await storage.getKeys()).filter((key) => key.startsWith('offboard:'))
  const entries = SAMPLES[sampleName](createUuid)
  if (storedKeys.length > 0) await storage.removeKeys(storedKeys)
  if (entries.length > 0) await storage.setEntries(entries)
}
