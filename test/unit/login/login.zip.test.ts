import { parseLoginExport } from '@/core/domain/login/login.parser'
import { MAX_EXPORT_BYTES } from '@/core/domain/login/login.types'
import { createZip, EXPECTED_LOGINS, readFixture } from '../../fixtures/logins'
import { getErrorCode } from './login.support'

const CSV = readFixture('apple.csv')
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02'
const FLAGS_OFFSET = 8
const ORIGINAL_SIZE_OFFSET = 24

/** Returns a view of `archive` that starts at its last central directory header. */
function getLastHeader(archive: Buffer): Buffer {
  return archive.subarray(archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE))
}

describe('ZIP exports', () => {
  it('reads a CSV entry with a localized name', () => {
    expect(parseLoginExport(createZip({ 'Passwörter.csv': CSV }))).toEqual(EXPECTED_LOGINS)
  })

  it('ignores macOS metadata entries', () => {
    const archive = createZip({ '__MACOSX/._export.csv': '\0', 'export.csv': CSV })
    expect(parseLoginExport(archive)).toEqual(EXPECTED_LOGINS)
  })

  it('rejects an archive without an export entry', () => {
    expect(getErrorCode(createZip({ 'xl/workbook.xml': '<workbook/>' }))).toBe('unsupported')
  })

  it('rejects a PGP-encrypted Proton Pass export', () => {
    expect(getErrorCode(createZip({ 'Proton Pass/data.pgp': 'AAAA' }))).toBe('encrypted')
  })

  it('rejects a password-protected entry after an unprotected one', () => {
    const archive = Buffer.from(createZip({ 'export/': '', 'export/export.csv': CSV }))
    getLastHeader(archive).writeUInt16LE(1, FLAGS_OFFSET)
    expect(getErrorCode(archive)).toBe('encrypted')
  })

  it('rejects a truncated archive', () => {
    expect(getErrorCode(createZip({ 'export.csv': CSV }).subarray(0, 100))).toBe('malformed')
  })

  it('rejects an entry with a checksum mismatch', () => {
    const archive = Buffer.from(createZip({ 'export.csv': CSV }, { level: 0 }))
    archive.write('user3', archive.indexOf('user2'))
    expect(getErrorCode(archive)).toBe('malformed')
  })
})

describe('a ZIP entry over MAX_EXPORT_BYTES', () => {
  const oversizedCsv = CSV.padEnd(MAX_EXPORT_BYTES + 1, '\n')
  const oversizedArchive = createZip({ 'export.csv': oversizedCsv })

  it('is rejected by its declared size', () => {
    expect(getErrorCode(oversizedArchive)).toBe('too-large')
  })

  it('is rejected when its header understates the size', () => {
    const archive = Buffer.from(oversizedArchive)
    getLastHeader(archive).writeUInt32LE(CSV.length, ORIGINAL_SIZE_OFFSET)
    expect(getErrorCode(archive)).toBe('malformed')
  })

  it('is ignored when it is not the export entry', () => {
    const archive = createZip({ 'History.json': oversizedCsv, 'Passwords.csv': CSV })
    expect(parseLoginExport(archive)).toEqual(EXPECTED_LOGINS)
  })
})
