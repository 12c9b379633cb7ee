import type { Checklist, CleanupItem } from '../cleanup/cleanup.types'
import { getStartOfDay } from '../date/date.calendar'
import type { Settings } from '../settings/settings.schema'
import type { NotificationTrigger, PlannedNotification } from './reminder.types'

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_DAY_COUNT = 60
const SUMMARY_TRIGGER: NotificationTrigger = { type: 'weekly', weekday: 1, hour: 11, minute: 0 }

type ItemWithReminder = CleanupItem & { reminderAt: string }

interface ReminderGroup {
  earliestItem: ItemWithReminder
  itemCount: number
}

export function hasPendingReminder(item: CleanupItem, now: Date): item is ItemWithReminder {
  return (
    item.state !== 'deleted' &&
    item.reminderAt !== null &&
    Date.parse(item.reminderAt) > now.getTime()
  )
}

/** Derives every notification that should be pending. No text names a company. */
export function planNotifications(
  checklist: Checklist,
  settings: Pick<Settings, 'remindersOn'>,
  now: Date
): PlannedNotification[] {
  const openItems = [...checklist.values()].filter((item) => item.state !== 'deleted')
  if (!settings.remindersOn || openItems.length === 0) return []
  const groups = groupByReminderDay(openItems.filter((item) => hasPendingReminder(item, now)))
  return [
    ...groups.slice(0, MAX_REMINDER_DAY_COUNT).map(createFollowUp),
    createSummary(openItems.length),
  ]
}

/** Returns one group per local day, earliest day first. */
function groupByReminderDay(items: ItemWithReminder[]): ReminderGroup[] {
  const groupsByDay = new Map<number, ReminderGroup>()
  for (const item of items) {
    const day = getStartOfDay(new Date(item.reminderAt)).getTime()
    const group = groupsByDay.get(day) ?? { earliestItem: item, itemCount: 0 }
    if (item.reminderAt < group.earliestItem.reminderAt) group.earliestItem = item
    group.itemCount += 1
    groupsByDay.set(day, group)
  }
  return [...groupsByDay]
    .sort(([leftDay], [rightDay]) => leftDay - rightDay)
    .map(([, group]) => group)
}

function createFollowUp({ earliestItem, itemCount }: ReminderGroup): PlannedNotification {
  const companyId = itemCount === 1 ? earliestItem.companyId : null
  return {
    id: `follow-up:${earliestItem.reminderAt}:${itemCount}:${companyId ?? ''}`,
    title: 'Time to follow up',
    body:
      itemCount === 1
        ? 'An account on your checklist needs a look.'
        : `${itemCount} accounts on your checklist need a look.`,
    companyId,
    trigger: { type: 'date', date: new Date(earliestItem.reminderAt) },
  }
}

function createSummary(openCount: number): PlannedNotification {
  return {
    id: `weekly-summary:${openCount}`,
    title: 'Your weekly cleanup',
    body: `${openCount} ${openCount === 1 ? 'account' : 'accounts'} still outstanding`,
    companyId: null,
    trigger: SUMMARY_TRIGGER,
  }
}
