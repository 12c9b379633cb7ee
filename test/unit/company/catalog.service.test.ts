import { cleanupItemSchema } from '@/core/domain/cleanup/cleanup.schema'
import {
  createCatalogTarget,
  customCompanySchema,
  optionalEmailSchema,
} from '@/core/domain/cleanup/cleanup.target'
import {
  findCompanyByHostname,
  searchCompanies,
  suggestCompanies,
} from '@/core/domain/company/company.search'
import { createCatalogService } from '@/core/services/catalog.service'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { buildItem, getNames } from '../support/builders'

const catalog = createCatalogService(bundledCatalog)
const companies = catalog.getCompanies()
const index = catalog.getSearchIndex()

describe.each(['risk', 'name'] as const)('search in %s order', (sortOrder) => {
  it.each([
    ['tmobile', 'T-Mobile'],
    ['linked in', 'LinkedIn'],
    ['https://m.facebook.com/settings', 'Facebook'],
    ['www.youtube.com', 'YouTube'],
    ['x', 'X'],
    ['x.com', 'X'],
    ['twitter', 'X'],
    ['obb', 'ÖBB'],
  ])('for %j puts %s first', (query, expectedName) => {
    expect(searchCompanies(catalog.getSearchIndex(sortOrder), query)[0]?.name).toBe(expectedName)
  })
})

describe('the bundled catalog', () => {
  it('suggests Facebook for "facebok", which has no match', () => {
    expect(searchCompanies(index, 'facebok')).toEqual([])
    expect(suggestCompanies(index, 'facebok')[0]?.name).toBe('Facebook')
  })

  it('sorts ÖBB between Adobe and Zoom', () => {
    const expectedNames = ['Adobe', 'ÖBB', 'Zoom']
    const names = getNames(searchCompanies(catalog.getSearchIndex('name'), ''))
    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames)
  })

  it.each([
    ['aws.amazon.com', 'aws.amazon.com'],
    ['smile.amazon.com', 'amazon.com'],
  ])('resolves %s to the company at %s', (hostname, expectedDomain) => {
    expect(findCompanyByHostname(index, hostname)?.domain).toBe(expectedDomain)
  })

  it.each(['name', 'domain'] as const)('finds every company by its %s', (key) => {
    const missingCompanies = companies.filter(
      (company) => !searchCompanies(index, company[key]).includes(company)
    )
    expect(getNames(missingCompanies)).toEqual([])
  })

  it('has only companies that make a valid stored item', () => {
    const invalidCompanies = companies.filter(
      (company) => !cleanupItemSchema.safeParse(buildItem(createCatalogTarget(company))).success
    )
    expect(getNames(invalidCompanies)).toEqual([])
  })

  it('has only addresses that the recipient field accepts', () => {
    const emails = companies.flatMap(({ privacyEmail }) => privacyEmail ?? [])
    expect(emails.filter((email) => !optionalEmailSchema.safeParse(email).success)).toEqual([])
  })

  it('has only contacts that the custom company form accepts', () => {
    const invalidContacts = catalog
      .getContacts()
      .filter(
        ({ name, domain, privacyEmail }) =>
          !customCompanySchema.safeParse({ name, website: domain, email: privacyEmail }).success
      )
    expect(invalidContacts).toEqual([])
  })
})

describe('createCatalogService', () => {
  it.each(['unknown-company', 'constructor', '__proto__'])('has no record for the id %j', (id) => {
    expect(catalog.findCompany(id)).toBeUndefined()
    expect(catalog.findLogo(id)).toBeUndefined()
    expect(catalog.getDetails(id)).toEqual({})
  })

  it('builds the search index without loading evidence or contacts', () => {
    const loadFile = jest.fn()
    createCatalogService({
      ...bundledCatalog,
      getContacts: loadFile,
      getDetailsByCompanyId: loadFile,
    }).getSearchIndex()
    expect(loadFile).not.toHaveBeenCalled()
  })
})
