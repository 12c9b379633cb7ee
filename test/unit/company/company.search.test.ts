import {
  createSearchIndex,
  findCompanyByHostname,
  searchCompanies,
  suggestCompanies,
} from '@/core/domain/company/company.search'
import type { Company } from '@/core/domain/company/company.types'
import { buildCompany, getNames } from '../support/builders'

function searchNames(companies: Company[], query: string): string[] {
  return getNames(searchCompanies(createSearchIndex(companies), query))
}

function suggestNames(companies: Company[], query: string): string[] {
  return getNames(suggestCompanies(createSearchIndex(companies), query))
}

function findOwnerName(companies: Company[], hostname: string): string | undefined {
  return findCompanyByHostname(createSearchIndex(companies), hostname)?.name
}

describe('matching', () => {
  const companies = [
    buildCompany('Café Nord', { domains: ['first.example', 'second.example'] }),
    buildCompany('Q-Phone', { deletionUrl: 'https://helpdesk.example/close' }),
    buildCompany('Sky\u200bRoute', { domains: ['example.com'] }),
    buildCompany('Smørstraße'),
    buildCompany('微书'),
  ]

  it.each([
    ['a substring of the name', 'ord', 'Café Nord'],
    ['upper case', 'NORD', 'Café Nord'],
    ['a query without the accent', 'cafe', 'Café Nord'],
    ['a query with an extra accent', 'nörd', 'Café Nord'],
    ['a decomposed accent', 'cafe\u0301', 'Café Nord'],
    ['a substring of the primary domain', 'irst.ex', 'Café Nord'],
    ['a secondary domain', 'second', 'Café Nord'],
    ['a domain with surrounding spaces', '  first.example ', 'Café Nord'],
    ['a domain with invisible characters', '\u200efirst\u200b.example', 'Café Nord'],
    ['a name with an invisible character', 'skyroute', 'Sky\u200bRoute'],
    ['a query without the punctuation', 'qphone', 'Q-Phone'],
    ['a query with an extra space', 'sky route', 'Sky\u200bRoute'],
    ['a pasted URL on a subdomain', 'HTTPS://m.example.com/settings?a=1', 'Sky\u200bRoute'],
    ['letters that do not decompose', 'smorstrasse', 'Smørstraße'],
    ['a non-Latin query', '书', '微书'],
  ])('matches %s', (_, query, expectedName) => {
    expect(searchNames(companies, query)).toEqual([expectedName])
  })

  it.each([
    ['the deletion URL', 'helpdesk'],
    ['text that spans two names', 'nordq'],
    ['text that spans two domains', 'example\nsecond'],
    ['a regular expression', '.*'],
  ])('does not match %s', (_, query) => {
    expect(searchNames(companies, query)).toEqual([])
  })

  it.each(['', '   ', '\u200b'])('returns every company for the blank query %j', (query) => {
    expect(searchNames(companies, query)).toEqual(getNames(companies))
  })

  it('returns a company once when its name and domains all match', () => {
    const company = buildCompany('Acme', { domains: ['acme.example', 'my.acme.example'] })
    expect(searchNames([company], 'acme')).toEqual(['Acme'])
  })
})

describe('ranking', () => {
  it('orders exact name, name prefix, word prefix, then substring', () => {
    const companies = ['Inbox', 'Red Box', 'Boxer', 'Box'].map((name) => buildCompany(name))
    expect(searchNames(companies, 'box')).toEqual(['Box', 'Boxer', 'Red Box', 'Inbox'])
  })

  it('puts an exact domain before a popular name prefix', () => {
    const companies = [
      buildCompany('Example Company', { isPopular: true }),
      buildCompany('Owner', { domains: ['example.com'] }),
    ]
    expect(searchNames(companies, 'example.com')).toEqual(['Owner', 'Example Company'])
  })

  it('puts popular companies first within a rank', () => {
    const companies = [buildCompany('Boxer'), buildCompany('Boxing', { isPopular: true })]
    expect(searchNames(companies, 'box')).toEqual(['Boxing', 'Boxer'])
  })

  it('keeps a popular company below a better match', () => {
    const companies = [buildCompany('Inbox', { isPopular: true }), buildCompany('Boxer')]
    expect(searchNames(companies, 'box')).toEqual(['Boxer', 'Inbox'])
  })

  it('keeps the chosen sort among name and domain matches of equal rank', () => {
    const companies = [
      buildCompany('Toolbox'),
      buildCompany('Mail', { domains: ['mailbox.example'] }),
      buildCompany('Inbox'),
    ]
    expect(searchNames(companies, 'box')).toEqual(['Toolbox', 'Mail', 'Inbox'])
  })
})

describe('suggestions', () => {
  it('orders names by edit distance', () => {
    const companies = [buildCompany('Notebooks'), buildCompany('Notebook')]
    expect(suggestNames(companies, 'notebok')).toEqual(['Notebook', 'Notebooks'])
  })

  it('returns at most three', () => {
    const companies = ['Shopa', 'Shopb', 'Shopc', 'Shopd'].map((name) => buildCompany(name))
    expect(suggestNames(companies, 'shopz')).toHaveLength(3)
  })

  it('compares the site name of a pasted address', () => {
    expect(suggestNames([buildCompany('Examples')], 'https://www.example.com/')).toEqual([
      'Examples',
    ])
  })

  it.each(['qqqqqqqq', 'zz', '!!'])('returns nothing for the unrelated query %j', (query) => {
    expect(suggestNames([buildCompany('Notebook'), buildCompany('Go')], query)).toEqual([])
  })
})

describe('host lookup', () => {
  const companies = [
    buildCompany('Store', { domains: ['store.example'] }),
    buildCompany('Cloud', { domains: ['cloud.store.example'] }),
    buildCompany('Tenant', { domains: ['tenant.example', 'tenant.helpdesk.example'] }),
  ]

  it.each([
    ['store.example', 'Store'],
    ['STORE.example', 'Store'],
    ['a.b.store.example', 'Store'],
    ['cloud.store.example', 'Cloud'],
    ['eu.cloud.store.example', 'Cloud'],
    ['tenant.helpdesk.example', 'Tenant'],
  ])('resolves %s to %s', (hostname, expectedName) => {
    expect(findOwnerName(companies, hostname)).toBe(expectedName)
  })

  it.each([
    'other.helpdesk.example',
    'helpdesk.example',
    'mystore.example',
    'store.example.example.com',
    'constructor',
    '',
  ])('finds no owner for %j', (hostname) => {
    expect(findOwnerName(companies, hostname)).toBeUndefined()
  })

  it('stops at the registrable domain', () => {
    const registry = buildCompany('Registry', { domains: ['example'] })
    expect(findOwnerName([registry], 'store.example')).toBeUndefined()
  })

  it("prefers a primary domain to a popular company's secondary one, in either order", () => {
    const parent = buildCompany('Parent', {
      domains: ['parent.example', 'brand.example'],
      isPopular: true,
    })
    const brand = buildCompany('Brand', { domains: ['brand.example'] })
    expect(findOwnerName([parent, brand], 'brand.example')).toBe('Brand')
    expect(findOwnerName([brand, parent], 'brand.example')).toBe('Brand')
  })
})
