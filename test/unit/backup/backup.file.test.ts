import { readFileSync } from 'node:fs'
import * as fc from 'fast-check'
import {
  BackupError,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '@/core/domain/backup/backup.file'
import { MAX_BACKUP_BYTES } from '@/core/domain/backup/backup.schema'
import { historyEntrySchema } from '@/core/domain/cleanup/cleanup.schema'
import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import { readPickedFile } from '@/core/services/file.service'
import { FakeFiles } from '../../fakes/files.fake'
import backup from '../../fixtures/formats/backup-v1.json'
import storedValues from '../../fixtures/formats/storage-v1.json'
import { buildItem, createChecklist, PROPERTY_SEED } from '../support/builders'

const fixtureBytes = readFileSync(require.resolve('../../fixtures/formats/backup-v1.json'))
const backupJson = JSON.stringify(backup)

/** Returns `parsed` or the `BackupError` code, and rethrows any other error. */
function getParseOutcome(content: string | Uint8Array): string {
  try {
    parseBackup(Buffer.from(content))
    return 'parsed'
  } catch (error) {
    if (error instanceof BackupError) return error.code
    throw error
  }
}

describe('the version 1 fixture', () => {
  it('opens whole', () => {
    expect(parseBackup(fixtureBytes)).toEqual(backup)
  })

  it('opens with a byte order mark', () => {
    expect(parseBackup(Buffer.from(`\ufeff${backupJson}`))).toEqual(backup)
  })

  it('equals what serializeBackup writes', () => {
    const { items, settings, createdAt } = parseBackup(fixtureBytes)
    const json = serializeBackup(
      createChecklist(items),
      { ...DEFAULT_SETTINGS, ...settings },
      new Date(createdAt)
    )
    expect(JSON.parse(json)).toEqual(backup)
  })
})

it.each([
  ['backup', backup.items[0]!],
  ['storage', storedValues['offboard:v1:item:acme']],
])('has every history entry type in the %s fixture', (_, { history }) => {
  const expectedTypes = historyEntrySchema.options.map(({ shape }) => shape.type.value)
  expect(new Set(history.map(({ type }) => type))).toEqual(new Set(expectedTypes))
})

it('names the file with the local date', () => {
  expect(getBackupFileName(new Date('2027-07-01T00:30'))).toBe('offboard-backup-2027-07-01.json')
})

describe('parseBackup', () => {
  it.each([
    ['an empty file', 'empty', ''],
    ['half of a backup', 'truncated', backupJson.slice(0, backupJson.length / 2)],
    ['a backup without its last byte', 'truncated', backupJson.slice(0, -1)],
    ['CSV', 'unknown-format', 'name,url\nAcme,https://example.com'],
    ['JSON null', 'unknown-format', 'null'],
    ["another app's JSON", 'unknown-format', JSON.stringify({ ...backup, format: 'other' })],
    ['version 2', 'newer-version', '{"format":"offboard-backup","version":2,"records":{}}'],
    ['a backup without items', 'invalid', JSON.stringify({ ...backup, items: undefined })],
  ])('rejects %s with code=%s', (_, expectedCode, content) => {
    expect(getParseOutcome(content)).toBe(expectedCode)
  })

  it.each([
    ['an unknown state', { state: 'archived' }],
    ['an invalid date', { requestedAt: 'yesterday' }],
    ['notes of 1,001 characters', { notes: 'a'.repeat(1001) }],
    ['a line break in the recipient', { recipientEmail: 'a@example.com\nb@example.com' }],
    ['a slash in the company id', { companyId: 'a/b' }],
  ])('rejects the whole file when one item has %s', (_, overrides) => {
    const items = [...backup.items, { ...buildItem({ companyId: 'other' }), ...overrides }]
    expect(getParseOutcome(JSON.stringify({ ...backup, items }))).toBe('invalid')
  })

  const backupBytes = Buffer.from(backupJson)
  const offsetArbitrary = fc.noBias(fc.nat(backupBytes.length - 1))
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",:\\{}[]019-')))
  const spliceArbitrary = fc.tuple(
    offsetArbitrary,
    fc.nat(4),
    fc.array(byteArbitrary, { maxLength: 4 })
  )
  const mutatedBackupArbitrary = fc
    .array(spliceArbitrary, { minLength: 1, maxLength: 3 })
    .map((splices) => {
      const bytes = [...backupBytes]
      for (const [offset, deleteCount, insertedBytes] of splices) {
        bytes.splice(offset, deleteCount, ...insertedBytes)
      }
      return Uint8Array.from(bytes)
    })

  it.each<[string, string[], fc.Arbitrary<string | Uint8Array>]>([
    [
      'arbitrary bytes',
      ['empty', 'unknown-format'],
      fc.uint8Array({ maxLength: 500, size: 'max' }),
    ],
    ['arbitrary JSON', ['unknown-format'], fc.json()],
    [
      'an arbitrary item',
      ['invalid'],
      fc.jsonValue().map((item) => JSON.stringify({ ...backup, items: [item] })),
    ],
    [
      'a prefix of a backup',
      ['empty', 'unknown-format', 'truncated'],
      offsetArbitrary.map((offset) => backupBytes.subarray(0, offset)),
    ],
    [
      'a mutated backup',
      ['parsed', 'unknown-format', 'truncated', 'newer-version', 'invalid'],
      mutatedBackupArbitrary,
    ],
  ])('for %s has an outcome in %j', (_, expectedOutcomes, arbitrary) => {
    const property = fc.property(arbitrary, (content) => {
      expect(expectedOutcomes).toContain(getParseOutcome(content))
    })
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 })
  })
})

describe('readPickedFile', () => {
  function createFiles(byteCount: number): FakeFiles {
    return Object.assign(new FakeFiles(), { contentToPick: new Uint8Array(byteCount) })
  }

  it('returns null on cancel', async () => {
    expect(await readPickedFile(new FakeFiles(), MAX_BACKUP_BYTES)).toBeNull()
  })

  it('rejects a backup over 20 MB without reading it', async () => {
    const files = createFiles(20 * 1024 * 1024 + 1)
    await expect(readPickedFile(files, MAX_BACKUP_BYTES)).rejects.toMatchObject({
      code: 'too-large',
    })
    expect(files.readCount).toBe(0)
  })

  it('reads a file of exactly maxByteCount', async () => {
    expect(await readPickedFile(createFiles(10), 10)).toHaveLength(10)
  })

  it.each([
    ['accepted', 10],
    ['rejected', 11],
  ])('deletes the cached copy when the file is %s', async (_, byteCount) => {
    const files = createFiles(byteCount)
    await Promise.allSettled([readPickedFile(files, 10)])
    expect(files.hasPickedCopy).toBe(false)
  })
})
