import { screen, within } from 'expo-router/testing-library'
import {
  dataTypes,
  findCompany,
  getDataType,
  getDetails,
  hasEstimates,
} from '../../support/catalog-records'
import { findAncestor } from '../../support/catalog-screen'
import { renderApp } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'

const TIER_LABELS = ['Technical', 'Identifying', 'Personal', 'Very sensitive', 'Most sensitive']

async function openCompany(predicate: Parameters<typeof findCompany>[0]) {
  const company = findCompany(predicate)
  const fakes = await renderApp(`/company/${company.id}`)
  return { company, ...getDetails(company), ...fakes }
}

function formatMonth(isoDate: string) {
  return new Date(isoDate).toLocaleDateString('en-GB', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  })
}

describe('score', () => {
  test.each([
    ['easy', 0],
    ['medium', 16],
    ['hard', 30],
    ['impossible', 40],
  ])('the two parts add up to the score for difficulty %s', async (difficulty, points) => {
    const { company } = await openCompany((candidate) => candidate.difficulty === difficulty)

    expect(
      within(screen.getByLabelText(/^About this score/)).getByText(String(company.riskScore))
    ).toBeOnTheScreen()
    expect(screen.getByText(`${company.riskScore - points} of 60`)).toBeOnTheScreen()
    expect(screen.getByText(`${points} of 40`)).toBeOnTheScreen()
  })

  test('its sheet repeats the parts and the total', async () => {
    const { company } = await openCompany(({ difficulty }) => difficulty === 'hard')

    await pressControl(/^About this score/)

    expect(screen.getByLabelText('How this score adds up')).toHaveTextContent(
      new RegExp(`${company.riskScore - 30} of 60.*30 of 40.*${company.riskScore} of 100`)
    )
  })

  test('its sheet leads to Scores and sources', async () => {
    await renderApp('/company/spotify')
    await pressControl(/^About this score/)

    await pressControl('Scores and sources')

    expect(screen.getByRole('heading', { name: 'Scores and sources' })).toBeOnTheScreen()
  })
})

describe('data types', () => {
  test('each type is listed under its tier', async () => {
    const { company } = await openCompany(
      ({ dataTypeIds }, { policy }) =>
        policy && new Set(dataTypeIds.map((id) => getDataType(id).tier)).size === 5
    )

    TIER_LABELS.forEach((tierLabel, index) => {
      const group = findAncestor(
        screen.getByText(tierLabel),
        (element) => within(element).queryAllByRole('button').length > 0
      )
      const chips = within(group).getAllByRole('button')
      const expectedTypes = dataTypes.filter(
        ({ id, tier }) => tier === index + 1 && company.dataTypeIds.includes(id)
      )
      expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual(
        expectedTypes.map(({ label }) => label)
      )
    })
  })

  test('the sheet of a type says what it is and why it matters', async () => {
    const { label, description, impact } = getDataType('biometrics')
    await openCompany((_, { policy }) => policy?.dataTypeIds.includes('biometrics'))

    await pressControl(label)

    expect(screen.getByText(description)).toBeOnTheScreen()
    expect(screen.getByText(impact)).toBeOnTheScreen()
  })

  test('a type from a policy links to the dated policy', async () => {
    const { policy, browser } = await openCompany((_, details) => details.policy?.url)
    await pressControl(getDataType(policy.dataTypeIds[0]).label)

    await pressControl(`From its privacy policy, ${formatMonth(policy.date)}`, 'link')

    expect(browser.urls).toEqual([policy.url])
  })

  test.each([
    ['Declared to the State of California', 'cppa.ca.gov', (details) => details.registry],
    ['Exposed in a breach', 'haveibeenpwned.com', (details) => details.breaches?.[0]],
    ['Trackers seen on its website', 'whotracks.me', (details) => details.trackers],
  ])('the source "%s" is dated and links to %s', async (sourceLabel, hostname, getEvidence) => {
    const { company, browser } = await openCompany(
      (_, details) => getEvidence(details)?.dataTypeIds.length
    )
    const { date, dataTypeIds } = getEvidence(getDetails(company))
    await pressControl(getDataType(dataTypeIds[0]).label)

    await pressControl(new RegExp(`^${sourceLabel}, ${formatMonth(date)}`), 'link')

    expect(new URL(browser.urls[0]).hostname).toBe(hostname)
  })

  test('a sheet omits a source that does not document its type', async () => {
    await openCompany((_, { policy, trackers }) => trackers && policy?.dataTypeIds.includes('name'))

    await pressControl(getDataType('name').label)

    expect(screen.getByText(/^From its privacy policy/)).toBeOnTheScreen()
    expect(screen.queryByText(/^Trackers seen/)).not.toBeOnTheScreen()
  })

  test('a refused source link offers Copy link', async () => {
    const { policy, browser, clipboard } = await openCompany((_, details) => details.policy?.url)
    browser.result = 'refused'
    await pressControl(getDataType(policy.dataTypeIds[0]).label)

    await pressControl(/^From its privacy policy/, 'link')
    await pressControl('Copy link')

    expect(clipboard.text).toBe(policy.url)
  })
})

describe('estimates', () => {
  const ESTIMATE_NOTE = 'Typical for shopping sites. We have no policy on file.'
  const isEstimatedShop = (company) => company.category === 'Shopping' && hasEstimates(company)

  test('the page marks the score and each estimated type in words', async () => {
    const { company } = await openCompany(isEstimatedShop)

    expect(screen.getByText('Estimated privacy risk')).toBeOnTheScreen()
    expect(screen.getByText(ESTIMATE_NOTE)).toBeOnTheScreen()
    expect(screen.getAllByText(/\(est\.\)$/)).toHaveLength(company.estimatedDataTypeIds.length)
  })

  test('the sheet of an estimated type cites no source', async () => {
    const { company } = await openCompany(isEstimatedShop)

    await pressControl(`${getDataType(company.estimatedDataTypeIds[0]).label}, estimated`)

    expect(screen.getByText(ESTIMATE_NOTE)).toBeOnTheScreen()
    expect(screen.queryByRole('link')).not.toBeOnTheScreen()
  })

  test('a documented page marks no estimate, and does not claim to be complete', async () => {
    await openCompany((_, { policy }) => policy)

    expect(screen.queryByText(/estimated|\(est\.\)|does not collect/i)).not.toBeOnTheScreen()
    expect(screen.getByText(/It may collect more than our sources show/)).toBeOnTheScreen()
  })
})

describe('breaches', () => {
  test('each breach shows when, how many accounts and what leaked', async () => {
    const { breaches } = await openCompany((_, details) => details.breaches?.length > 1)

    for (const { title, accountCount, date, exposedData } of breaches) {
      const summary = screen.getByText(
        `${title} · ${accountCount.toLocaleString('en-GB')} accounts`
      )
      const card = findAncestor(summary, ({ props }) => props.accessible)
      expect(card).toHaveTextContent(formatMonth(date), { exact: false })
      expect(card).toHaveTextContent(exposedData.join(', '), { exact: false })
    }
    expect(screen.getByRole('link', { name: 'From Have I Been Pwned' })).toBeOnTheScreen()
  })

  test('an unverified breach is shown as reported', async () => {
    await openCompany((_, { breaches }) => breaches?.length === 1 && !breaches[0].isVerified)

    expect(screen.getByText(/^Reportedly leaked: /)).toBeOnTheScreen()
    expect(screen.queryByText('Verified')).not.toBeOnTheScreen()
  })
})

describe('data brokers', () => {
  test('the page explains what a broker is and links to DROP', async () => {
    const { browser } = await openCompany((_, { registry }) => registry)
    expect(screen.getByText(/^A data broker collects and sells/)).toBeOnTheScreen()

    await pressControl('Open DROP', 'link')

    expect(browser.urls).toEqual(['https://privacy.ca.gov/drop/'])
  })

  test('the page names the declared recipients', async () => {
    await openCompany((_, { registry }) => registry?.recipients.includes('law-enforcement'))

    expect(screen.getByText(/^It declared selling .*law enforcement/)).toBeOnTheScreen()
  })

  test('the page gives the number of denied deletion requests', async () => {
    const { registry } = await openCompany(
      (_, details) => details.registry?.deletionRequests?.deniedCount > 1
    )

    const { year, receivedCount, deniedCount } = registry.deletionRequests
    expect(
      screen.getByText(
        `It reported receiving ${receivedCount.toLocaleString('en-GB')} requests in ${year}, and denying ${deniedCount.toLocaleString('en-GB')}.`
      )
    ).toBeOnTheScreen()
  })
})

test('a company with no breach and no broker record has neither section', async () => {
  await openCompany(
    ({ category }, { registry, breaches }) => category !== 'Data broker' && !registry && !breaches
  )

  expect(screen.getByRole('heading', { name: 'What it collects' })).toBeOnTheScreen()
  expect(screen.queryByRole('heading', { name: /breach|broker/ })).not.toBeOnTheScreen()
})
