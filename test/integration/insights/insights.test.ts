import { screen, within } from 'expo-router/testing-library'
import { ProgressBar } from '@/shared/components/ProgressBar'
import {
  companies,
  computePercent,
  computeTopDataTypes,
  hasEstimates,
  selectCompanies,
} from '../../support/catalog-records'
import {
  getListedCompanies,
  getListedNames,
  getResultCount,
  getRows,
  pressCompany,
} from '../../support/catalog-screen'
import { advanceTime, renderApp } from '../../support/render-app'
import { pressControl, pressTab, searchCatalog } from '../../support/user-actions'

const topDataTypes = computeTopDataTypes()
const lastDataType = topDataTypes.at(-1)

function getBars() {
  return screen.getAllByLabelText(/% of companies/)
}

async function pressEntry(label: string) {
  await pressControl(new RegExp(`^${label}: [\\d.]+%`))
}

describe('data type chart', () => {
  test('each bar has a text equivalent with its documented and estimated shares', async () => {
    await renderApp('/insights')

    expect(getBars().map((bar) => bar.props.accessibilityLabel)).toEqual(
      topDataTypes.map(
        ({ label, percent, documentedPercent }) =>
          `${label}: ${percent}% of companies, ${documentedPercent}% documented and ${percent - documentedPercent}% estimated`
      )
    )
  })

  test('each bar is solid for its documented share only', async () => {
    await renderApp('/insights')

    expect(getBars().map((bar) => bar.findByType(ProgressBar).props)).toMatchObject(
      topDataTypes.map(({ percent, documentedPercent }) => ({
        fraction: percent / 100,
        solidFraction: documentedPercent / 100,
      }))
    )
  })

  test('a legend names both shares', async () => {
    await renderApp('/insights')

    expect(screen.getByText('Documented')).toBeOnTheScreen()
    expect(screen.getByText('Estimated')).toBeOnTheScreen()
  })

  test('a bar opens the Catalog filtered by its type', async () => {
    await renderApp('/insights')

    await pressEntry(lastDataType.label)

    expect(screen).toHavePathname('/')
    expect(getResultCount()).toBe(lastDataType.companyCount)
  })

  test('the filter of a bar shows as a removable chip', async () => {
    await renderApp('/insights')
    await pressEntry(lastDataType.label)

    await pressControl(`Remove filter: ${lastDataType.label}`)

    expect(getResultCount()).toBe(companies.length)
  })

  test('the filter of a bar replaces the current query and filters', async () => {
    await renderApp('/insights')
    await pressEntry(topDataTypes[0].label)
    await pressControl('Easy', 'checkbox')
    await searchCatalog('book')
    await pressTab('Insights')

    await pressEntry(lastDataType.label)
    await advanceTime(150)

    expect(screen.getByLabelText('Search companies')).toHaveDisplayValue('')
    expect(screen.getAllByLabelText(/^Remove filter/)).toHaveLength(1)
    expect(getResultCount()).toBe(lastDataType.companyCount)
  })
})

describe('difficulty distribution', () => {
  test.each(['Easy', 'Medium', 'Hard', 'Impossible'])(
    '%s shows its share and opens the Catalog with that chip only',
    async (label) => {
      const hasDifficulty = ({ difficulty }) => difficulty === label.toLowerCase()
      await renderApp('/insights')
      expect(screen.getByLabelText(new RegExp(`^${label}: `))).toHaveTextContent(
        `${label}${computePercent(hasDifficulty, 1).toFixed(1)}%`
      )

      await pressEntry(label)

      expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(label)
      expect(getResultCount()).toBe(selectCompanies(hasDifficulty).length)
    }
  )

  test('the headline is the share that is hard or impossible to leave', async () => {
    const percent = computePercent(({ difficulty }) => ['hard', 'impossible'].includes(difficulty))

    await renderApp('/insights')

    expect(screen.root).toHaveTextContent(`Hard or impossible to leave${percent}%`, {
      exact: false,
    })
  })
})

describe('most invasive companies', () => {
  test('the list has the ten highest scores, in descending order', async () => {
    const scores = companies.map(({ riskScore }) => riskScore).sort((left, right) => right - left)

    await renderApp('/insights')

    expect(getListedCompanies().map(({ riskScore }) => riskScore)).toEqual(scores.slice(0, 10))
  })

  test('exactly the estimated scores are marked', async () => {
    await renderApp('/insights')

    expect(getRows().map((row) => within(row).queryByText('est.') !== null)).toEqual(
      getListedCompanies().map(hasEstimates)
    )
  })

  test('a row opens its company, and Back returns to Insights', async () => {
    await renderApp('/insights')
    const company = getListedCompanies().at(-1)

    await pressCompany(company)
    expect(screen).toHavePathname(`/company/${company.id}`)

    await pressControl('Back')
    expect(screen).toHavePathname('/insights')
  })

  test('"See all" opens the unfiltered Catalog in the same order', async () => {
    await renderApp()
    await pressControl('Easy', 'checkbox')
    await pressControl(/^Sorted by/)
    await pressTab('Insights')
    const expectedNames = getListedNames().slice(0, 5)

    await pressControl('See all')

    expect(getResultCount()).toBe(companies.length)
    expect(getListedNames().slice(0, 5)).toEqual(expectedNames)
  })
})
