import { screen } from 'expo-router/testing-library'
import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import { getItemKey, SETTINGS_KEY } from '@/infrastructure/repository/storage-keys'
import { changeAppState, resumeApp } from '../../support/app-state'
import { sendLetter } from '../../support/checklist-actions'
import { relaunchApp, renderApp } from '../../support/render-app'
import {
  createFakesWithItems,
  createRequestedItem,
  createTodoItems,
  getStoredItem,
  getStoredItems,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, searchCatalog, typeText } from '../../support/user-actions'

const CORRUPT_TITLE = 'Some saved data is damaged'
const UNREADABLE_TITLE = "Couldn't read your checklist"
const NEWER_VERSION_TITLE = 'Offboard needs updating'
const UNSAVED_TITLE = "Your last change isn't saved"
const READABLE_ITEM = createRequestedItem('spotify')

function launchWithValue(key: string, value: string, url = '/cleanup') {
  const fakes = createFakesWithItems([READABLE_ITEM])
  fakes.storage.values.set(key, value)
  return renderApp(url, fakes)
}

describe.each([
  ['corrupt storage', CORRUPT_TITLE, (storage) => storage.values.set(getItemKey('adobe'), '{')],
  ['a failed read', UNREADABLE_TITLE, (storage) => (storage.failsReads = true)],
  ['a newer version', NEWER_VERSION_TITLE, (storage) => storage.values.set('offboard:v2:a', '{}')],
])('after %s', (_fault, title, injectFault) => {
  async function relaunchWithFault(url: string) {
    const fakes = await renderAppWithItems('/cleanup', [READABLE_ITEM])
    injectFault(fakes.storage)
    await relaunchApp(url, fakes)
    await pressControl('Not now')
    return fakes
  }

  test('the catalog works, and a change reopens the prompt and writes nothing', async () => {
    const fakes = await relaunchWithFault('/')
    await searchCatalog('dropbox')
    await pressControl(/^Dropbox, /)
    await pressControl('Add to cleanup')
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test('Settings shows the message instead of the backup and erase actions', async () => {
    await relaunchWithFault('/settings')
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.queryByText(/Erase checklist|Save a backup/)).toBeNull()
  })

  test('the scheduled reminder stays', async () => {
    const fakes = await relaunchWithFault('/cleanup')
    await resumeApp()
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(READABLE_ITEM.reminderAt)])
  })
})

describe('the reset prompt', () => {
  test.each([
    ['invalid JSON', getItemKey('adobe'), '{"id":'],
    ['an invalid item', getItemKey('adobe'), '{"state":"archived"}'],
    ['invalid settings', SETTINGS_KEY, '{"followUpDays":0}'],
  ])('opens for %s before any write', async (_fault, key, value) => {
    const fakes = await launchWithValue(key, value)
    expect(screen.getByText(CORRUPT_TITLE)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Reset checklist' })).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test('keeps the readable items on request, and does not return', async () => {
    const fakes = await launchWithValue(getItemKey('adobe'), '{')
    await pressControl('Keep 1 readable item')
    expect(screen.getByRole('button', { name: /^Spotify, Requested/ })).toBeOnTheScreen()

    await relaunchApp('/cleanup', fakes)
    expect(screen.queryByText(CORRUPT_TITLE)).toBeNull()
    expect(getStoredItems(fakes)).toEqual([READABLE_ITEM])
  })

  test('removes every item on Reset', async () => {
    const fakes = await launchWithValue(getItemKey('adobe'), '{')
    await pressControl('Reset checklist')
    expect(screen.getByText('Your checklist is empty')).toBeOnTheScreen()
    expect(getStoredItems(fakes)).toEqual([])
  })

  test('is not offered for a newer version', async () => {
    await launchWithValue('offboard:v2:settings', '{}')
    expect(screen.getByText(NEWER_VERSION_TITLE)).toBeOnTheScreen()
    expect(screen.queryByText('Reset checklist', { includeHiddenElements: true })).toBeNull()
  })
})

describe('loading', () => {
  test('a failed read offers no reset, and Retry loads the checklist', async () => {
    const fakes = createFakesWithItems([READABLE_ITEM])
    fakes.storage.failsReads = true
    await renderApp('/cleanup', fakes)
    await pressControl('Retry')
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen()
    expect(screen.queryByText('Reset checklist', { includeHiddenElements: true })).toBeNull()

    fakes.storage.failsReads = false
    await pressControl('Retry')
    expect(screen.getByRole('button', { name: /^Spotify, Requested/ })).toBeOnTheScreen()
  })

  function launchWithPendingRead(url: string) {
    const fakes = createFakesWithItems([READABLE_ITEM])
    jest.spyOn(fakes.storage, 'getKeys').mockReturnValue(new Promise(() => {}))
    return renderApp(url, fakes)
  }

  test('a pending read shows an indicator, not the empty state', async () => {
    await launchWithPendingRead('/cleanup')
    expect(screen.getByLabelText('Loading your checklist')).toBeOnTheScreen()
    expect(screen.queryByText('Your checklist is empty')).toBeNull()
  })

  test('nothing is written during a pending read', async () => {
    const fakes = await launchWithPendingRead('/company/spotify')
    await pressControl('Add to cleanup')
    expect(fakes.storage.writes).toEqual([])
  })

  test('unknown compareIds are dropped', async () => {
    const settings = { ...DEFAULT_SETTINGS, compareIds: ['spotify', 'removed-service'] }
    const fakes = await launchWithValue(SETTINGS_KEY, JSON.stringify(settings), '/settings')
    await pressControl('7 days', 'radio')
    expect(JSON.parse(fakes.storage.values.get(SETTINGS_KEY)).compareIds).toEqual(['spotify'])
  })
})

describe('a failed write', () => {
  async function failStateChange() {
    const fakes = await renderAppWithItems('/item/spotify', [READABLE_ITEM])
    fakes.storage.failsWrites = true
    await pressControl('Mark as Deleted')
    return fakes
  }

  test('shows a banner that outlasts a failed Retry and a change of screen', async () => {
    await failStateChange()
    await pressControl('Retry')
    await pressControl('Back')
    expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen()
  })

  test('is stored by Retry, with every change since', async () => {
    const fakes = await failStateChange()
    await typeText('Notes', 'Ticket 42')
    fakes.storage.failsWrites = false
    await pressControl('Retry')

    expect(screen.queryByText(UNSAVED_TITLE)).toBeNull()
    expect(getStoredItems(fakes)).toMatchObject([{ state: 'deleted', notes: 'Ticket 42' }])
  })

  test('is retried when the app enters the background', async () => {
    const fakes = await failStateChange()
    fakes.storage.failsWrites = false
    await changeAppState('background')
    expect(getStoredItem(fakes, 'spotify').state).toBe('deleted')
  })

  test('of an erase shows the banner, and Retry completes it', async () => {
    const fakes = await renderAppWithItems('/settings', [READABLE_ITEM])
    fakes.storage.failsWrites = true
    await pressControl('Erase checklist')
    await pressControl('Erase')
    expect(screen.getByText(UNSAVED_TITLE)).toBeOnTheScreen()

    fakes.storage.failsWrites = false
    await pressControl('Retry')
    expect(getStoredItems(fakes)).toEqual([])
  })
})

describe('with 2,000 items', () => {
  const LIMIT_MESSAGE = 'Your checklist holds up to 2,000 accounts. Nothing was added.'
  const [{ companyId }, ...items] = createTodoItems(2001)

  test('Add to cleanup is refused with a message', async () => {
    const fakes = await renderAppWithItems(`/company/${companyId}`, items)
    await pressControl('Add to cleanup')
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test('a letter to another company is refused, and its form stays', async () => {
    await renderAppWithItems(`/request/${companyId}`, items)
    await typeText('Send to', 'legal@example.com')
    await sendLetter()
    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen()
    expect(screen.getByLabelText('Send to')).toHaveDisplayValue('legal@example.com')
  })
})
