import { sortByName, sortByRisk } from '@/core/domain/company/company.model'
import { computeRiskScore } from '@/core/domain/company/company.score'
import type { Company } from '@/core/domain/company/company.types'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'

import { isEmail, isHttpsUrl, parseHost } from '../../../scripts/catalog/addresses'
import { buildAssets } from '../../../scripts/catalog/builder/assets'
import { computeContrastRatio } from '../../../scripts/catalog/builder/colors'
import { listIcons } from '../../../scripts/catalog/builder/icons'
import { readCatalog } from '../../../scripts/catalog/records/catalog'

const companies = bundledCatalog.getCompanies()
const details = bundledCatalog.getDetailsByCompanyId()

function listDocumentedTypeIds(company: Company): string[] {
  const { policy, registry, trackers, breaches = [] } = details[company.id] ?? {}
  return [policy, registry, trackers, ...breaches].flatMap(
    (evidence) => evidence?.dataTypeIds ?? []
  )
}

function recomputeScore(company: Company): number {
  const dataTypes = bundledCatalog
    .getDataTypes()
    .filter(({ id }) => company.dataTypeIds.includes(id))
  return computeRiskScore(
    dataTypes.map(({ tier }) => tier),
    company.difficulty
  )
}

describe('a new build', () => {
  const { assets, warnings } = buildAssets(readCatalog('catalog'), listIcons())

  it('equals the bundled companies (run `npm run catalog:build` after an edit)', () => {
    expect(assets.companies).toEqual(companies)
  })

  it('has no unreviewed join or logo', () => {
    expect(warnings).toEqual([])
  })
})

describe('companies', () => {
  it('number more than 3,200', () => {
    expect(companies.length).toBeGreaterThan(3200)
  })

  it('are counted in the metadata', () => {
    expect(bundledCatalog.getMeta().companyCount).toBe(companies.length)
  })

  it('are in risk order', () => {
    expect(companies).toEqual(sortByRisk(companies))
  })

  it('are under 3% in Other', () => {
    const otherCount = companies.filter(({ category }) => category === 'Other').length
    expect(otherCount / companies.length).toBeLessThan(0.03)
  })

  it.each<[string, (company: Company) => boolean]>([
    ['the primary domain first', ({ domain, domains }) => domains[0] === domain],
    ['normalized domains', ({ domains }) => domains.every((host) => parseHost(host) === host)],
    [
      'an https or null deletionUrl',
      ({ deletionUrl }) => deletionUrl === null || isHttpsUrl(deletionUrl),
    ],
    [
      'a valid or null privacyEmail',
      ({ privacyEmail }) => privacyEmail === null || isEmail(privacyEmail),
    ],
    ['two to eight steps', ({ steps }) => steps.length >= 2 && steps.length <= 8],
    ['a difficulty note', ({ difficultyNotes }) => difficultyNotes !== ''],
    ['a data type', ({ dataTypeIds }) => dataTypeIds.length > 0],
    ['the score of the formula', (company) => company.riskScore === recomputeScore(company)],
    [
      'a deletionUrl if a step mentions it',
      ({ steps, deletionUrl }) => deletionUrl !== null || !/deletion page/i.test(steps.join(' ')),
    ],
    [
      'either evidence or an estimate mark for each data type',
      (company) => {
        const documentedIds = listDocumentedTypeIds(company)
        return company.dataTypeIds.every(
          (id) => documentedIds.includes(id) !== company.estimatedDataTypeIds.includes(id)
        )
      },
    ],
  ])('each have %s', (_invariant, isValid) => {
    expect(companies.filter((company) => !isValid(company)).map(({ id }) => id)).toEqual([])
  })

  it('do not inherit the address of a help desk vendor', () => {
    const matches = companies.filter(({ privacyEmail }) =>
      /@(zendesk|helpshift)\.com$/.test(privacyEmail ?? '')
    )
    expect(matches.map(({ id }) => id)).toEqual(['zendesk'])
  })

  it('name Microsoft as the parent account of Teams', () => {
    expect(details.teams?.parentAccount).toBe('Microsoft')
  })
})

describe('contacts', () => {
  const contacts = bundledCatalog.getContacts()

  it('cover at least 2,600 domains', () => {
    expect(new Set(contacts.map(({ domain }) => domain)).size).toBeGreaterThanOrEqual(2600)
  })

  it('are in name order', () => {
    expect(contacts).toEqual(sortByName(contacts))
  })

  it('have no domain of a catalog company', () => {
    const ownedHosts = new Set(companies.flatMap(({ domains }) => domains))
    expect(contacts.filter(({ domain }) => ownedHosts.has(domain))).toEqual([])
  })
})

describe('authorities', () => {
  const authorities = bundledCatalog.getAuthorities()

  it('cover the 30 EEA countries and the UK under the GDPR', () => {
    const countries = authorities.filter(({ law }) => law === 'gdpr').map(({ country }) => country)
    expect(new Set(countries).size).toBe(31)
  })

  it('cover the 16 German states', () => {
    expect(
      authorities.filter(({ country, region }) => country === 'Germany' && region)
    ).toHaveLength(16)
  })

  it('have only California under the CCPA', () => {
    expect(authorities.filter(({ law }) => law === 'ccpa')).toMatchObject([
      { region: 'California' },
    ])
  })

  it('are unique and ordered by country and region', () => {
    const sortKeys = authorities.map(({ country, region }) => `${country} ${region}`)
    expect(sortKeys).toEqual([...new Set(sortKeys)].sort())
  })
})

it('gives every logo a glyph contrast of at least 3', () => {
  const ratios = Object.values(bundledCatalog.getLogosByCompanyId()).map((logo) =>
    computeContrastRatio(logo.glyphColor, logo.backgroundColor)
  )
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3)
})
