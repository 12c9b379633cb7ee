import { screen, within } from 'expo-router/testing-library'
import { computeRiskScore } from '@/core/domain/company/company.score'
import type { Company } from '@/core/domain/company/company.types'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import {
  companies,
  computeTopDataTypes,
  getDataType,
  selectCompanies,
} from '../support/catalog-records'
import {
  getListedNames,
  getResultCount,
  getRow,
  getRows,
  getTrayNames,
  longPressCompany,
} from '../support/catalog-screen'
import { renderApp } from '../support/render-app'
import { pressControl, pressTab, searchCatalog } from '../support/user-actions'

afterEach(() => jest.restoreAllMocks())

/** round(0.6 × S + 0.4 × D), written independently of the app's integer arithmetic. */
function computeExpectedScore({ dataTypeIds, difficulty }: Company) {
  const tierParts = dataTypeIds.map((id) => (100 * (getDataType(id).tier - 1)) / 4)
  const meanPart = tierParts.reduce((sum, part) => sum + part) / tierParts.length
  const sensitivity = 0.7 * Math.max(...tierParts) + 0.3 * meanPart
  const difficultyPart = { easy: 0, medium: 40, hard: 75, impossible: 100 }[difficulty]
  // Six decimals remove the floating-point error that would round an exact half down.
  return Math.round(Number((0.6 * sensitivity + 0.4 * difficultyPart).toFixed(6)))
}

describe('1. Search filtering', () => {
  test('a part of a name lists only the matching companies', async () => {
    const expectedNames = selectCompanies(({ name, domains }) =>
      [name, ...domains].some((text) => /spoti/i.test(text))
    ).map(({ name }) => name)
    await renderApp()

    await searchCatalog('spoti')

    expect(getListedNames()).toContain('Spotify')
    expect(getListedNames().sort()).toEqual(expectedNames.sort())
  })

  test('a nonsense string shows "No companies match"', async () => {
    await renderApp()

    await searchCatalog('qzxjvkwq')

    expect(screen.getByText('No companies match')).toBeOnTheScreen()
    expect(getListedNames()).toEqual([])
  })
})

test('2. Difficulty filter: Hard lists and counts only the hard companies', async () => {
  await renderApp()

  await pressControl('Hard', 'checkbox')

  expect(getResultCount()).toBe(selectCompanies(({ difficulty }) => difficulty === 'hard').length)
  expect(getRows().length).toBeGreaterThan(5)
  for (const row of getRows()) expect(within(row).getByText('Hard')).toBeOnTheScreen()
})

test('3. Compare limit: a fourth company is refused and the tray keeps three', async () => {
  const trayCompanies = companies.slice(0, 3)
  await renderApp()
  for (const company of trayCompanies) await longPressCompany(company)

  await longPressCompany(companies[3])

  expect(screen.getByText('Compare up to 3')).toBeOnTheScreen()
  expect(getTrayNames()).toEqual(trayCompanies.map(({ name }) => name))
})

describe('4. Score formula', () => {
  test('tiers [1, 5] with difficulty hard score 81, in the High band', async () => {
    const fixture: Company = {
      ...companies[0],
      dataTypeIds: ['cookies', 'biometrics'],
      estimatedDataTypeIds: [],
      difficulty: 'hard',
      riskScore: computeRiskScore([1, 5], 'hard'),
    }
    jest.spyOn(bundledCatalog, 'getCompanies').mockReturnValue([fixture])

    await renderApp()

    expect(fixture.riskScore).toBe(computeExpectedScore(fixture))
    expect(within(getRow(fixture)).getByText('81')).toBeOnTheScreen()
    expect(within(getRow(fixture)).getByText('High')).toBeOnTheScreen()
  })

  test('every stored score equals the recomputed score', () => {
    const mismatches = selectCompanies(
      (company) => company.riskScore !== computeExpectedScore(company)
    )

    expect(companies.length).toBeGreaterThan(2800)
    expect(mismatches.map(({ id }) => id)).toEqual([])
  })
})

test('12. Insights: the percentages of the top data types match the catalog', async () => {
  await renderApp()

  await pressTab('Insights')

  const bars = screen.getAllByLabelText(/% of companies/)
  expect(bars).toHaveLength(10)
  computeTopDataTypes().forEach(({ label, percent }, index) => {
    expect(bars[index]).toHaveTextContent(`${label}${percent}%`)
  })
})
