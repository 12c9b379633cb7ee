import { fireEvent, screen } from 'expo-router/testing-library'
import { DOUBLE_TAP_INTERVAL_MS } from '@/shared/hooks/useDoubleTapGuard'
import { getChecklistRowLabels, sendLetter } from '../../support/checklist-actions'
import { advanceTime, renderApp, START_TIME } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  createTodoItems,
  getStoredItem,
  getStoredItems,
  markAsDeleted,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, swipeRow } from '../../support/user-actions'

async function performAccessibilityAction(name: RegExp, actionLabel: string) {
  const row = screen.getByRole('button', { name })
  const action = row.props.accessibilityActions.find(({ label }) => label === actionLabel)
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } })
  await advanceTime()
}

describe('the overview', () => {
  test('an empty checklist shows 0% and leads to the catalog', async () => {
    await renderApp('/cleanup')
    expect(screen.getByText('Your checklist is empty')).toBeOnTheScreen()
    expect(screen.getByText('0%')).toBeOnTheScreen()
    await pressControl('Browse the catalog')
    expect(screen).toHavePathname('/')
  })

  test('the ring and the counts have text equivalents', async () => {
    await renderAppWithItems('/cleanup', [
      createTodoItem('spotify'),
      createTodoItem('adobe'),
      createRequestedItem('netflix'),
      markAsDeleted(createTodoItem('dropbox')),
    ])
    expect(screen.getByLabelText('Accounts deleted')).toHaveAccessibilityValue({ now: 25 })
    expect(screen.getByLabelText('To Do: 2')).toBeOnTheScreen()
    expect(screen.getByLabelText('Requested: 1')).toBeOnTheScreen()
    expect(screen.getByLabelText('Deleted: 1')).toBeOnTheScreen()
  })

  test('Requested rows show their deadlines, overdue first', async () => {
    await renderAppWithItems('/cleanup', [
      { ...createRequestedItem('adobe', new Date(2027, 0, 20)), law: null },
      createRequestedItem('dropbox', START_TIME, 'ccpa'),
      createRequestedItem('netflix', new Date(2027, 0, 1)),
      createRequestedItem('spotify', new Date(2026, 11, 28)),
    ])
    expect(getChecklistRowLabels()).toEqual([
      'Spotify, Requested, Reply was due 28 Jan, 4 days late',
      'Netflix, Requested, Reply due 1 Feb, Due today',
      'Dropbox, Requested, Reply due 18 Mar, 45 days left',
      'Adobe, Requested, Requested 20 Jan, 12 days waiting',
    ])
  })

  test('a row becomes overdue at midnight while the app stays open', async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 23, 59, 30))
    await renderAppWithItems('/cleanup', [createRequestedItem('spotify')])
    expect(screen.getByText('Due today')).toBeOnTheScreen()
    await advanceTime(60_000)
    expect(screen.getByText('1 day late')).toBeOnTheScreen()
  })

  test('a notice counts the overdue rows below a long To Do section', async () => {
    const overdueItem = createRequestedItem('spotify', new Date(2026, 11, 1))
    await renderAppWithItems('/cleanup', [...createTodoItems(20), overdueItem])
    expect(screen.getByText('1 reply is overdue')).toBeOnTheScreen()
  })
})

describe.each([
  {
    input: 'a swipe',
    advanceRow: () => swipeRow(/^Spotify/, 'left'),
    removeRow: () => swipeRow(/^Spotify/, 'right'),
  },
  {
    input: 'a screen-reader action',
    advanceRow: (label: string) => performAccessibilityAction(/^Spotify/, label),
    removeRow: () => performAccessibilityAction(/^Spotify/, 'Remove'),
  },
])('$input', ({ advanceRow, removeRow }) => {
  test('moves To Do to Requested without a deadline', async () => {
    await renderAppWithItems('/cleanup', [createTodoItem('spotify')])
    await advanceRow('Mark as Requested')
    expect(getChecklistRowLabels()).toEqual(['Spotify, Requested, Requested 1 Feb, Waiting'])
  })

  test('moves Requested to Deleted', async () => {
    await renderAppWithItems('/cleanup', [createRequestedItem('spotify')])
    await advanceRow('Mark as Deleted')
    expect(getChecklistRowLabels()).toEqual(['Spotify, Deleted'])
  })

  test('removes the item and its notifications after confirmation', async () => {
    const fakes = await renderAppWithItems('/cleanup', [createRequestedItem('spotify')])
    await removeRow()
    await pressControl('Remove')

    expect(screen.getByText('Your checklist is empty')).toBeOnTheScreen()
    expect(getStoredItems(fakes)).toEqual([])
    expect(fakes.notifications.scheduled.size).toBe(0)
  })

  test('keeps the item when the removal is cancelled', async () => {
    const item = createTodoItem('spotify')
    const fakes = await renderAppWithItems('/cleanup', [item])
    await removeRow()
    await pressControl('Cancel')
    expect(getStoredItems(fakes)).toEqual([item])
  })
})

test('a Deleted row has no next state for a swipe or a screen reader', async () => {
  const fakes = await renderAppWithItems('/cleanup', [markAsDeleted(createTodoItem('spotify'))])
  await swipeRow(/^Spotify/, 'left')
  expect(fakes.storage.writes).toEqual([])
  expect(screen.getByRole('button', { name: /^Spotify/ })).toHaveProp('accessibilityActions', [
    { name: 'remove', label: 'Remove' },
  ])
})

describe('Undo', () => {
  test.each([
    ['a swipe', '/cleanup', () => swipeRow(/^Spotify/, 'left')],
    ['a state button', '/item/spotify', () => pressControl('Mark as Deleted')],
  ])('after %s restores the item, its history and its reminder', async (_input, url, moveItem) => {
    const item = createRequestedItem('spotify', new Date(2027, 0, 18, 9))
    const fakes = await renderAppWithItems(url, [item])
    const expectedNotifications = new Map(fakes.notifications.scheduled)
    await moveItem()
    expect(fakes.notifications.scheduled).not.toEqual(expectedNotifications)

    await pressControl('Undo')
    expect(getStoredItems(fakes)).toEqual([item])
    expect(fakes.notifications.scheduled).toEqual(expectedNotifications)
  })

  test('of a request cancels its reminder', async () => {
    const fakes = await renderAppWithItems('/cleanup', [createTodoItem('spotify')])
    await swipeRow(/^Spotify/, 'left')
    await pressControl('Undo')
    expect(getChecklistRowLabels()).toEqual(['Spotify, To Do'])
    expect(fakes.notifications.getFollowUpDates()).toEqual([])
  })

  test('is offered for five seconds from the latest change', async () => {
    await renderAppWithItems('/cleanup', [createTodoItem('spotify')])
    await swipeRow(/^Spotify/, 'left')
    await advanceTime(3000)
    await swipeRow(/^Spotify/, 'left')

    await advanceTime(4999)
    expect(screen.getByText('Undo')).toBeOnTheScreen()
    await advanceTime(1)
    expect(screen.queryByText('Undo')).toBeNull()
  })

  test('reverts only the latest change', async () => {
    const fakes = await renderAppWithItems('/cleanup', ['spotify', 'adobe'].map(createTodoItem))
    await swipeRow(/^Spotify/, 'left')
    await swipeRow(/^Adobe/, 'left')
    await pressControl('Undo')
    expect(getStoredItem(fakes, 'spotify').state).toBe('requested')
    expect(getStoredItem(fakes, 'adobe').state).toBe('todo')
  })
})

describe('Start cleanup', () => {
  async function startCleanup(companyIds: string[]) {
    const items = [...companyIds.map(createTodoItem), createRequestedItem('netflix')]
    const fakes = await renderAppWithItems('/cleanup', items)
    await pressControl('Start cleanup')
    return fakes
  }

  test('shows the To Do items one at a time, highest risk first', async () => {
    await startCleanup(['dropbox', 'facebook', 'spotify'])
    for (const [index, name] of ['Facebook', 'Spotify', 'Dropbox'].entries()) {
      expect(screen.getByText(`${index + 1} of 3`)).toBeOnTheScreen()
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
      await pressControl('Requested')
      await advanceTime(DOUBLE_TAP_INTERVAL_MS)
    }
    await pressControl('Back to cleanup')
    expect(screen.getByLabelText('Requested: 4')).toBeOnTheScreen()
  })

  test('completes a self-service deletion in two taps', async () => {
    const fakes = await startCleanup(['dropbox'])
    await pressControl('Open deletion page')
    await pressControl('Deleted')

    expect(fakes.browser.urls).toEqual(['https://www.dropbox.com/account/delete'])
    expect(getStoredItem(fakes, 'dropbox')).toMatchObject({ state: 'deleted', requestedAt: null })
  })

  test('shows the guide with its parent-account warning', async () => {
    await startCleanup(['teams'])
    expect(screen.getByText('How to leave')).toBeOnTheScreen()
    expect(screen.getByText('Before you start')).toBeOnTheScreen()
    expect(screen.queryAllByText(/close your whole Microsoft account/)).not.toEqual([])
  })

  test('leaves a skipped item unchanged', async () => {
    const fakes = await startCleanup(['spotify'])
    await pressControl('Skip')
    expect(screen.getByText('You skipped 1 account, still in To Do.')).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test('continues with the next item after a sent letter', async () => {
    await startCleanup(['acxiom', 'dropbox'])
    await pressControl('Erasure request')
    await sendLetter()
    expect(screen.getByRole('heading', { name: 'Dropbox' })).toBeOnTheScreen()
  })

  test('returns to the item after Undo', async () => {
    await startCleanup(['spotify', 'dropbox'])
    await pressControl('Deleted')
    await pressControl('Undo')
    expect(screen.getByRole('heading', { name: 'Spotify' })).toBeOnTheScreen()
    expect(screen.getByText('1 of 2')).toBeOnTheScreen()
  })
})
