import { formatLocation } from '../records/shards'

type HashedRecords = Map<string, { sourceHash: string }>

function flagStaleRecords(
  directoryName: string,
  reviewed: HashedRecords,
  sources: HashedRecords
): string[] {
  return [...reviewed].flatMap(([key, { sourceHash }]) => {
    const currentHash = sources.get(key)?.sourceHash
    if (currentHash === sourceHash) return []
    const reason = currentHash
      ? `source changed, sourceHash is now ${currentHash}`
      : 'source removed'
    return `${formatLocation(directoryName, key)}: ${reason}`
  })
}

function formatMissingRecord(directoryName: string, key: string, sourceHash: string): string {
  return `${formatLocation(directoryName, key)}: missing, sourceHash is ${sourceHash}`
}

export function flagProfiles(
  directoryName: string,
  profiles: HashedRecords,
  sources: HashedRecords
): string[] {
  const missingFlags = [...sources]
    .filter(([id]) => !profiles.has(id))
    .map(([id, { sourceHash }]) => formatMissingRecord(directoryName, id, sourceHash))
  return [...flagStaleRecords(directoryName, profiles, sources), ...missingFlags]
}

/** Byte-identical policies need one label, under the first of their domains. */
export function flagPolicies(labels: HashedRecords, sources: HashedRecords): string[] {
  const flags = flagStaleRecords('policies', labels, sources)
  const coveredHashes = new Set([...labels.keys()].map((domain) => sources.get(domain)?.sourceHash))
  for (const domain of [...sources.keys()].sort()) {
    const sourceHash = sources.get(domain)?.sourceHash
    if (!sourceHash || coveredHashes.has(sourceHash)) continue
    coveredHashes.add(sourceHash)
    flags.push(formatMissingRecord('policies', domain, sourceHash))
  }
  return flags
}
