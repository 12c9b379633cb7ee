import { setReminderDay } from '@/core/domain/cleanup/cleanup.model'
import type { FakeNotifications } from '../../fakes/notifications.fake'
import { createTarget, createTargets, ERASURE_LETTER } from '../support/builders'
import { flushPromises, launchApp, setLocalTime, type App } from '../support/stores'

const REMINDER_DATE = new Date('2027-02-03T18:00')

let app: App
let notifications: FakeNotifications

beforeEach(async () => {
  setLocalTime('2027-01-04T18:00')
  app = await launchApp()
  notifications = app.fakes.notifications
})

async function sendRequest(companyId = 'acme'): Promise<void> {
  app.confirmLetter(createTarget(companyId), ERASURE_LETTER)
  await flushPromises()
}

describe('scheduling', () => {
  it('schedules a reminder at requestedAt plus followUpDays', async () => {
    app.updateSettings({ followUpDays: 14 })
    await sendRequest()
    expect(notifications.getFollowUpDates()).toEqual([new Date('2027-01-18T18:00')])
  })

  it('applies a new followUpDays to later requests only', async () => {
    await sendRequest()
    app.updateSettings({ followUpDays: 45 })
    await sendRequest('other')
    expect(notifications.getFollowUpDates()).toEqual([REMINDER_DATE, new Date('2027-02-18T18:00')])
  })

  it.each([
    ['the only item is Deleted', () => app.moveItem('acme', 'deleted')],
    ['the only item is removed', () => app.removeItems(['acme'])],
    ['reminders are turned off', () => app.updateSettings({ remindersOn: false })],
  ])('cancels everything when %s', async (_, applyChange) => {
    await sendRequest()
    applyChange()
    await flushPromises()
    expect(notifications.scheduled.size).toBe(0)
  })

  it('schedules existing reminders when reminders are turned on', async () => {
    app.updateSettings({ remindersOn: false })
    await sendRequest()
    app.updateSettings({ remindersOn: true })
    await flushPromises()
    expect(notifications.getFollowUpDates()).toEqual([REMINDER_DATE])
  })

  it('replaces the weekly summary when the count changes', async () => {
    app.addItems(createTargets(3))
    await flushPromises()
    app.moveItem('company-0', 'deleted')
    await flushPromises()
    expect([...notifications.scheduled.values()]).toMatchObject([
      { body: '2 accounts still outstanding' },
    ])
  })

  it('schedules a missing reminder at launch', async () => {
    await sendRequest()
    notifications.scheduled.clear()
    await launchApp(app.fakes)
    expect(notifications.getFollowUpDates()).toEqual([REMINDER_DATE])
  })

  it('keeps the reminders while the checklist is unreadable', async () => {
    await sendRequest()
    app.fakes.storage.failsReads = true
    const { stores } = await launchApp(app.fakes)
    await stores.reminder.getState().syncReminders()
    expect(notifications.getFollowUpDates()).toEqual([REMINDER_DATE])
  })
})

describe('permission', () => {
  beforeEach(() => {
    notifications.permission = 'undetermined'
  })

  it('is not requested for a To Do item', async () => {
    app.addItems([createTarget()])
    await flushPromises()
    expect(notifications.promptCount).toBe(0)
  })

  it('is not requested while reminders are off', async () => {
    app.updateSettings({ remindersOn: false })
    await sendRequest()
    expect(notifications.promptCount).toBe(0)
  })

  it('is not requested at launch', async () => {
    notifications.permission = 'granted'
    await sendRequest()
    notifications.permission = 'undetermined'
    await launchApp(app.fakes)
    expect(notifications.promptCount).toBe(0)
  })

  it('is requested once for two concurrent requests', async () => {
    await Promise.all([sendRequest('a'), sendRequest('b')])
    expect(notifications.promptCount).toBe(1)
  })

  it('is requested when an item gets a reminder date', async () => {
    app.addItems([createTarget()])
    app.updateItem('acme', (item) => setReminderDay(item, REMINDER_DATE))
    await flushPromises()
    expect(notifications.promptCount).toBe(1)
  })

  it('is requested after the state change is saved', async () => {
    let keysAtPrompt: string[] = []
    jest.spyOn(notifications, 'requestPermission').mockImplementation(async () => {
      keysAtPrompt = [...app.fakes.storage.values.keys()]
      return 'denied'
    })
    await sendRequest()
    expect(keysAtPrompt).toEqual(['offboard:v1:item:acme'])
  })

  it('sets the status to blocked when it is denied', async () => {
    notifications.promptAnswer = 'denied'
    await sendRequest()
    expect(app.stores.reminder.getState().status).toBe('blocked')
  })

  it('clears the status and schedules everything when it is granted later', async () => {
    notifications.promptAnswer = 'denied'
    await sendRequest()
    notifications.permission = 'granted'
    await app.stores.reminder.getState().syncReminders()
    expect(app.stores.reminder.getState().status).toBe('ok')
    expect(notifications.getFollowUpDates()).toEqual([REMINDER_DATE])
  })
})
