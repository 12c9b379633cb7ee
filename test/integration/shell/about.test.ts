import { screen } from 'expo-router/testing-library'
import appConfig from '../../../app.json'
import contacts from '../../../assets/catalog/contacts.json'
import meta from '../../../assets/catalog/meta.json'
import sources from '../../../assets/catalog/sources.json'
import { companies, dataTypes, hasEstimates, selectCompanies } from '../../support/catalog-records'
import { findAncestor } from '../../support/catalog-screen'
import { renderApp } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'

// A build embeds the app config in expo-constants; Jest does not.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants')
  const expoConfig = require('../../../app.json').expo
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } }
})

function getDefinition(text: string) {
  return findAncestor(screen.getByText(text), ({ props }) => props.accessible)
}

describe('Settings', () => {
  test('it states that nothing leaves the device', async () => {
    await renderApp('/settings')

    expect(screen.getByText('Nothing leaves this device')).toBeOnTheScreen()
  })

  test('About shows the catalog version and the app version', async () => {
    await renderApp('/settings')

    expect(screen.getByText(meta.version)).toBeOnTheScreen()
    expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen()
  })

  test('About opens Scores and sources, and Back returns', async () => {
    await renderApp('/settings')

    await pressControl('Scores and sources')
    expect(screen).toHavePathname('/sources')

    await pressControl('Back')
    expect(screen).toHavePathname('/settings')
  })
})

describe('Scores and sources', () => {
  test('it gives the formula, the difficulty values and the bands', async () => {
    await renderApp('/sources')

    expect(screen.getByText('0.6 × S + 0.4 × D')).toBeOnTheScreen()
    expect(screen.getByText(/70% .* highest tier plus 30% .* average tier/)).toBeOnTheScreen()
    expect(screen.getByText(/Easy .* 0, Medium 40, Hard 75 and Impossible 100/)).toBeOnTheScreen()
    expect(screen.getByText('0–33 is Low, 34–66 Moderate and 67–100 High.')).toBeOnTheScreen()
  })

  test('it lists every data type under its tier', async () => {
    await renderApp('/sources')

    for (const { tier, label } of dataTypes) {
      expect(getDefinition(`Tier ${tier}`)).toHaveTextContent(label, { exact: false })
    }
  })

  test('it says what estimated means', async () => {
    await renderApp('/sources')

    expect(getDefinition('What estimated means')).toHaveTextContent(/no privacy policy/)
  })

  test.each([
    ['Companies', companies.length],
    ['With a specific guide', selectCompanies(({ hasSpecificGuide }) => hasSpecificGuide).length],
    ['With a policy on file', selectCompanies((_, { policy }) => policy).length],
    ['With an estimated score', selectCompanies(hasEstimates).length],
    ['Registered data brokers', selectCompanies((_, { registry }) => registry).length],
    ['With a breach on record', selectCompanies((_, { breaches }) => breaches).length],
    ['More in the directory', contacts.length],
  ])('the coverage count "%s" matches the records', async (label, expectedCount) => {
    await renderApp('/sources')

    expect(screen.root).toHaveTextContent(
      new RegExp(`${label}${expectedCount.toLocaleString('en-GB')}\\D`)
    )
  })

  test('it credits each source with its licence', async () => {
    await renderApp('/sources')

    for (const { name, license } of sources) {
      expect(getDefinition(name)).toHaveTextContent(`Licence: ${license}`, { exact: false })
    }
  })

  test('it links to each source', async () => {
    const { browser } = await renderApp('/sources')

    for (const { name } of sources) await pressControl(`Open ${name}`, 'link')

    expect(browser.urls).toEqual(sources.map(({ url }) => url))
  })
})
