import { screen } from 'expo-router/testing-library'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { getChecklistRowLabels, pickDate, setSwitch } from '../../support/checklist-actions'
import { relaunchApp, START_TIME } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  getStoredItem,
  getStoredItems,
  markAsDeleted,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, typeText } from '../../support/user-actions'

function openItem(item: CleanupItem) {
  return renderAppWithItems(`/item/${item.companyId}`, [item])
}

describe('the deadline', () => {
  test.each([
    ['GDPR', 'GDPR reply due 1 March 2027', '28 days left'],
    ['CCPA', 'CCPA reply due 18 March 2027', '45 days left'],
    ['No law', 'Requested 1 February 2027', 'Waiting'],
  ])('follows a correction of the law to %s', async (law, caption, countdown) => {
    await openItem(createRequestedItem('spotify', START_TIME, law === 'GDPR' ? 'ccpa' : 'gdpr'))
    await pressControl(law, 'radio')
    expect(screen.getByText(caption)).toBeOnTheScreen()
    expect(screen.getByText(countdown)).toBeOnTheScreen()
  })

  test.each([
    ['gdpr', 'GDPR reply due 3 May 2027', '91 days left'],
    ['ccpa', 'CCPA reply due 2 May 2027', '90 days left'],
  ] as const)('under %s extends across daylight saving', async (law, caption, countdown) => {
    await openItem(createRequestedItem('spotify', START_TIME, law))
    await setSwitch('Deadline extended', true)
    expect(screen.getByText(caption)).toBeOnTheScreen()
    expect(screen.getByText(countdown)).toBeOnTheScreen()
  })

  test('allows no complaint once an extension makes it pending again', async () => {
    await openItem(createRequestedItem('spotify', new Date(2026, 11, 1)))
    expect(screen.getByText('File a complaint')).toBeOnTheScreen()
    await setSwitch('Deadline extended', true)
    expect(screen.queryByText('File a complaint')).toBeNull()
  })

  test('follows a corrected request date', async () => {
    await openItem(createRequestedItem('spotify'))
    await pickDate('Requested on', '2026-12-28')
    expect(screen.getByText('GDPR reply was due 28 January 2027')).toBeOnTheScreen()
    expect(screen.getByText('4 days late')).toBeOnTheScreen()
  })
})

describe('the request date', () => {
  test('is cited as corrected in a follow-up', async () => {
    await openItem(createRequestedItem('spotify'))
    await pickDate('Requested on', '2026-12-28')
    await pressControl('Write a follow-up')
    expect(screen.getByTestId('letter-body')).toHaveTextContent(/On 28 December 2026 I asked/)
  })

  test('in the future gets an inline error, stays in the field and is not stored', async () => {
    const fakes = await openItem(createRequestedItem('spotify'))
    await pickDate('Requested on', '2027-02-02')

    expect(screen.getByRole('alert')).toHaveTextContent(/can't be in the future/)
    expect(screen.getByRole('button', { name: 'Requested on: 2 Feb 2027' })).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test('loses its error when it is set to today', async () => {
    await openItem(createRequestedItem('spotify', new Date(2027, 0, 18, 20)))
    await pickDate('Requested on', '2027-02-02')
    await pickDate('Requested on', '2027-02-01')
    expect(screen.queryByRole('alert')).toBeNull()
    expect(screen.getByText('GDPR reply due 1 March 2027')).toBeOnTheScreen()
  })
})

describe('Reopen', () => {
  test('keeps requestedAt and a future reminder', async () => {
    const item = createRequestedItem('spotify', new Date(2027, 0, 18, 9))
    const fakes = await openItem(markAsDeleted(item))
    await pressControl('Reopen')

    expect(screen.getByText('Reopened')).toBeOnTheScreen()
    expect(getStoredItem(fakes, 'spotify').requestedAt).toBe(item.requestedAt)
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(2027, 1, 17, 9)])
  })

  test('sets a null requestedAt', async () => {
    await openItem(markAsDeleted(createTodoItem('spotify')))
    await pressControl('Reopen')
    expect(screen.getByText('Requested 1 February 2027')).toBeOnTheScreen()
  })

  test('moves a past reminder to now plus followUpDays', async () => {
    const fakes = await openItem(
      markAsDeleted(createRequestedItem('spotify', new Date(2026, 11, 1)))
    )
    await pressControl('Reopen')
    expect(screen.getByRole('button', { name: 'Remind me on: 3 Mar 2027' })).toBeOnTheScreen()
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(2027, 2, 3, 9)])
  })
})

describe('notes', () => {
  test('survive a relaunch without a save action', async () => {
    const fakes = await openItem(createTodoItem('spotify'))
    await typeText('Notes', 'Ticket #42\nB&H 李 ')
    await relaunchApp('/item/spotify', fakes)
    expect(screen.getByLabelText('Notes')).toHaveProp('value', 'Ticket #42\nB&H 李 ')
  })

  test('stop at 1,000 characters, so the stored item stays valid', async () => {
    const fakes = await openItem(createTodoItem('spotify'))
    await typeText('Notes', 'x'.repeat(1001))
    await relaunchApp('/item/spotify', fakes)
    expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen()
  })

  test('survive the Undo of an earlier state change', async () => {
    const item = createTodoItem('spotify')
    const fakes = await openItem(item)
    await pressControl('Mark as Requested')
    await typeText('Notes', 'Ticket 42')
    await pressControl('Undo')
    expect(getStoredItems(fakes)).toEqual([{ ...item, notes: 'Ticket 42' }])
  })
})

describe('an item whose company left the catalog', () => {
  const item = {
    ...createTodoItem('spotify'),
    companyId: 'removed-service',
    companyName: 'Removed Service',
    companyDomain: 'example.com',
  }

  test('opens from its stored name and domain', async () => {
    await renderAppWithItems('/cleanup', [item])
    expect(screen.getByText('example.com')).toBeOnTheScreen()
    await pressControl('Removed Service, To Do')
    expect(screen.getByRole('heading', { name: 'Removed Service' })).toBeOnTheScreen()
    expect(screen.queryByText('Guide and company page')).toBeNull()
  })

  test('still gets a letter', async () => {
    await openItem(item)
    await pressControl('Write an erasure request')
    expect(screen.getByTestId('letter-body')).toHaveTextContent(/^Dear Removed Service,/)
  })
})

test('Remove returns to the checklist without the item', async () => {
  await renderAppWithItems('/cleanup', ['spotify', 'adobe'].map(createTodoItem))
  await pressControl('Spotify, To Do')
  await pressControl('Remove')
  expect(screen.getByText('Remove Spotify?')).toBeOnTheScreen()
  await pressControl('Remove')
  expect(getChecklistRowLabels()).toEqual(['Adobe, To Do'])
})
