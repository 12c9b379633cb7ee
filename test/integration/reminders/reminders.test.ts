import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import type { PermissionStatus } from '@/core/ports/notifications.port'
import type { Fakes } from '../../fakes'
import { resumeApp } from '../../support/app-state'
import { pickDate, setSwitch } from '../../support/checklist-actions'
import { advanceTime, relaunchApp, renderApp } from '../../support/render-app'
import {
  createFakesWithItems,
  createRequestedItem,
  createTodoItem,
  createTodoItems,
  getStoredItem,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, pressTab, swipeRow, typeText } from '../../support/user-actions'

const BANNER_TITLE = 'Notifications are off'
const DEFAULT_REMINDER_TIME = new Date(2027, 2, 3, 9)

function getSummaryBodies({ notifications }: Fakes) {
  return [...notifications.scheduled.values()]
    .filter(({ trigger }) => trigger.type === 'weekly')
    .map(({ body }) => body)
}

describe('scheduling', () => {
  test('a picked date replaces the automatic reminder', async () => {
    const fakes = await renderAppWithItems('/item/spotify', [createRequestedItem('spotify')])
    await pickDate('Remind me on', '2027-02-10')
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(2027, 1, 10, 10)])
  })

  test('Clear reminder cancels the notification', async () => {
    const fakes = await renderAppWithItems('/item/spotify', [createRequestedItem('spotify')])
    await pressControl('Clear reminder')
    expect(fakes.notifications.getFollowUpDates()).toEqual([])
  })

  test.each([
    ['a launch', (fakes: Fakes) => relaunchApp('/cleanup', fakes)],
    ['a return to the foreground', () => resumeApp()],
  ])('%s restores a notification that the system dropped', async (_event, activateApp) => {
    const fakes = await renderAppWithItems('/cleanup', [createRequestedItem('spotify')])
    fakes.notifications.scheduled.clear()
    await activateApp(fakes)
    expect(fakes.notifications.getFollowUpDates()).toEqual([DEFAULT_REMINDER_TIME])
  })

  test('150 requests on one day share one notification', async () => {
    const items = createTodoItems(150).map(({ companyId }) => createRequestedItem(companyId))
    const fakes = await renderAppWithItems('/cleanup', items)
    expect(fakes.notifications.getFollowUpDates()).toEqual([DEFAULT_REMINDER_TIME])
  })

  test('no notification text names the company', async () => {
    const fakes = await renderAppWithItems('/cleanup', [createRequestedItem('spotify')])
    const texts = [...fakes.notifications.scheduled.values()].map(({ title, body }) => title + body)
    expect(texts).toHaveLength(2)
    expect(texts.join()).not.toMatch(/spotify/i)
  })

  test('the weekly summary follows the count of open items', async () => {
    const items = [createTodoItem('adobe'), createRequestedItem('spotify')]
    const fakes = await renderAppWithItems('/cleanup', items)
    expect(getSummaryBodies(fakes)).toEqual(['2 accounts still outstanding'])
    await swipeRow(/^Spotify/, 'left')
    await swipeRow(/^Adobe/, 'left')
    expect(getSummaryBodies(fakes)).toEqual(['1 account still outstanding'])
    await swipeRow(/^Adobe/, 'left')
    expect(getSummaryBodies(fakes)).toEqual([])
  })

  test('a failure shows a notice whose action schedules the reminder', async () => {
    const fakes = await renderAppWithItems('/item/spotify', [createTodoItem('spotify')])
    jest
      .spyOn(fakes.notifications, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('scheduleNotification rejected'))
    await pressControl('Mark as Requested')
    expect(screen.getByText("Couldn't set your reminders")).toBeOnTheScreen()

    await pressControl('Try again')
    expect(screen.queryByText("Couldn't set your reminders")).toBeNull()
    expect(fakes.notifications.getFollowUpDates()).toEqual([DEFAULT_REMINDER_TIME])
  })
})

describe('permission', () => {
  function launchWithPermission(permission: PermissionStatus, item = createTodoItem('spotify')) {
    const fakes = createFakesWithItems([item])
    fakes.notifications.permission = permission
    return renderApp('/item/spotify', fakes)
  }

  test('is not requested on launch or foreground, even with a pending reminder', async () => {
    const fakes = await launchWithPermission('undetermined', createRequestedItem('spotify'))
    await resumeApp()
    expect(fakes.notifications.promptCount).toBe(0)
  })

  test('is not requested when an item is added', async () => {
    const fakes = await renderApp('/company/spotify')
    fakes.notifications.permission = 'undetermined'
    await pressControl('Add to cleanup')
    expect(fakes.notifications.promptCount).toBe(0)
  })

  test.each([
    ['enters Requested', () => pressControl('Mark as Requested')],
    ['gets a reminder date', () => pickDate('Remind me on', '2027-02-10')],
  ])('is requested when the first item %s', async (_event, changeItem) => {
    const fakes = await launchWithPermission('undetermined')
    await changeItem()
    expect(fakes.notifications.promptCount).toBe(1)
    expect(fakes.notifications.getFollowUpDates()).toHaveLength(1)
  })

  test('is requested after the state change is stored', async () => {
    const fakes = await launchWithPermission('undetermined')
    let stateAtPrompt: string | undefined
    jest.spyOn(fakes.notifications, 'requestPermission').mockImplementation(async () => {
      stateAtPrompt = getStoredItem(fakes, 'spotify').state
      return 'granted'
    })
    await pressControl('Mark as Requested')
    expect(stateAtPrompt).toBe('requested')
  })

  test('when refused leaves the change stored and links to the system settings', async () => {
    const fakes = await launchWithPermission('undetermined')
    fakes.notifications.promptAnswer = 'denied'
    await pressControl('Mark as Requested')
    await pressControl('Open settings')

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen()
    expect(fakes.notifications.settingsOpenCount).toBe(1)
    expect(getStoredItem(fakes, 'spotify').state).toBe('requested')
  })

  test('when granted later clears the banner and schedules everything', async () => {
    const fakes = await launchWithPermission('denied', createRequestedItem('spotify'))
    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen()
    fakes.notifications.permission = 'granted'
    await resumeApp()

    expect(screen.queryByText(BANNER_TITLE)).toBeNull()
    expect(fakes.notifications.getFollowUpDates()).toEqual([DEFAULT_REMINDER_TIME])
    expect(getSummaryBodies(fakes)).toHaveLength(1)
  })
})

describe('settings', () => {
  test('Reminders off cancels every notification, and on restores them', async () => {
    const fakes = await renderAppWithItems('/settings', [createRequestedItem('spotify')])
    await setSwitch('Reminders', false)
    expect(fakes.notifications.scheduled.size).toBe(0)
    await setSwitch('Reminders', true)
    expect(fakes.notifications.getFollowUpDates()).toEqual([DEFAULT_REMINDER_TIME])
    expect(getSummaryBodies(fakes)).toHaveLength(1)
  })

  test('a new followUpDays applies to later requests only', async () => {
    const items = [createRequestedItem('spotify'), createTodoItem('adobe')]
    const fakes = await renderAppWithItems('/settings', items)
    await pressControl('7 days', 'radio')
    await pressTab('Cleanup')
    await swipeRow(/^Adobe/, 'left')
    expect(fakes.notifications.getFollowUpDates()).toEqual([
      DEFAULT_REMINDER_TIME,
      new Date(2027, 1, 8, 9),
    ])
  })
})

describe('a notification tap', () => {
  async function tapFollowUp({ notifications }: Fakes) {
    const followUp = [...notifications.scheduled.values()].find(
      ({ trigger }) => trigger.type === 'date'
    )
    act(() => notifications.tapNotification(followUp.companyId))
    await advanceTime()
  }

  test.each([
    [['spotify'], '/item/spotify'],
    [['spotify', 'adobe'], '/cleanup'],
  ])('for %j opens %s from a stacked screen', async (companyIds, pathname) => {
    const items = companyIds.map((companyId) => createRequestedItem(companyId))
    await tapFollowUp(await renderAppWithItems('/find-accounts', items))
    expect(screen).toHavePathname(pathname)
  })

  test.each([
    ['spotify', 'Spotify'],
    [null, 'Cleanup'],
    ['adobe', 'Not on your checklist'],
  ])('with companyId=%s shows "%s" on a cold start', async (companyId, heading) => {
    const fakes = createFakesWithItems([createRequestedItem('spotify')])
    fakes.notifications.tapNotification(companyId)
    await renderApp('/', fakes)
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen()
  })

  test("does not carry another item's removal question over", async () => {
    const items = [createTodoItem('adobe'), createRequestedItem('spotify')]
    const fakes = await renderAppWithItems('/item/adobe', items)
    await pressControl('Remove')
    await tapFollowUp(fakes)
    expect(screen.queryByText(/^Remove .*\?$/)).toBeNull()
    expect(screen.getByRole('heading', { name: 'Spotify' })).toBeOnTheScreen()
  })

  test('asks before it closes a form with typed text', async () => {
    const items = [createRequestedItem('adobe'), createRequestedItem('spotify')]
    const fakes = await renderAppWithItems('/cleanup', items)
    await pressControl('Add accounts')
    await pressControl('Add it yourself')
    await typeText('Company name', 'Example Gym')
    await tapFollowUp(fakes)
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen()
  })

  test('closes the screen that a deep link launched the app on', async () => {
    const items = [createRequestedItem('adobe'), createRequestedItem('spotify')]
    await tapFollowUp(await renderAppWithItems('/company/spotify', items))
    expect(screen).toHavePathname('/cleanup')
    expect(router.canDismiss()).toBe(false)
  })
})
