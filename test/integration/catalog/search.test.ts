import { screen, within } from 'expo-router/testing-library'
import { ScrollView } from 'react-native'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { companies, findCompany, getCompany, hasEstimates } from '../../support/catalog-records'
import {
  getListedCompanies,
  getListedNames,
  getResultCount,
  getRow,
  pressCompany,
} from '../../support/catalog-screen'
import { advanceTime, renderApp } from '../../support/render-app'
import { pressControl, searchCatalog, typeText } from '../../support/user-actions'

const { compare: compareNames } = new Intl.Collator('en', { sensitivity: 'base' })

describe('rows', () => {
  test('details and contacts are not read before the first row shows', async () => {
    const getDetails = jest.spyOn(bundledCatalog, 'getDetailsByCompanyId')
    const getContacts = jest.spyOn(bundledCatalog, 'getContacts')

    await renderApp()

    expect(getRow(companies[0])).toBeOnTheScreen()
    expect(getDetails).not.toHaveBeenCalled()
    expect(getContacts).not.toHaveBeenCalled()
  })

  test.each([
    { band: 'Low', minScore: 0, maxScore: 33 },
    { band: 'Moderate', minScore: 34, maxScore: 66 },
    { band: 'High', minScore: 67, maxScore: 100 },
  ])(
    'a row shows the name, category, difficulty, score and the band $band',
    async ({ band, minScore, maxScore }) => {
      const company = findCompany(({ riskScore }) => riskScore >= minScore && riskScore <= maxScore)
      await renderApp()

      await searchCatalog(company.name)

      const row = within(getRow(company))
      for (const text of [company.name, company.category, String(company.riskScore), band]) {
        expect(row.getByText(text)).toBeOnTheScreen()
      }
      expect(row.getByText(new RegExp(`^${company.difficulty}$`, 'i'))).toBeOnTheScreen()
    }
  )

  test.each([true, false])(
    'the estimate marker of a row follows isEstimated=%s',
    async (isEstimated) => {
      const company = findCompany((candidate) => hasEstimates(candidate) === isEstimated)
      await renderApp()

      await searchCatalog(company.name)

      expect(within(getRow(company)).queryByText('est.') !== null).toBe(isEstimated)
      expect(getRow(company).props.accessibilityLabel.includes('estimated risk')).toBe(isEstimated)
    }
  )

  test('going back from a company keeps the query and flags the added company', async () => {
    await renderApp()
    await searchCatalog('spotify')
    await pressCompany(getCompany('spotify'))
    await pressControl('Add to cleanup')

    await pressControl('Back')

    expect(screen.getByLabelText('Search companies')).toHaveDisplayValue('spotify')
    expect(getRow(getCompany('spotify'))).toHaveTextContent(/In cleanup/)
  })
})

describe('query', () => {
  test.each([
    ['  SPOTIFY ', 'spotify'],
    ['spo\u200btify', 'spotify'],
    ['obb', 'obb'],
    ['tmobile', 't-mobile'],
    ['linked in', 'linkedin'],
    ['https://m.facebook.com/settings', 'facebook'],
    ['www.youtube.com', 'youtube'],
    ['smile.amazon.com', 'amazon-audible'],
    ['aws.amazon.com', 'amazon-aws'],
    ['x', 'x'],
    ['x.com', 'x'],
    ['twitter', 'x'],
  ])('%j lists %s first', async (query, expectedId) => {
    await renderApp()

    await searchCatalog(query)

    expect(getListedCompanies()[0].id).toBe(expectedId)
  })

  test('the list updates 150 ms after the last keystroke', async () => {
    await renderApp()
    await typeText('Search companies', 'spot')
    await advanceTime(100)
    await typeText('Search companies', 'spotify')

    await advanceTime(149)
    expect(getResultCount()).toBe(companies.length)

    await advanceTime(1)
    expect(getListedNames()[0]).toBe('Spotify')
  })

  test('"Clear search" restores the whole catalog', async () => {
    await renderApp()
    await searchCatalog('spotify')

    await pressControl('Clear search')
    await advanceTime(150)

    expect(getResultCount()).toBe(companies.length)
  })

  test.each([
    ['query', () => searchCatalog('book')],
    ['filter', () => pressControl('Hard', 'checkbox')],
    ['sort order', () => pressControl(/^Sorted by/)],
  ])('a new %s returns the list to the top', async (_change, applyChange) => {
    await renderApp()
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear()

    await applyChange()

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 0 }))
  })
})

describe('sort order', () => {
  test('the default is by score, then documented, then popular, then name', async () => {
    const expectedNames = [...companies]
      .sort(
        (left, right) =>
          right.riskScore - left.riskScore ||
          Number(hasEstimates(left)) - Number(hasEstimates(right)) ||
          Number(right.isPopular) - Number(left.isPopular) ||
          compareNames(left.name, right.name)
      )
      .map(({ name }) => name)

    await renderApp()

    expect(getListedNames().slice(0, 8)).toEqual(expectedNames.slice(0, 8))
  })

  test('A–Z sorts by name', async () => {
    const expectedNames = companies.map(({ name }) => name).sort(compareNames)
    await renderApp()

    await pressControl('Sorted by Highest risk. Change to Name A–Z')

    expect(getListedNames().slice(0, 8)).toEqual(expectedNames.slice(0, 8))
  })

  test('a second press returns to the highest risk', async () => {
    await renderApp()
    await pressControl(/^Sorted by/)

    await pressControl('Sorted by Name A–Z. Change to Highest risk')

    const maxScore = Math.max(...companies.map(({ riskScore }) => riskScore))
    expect(getListedCompanies()[0].riskScore).toBe(maxScore)
  })

  test('an exact match stays first under A–Z', async () => {
    await renderApp()
    await pressControl(/^Sorted by/)

    await searchCatalog('x')

    expect(getListedNames()[0]).toBe('X')
  })
})

describe('no match', () => {
  test('"Clear filters" clears the query and the chips', async () => {
    await renderApp()
    await pressControl('Hard', 'checkbox')
    await searchCatalog('qzxjvkwq')

    await pressControl('Clear filters')
    await advanceTime(150)

    expect(screen.getByLabelText('Search companies')).toHaveDisplayValue('')
    expect(getResultCount()).toBe(companies.length)
  })

  test('a misspelled name gets up to three suggestions, nearest first', async () => {
    await renderApp()

    await searchCatalog('facebok')

    expect(screen.root).toHaveTextContent(/No companies match.*Clear filters.*Did you mean/)
    expect(getListedNames()[0]).toBe('Facebook')
    expect(getListedNames().length).toBeLessThanOrEqual(3)
  })

  test('a suggestion opens its company', async () => {
    await renderApp()
    await searchCatalog('facebok')

    await pressCompany(getCompany('facebook'))

    expect(screen).toHavePathname('/company/facebook')
  })

  test.each(['qzxjvkwq', '(*[\\', '🙂', 'https://', 'deleteyouraccount'])(
    '%j has no rows and no suggestions',
    async (query) => {
      await renderApp()

      await searchCatalog(query)

      expect(screen.getByText('No companies match')).toBeOnTheScreen()
      expect(screen.queryByText('Did you mean')).not.toBeOnTheScreen()
    }
  )
})
