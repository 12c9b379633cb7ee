import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { RECORD_SETS } from '../../../scripts/catalog/records/record-sets'
import { readShards } from '../../../scripts/catalog/records/shards'
import { SOURCE_HASH } from './catalog.fixtures'
import { writeJson } from './sources.fixtures'

const PROFILE = { sourceHash: SOURCE_HASH, category: 'Food' }

let directory: string

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'offboard-shards-'))
  mkdirSync(join(directory, 'profiles'))
})

afterEach(() => rmSync(directory, { recursive: true }))

function readProfiles(): void {
  readShards(directory, RECORD_SETS.profiles)
}

it.each([
  ['category', 'Groceries'],
  ['domain', 'www.acme.example'],
  ['privacyEmail', 'privacy@acme'],
  ['steps', ['Only one step.']],
  ['difficultyNotes', 'Unclosed **bold.'],
  ['difficultyNotes', 'An [insecure link](http://acme.example).'],
])('names the file, id and field for %s = %j', (field, value) => {
  writeJson(join(directory, 'profiles/a.json'), { acme: { ...PROFILE, [field]: value } })
  expect(readProfiles).toThrow(`a.json: acme.${field}: `)
})

it('names the field of a malformed policy label', () => {
  const label = {
    sourceHash: SOURCE_HASH,
    url: 'https://example.com/privacy',
    date: 2024,
    companyIds: [],
    dataTypeIds: [],
  }
  writeJson(join(directory, 'policies/a.json'), { 'acme.example': label })
  expect(() => readShards(directory, RECORD_SETS.policies)).toThrow('a.json: acme.example.date: ')
})

it('rejects a misspelled field', () => {
  writeJson(join(directory, 'profiles/a.json'), { acme: { ...PROFILE, warning: 'Typo' } })
  expect(readProfiles).toThrow(/a\.json: acme: .*"warning"/)
})

it('names a file with invalid JSON', () => {
  writeFileSync(join(directory, 'profiles/a.json'), '{')
  expect(readProfiles).toThrow('a.json: SyntaxError')
})

it('rejects a key that one file repeats', () => {
  const entry = `"acme": ${JSON.stringify(PROFILE)}`
  writeFileSync(join(directory, 'profiles/a.json'), `{ ${entry}, ${entry} }`)
  expect(readProfiles).toThrow('a.json: duplicate key "acme"')
})

it('does not treat JSON syntax inside a string as a key', () => {
  const profile = { ...PROFILE, difficultyNotes: 'Type "category": {name}.' }
  writeJson(join(directory, 'profiles/a.json'), { acme: profile })
  expect(readProfiles).not.toThrow()
})

it('rejects a key that two shards hold', () => {
  writeJson(join(directory, 'profiles/a.json'), { acme: PROFILE })
  writeJson(join(directory, 'profiles/b.json'), { acme: PROFILE })
  expect(readProfiles).toThrow('b.json: duplicate key "acme" across shards')
})
