import { createItem, setReminderDay, transitionItem } from '@/core/domain/cleanup/cleanup.model'
import type { CleanupState } from '@/core/domain/cleanup/cleanup.types'
import {
  buildItem,
  buildRequestedItem,
  createContext,
  createTarget,
  toTimestamp,
} from '../support/builders'

const context = createContext('2027-01-10T12:00', 14)
const NOW = toTimestamp('2027-01-10T12:00')

it("creates an item in To Do with the company's name and domain", () => {
  expect(createItem('id', createTarget(), context.now)).toMatchObject({
    companyId: 'acme',
    companyName: 'Acme',
    companyDomain: 'acme.example',
    state: 'todo',
    createdAt: NOW,
    requestedAt: null,
    reminderAt: null,
    history: [],
  })
})

describe('transitionItem', () => {
  it.each<[CleanupState, CleanupState]>([
    ['todo', 'requested'],
    ['todo', 'deleted'],
    ['requested', 'deleted'],
    ['deleted', 'requested'],
  ])('applies and logs %s → %s', (from, to) => {
    expect(transitionItem(buildItem({ state: from }), to, context)).toMatchObject({
      state: to,
      history: [{ type: 'state', from, to, at: NOW }],
    })
  })

  it.each<[CleanupState, CleanupState]>([
    ['todo', 'todo'],
    ['requested', 'requested'],
    ['deleted', 'deleted'],
    ['requested', 'todo'],
    ['deleted', 'todo'],
  ])('ignores %s → %s', (from, to) => {
    const item = buildItem({ state: from })
    expect(transitionItem(item, to, context)).toBe(item)
  })

  it('sets requestedAt and a reminder, but no law, on entering Requested', () => {
    expect(transitionItem(buildItem(), 'requested', context)).toMatchObject({
      requestedAt: NOW,
      reminderAt: toTimestamp('2027-01-24T12:00'),
      law: null,
    })
  })

  it.each([
    ['2027-03-20T23:30', '2027-04-03T23:30'],
    ['2027-10-25T00:30', '2027-11-08T00:30'],
  ])(
    'keeps the local reminder time across the daylight-saving change after %s',
    (time, expectedTime) => {
      const item = transitionItem(buildItem(), 'requested', createContext(time, 14))
      expect(item.reminderAt).toBe(toTimestamp(expectedTime))
    }
  )

  it('leaves requestedAt null on todo → deleted', () => {
    expect(transitionItem(buildItem(), 'deleted', context)).toMatchObject({
      requestedAt: null,
      deletedAt: NOW,
    })
  })
})

describe('Reopen', () => {
  const deletedItem = transitionItem(
    buildRequestedItem(),
    'deleted',
    createContext('2027-01-06T09:00')
  )

  it('keeps requestedAt and the law, and clears deletedAt', () => {
    expect(transitionItem(deletedItem, 'requested', context)).toMatchObject({
      requestedAt: toTimestamp('2027-01-04T18:00'),
      law: 'gdpr',
      deletedAt: null,
    })
  })

  it('sets a null requestedAt', () => {
    const item = transitionItem({ ...deletedItem, requestedAt: null }, 'requested', context)
    expect(item.requestedAt).toBe(NOW)
  })

  it('keeps a future reminder', () => {
    expect(transitionItem(deletedItem, 'requested', context).reminderAt).toBe(
      toTimestamp('2027-02-03T18:00')
    )
  })

  it('replaces a past reminder with now plus followUpDays', () => {
    const item = transitionItem(deletedItem, 'requested', createContext('2027-03-01T08:00', 7))
    expect(item.reminderAt).toBe(toTimestamp('2027-03-08T08:00'))
  })
})

describe('setReminderDay', () => {
  it.each(['2027-03-28T00:00', '2027-03-28T23:59'])('uses the local morning of %s', (time) => {
    expect(setReminderDay(buildItem(), new Date(time)).reminderAt).toBe(
      toTimestamp('2027-03-28T10:00')
    )
  })

  it('clears the reminder for a null day', () => {
    expect(setReminderDay(buildRequestedItem(), null).reminderAt).toBeNull()
  })
})
