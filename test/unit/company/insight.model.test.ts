import { computeInsights } from '@/core/domain/insight/insight.model'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { buildCompany } from '../support/builders'

const dataTypes = bundledCatalog.getDataTypes()

describe('insights for three companies', () => {
  const insights = computeInsights(
    [
      buildCompany('A', { difficulty: 'hard', dataTypeIds: ['cookies', 'email'] }),
      buildCompany('B', {
        difficulty: 'impossible',
        dataTypeIds: ['email'],
        estimatedDataTypeIds: ['email'],
      }),
      buildCompany('C', { difficulty: 'easy' }),
    ],
    dataTypes
  )

  it('ranks data types by their percentage of all companies', () => {
    expect(insights.topDataTypes.slice(0, 2)).toMatchObject([
      { dataType: { id: 'email' }, percent: 67 },
      { dataType: { id: 'cookies' }, percent: 33 },
    ])
  })

  it('excludes estimates from the documented share', () => {
    expect(insights.topDataTypes[0]?.documentedPercent).toBe(33)
  })

  it('lists every difficulty, including one without companies', () => {
    expect(insights.difficultyShares).toEqual([
      { difficulty: 'easy', companyCount: 1, percent: 33.3 },
      { difficulty: 'medium', companyCount: 0, percent: 0 },
      { difficulty: 'hard', companyCount: 1, percent: 33.3 },
      { difficulty: 'impossible', companyCount: 1, percent: 33.3 },
    ])
  })

  it('counts hard and impossible as hard to leave', () => {
    expect(insights.hardToLeavePercent).toBe(67)
  })
})

describe('insights for the bundled catalog', () => {
  const companies = bundledCatalog.getCompanies()
  const insights = computeInsights(companies, dataTypes)
  const getTopTen = (values: number[]) => values.sort((left, right) => right - left).slice(0, 10)

  it('has the ten highest data type percentages', () => {
    const percents = dataTypes.map(({ id }) => {
      const companyCount = companies.filter(({ dataTypeIds }) => dataTypeIds.includes(id)).length
      return Math.round((100 * companyCount) / companies.length)
    })
    expect(insights.topDataTypes.map(({ percent }) => percent)).toEqual(getTopTen(percents))
  })

  it('has the ten highest scores', () => {
    expect(insights.riskiestCompanies.map(({ riskScore }) => riskScore)).toEqual(
      getTopTen(companies.map(({ riskScore }) => riskScore))
    )
  })
})
