import { inspect } from 'node:util'
import { parseLoginExport } from '@/core/domain/login/login.parser'
import { MAX_EXPORT_BYTES } from '@/core/domain/login/login.types'
import { createZip, EXPECTED_LOGINS, EXPORTS_BY_FORMAT, SENTINEL } from '../../fixtures/logins'
import { captureError, getErrorCode, parseText } from './login.support'

describe('parseLoginExport', () => {
  it.each(Object.entries(EXPORTS_BY_FORMAT))('returns the website logins of %s', (_, bytes) => {
    expect(parseLoginExport(bytes)).toStrictEqual(EXPECTED_LOGINS)
  })

  it('returns one login per host and username', () => {
    const text = 'url,username\nexample.com/a,user1\nEXAMPLE.com/b, user1\nexample.com,user2'
    expect(parseText(text)).toEqual([
      { hostname: 'example.com', username: 'user1' },
      { hostname: 'example.com', username: 'user2' },
    ])
  })

  it.each([
    ['zero bytes', 'empty', ''],
    ['a BOM and white space', 'empty', '\ufeff \r\n'],
    ['a KDBX database', 'encrypted', Buffer.from('03d9a29a67fb4bb5', 'hex')],
    ['a PGP message', 'encrypted', '-----BEGIN PGP MESSAGE-----\n\nAAAA'],
    ['UTF-16LE', 'unsupported-encoding', Buffer.from('\ufeffurl', 'utf16le')],
    ['UTF-16BE', 'unsupported-encoding', Buffer.from('\ufeffurl', 'utf16le').swap16()],
    ['a PNG image', 'unsupported', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['a PDF document', 'unsupported', '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>'],
    ['prose', 'unsupported', 'First line, with a comma.\nSecond line.'],
  ])('rejects %s with code=%s', (_, expectedCode, input) => {
    expect(getErrorCode(input)).toBe(expectedCode)
  })

  it('rejects more than MAX_EXPORT_BYTES', () => {
    expect(getErrorCode(new Uint8Array(MAX_EXPORT_BYTES + 1))).toBe('too-large')
  })
})

describe('sentinel values', () => {
  it('are absent from the result of every format', () => {
    const results = Object.values(EXPORTS_BY_FORMAT).map(parseLoginExport)
    expect(JSON.stringify(results)).not.toMatch(SENTINEL)
  })

  it.each([
    ['invalid JSON', '{"items": SENTINEL}'],
    ['an unbalanced quote', 'url,username,password\nexample.com,"user,SENTINEL'],
    ['a missing header', 'example.com,user,SENTINEL\nexample.org,user,SENTINEL'],
    ['an unknown ZIP entry', createZip({ 'SENTINEL.txt': 'SENTINEL' })],
  ])('are absent from the error for %s', (_, input) => {
    const error = captureError(input)
    expect(error).toBeDefined()
    expect(inspect(error, { showHidden: true })).not.toMatch(SENTINEL)
  })
})
