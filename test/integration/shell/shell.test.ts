import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, BackHandler } from 'react-native'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { companies } from '../../support/catalog-records'
import {
  createFakesWithTray,
  getAncestorStyle,
  getStyle,
  pressCompany,
} from '../../support/catalog-screen'
import { advanceTime, renderApp } from '../../support/render-app'
import { pressControl, pressTab } from '../../support/user-actions'

afterEach(() => jest.restoreAllMocks())

describe('routes', () => {
  test('each tab opens its screen', async () => {
    await renderApp()

    for (const title of ['Cleanup', 'Insights', 'Settings', 'Catalog']) {
      await pressTab(title)
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
    }
  })

  test.each(['Browse the catalog', 'Back'])(
    '%j leads from an unknown launch route to the Catalog',
    async (buttonName) => {
      await renderApp('/unknown/route')
      expect(screen.getByText('Page not found')).toBeOnTheScreen()

      await pressControl(buttonName)

      expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen()
    }
  )

  test('Back returns from an unknown route to the previous screen', async () => {
    await renderApp('/insights')
    act(() => router.navigate('/unknown/route'))

    await pressControl('Back')

    expect(screen).toHavePathname('/insights')
  })
})

describe('hardware back button', () => {
  const listeners = new Set<() => boolean>()

  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    })
  })

  /** Android calls the newest listener first, and stops at one that returns true. */
  async function pressHardwareBack() {
    act(() => void [...listeners].reverse().some((listener) => listener()))
    await advanceTime()
  }

  test('the first press closes a sheet, and the second closes the screen', async () => {
    await renderApp('/company/spotify')
    await pressControl(/^About this score/)

    await pressHardwareBack()
    expect(screen.queryByText('How this score adds up')).not.toBeOnTheScreen()
    expect(screen).toHavePathname('/company/spotify')

    await pressHardwareBack()
    expect(screen).toHavePathname('/')
  })

  test('closing the filter sheet keeps its selection', async () => {
    await renderApp()
    await pressControl('More filters')
    await pressControl('Dating', 'checkbox')

    await pressHardwareBack()

    expect(screen.queryByText('Filters')).not.toBeOnTheScreen()
    expect(screen.getByLabelText('Remove filter: Dating')).toBeOnTheScreen()
  })
})

describe('screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)
  beforeEach(() => announce.mockClear())

  test('a toast is announced once, with its action', async () => {
    await renderApp('/company/spotify')

    await pressControl('Add to cleanup')

    expect(announce.mock.calls).toEqual([['Spotify added to cleanup. Undo is available.']])
  })

  test('a repeated toast is announced again', async () => {
    await renderApp('/company/spotify', createFakesWithTray(['facebook', 'linkedin', 'x']))

    await pressControl('Compare')
    await pressControl('Compare')

    expect(announce.mock.calls).toEqual([['Compare up to 3'], ['Compare up to 3']])
  })

  test('a sheet is announced, and hides the screen behind it', async () => {
    await renderApp()

    await pressControl('More filters')

    expect(announce.mock.calls).toEqual([['Filters']])
    expect(screen.queryByLabelText('Search companies')).not.toBeOnTheScreen()
  })
})

describe('toast', () => {
  test('a replacing toast gets its own five seconds', async () => {
    await renderApp('/company/spotify')
    await pressControl('Compare')
    await advanceTime(3000)
    await pressControl('Add to cleanup')

    await advanceTime(4999)
    expect(screen.getByText('Spotify added to cleanup')).toBeOnTheScreen()

    await advanceTime(1)
    expect(screen.queryByText('Spotify added to cleanup')).not.toBeOnTheScreen()
  })

  test.each([
    ['the screen closes', 'Back'],
    ['a sheet opens', /^About this score/],
  ])('it stays when %s', async (_event, buttonName) => {
    await renderApp('/company/spotify')
    await pressControl('Add to cleanup')

    await pressControl(buttonName)

    expect(screen.getByText('Spotify added to cleanup')).toBeOnTheScreen()
  })
})

describe('safe area', () => {
  const insets = { top: 59, bottom: 48, left: 0, right: 0 }

  async function renderWithInsets(url: string) {
    const fakes = await renderApp(url, createFakesWithTray(['spotify', 'facebook']))
    for (const provider of screen.UNSAFE_getAllByType('RNCSafeAreaProvider')) {
      fireEvent(provider, 'insetsChange', { nativeEvent: { insets } })
    }
    await advanceTime()
    return fakes
  }

  test.each([
    ['/', 'Catalog'],
    ['/cleanup', 'Cleanup'],
    ['/insights', 'Insights'],
    ['/settings', 'Settings'],
    ['/compare', 'Compare'],
    ['/sources', 'Scores and sources'],
    ['/company/spotify', 'Spotify'],
  ])('%s clears the status bar', async (url, title) => {
    await renderWithInsets(url)

    expect(getAncestorStyle(screen.getByRole('heading', { name: title }), 'paddingTop')).toBe(
      insets.top
    )
  })

  test.each([
    ['the tab bar', '/', 'Insights'],
    ['a pinned footer', '/company/spotify', 'Add to cleanup'],
    ['scrolling content', '/sources', 'Sources'],
  ])('%s clears the home indicator', async (_part, url, text) => {
    await renderWithInsets(url)

    expect(getAncestorStyle(screen.getByText(text), 'paddingBottom')).toBeGreaterThanOrEqual(
      insets.bottom
    )
  })

  test('a sheet clears the home indicator', async () => {
    await renderWithInsets('/')

    await pressControl('More filters')

    expect(getStyle(screen.getByLabelText('Filters')).paddingBottom).toBeGreaterThan(insets.bottom)
  })

  test('a toast on a screen without a footer clears the home indicator', async () => {
    const { browser } = await renderWithInsets('/sources')
    browser.result = 'refused'

    await pressControl('Open JustDeleteMe', 'link')

    expect(getAncestorStyle(screen.getByText("Couldn't open page"), 'bottom')).toBeGreaterThan(
      insets.bottom
    )
  })
})

describe('error boundary', () => {
  function injectCompanyScreenError() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {})
    return jest.spyOn(bundledCatalog, 'getDetailsByCompanyId').mockImplementation(() => {
      throw new Error('getDetailsByCompanyId failed: injected fault')
    })
  }

  test('a render error shows a message, and "Try again" renders the screen', async () => {
    const getDetails = injectCompanyScreenError()
    await renderApp('/company/spotify')
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()

    getDetails.mockRestore()
    await pressControl('Try again')

    expect(screen.getByRole('heading', { name: 'Spotify' })).toBeOnTheScreen()
  })

  test('Back leaves a failed screen that a row opened', async () => {
    injectCompanyScreenError()
    await renderApp()
    await pressCompany(companies[0])

    await pressControl('Back')

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen()
  })

  test('Back leaves a failed screen that a link launched', async () => {
    injectCompanyScreenError()
    await renderApp('/company/spotify')

    await pressControl('Back')

    expect(screen.getByRole('heading', { name: 'Catalog' })).toBeOnTheScreen()
  })
})
