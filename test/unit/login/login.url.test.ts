import { parseWebsiteHostname, splitUrlList } from '@/core/domain/login/login.url'

describe('parseWebsiteHostname', () => {
  it.each([
    'HTTPS://Shop.Example.COM:8443/path?query#fragment',
    ' shop.example.com ',
    'shop.example.com:8443/path',
    'https://shop.example.com./',
    'https://shop.example.com/@user',
    'https://user:SENTINEL@shop.example.com',
    'https://user:a@SENTINEL.com@shop.example.com',
  ])('returns the lower-case full host of %j', (url) => {
    expect(parseWebsiteHostname(url)).toBe('shop.example.com')
  })

  it.each([
    '',
    'android://hash@com.example.app/',
    'androidapp://com.example.app',
    'chrome://FirefoxAccounts',
    'mailto:user@example.com',
    'user@example.com',
    'http://sn',
    'http://localhost:3000',
    'http://printer.local',
    'http://router.home.arpa',
    'http://192.0.2.1',
    'http://[2001:db8::1]',
    'https://user.name:SENTINEL/a@example.com',
  ])('returns null for %j', (url) => {
    expect(parseWebsiteHostname(url)).toBeNull()
  })
})

describe('splitUrlList', () => {
  it.each([',', ', ', '\n'])('splits URLs at %j', (separator) => {
    const urls = ['https://example.com/a', 'https://example.org/b']
    expect(splitUrlList(urls.join(separator))).toEqual(urls)
  })

  it('splits URLs without a scheme', () => {
    expect(splitUrlList('example.com,example.org')).toEqual(['example.com', 'example.org'])
  })

  it.each([
    'https://example.com/a,SENTINEL.com',
    'example.com?a=b,SENTINEL.com',
    'https://user:a,SENTINEL.com,b@example.com',
  ])('does not split %j', (url) => {
    expect(splitUrlList(url)).toEqual([url])
  })
})
