import { fireEvent, screen } from 'expo-router/testing-library'
import { ScrollView, StyleSheet } from 'react-native'
import { companies, getDataType, selectCompanies } from '../../support/catalog-records'
import {
  createFakesWithTray,
  findAncestor,
  getAncestorStyle,
  getListedCompanies,
  getResultCount,
  getRow,
  getTrayNames,
  longPressCompany,
} from '../../support/catalog-screen'
import { advanceTime, relaunchApp, renderApp } from '../../support/render-app'
import { pressControl, searchCatalog } from '../../support/user-actions'

const LONG_PRESS_HINT = 'Press and hold a company to compare it'
const TRAY_HEIGHT = 84
const [firstCompany, secondCompany, thirdCompany] = companies

function emitTrayLayout() {
  fireEvent(screen.getByText(/^\d of 3$/), 'layout', {
    nativeEvent: { layout: { height: TRAY_HEIGHT } },
  })
}

function getListBottomPadding() {
  const list = findAncestor(getRow(firstCompany), ({ props }) => props.contentContainerStyle)
  return StyleSheet.flatten(list.props.contentContainerStyle).paddingBottom
}

describe('filters', () => {
  test('difficulty chips are multi-select', async () => {
    await renderApp()

    await pressControl('Easy', 'checkbox')
    await pressControl('Medium', 'checkbox')

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2)
    expect(getResultCount()).toBe(
      selectCompanies(({ difficulty }) => ['easy', 'medium'].includes(difficulty)).length
    )
  })

  test('a second press clears a difficulty chip', async () => {
    await renderApp()
    await pressControl('Impossible', 'checkbox')

    await pressControl('Impossible', 'checkbox')

    expect(screen.getByRole('checkbox', { name: 'Impossible' })).not.toBeChecked()
    expect(getResultCount()).toBe(companies.length)
  })

  test('a chip narrows the matches of a query', async () => {
    await renderApp()
    await searchCatalog('book')
    const matchCount = getResultCount()

    await pressControl('Easy', 'checkbox')

    expect(getResultCount()).toBeLessThan(matchCount)
    expect(new Set(getListedCompanies().map(({ difficulty }) => difficulty))).toEqual(
      new Set(['easy'])
    )
  })

  test('the sheet selects companies in any of the chosen categories', async () => {
    const expectedCount = selectCompanies(({ category }) =>
      ['Dating', 'Music'].includes(category)
    ).length
    await renderApp()
    await pressControl('More filters')

    await pressControl('Dating', 'checkbox')
    await pressControl('Music', 'checkbox')
    await pressControl(`Show ${expectedCount} companies`)

    expect(getResultCount()).toBe(expectedCount)
  })

  test('the sheet selects companies with all of the chosen data types', async () => {
    const selectedIds = ['health', 'precise-location']
    await renderApp()
    await pressControl('More filters')
    await pressControl('Data collected', 'tab')

    for (const id of selectedIds) await pressControl(getDataType(id).label, 'checkbox')
    await pressControl('Close')

    expect(getResultCount()).toBe(
      selectCompanies(({ dataTypeIds }) => selectedIds.every((id) => dataTypeIds.includes(id)))
        .length
    )
  })

  test('removing the chip of a category keeps the other filters', async () => {
    await renderApp()
    await pressControl('Hard', 'checkbox')
    await pressControl('More filters')
    await pressControl('Dating', 'checkbox')
    await pressControl('Close')

    await pressControl('Remove filter: Dating')

    expect(getResultCount()).toBe(selectCompanies(({ difficulty }) => difficulty === 'hard').length)
  })
})

describe('long-press', () => {
  test('it adds the company to the tray and selects its row', async () => {
    await renderApp()

    await longPressCompany(firstCompany)

    expect(getTrayNames()).toEqual([firstCompany.name])
    expect(getRow(firstCompany)).toBeSelected()
    expect(getRow(secondCompany)).not.toBeSelected()
  })

  test('it removes a company that is in the tray', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id, secondCompany.id]))

    await longPressCompany(firstCompany)

    expect(getTrayNames()).toEqual([secondCompany.name])
  })

  test('it does not scroll the list', async () => {
    await renderApp()
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear()

    await longPressCompany(thirdCompany)

    expect(scrollTo).not.toHaveBeenCalled()
  })

  test('its hint shows until the first use, and not after a relaunch', async () => {
    const fakes = await renderApp()
    expect(screen.getByText(LONG_PRESS_HINT)).toBeOnTheScreen()

    await longPressCompany(firstCompany)
    expect(screen.queryByText(LONG_PRESS_HINT)).not.toBeOnTheScreen()

    await relaunchApp('/', fakes)
    expect(screen.queryByText(LONG_PRESS_HINT)).not.toBeOnTheScreen()
  })

  test('a dismissed hint does not reappear while the settings load', async () => {
    const fakes = await renderApp()
    await longPressCompany(firstCompany)
    jest.spyOn(fakes.storage, 'getKeys').mockReturnValue(new Promise(() => {}))

    await relaunchApp('/', fakes)

    expect(screen.queryByText(LONG_PRESS_HINT)).not.toBeOnTheScreen()
  })

  test('a screen reader has an equivalent action', async () => {
    await renderApp()
    const [action] = getRow(firstCompany).props.accessibilityActions
    expect(action.label).toBe('Add to compare')

    fireEvent(getRow(firstCompany), 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    })
    await advanceTime()

    expect(getTrayNames()).toEqual([firstCompany.name])
    expect(getRow(firstCompany).props.accessibilityActions[0].label).toBe('Remove from compare')
  })
})

describe('tray', () => {
  test('Compare is disabled with one company', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id]))

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled()
  })

  test.each([2, 3])('Compare opens the comparison of %i companies', async (companyCount) => {
    await renderApp('/', createFakesWithTray(companies.slice(0, companyCount).map(({ id }) => id)))

    await pressControl('Compare')

    expect(screen).toHavePathname('/compare')
    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(companyCount)
  })

  test('removing the last company hides the tray', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id]))

    await pressControl(`Remove ${firstCompany.name} from compare`)

    expect(screen.queryByLabelText('Compare')).not.toBeOnTheScreen()
  })

  test('the list is padded by the height of the tray only while the tray shows', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id]))

    emitTrayLayout()
    await advanceTime()
    expect(getListBottomPadding()).toBeGreaterThanOrEqual(TRAY_HEIGHT)

    await longPressCompany(firstCompany)
    expect(getListBottomPadding()).toBe(0)
  })

  test('the limit toast sits above the tray', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id, secondCompany.id, thirdCompany.id]))
    emitTrayLayout()

    await longPressCompany(companies[3])

    expect(getAncestorStyle(screen.getByText('Compare up to 3'), 'bottom')).toBeGreaterThan(
      TRAY_HEIGHT
    )
  })

  test('it stays when a query has no match', async () => {
    await renderApp('/', createFakesWithTray([firstCompany.id]))

    await searchCatalog('qzxjvkwq')

    expect(getTrayNames()).toEqual([firstCompany.name])
  })

  test('it survives a relaunch, in order', async () => {
    const fakes = await renderApp()
    await longPressCompany(secondCompany)
    await longPressCompany(firstCompany)

    await relaunchApp('/', fakes)

    expect(getTrayNames()).toEqual([secondCompany.name, firstCompany.name])
  })

  test('unknown compareIds are dropped and do not count towards the limit', async () => {
    await renderApp('/', createFakesWithTray(['unknown-1', firstCompany.id, 'unknown-2']))

    await longPressCompany(secondCompany)

    expect(getTrayNames()).toEqual([firstCompany.name, secondCompany.name])
  })
})
