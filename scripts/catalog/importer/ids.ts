import { CatalogError } from '../catalog-error'
import { groupByKeys, listUnique } from '../collections'

export function createSlug(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '')
}

export interface IdRules<Value> {
  /** Each returns keys that identify a record across imports, strongest first. */
  keyGetters: ((record: Value) => string[])[]
  /** Returns the ids for a new record in order of preference. */
  listCandidateIds: (record: Value) => string[]
}

/**
 * Keys `records` by id. A record that shares a key with exactly one unclaimed previous record
 * takes its id. Any other gets an id that is in neither `previousRecords` nor `reservedIds`.
 */
export function assignIds<Value>(
  records: readonly Value[],
  previousRecords: Map<string, Value>,
  reservedIds: Iterable<string>,
  rules: IdRules<Value>
): Map<string, Value> {
  const recordsById = new Map<string, Value>()
  const unmatchedRecords = new Set(records)

  for (const getKeys of rules.keyGetters) {
    const previousByKey = groupByKeys([...previousRecords], ([, record]) => getKeys(record))
    for (const record of unmatchedRecords) {
      const matches = getKeys(record).flatMap((key) => previousByKey.get(key) ?? [])
      const matchedIds = listUnique(matches.map(([matchedId]) => matchedId))
      const [id, ...otherIds] = matchedIds.filter((matchedId) => !recordsById.has(matchedId))
      if (id === undefined || otherIds.length > 0) continue
      recordsById.set(id, record)
      unmatchedRecords.delete(record)
    }
  }

  const usedIds = new Set([...previousRecords.keys(), ...reservedIds])
  for (const record of unmatchedRecords) {
    const candidateIds = rules.listCandidateIds(record)
    const id = candidateIds.find((candidateId) => candidateId && !usedIds.has(candidateId))
    if (!id) throw new CatalogError(`Every candidate id is in use: ${candidateIds.join(', ')}`)
    usedIds.add(id)
    recordsById.set(id, record)
  }
  return recordsById
}
