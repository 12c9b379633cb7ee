import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { z } from 'zod'

import { compareText } from '@/core/domain/text/text.fold'

import { assertNoProblems } from '../catalog-error'
import { groupByKeys } from '../collections'
import { readJsonFile } from './json-file'

/** A directory of JSON objects by key, with one file for each initial. */
export interface RecordSet<Value> {
  directoryName: string
  keySchema: z.ZodString
  valueSchema: z.ZodType<Value>
}

function getShardName(key: string): string {
  const initial = key.charAt(0).toLowerCase()
  return /[a-z]/.test(initial) ? `${initial}.json` : '0.json'
}

/** Returns the `file: key` prefix of a message about one sharded record. */
export function formatLocation(directoryName: string, key: string): string {
  return `${directoryName}/${getShardName(key)}: ${key}`
}

function listShardNames(directory: string): string[] {
  if (!existsSync(directory)) return []
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
}

export function readShards<Value>(
  catalogDirectory: string,
  recordSet: RecordSet<Value>
): Map<string, Value> {
  const directory = join(catalogDirectory, recordSet.directoryName)
  const shardSchema = z.record(recordSet.keySchema, recordSet.valueSchema)
  const records = new Map<string, Value>()
  const problems: string[] = []
  for (const shardName of listShardNames(directory)) {
    const filePath = join(directory, shardName)
    for (const [key, value] of Object.entries(readJsonFile(filePath, shardSchema))) {
      if (records.has(key)) problems.push(`${filePath}: duplicate key "${key}" across shards`)
      if (getShardName(key) !== shardName) {
        problems.push(`${filePath}: ${key}: belongs in ${getShardName(key)}`)
      }
      records.set(key, value)
    }
  }
  assertNoProblems(problems)
  return records
}

export function writeShards<Value>(
  catalogDirectory: string,
  recordSet: RecordSet<Value>,
  records: Map<string, Value>
): void {
  const directory = join(catalogDirectory, recordSet.directoryName)
  const sortedEntries = [...records].sort(([left], [right]) => compareText(left, right))
  const shards = groupByKeys(sortedEntries, ([key]) => [getShardName(key)])
  mkdirSync(directory, { recursive: true })
  for (const shardName of listShardNames(directory)) {
    if (!shards.has(shardName)) rmSync(join(directory, shardName))
  }
  for (const [shardName, entries] of shards) {
    const json = JSON.stringify(Object.fromEntries(entries), null, 2)
    writeFileSync(join(directory, shardName), `${json}\n`)
  }
}
