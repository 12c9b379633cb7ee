import { screen, within } from 'expo-router/testing-library'
import type { Company } from '@/core/domain/company/company.types'
import {
  dataTypes,
  findCompany,
  getCompany,
  getDataType,
  hasEstimates,
  isDocumented,
  selectCompanies,
} from '../../support/catalog-records'
import {
  createFakesWithTray,
  getListedCompanies,
  getTrayNames,
  pressCompany,
} from '../../support/catalog-screen'
import { renderApp } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'

const [spotify, facebook, linkedIn] = ['spotify', 'facebook', 'linkedin'].map(getCompany)

async function openComparison(...comparedCompanies: Company[]) {
  await renderApp('/', createFakesWithTray(comparedCompanies.map(({ id }) => id)))
  await pressControl('Compare')
}

function queryTableRow(label: string) {
  return screen.queryAllByRole('group').find((row) => within(row).queryByText(label))
}

function getColumnNames() {
  return screen
    .queryAllByLabelText(/^Open /)
    .map((header) => header.props.accessibilityLabel.replace('Open ', ''))
}

describe('summary rows', () => {
  test('the columns follow the order of the tray', async () => {
    await openComparison(spotify, facebook, linkedIn)

    expect(getColumnNames()).toEqual(['Spotify', 'Facebook', 'LinkedIn'])
  })

  test('each score has its band, and only an estimated score is marked', async () => {
    const documented = findCompany((company) => !hasEstimates(company) && company.riskScore <= 33)
    const estimated = findCompany((company) => hasEstimates(company) && company.riskScore >= 67)

    await openComparison(documented, estimated)

    expect(queryTableRow('Privacy risk')).toHaveTextContent(
      `Privacy risk${documented.riskScore}Low${estimated.riskScore} est.High`
    )
  })

  test('each column shows its difficulty', async () => {
    await openComparison(
      findCompany(({ difficulty }) => difficulty === 'easy'),
      findCompany(({ difficulty }) => difficulty === 'impossible')
    )

    expect(queryTableRow('Leaving')).toHaveTextContent(/Easy.*Impossible/)
  })

  test('each column shows its step count', async () => {
    await openComparison(
      findCompany(({ steps }) => steps.length === 2),
      findCompany(({ steps }) => steps.length === 5)
    )

    expect(queryTableRow('Steps')).toHaveTextContent(/2.*5/)
  })

  test('each column says whether a deletion page exists', async () => {
    const withPage = findCompany(({ deletionUrl }) => deletionUrl !== null)
    const withoutPage = findCompany(({ deletionUrl }) => deletionUrl === null)

    await openComparison(withPage, withoutPage)

    expect(queryTableRow('Deletion page')).toHaveAccessibleName(
      `Deletion page. ${withPage.name}: yes. ${withoutPage.name}: not on record`
    )
  })
})

describe('data type rows', () => {
  const { id, label } = getDataType('phone')
  const [documented, otherDocumented] = selectCompanies((company) => isDocumented(company, id))
  const estimated = findCompany(({ estimatedDataTypeIds }) => estimatedDataTypeIds.includes(id))
  const unrecorded = findCompany(({ dataTypeIds }) => !dataTypeIds.includes(id))

  test('there is a row for exactly the types that any of the companies collects', async () => {
    const expectedIds = new Set([...spotify.dataTypeIds, ...facebook.dataTypeIds])

    await openComparison(spotify, facebook)

    const listedTypes = dataTypes.filter((dataType) => screen.queryByText(dataType.label))
    expect(new Set(listedTypes.map((dataType) => dataType.id))).toEqual(expectedIds)
  })

  test('a type that every company collects is marked', async () => {
    await openComparison(documented, otherDocumented)

    expect(within(queryTableRow(label)).getByText('All')).toBeOnTheScreen()
  })

  test('an estimated type is marked in its cell and in the shared marker', async () => {
    await openComparison(documented, estimated)

    expect(within(queryTableRow(label)).getByText('Estimated')).toBeOnTheScreen()
    expect(within(queryTableRow(label)).getByText('All (est.)')).toBeOnTheScreen()
  })

  test('a type that two of three companies collect has no shared marker', async () => {
    await openComparison(documented, otherDocumented, unrecorded)

    expect(within(queryTableRow(label)).queryByText(/^All/)).not.toBeOnTheScreen()
  })

  test('a missing type is shown as not on record, and as possibly collected', async () => {
    await openComparison(documented, unrecorded)

    expect(queryTableRow(label)).toHaveAccessibleName(
      `${label}. ${documented.name}: yes. ${unrecorded.name}: not on record`
    )
    expect(screen.getByText(/The company may still collect it/)).toBeOnTheScreen()
  })
})

describe('columns', () => {
  test('a header opens its company', async () => {
    await openComparison(spotify, facebook)

    await pressControl('Open Facebook')

    expect(screen).toHavePathname('/company/facebook')
  })

  test('removing one of three keeps the other two', async () => {
    await openComparison(spotify, facebook, linkedIn)

    await pressControl('Remove Facebook')

    expect(getColumnNames()).toEqual(['Spotify', 'LinkedIn'])
  })

  test('removing one of two returns to the Catalog with the other in the tray', async () => {
    await openComparison(spotify, facebook)

    await pressControl('Remove Spotify')

    expect(screen).toHavePathname('/')
    expect(getTrayNames()).toEqual(['Facebook'])
  })

  test('removing one of two returns to the Catalog when the user came from Insights', async () => {
    const lowRiskCompany = findCompany(({ riskScore }) => riskScore <= 33)
    await renderApp('/insights', createFakesWithTray([lowRiskCompany.id]))
    await pressCompany(getListedCompanies()[0])
    await pressControl('Compare')
    await pressControl('View')

    await pressControl(`Remove ${lowRiskCompany.name}`)

    expect(screen).toHavePathname('/')
  })

  test('removing one of two on its company page does not leave a single column', async () => {
    await openComparison(spotify, facebook)
    await pressControl('Open Facebook')

    await pressControl('Comparing')
    await pressControl('Back')

    expect(getColumnNames()).toEqual([])
  })

  test('a link to an empty comparison leads to the Catalog', async () => {
    await renderApp('/compare')
    expect(screen.getByText('Nothing to compare')).toBeOnTheScreen()

    await pressControl('Browse the catalog')

    expect(screen).toHavePathname('/')
  })
})
