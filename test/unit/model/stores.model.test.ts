import * as fc from 'fast-check'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { planNotifications } from '@/core/domain/reminder/reminder.plan'
import { createRepository } from '@/infrastructure/repository/repository'
import { PROPERTY_SEED } from '../support/builders'
import { flushPromises, launchApp, setLocalTime } from '../support/stores'
import { commandArbitrary, type RunState } from './commands'
import { ReferenceModel, type ModelItem } from './reference-model'

const MAX_PENDING_COUNT = 64
const MAX_REMINDER_DAY_COUNT = 60

function toModelItem({
  state,
  law,
  requestedAt,
  reminderAt,
  notes,
  history,
}: CleanupItem): ModelItem {
  const stateChanges = history
    .filter((entry) => entry.type === 'state')
    .map(({ from, to }) => ({ from, to }))
  const letters = history
    .filter((entry) => entry.type === 'letter')
    .map((letter) => ({ kind: letter.kind, law: letter.law, recipient: letter.recipient }))
  return { state, law, requestedAt, reminderAt, notes, stateChanges, letters }
}

/** The length check fails when a company has two items. */
function assertItemsEqual(items: CleanupItem[], expectedItems: Record<string, ModelItem>): void {
  expect(Object.fromEntries(items.map((item) => [item.companyId, toModelItem(item)]))).toEqual(
    expectedItems
  )
  expect(items).toHaveLength(Object.keys(expectedItems).length)
}

function hasConsistentHistory({ state, deletedAt, history }: CleanupItem): boolean {
  const changes = history.filter((entry) => entry.type === 'state')
  return (
    changes.every(({ from }, index) => from === (changes[index - 1]?.to ?? 'todo')) &&
    state === (changes.at(-1)?.to ?? 'todo') &&
    deletedAt === (state === 'deleted' ? changes.at(-1)?.at : null)
  )
}

function assertStores({ app, model }: RunState): void {
  const items = [...app.getChecklist().values()]
  assertItemsEqual(items, model.data.items)
  expect(items.filter((item) => !hasConsistentHistory(item))).toEqual([])
  expect(app.getSettings()).toMatchObject(model.data.settings)
  expect(app.getStorageState().hasFailedWrite).toBe(model.data !== model.savedData)
}

async function assertStorage({ app, model }: RunState): Promise<void> {
  const result = await createRepository(app.fakes.storage).loadData()
  expect(result).toMatchObject({ status: 'ready', settings: model.savedData.settings })
  assertItemsEqual('items' in result ? result.items : [], model.savedData.items)
}

function assertNotifications({ app, model }: RunState): void {
  const { scheduled } = app.fakes.notifications
  const plan = planNotifications(app.getChecklist(), app.getSettings(), new Date())
  expect(Object.fromEntries(scheduled)).toEqual(
    Object.fromEntries(plan.map((entry) => [entry.id, entry]))
  )
  expect(scheduled.size).toBeLessThanOrEqual(MAX_PENDING_COUNT)

  const reminders = plan.flatMap(({ trigger, companyId }) =>
    trigger.type === 'date' ? [{ time: trigger.date.toISOString(), companyId }] : []
  )
  expect(reminders).toEqual(model.getDailyReminders().slice(0, MAX_REMINDER_DAY_COUNT))

  const summaries = plan.filter(({ trigger }) => trigger.type === 'weekly')
  const openCount = model.getNotifiedEntries().length
  expect(summaries.map(({ body }) => parseInt(body, 10))).toEqual(openCount > 0 ? [openCount] : [])
}

it('keeps the stores, storage and notifications equal to the model after every command', async () => {
  let maxReminderDayCount = 0
  let unsavedStepCount = 0
  const commandsArbitrary = fc.array(fc.noBias(commandArbitrary), { maxLength: 60, size: 'max' })

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    // Summer time starts on 28 March, so most runs cross the change.
    setLocalTime('2027-03-01T23:30')
    const runState: RunState = { app: await launchApp(), model: new ReferenceModel() }
    const { model } = runState
    for (const command of commands) {
      await command.runCommand(runState)
      await flushPromises()
      assertStores(runState)
      await assertStorage(runState)
      assertNotifications(runState)
      maxReminderDayCount = Math.max(maxReminderDayCount, model.getDailyReminders().length)
      if (model.data !== model.savedData) unsavedStepCount += 1
    }
  })
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 60 })

  // These fail when a generator change stops reaching the notification limit or failed writes.
  expect(maxReminderDayCount).toBeGreaterThan(MAX_PENDING_COUNT)
  expect(unsavedStepCount).toBeGreaterThan(100)
})
