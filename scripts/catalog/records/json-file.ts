import { existsSync, readFileSync } from 'node:fs'

import type { z } from 'zod'

import { assertNoProblems, CatalogError } from '../catalog-error'

const STRING_OR_BRACE = /("(?:[^"\\]|\\.)*")(\s*:)?|[{}]/g

/** Scans valid JSON for a key that one object repeats; `JSON.parse` keeps only the last value. */
function findDuplicateKeys(json: string): string[] {
  const keysByDepth: Set<string>[] = []
  const duplicateKeys: string[] = []
  for (const [token, key, colon] of json.matchAll(STRING_OR_BRACE)) {
    if (token === '{') keysByDepth.push(new Set())
    if (token === '}') keysByDepth.pop()
    const keys = keysByDepth.at(-1)
    if (!keys || !key || !colon) continue
    if (keys.has(key)) duplicateKeys.push(key)
    keys.add(key)
  }
  return duplicateKeys
}

/** Formats `issue` as `path: message`. A union reports its member with the fewest issues. */
function formatIssue(issue: z.core.$ZodIssue, parentPath: PropertyKey[] = []): string[] {
  const path = [...parentPath, ...issue.path]
  if (issue.code === 'invalid_union') {
    const [memberIssues] = [...issue.errors].sort((left, right) => left.length - right.length)
    if (memberIssues) return memberIssues.flatMap((memberIssue) => formatIssue(memberIssue, path))
  }
  return [`${path.join('.')}: ${issue.message}`]
}

export function readFileBytes(filePath: string): Buffer {
  if (!existsSync(filePath)) throw new CatalogError(`${filePath}: file not found`)
  return readFileSync(filePath)
}

function parseJson(filePath: string, json: string): unknown {
  try {
    return JSON.parse(json)
  } catch (error) {
    throw new CatalogError(`${filePath}: ${String(error)}`)
  }
}

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const json = readFileBytes(filePath).toString()
  const result = schema.safeParse(parseJson(filePath, json))
  assertNoProblems(findDuplicateKeys(json).map((key) => `${filePath}: duplicate key ${key}`))
  if (result.success) return result.data
  const problems = result.error.issues.flatMap((issue) => formatIssue(issue))
  throw new CatalogError(problems.map((problem) => `${filePath}: ${problem}`).join('\n'))
}
