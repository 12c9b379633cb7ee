import { screen } from 'expo-router/testing-library'
import rightsSummaries from '../../../assets/catalog/rights.json'
import { findCompany, getDetails } from '../../support/catalog-records'
import { createFakesWithTray, findAncestor, getTrayNames } from '../../support/catalog-screen'
import { renderApp } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'

const LINK_PATTERN = /\[([^\]]+)\]\((https:[^)]+)\)/g
const GENERAL_GUIDE_NOTE = /^These are general steps/

function stripMarkup(markup: string) {
  return markup.replace(LINK_PATTERN, '$1').replaceAll('**', '')
}

describe('deletion page', () => {
  const company = findCompany(({ deletionUrl }, { parentAccount }) => deletionUrl && !parentAccount)

  test('the button opens the URL on record', async () => {
    const { browser } = await renderApp(`/company/${company.id}`)

    await pressControl('Open deletion page')

    expect(browser.urls).toEqual([company.deletionUrl])
    expect(screen.queryByText("Couldn't open page")).not.toBeOnTheScreen()
  })

  test('a refused URL shows the error and offers Copy link', async () => {
    const { browser, clipboard } = await renderApp(`/company/${company.id}`)
    browser.result = 'refused'

    await pressControl('Open deletion page')
    expect(screen.getByText("Couldn't open page")).toBeOnTheScreen()

    await pressControl('Copy link')
    expect(clipboard.text).toBe(company.deletionUrl)
    expect(screen.getByText('Link copied')).toBeOnTheScreen()
  })

  test('without a URL the button is hidden and the request remains', async () => {
    await renderApp(`/company/${findCompany(({ deletionUrl }) => deletionUrl === null).id}`)

    expect(screen.queryByLabelText('Open deletion page')).not.toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Erasure request' })).toBeEnabled()
  })

  test('a parent account warning stands directly above the button', async () => {
    const child = findCompany(({ deletionUrl }, { parentAccount }) => deletionUrl && parentAccount)

    await renderApp(`/company/${child.id}`)

    const footer = findAncestor(screen.getByLabelText('Open deletion page'), () => true)
    expect(footer).toHaveTextContent(
      new RegExp(`your whole ${getDetails(child).parentAccount} account\\W+Open deletion page`)
    )
  })

  test('a company without a parent account has no such warning', async () => {
    await renderApp(`/company/${company.id}`)

    expect(screen.getByRole('heading', { name: company.name })).toBeOnTheScreen()
    expect(screen.queryByText(/^Deleting can close your whole/)).not.toBeOnTheScreen()
  })
})

describe('guide', () => {
  test('a specific guide has its difficulty notes and numbered steps, without markup', async () => {
    const company = findCompany(
      ({ hasSpecificGuide, steps }) => hasSpecificGuide && steps.join().includes('**')
    )
    const expectedText = company.steps
      .map((step, index) => `${index + 1}${stripMarkup(step)}`)
      .join('')

    await renderApp(`/company/${company.id}`)

    expect(screen.getByText(stripMarkup(company.difficultyNotes))).toBeOnTheScreen()
    expect(screen.root).toHaveTextContent(expectedText, { exact: false })
    expect(screen.queryByText(GENERAL_GUIDE_NOTE)).not.toBeOnTheScreen()
  })

  test('a general guide says that it is general', async () => {
    await renderApp(`/company/${findCompany(({ hasSpecificGuide }) => !hasSpecificGuide).id}`)

    expect(screen.getByText(GENERAL_GUIDE_NOTE)).toBeOnTheScreen()
  })

  test('a link in a step opens its URL', async () => {
    const company = findCompany(({ steps }) => steps.join().match(LINK_PATTERN)?.length === 1)
    const [[, linkText, url]] = company.steps.join().matchAll(LINK_PATTERN)
    const { browser } = await renderApp(`/company/${company.id}`)

    await pressControl(linkText, 'link')

    expect(browser.urls).toEqual([url])
  })

  test('warnings are listed under "Before you start"', async () => {
    const company = findCompany(
      (_, { warnings, parentAccount }) => warnings?.length > 1 && !parentAccount
    )
    const warningText = getDetails(company).warnings.map(stripMarkup).join('')

    await renderApp(`/company/${company.id}`)

    expect(screen.root).toHaveTextContent(`Before you start${warningText}`, { exact: false })
  })
})

describe('rights cards', () => {
  test('both laws show their response period', async () => {
    await renderApp('/company/spotify')

    expect(screen.root).toHaveTextContent(
      /Your rights.*GDPR.*one month \(about 30 days\).*CCPA.*within 45 days/
    )
  })

  test.each(rightsSummaries)(
    'the $title card expands to every paragraph',
    async ({ title, paragraphs }) => {
      await renderApp('/company/spotify')

      await pressControl(`More about ${title}`)

      for (const paragraph of paragraphs) expect(screen.getByText(paragraph)).toBeOnTheScreen()
    }
  )
})

describe('checklist and request', () => {
  test('"Erasure request" opens the composer for the company', async () => {
    await renderApp('/company/spotify')

    await pressControl('Erasure request')

    expect(screen).toHavePathname('/request/spotify')
  })

  test('"In cleanup" opens the existing item', async () => {
    await renderApp('/company/spotify')
    await pressControl('Add to cleanup')

    await pressControl('In cleanup')

    expect(screen).toHavePathname('/item/spotify')
  })

  test('Undo reverts "Add to cleanup"', async () => {
    await renderApp('/company/spotify')
    await pressControl('Add to cleanup')

    await pressControl('Undo')

    expect(screen.getByRole('button', { name: 'Add to cleanup' })).toBeOnTheScreen()
  })
})

describe('Compare button', () => {
  test('it adds the company to the tray', async () => {
    await renderApp('/company/spotify')

    await pressControl('Compare')
    await pressControl('Back')

    expect(getTrayNames()).toEqual(['Spotify'])
  })

  test('it removes a company that is in the tray', async () => {
    await renderApp('/company/spotify', createFakesWithTray(['spotify', 'facebook']))

    await pressControl('Comparing')
    await pressControl('Back')

    expect(getTrayNames()).toEqual(['Facebook'])
  })

  test('it refuses a fourth company', async () => {
    await renderApp('/company/spotify', createFakesWithTray(['facebook', 'linkedin', 'x']))

    await pressControl('Compare')

    expect(screen.getByText('Compare up to 3')).toBeOnTheScreen()
    await pressControl('Back')
    expect(getTrayNames()).toEqual(['Facebook', 'LinkedIn', 'X'])
  })
})

test.each(['unknown-id', 'constructor'])(
  'the unknown id %j shows a message that leads to the Catalog',
  async (companyId) => {
    await renderApp(`/company/${companyId}`)
    expect(screen.getByText('Company not found')).toBeOnTheScreen()

    await pressControl('Browse the catalog')

    expect(screen).toHavePathname('/')
  }
)
