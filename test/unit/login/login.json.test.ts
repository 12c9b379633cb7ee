import { EXPECTED_LOGINS, readFixture } from '../../fixtures/logins'
import { getErrorCode, parseText } from './login.support'

const BITWARDEN_JSON = readFixture('bitwarden.json')

describe('JSON exports', () => {
  it('reads a Bitwarden export without the encrypted key', () => {
    expect(parseText(BITWARDEN_JSON.replace('"encrypted": false,', ''))).toEqual(EXPECTED_LOGINS)
  })

  it('ignores a BOM', () => {
    expect(parseText(`\ufeff${BITWARDEN_JSON}`)).toEqual(EXPECTED_LOGINS)
  })

  it('reads the username key of older Proton Pass exports', () => {
    const text = readFixture('proton.json').replaceAll('itemUsername', 'username')
    expect(parseText(text)).toEqual(EXPECTED_LOGINS)
  })

  it('skips a trashed Proton Pass item whose state is a string', () => {
    const text = readFixture('proton.json').replace('"state": 2', '"state": "2"')
    expect(parseText(text)).toEqual(EXPECTED_LOGINS)
  })

  it('reads overview.url of a 1Password item without overview.urls', () => {
    const text = readFixture('1password.json').replaceAll('"urls"', '"unknown"')
    expect(parseText(text)).toEqual(EXPECTED_LOGINS)
  })

  it('returns no logins for an empty vault', () => {
    expect(parseText('{"encrypted":false,"items":[]}')).toEqual([])
  })

  it('ignores values of an unexpected type', () => {
    const login = { uris: [null, { uri: 1 }, { uri: 'example.com' }], username: ['SENTINEL'] }
    const text = JSON.stringify({ items: [null, { login }] })
    expect(parseText(text)).toEqual([{ hostname: 'example.com', username: '' }])
  })

  it.each([
    ['an encrypted export', 'encrypted', '{"encrypted":true,"data":"2.AAAA"}'],
    ['a truncated export', 'malformed', BITWARDEN_JSON.slice(0, 200)],
    ['an unrelated object', 'unsupported', '{"items":[{"companyId":"example"}]}'],
    ['an array', 'unsupported', '[\n"url",\n"username"\n]'],
    ['an RTF document', 'unsupported', '{\\rtf1 text}'],
  ])('rejects %s with code=%s', (_, expectedCode, text) => {
    expect(getErrorCode(text)).toBe(expectedCode)
  })
})
