import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { planNotifications } from '@/core/domain/reminder/reminder.plan'
import { buildItem, buildRequestedItem, createChecklist } from '../support/builders'

const NOW = new Date('2027-01-10T12:00')

function getPlan(items: CleanupItem[], remindersOn = true) {
  return planNotifications(createChecklist(items), { remindersOn }, NOW)
}

function getFollowUps(items: CleanupItem[]) {
  return getPlan(items).filter(({ trigger }) => trigger.type === 'date')
}

function getFollowUpDates(items: CleanupItem[]): Date[] {
  return getPlan(items).flatMap(({ trigger }) => (trigger.type === 'date' ? [trigger.date] : []))
}

function buildItemsWithReminders(localTimes: (string | Date)[]): CleanupItem[] {
  return localTimes.map((time, index) =>
    buildRequestedItem({ companyId: `acme-${index}`, reminderAt: new Date(time).toISOString() })
  )
}

describe('follow-up reminders', () => {
  it('has one that opens the item at its reminder time', () => {
    expect(getFollowUps([buildRequestedItem()])).toMatchObject([
      { companyId: 'acme', trigger: { date: new Date('2027-02-03T18:00') } },
    ])
  })

  it('has one for a To Do item with a reminder date', () => {
    expect(getFollowUps([buildItem({ reminderAt: '2027-02-01T09:00:00.000Z' })])).toHaveLength(1)
  })

  it.each<[string, Partial<CleanupItem>]>([
    ['a Deleted item', { state: 'deleted' }],
    ['a cleared reminder', { reminderAt: null }],
    ['a reminder time that has been reached', { reminderAt: NOW.toISOString() }],
  ])('has none for %s', (_, overrides) => {
    expect(getFollowUps([buildRequestedItem(overrides)])).toEqual([])
  })

  it('has one that opens Cleanup for 150 items on one day', () => {
    const items = buildItemsWithReminders(Array(150).fill('2027-02-01T09:00'))
    expect(getFollowUps(items)).toMatchObject([
      { companyId: null, body: expect.stringContaining('150') },
    ])
  })

  it.each([
    ['a local day that spans two UTC days', ['2027-02-01T23:59', '2027-02-01T00:10']],
    ['the 25-hour day', ['2027-10-31T23:59', '2027-10-31T00:00']],
    ['today', ['2027-01-10T09:00', '2027-01-10T20:00', '2027-01-10T15:00']],
  ])('uses the earliest pending time of %s', (_, localTimes) => {
    const expectedDate = new Date(localTimes.at(-1)!)
    expect(getFollowUpDates(buildItemsWithReminders(localTimes))).toEqual([expectedDate])
  })

  it('has two for times on either side of local midnight', () => {
    expect(
      getFollowUps(buildItemsWithReminders(['2027-02-01T23:50', '2027-02-02T00:10']))
    ).toHaveLength(2)
  })

  it('keeps the earliest 60 of 100 days', () => {
    const dates = Array.from({ length: 100 }, (_, index) => new Date(2027, 1, 1 + index, 10))
    expect(getFollowUpDates(buildItemsWithReminders(dates).reverse())).toEqual(dates.slice(0, 60))
  })
})

describe('the weekly summary', () => {
  it('counts To Do and Requested items', () => {
    const items = [
      buildItem({ companyId: 'a' }),
      buildRequestedItem({ companyId: 'b', reminderAt: null }),
      buildItem({ companyId: 'c', state: 'deleted' }),
    ]
    expect(getPlan(items)).toMatchObject([
      { body: '2 accounts still outstanding', companyId: null, trigger: { type: 'weekly' } },
    ])
  })

  it('uses the singular for one item', () => {
    expect(getPlan([buildItem()])).toMatchObject([{ body: '1 account still outstanding' }])
  })

  it('is absent without an open item', () => {
    expect(getPlan([buildItem({ state: 'deleted' })])).toEqual([])
  })
})

it('plans nothing when reminders are off', () => {
  expect(getPlan([buildRequestedItem()], false)).toEqual([])
})

it('never names a company in notification text', () => {
  const plan = getPlan(
    buildItemsWithReminders(['2027-02-01T09:00', '2027-02-02T09:00', '2027-02-02T10:00'])
  )
  expect(plan).toHaveLength(3)
  expect(plan.map(({ title, body }) => title + body).join()).not.toMatch(/acme/i)
})
