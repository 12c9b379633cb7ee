import type { PlannedNotification } from '@/core/domain/reminder/reminder.types'
import { reconcileNotifications } from '@/core/services/reminder.service'
import { FakeNotifications } from '../../fakes/notifications.fake'

let notifications: FakeNotifications

beforeEach(() => {
  notifications = new FakeNotifications()
})

function buildNotification(id: string): PlannedNotification {
  const date = new Date('2027-02-01T09:00')
  return { id, title: 'Title', body: 'Body', companyId: null, trigger: { type: 'date', date } }
}

function reconcileIds(plannedIds: string[], canPrompt = false) {
  const getPlan = () => plannedIds.map(buildNotification)
  return reconcileNotifications(notifications, { getPlan, canPrompt })
}

describe('reconcileNotifications', () => {
  it('makes the pending notifications equal the plan', async () => {
    await reconcileIds(['a', 'b'])
    expect(await reconcileIds(['b', 'c'])).toBe('ok')
    expect(await notifications.getScheduledIds()).toEqual(['b', 'c'])
  })

  it('does not schedule an unchanged notification again', async () => {
    await reconcileIds(['a'])
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification')
    await reconcileIds(['a'])
    expect(scheduleSpy).not.toHaveBeenCalled()
  })

  it('cancels before it schedules, to stay within the system limit', async () => {
    await reconcileIds(['a'])
    const cancelSpy = jest.spyOn(notifications, 'cancelNotification')
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification')
    await reconcileIds(['b'])
    expect(cancelSpy.mock.invocationCallOrder[0]).toBeLessThan(
      scheduleSpy.mock.invocationCallOrder[0]!
    )
  })

  it.each([
    ['undetermined', true, 1],
    ['undetermined', false, 0],
    ['denied', true, 0],
    ['granted', true, 0],
  ] as const)(
    'with permission=%s and canPrompt=%s prompts %i times',
    async (permission, canPrompt, expectedCount) => {
      notifications.permission = permission
      await reconcileIds(['a'], canPrompt)
      expect(notifications.promptCount).toBe(expectedCount)
    }
  )

  it('applies a plan that changed while the prompt was open', async () => {
    const plannedIds = ['a']
    notifications.permission = 'undetermined'
    jest.spyOn(notifications, 'requestPermission').mockImplementation(async () => {
      plannedIds[0] = 'b'
      return 'granted'
    })
    await reconcileIds(plannedIds, true)
    expect(await notifications.getScheduledIds()).toEqual(['b'])
  })

  it('returns blocked and schedules nothing when permission is denied', async () => {
    notifications.permission = 'denied'
    expect(await reconcileIds(['a'])).toBe('blocked')
    expect(notifications.scheduled.size).toBe(0)
  })

  it('returns ok for an empty plan when permission is denied', async () => {
    notifications.permission = 'denied'
    expect(await reconcileIds([])).toBe('ok')
  })

  it.each(['getPermissionStatus', 'getScheduledIds', 'scheduleNotification'] as const)(
    'returns failed when %s rejects',
    async (methodName) => {
      jest.spyOn(notifications, methodName).mockRejectedValue(new Error(`${methodName} rejected`))
      expect(await reconcileIds(['a'])).toBe('failed')
    }
  )
})
