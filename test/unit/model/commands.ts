import * as fc from 'fast-check'
import { setReminderDay } from '@/core/domain/cleanup/cleanup.model'
import type { CleanupState } from '@/core/domain/cleanup/cleanup.types'
import type { ChangeResult } from '@/shared/store/checklist.store'
import { letterArbitrary } from '../support/arbitraries'
import { createTarget, createTargets } from '../support/builders'
import { launchApp, undoChange, type App } from '../support/stores'
import { getFutureDate, NEW_ITEM, type ModelItem, type ReferenceModel } from './reference-model'

const BULK_ITEM_COUNT = 70
const MILLISECONDS_PER_HOUR = 3_600_000

export interface RunState {
  app: App
  model: ReferenceModel
  /** The change for which the latest toast offers Undo. */
  lastChange?: { result: ChangeResult; companyId: string; previousItem: ModelItem | undefined }
}

export interface Command {
  runCommand(runState: RunState): void | Promise<void>
  toString(): string
}

function defineCommand<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  applyInput: (runState: RunState, input: Input) => void | Promise<void>
): fc.Arbitrary<Command> {
  return inputArbitrary.map((input) => ({
    runCommand: (runState) => applyInput(runState, input),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }))
}

function recordChange(
  runState: RunState,
  result: ChangeResult,
  companyId: string,
  item: ModelItem
): void {
  runState.lastChange = { result, companyId, previousItem: runState.model.data.items[companyId] }
  runState.model.setItem(companyId, item)
}

function addItem(runState: RunState, companyId: string): void {
  const result = runState.app.addItems([createTarget(companyId)])
  if (!runState.model.data.items[companyId]) recordChange(runState, result, companyId, NEW_ITEM)
}

function moveItem(runState: RunState, companyId: string, state: CleanupState): void {
  const { app, model } = runState
  const item = model.data.items[companyId]
  const result = app.moveItem(companyId, state)
  if (item && item.state !== state) {
    recordChange(runState, result, companyId, model.getMovedItem(item, state))
  }
}

function setReminder({ app, model }: RunState, companyId: string, dayCount: number): void {
  const day = getFutureDate(dayCount)
  app.updateItem(companyId, (item) => setReminderDay(item, day))
  const reminderAt = new Date(day.getFullYear(), day.getMonth(), day.getDate(), 10).toISOString()
  const item = model.data.items[companyId]
  if (item) model.setItem(companyId, { ...item, reminderAt })
}

const companyIdArbitrary = fc.constantFrom('company-0', 'company-1', 'company-2')
const noInputArbitrary = fc.constant(null)
const settingsArbitrary = fc.oneof(
  fc.record({ remindersOn: fc.boolean() }),
  fc.record({ followUpDays: fc.constantFrom(7, 14, 30, 45) })
)

const frequentCommandArbitrary = fc.oneof(
  defineCommand('add', companyIdArbitrary, addItem),

  defineCommand('advance', companyIdArbitrary, (runState, companyId) => {
    const isTodo = runState.model.data.items[companyId]?.state === 'todo'
    moveItem(runState, companyId, isTodo ? 'requested' : 'deleted')
  }),

  defineCommand('markDeleted', companyIdArbitrary, (runState, companyId) =>
    moveItem(runState, companyId, 'deleted')
  ),

  defineCommand('reopen', companyIdArbitrary, (runState, companyId) =>
    moveItem(runState, companyId, 'requested')
  ),

  defineCommand(
    'confirmLetter',
    fc.tuple(companyIdArbitrary, letterArbitrary),
    (runState, [companyId, letter]) => {
      const { app, model } = runState
      const item = model.getItemWithLetter(model.data.items[companyId] ?? NEW_ITEM, letter)
      recordChange(runState, app.confirmLetter(createTarget(companyId), letter), companyId, item)
    }
  ),

  defineCommand('undo', noInputArbitrary, (runState) => {
    const { model, lastChange } = runState
    if (!lastChange) return
    const { result, companyId, previousItem } = lastChange
    undoChange(result)
    runState.lastChange = undefined
    const item = model.data.items[companyId]
    if (item) model.setItem(companyId, previousItem && { ...previousItem, notes: item.notes })
    else model.saveData()
  }),

  defineCommand('remove', companyIdArbitrary, ({ app, model }, companyId) => {
    if (!model.data.items[companyId]) return
    app.removeItems([companyId])
    model.setItem(companyId, undefined)
  }),

  defineCommand(
    'editNotes',
    fc.tuple(companyIdArbitrary, fc.string()),
    ({ app, model }, [companyId, notes]) => {
      app.updateItem(companyId, (item) => ({ ...item, notes }))
      const item = model.data.items[companyId]
      if (item) model.setItem(companyId, { ...item, notes })
    }
  ),

  defineCommand(
    'setReminder',
    fc.tuple(companyIdArbitrary, fc.integer({ min: 1, max: 90 })),
    (runState, [companyId, dayCount]) => setReminder(runState, companyId, dayCount)
  ),

  defineCommand('updateSettings', settingsArbitrary, ({ app, model }, changes) => {
    app.updateSettings(changes)
    model.updateSettings(changes)
  }),

  // The system delivers the due notifications, and the app then returns to the foreground.
  defineCommand('advanceHours', fc.integer({ min: 1, max: 24 * 40 }), ({ app }, hourCount) => {
    jest.setSystemTime(Date.now() + hourCount * MILLISECONDS_PER_HOUR)
    const { scheduled } = app.fakes.notifications
    for (const { id, trigger } of scheduled.values()) {
      if (trigger.type === 'date' && trigger.date.getTime() <= Date.now()) scheduled.delete(id)
    }
    return app.stores.reminder.getState().syncReminders()
  }),

  defineCommand('setFailsWrites', fc.boolean(), ({ app, model }, failsWrites) => {
    app.fakes.storage.failsWrites = failsWrites
    model.failsWrites = failsWrites
  }),

  defineCommand(
    'retryWrites',
    fc.record({ failsWrites: fc.boolean() }),
    ({ app, model }, { failsWrites }) => {
      app.fakes.storage.failsWrites = failsWrites
      model.failsWrites = failsWrites
      model.saveData()
      return app.getStorageState().retryWrites()
    }
  ),

  defineCommand('relaunch', noInputArbitrary, async (runState) => {
    runState.app = await launchApp(runState.app.fakes)
    runState.model.data = runState.model.savedData
    runState.lastChange = undefined
  })
)

const bulkCommandArbitrary = defineCommand('addDailyReminders', noInputArbitrary, (runState) => {
  createTargets(BULK_ITEM_COUNT).forEach(({ companyId }, index) => {
    addItem(runState, companyId)
    setReminder(runState, companyId, index + 1)
  })
})

export const commandArbitrary = fc.oneof(
  { arbitrary: frequentCommandArbitrary, weight: 100 },
  { arbitrary: bulkCommandArbitrary, weight: 1 }
)
