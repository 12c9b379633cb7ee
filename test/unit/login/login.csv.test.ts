import Papa from 'papaparse'
import { EXPECTED_LOGINS, readFixture } from '../../fixtures/logins'
import { getErrorCode, parseText } from './login.support'

const CHROME_HEADER = 'name,url,username,password,note'
const CHROME_CSV = readFixture('chrome.csv')

function replaceDelimiter(delimiter: string): string {
  return Papa.unparse(Papa.parse(CHROME_CSV, { delimiter: ',' }).data, { delimiter })
}

describe('CSV dialects', () => {
  it.each([
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a BOM', `\ufeff${readFixture('firefox.csv')}`],
    ['CRLF line ends', CHROME_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', CHROME_CSV.replaceAll('\n', '\r')],
    ['CRCRLF line ends', CHROME_CSV.replaceAll('\n', '\r\r\n')],
    ['mixed line ends', CHROME_CSV.replace('\n', '\r\n')],
    ['a padded upper-case header', CHROME_CSV.replace('url,username', ' URL , USERNAME ')],
    ['empty rows', `${'\n'.repeat(50)}${CHROME_CSV.replace('\n', '\n\n,,,,\n')}`],
    ['a title above the header', `Passwords, exported 2025\n\n${replaceDelimiter(';')}`],
    ['a title that is a column name', `Website\n${CHROME_CSV}`],
    ['URLs without a scheme', CHROME_CSV.replaceAll('https://', '')],
  ])('returns the same logins with %s', (_, text) => {
    expect(parseText(text)).toEqual(EXPECTED_LOGINS)
  })
})

describe('KeePass CSV', () => {
  it.each([
    ['a backslash-escaped quote', String.raw`"a\",b"`],
    ['an escaped trailing backslash', String.raw`"a\\"`],
    ['an unescaped trailing backslash', String.raw`"a\"`],
  ])('reads a row whose password has %s', (_, passwordCell) => {
    const text = `"Password","Login Name","Web Site"\n${passwordCell},"user","example.com"`
    expect(parseText(text)).toEqual([{ hostname: 'example.com', username: 'user' }])
  })
})

describe('CSV columns', () => {
  it('reads a short row when every line has a trailing delimiter', () => {
    const text = `${CHROME_HEADER},\nSite,example.com,user,SENTINEL,`
    expect(parseText(text)).toEqual([{ hostname: 'example.com', username: 'user' }])
  })

  it('returns no logins for a header without rows', () => {
    expect(parseText(CHROME_HEADER)).toEqual([])
  })

  it('returns an empty username without a username column', () => {
    expect(parseText('name,url\nSite,example.com')).toEqual([
      { hostname: 'example.com', username: '' },
    ])
  })

  it('prefers the email column to the username column', () => {
    const [login] = parseText('url,username,email\nexample.com,user,user@example.com')
    expect(login?.username).toBe('user@example.com')
  })

  it('skips a note that has a URL', () => {
    expect(parseText('type,url,username\nnote,https://example.com,user')).toEqual([])
  })

  it.each([
    ['credentials without a URL column', 'name,username,password\nSite,user,SENTINEL'],
    ['an unrelated table', 'date;amount\n2025-01-01;10'],
  ])('rejects %s with code=no-url-column', (_, text) => {
    expect(getErrorCode(text)).toBe('no-url-column')
  })
})

describe('malformed CSV rows', () => {
  it.each([
    ['an unterminated quote', 'Site,https://example.com,"user,SENTINEL,'],
    ['a quote that ends mid-cell', 'Site,https://example.com,"user,"SENTINEL",'],
  ])('rejects %s with code=damaged', (_, row) => {
    expect(getErrorCode(`${CHROME_HEADER}\n${row}`)).toBe('malformed')
  })

  it.each([
    ['a missing cell', 'Site,https://example.com,SENTINEL'],
    ['an extra cell', 'Site,https://example.com/a,SENTINEL,user,SENTINEL,'],
    ['quotes that merge cells', 'Site,https://example.com,"user,SENTINEL",SENTINEL'],
    ['a missing delimiter', 'Site,https://example.com,"user""SENTINEL","SENTINEL"'],
    ['quotes that merge rows', 'Site,https://example.com,"user,SENTINEL,\nSite,,user",SENTINEL,'],
    ['a URL in the username cell', 'Site,example.com,https://example.com/SENTINEL,user,SENTINEL'],
    ['an overlong username', `Site,https://example.com,${'SENTINEL'.repeat(40)},SENTINEL,`],
  ])('keeps only the host of a row with %s', (_, row) => {
    expect(parseText(`${CHROME_HEADER}\n${row}`)).toEqual([
      { hostname: 'example.com', username: '' },
    ])
  })

  it('skips a shifted password that is a valid host', () => {
    expect(parseText('username,password,url\nuser,a,SENTINEL.com,https://example.com')).toEqual([])
  })
})
