import { screen } from 'expo-router/testing-library'
import { Keyboard } from 'react-native'
import { recordResponse } from '@/core/domain/cleanup/cleanup.request'
import { FakeDatePicker } from '../../fakes/FakeDatePicker'
import { pickDate } from '../../support/checklist-actions'
import { renderApp } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  createTodoItems,
  getStoredItem,
  getStoredItems,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, typeText } from '../../support/user-actions'

function createRefusedItem() {
  return recordResponse(
    createRequestedItem('spotify', new Date(2027, 0, 10, 9)),
    'refused',
    new Date(2027, 0, 20, 9)
  )
}

describe('a double tap', () => {
  test('on Mark as Deleted does not reopen the item', async () => {
    const fakes = await renderAppWithItems('/item/spotify', [createTodoItem('spotify')])
    await pressControl('Mark as Deleted')
    await pressControl('Reopen')
    expect(getStoredItem(fakes, 'spotify').state).toBe('deleted')
  })

  test('in Start cleanup does not mark the next item', async () => {
    const fakes = await renderAppWithItems('/start-cleanup', createTodoItems(2))
    await pressControl('Deleted')
    await pressControl('Deleted')
    expect(getStoredItems(fakes).filter(({ state }) => state === 'deleted')).toHaveLength(1)
  })
})

test('removing a refusal from the history withdraws the complaint option', async () => {
  await renderAppWithItems('/item/spotify', [createRefusedItem()])
  await pressControl('Remove from history: Request refused')
  expect(screen.queryByText('File a complaint')).not.toBeOnTheScreen()
})

test('a request date after the refusal is rejected', async () => {
  const item = createRefusedItem()
  const fakes = await renderAppWithItems('/item/spotify', [item])
  await pickDate('Requested on', '2027-01-21')
  expect(screen.getByText(/can't be after 20 Jan 2027/)).toBeOnTheScreen()
  expect(getStoredItem(fakes, 'spotify').requestedAt).toBe(item.requestedAt)
})

test('a complaint offers no law other than that of the request', async () => {
  await renderAppWithItems('/request/spotify?kind=complaint', [createRefusedItem()])
  expect(screen.getByTestId('letter-subject')).toHaveTextContent(/GDPR/)
  expect(screen.queryByRole('tab', { name: 'CCPA' })).not.toBeOnTheScreen()
})

test('a letter copied with the address cleared records no recipient', async () => {
  const fakes = await renderApp('/request/spotify')
  await typeText('Send to', '')
  await pressControl('Copy')
  await pressControl('Yes, I sent it')
  expect(getStoredItem(fakes, 'spotify').history.at(-1)).toMatchObject({
    type: 'letter',
    recipient: null,
  })
})

test('a half-typed address is not discarded without a question', async () => {
  await renderAppWithItems('/request/spotify', [createTodoItem('spotify')])
  await typeText('Send to', 'privacy@')
  await pressControl('Cancel')
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen()
})

test('the composer warns that a deletion can close a parent account', async () => {
  await renderApp('/request/teams')
  expect(screen.getByText('Deleting can close your whole Microsoft account.')).toBeOnTheScreen()
})

test('the picker for a reminder due today starts on the first selectable day', async () => {
  await renderAppWithItems('/item/spotify', [
    createRequestedItem('spotify', new Date(2027, 0, 2, 18)),
  ])
  await pressControl(/^Remind me on:/)
  expect(screen.UNSAFE_getByType(FakeDatePicker).props.initialDate).toEqual(new Date(2027, 1, 2))
})

test('a toast dismisses the keyboard that would cover it', async () => {
  await renderAppWithItems('/item/spotify', [createTodoItem('spotify')])
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss')
  await pressControl('Mark as Deleted')
  expect(dismissSpy).toHaveBeenCalled()
})

test('a typed name that the catalog has leads to that company', async () => {
  await renderApp('/add-company')
  await typeText('Company name', 'Spotify')
  await pressControl(/^Spotify, Music/)
  expect(screen).toHavePathname('/company/spotify')
})

test('a refused request is not shown as late after its deadline', async () => {
  jest.setSystemTime(new Date(2027, 3, 1))
  await renderAppWithItems('/cleanup', [createRefusedItem()])
  expect(screen.getByLabelText('Spotify, Requested, Requested 10 Jan, Refused')).toBeOnTheScreen()
})
