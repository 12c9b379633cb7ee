import {
  EMPTY_FILTERS,
  filterCompanies,
  sortByName,
  sortByRisk,
  type CompanyFilters,
} from '@/core/domain/company/company.model'
import { buildCompany, getNames } from '../support/builders'

describe('sortByName', () => {
  it.each([
    ['accents', ['Alpha', 'Ömega', 'Zeta']],
    ['case', ['alpha', 'Beta', 'gamma']],
    ['invisible characters', ['Alpha', '\u200eBeta', 'Gamma']],
  ])('ignores %s', (_, expectedNames) => {
    const records = expectedNames.map((name) => ({ name })).reverse()
    expect(getNames(sortByName(records))).toEqual(expectedNames)
  })
})

describe('sortByRisk', () => {
  it('orders by score, then documented, then popular, then name', () => {
    const estimatedDataTypeIds = ['email']
    const expectedCompanies = [
      buildCompany('Z highest', { riskScore: 51, estimatedDataTypeIds }),
      buildCompany('Y popular', { isPopular: true }),
      buildCompany('Ö documented'),
      buildCompany('P documented'),
      buildCompany('B estimated', { estimatedDataTypeIds, isPopular: true }),
      buildCompany('A lowest', { riskScore: 49, isPopular: true }),
    ]
    expect(getNames(sortByRisk([...expectedCompanies].reverse()))).toEqual(
      getNames(expectedCompanies)
    )
  })
})

describe('filterCompanies', () => {
  const companies = [
    buildCompany('A', { difficulty: 'easy', category: 'Social', dataTypeIds: ['email'] }),
    buildCompany('B', { difficulty: 'hard', category: 'Social' }),
    buildCompany('C', { difficulty: 'impossible', category: 'Travel', dataTypeIds: ['email'] }),
  ]

  it.each<[Partial<CompanyFilters>, string[]]>([
    [{}, ['A', 'B', 'C']],
    [{ difficulties: ['hard'] }, ['B']],
    [{ difficulties: ['impossible', 'hard'] }, ['B', 'C']],
    [{ categories: ['Social'] }, ['A', 'B']],
    [{ dataTypeIds: ['email'] }, ['A', 'C']],
    [{ categories: ['Social'], dataTypeIds: ['email'] }, ['A']],
    [{ difficulties: ['medium'] }, []],
  ])('with %j keeps %j', (filters, expectedNames) => {
    expect(getNames(filterCompanies(companies, { ...EMPTY_FILTERS, ...filters }))).toEqual(
      expectedNames
    )
  })
})
