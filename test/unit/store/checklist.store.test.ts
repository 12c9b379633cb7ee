import { parseBackup, serializeBackup } from '@/core/domain/backup/backup.file'
import { planRestore } from '@/core/domain/backup/backup.merge'
import { MAX_BACKUP_BYTES } from '@/core/domain/backup/backup.schema'
import {
  buildRequestedItem,
  createChecklist,
  createTarget,
  createTargets,
  ERASURE_LETTER,
} from '../support/builders'
import { flushPromises, launchApp, setLocalTime, undoChange, type App } from '../support/stores'

let app: App

beforeEach(async () => {
  setLocalTime('2027-01-04T18:00')
  app = await launchApp()
})

function getItem() {
  return app.getChecklist().get('acme')
}

describe('adding', () => {
  it('keeps the existing item of a company', () => {
    app.confirmLetter(createTarget(), ERASURE_LETTER)
    const expectedItem = getItem()
    expect(app.addItems([createTarget()]).status).toBe('unchanged')
    expect(getItem()).toBe(expectedItem)
  })

  it('creates one item for a target that is listed twice', () => {
    app.addItems([createTarget(), createTarget()])
    expect(app.getChecklist().size).toBe(1)
  })

  it('creates a Requested item, with the account, for a confirmed letter', () => {
    app.confirmLetter({ ...createTarget(), accountIdentifier: 'user' }, ERASURE_LETTER)
    expect(getItem()).toMatchObject({ state: 'requested', law: 'gdpr', accountIdentifier: 'user' })
  })
})

describe('Undo', () => {
  it('restores the item, its history and its reminder', async () => {
    app.confirmLetter(createTarget(), ERASURE_LETTER)
    const expectedItem = getItem()
    setLocalTime('2027-01-10T12:00')
    const result = app.moveItem('acme', 'deleted')
    await flushPromises()
    undoChange(result)
    await flushPromises()
    expect(getItem()).toEqual(expectedItem)
    expect(app.fakes.notifications.getFollowUpDates()).toEqual([new Date('2027-02-03T18:00')])
  })

  it('removes only the items that a bulk add created', () => {
    app.addItems([createTarget()])
    undoChange(app.addItems([createTarget(), createTarget('other')]))
    expect([...app.getChecklist().keys()]).toEqual(['acme'])
  })

  it('keeps notes that were typed after the change', () => {
    app.addItems([createTarget()])
    const result = app.moveItem('acme', 'requested')
    app.updateItem('acme', (item) => ({ ...item, notes: 'Ticket 1' }))
    undoChange(result)
    expect(getItem()).toMatchObject({ state: 'todo', notes: 'Ticket 1' })
  })

  it('does not recreate a removed item', () => {
    app.addItems([createTarget()])
    const result = app.moveItem('acme', 'requested')
    app.removeItems(['acme'])
    undoChange(result)
    expect(getItem()).toBeUndefined()
  })

  it('does not remove an item that was added again', () => {
    const result = app.addItems([createTarget()])
    app.removeItems(['acme'])
    app.addItems([createTarget()])
    undoChange(result)
    expect(getItem()).toBeDefined()
  })

  it('reverts the notes and recipient that a restore merged in', () => {
    app.addItems([createTarget()])
    const expectedItem = getItem()
    const backupItem = buildRequestedItem({ notes: 'Backup', recipientEmail: 'backup@example.com' })
    undoChange(app.saveItems(planRestore(app.getChecklist(), [backupItem]).updatedItems))
    expect(getItem()).toEqual(expectedItem)
  })
})

describe('with 2,000 items', () => {
  beforeEach(async () => {
    app.addItems(createTargets(2000))
    await flushPromises()
  })

  it('refuses another item', () => {
    expect(app.addItems([createTarget()]).status).toBe('limit-exceeded')
    expect(app.getChecklist().size).toBe(2000)
  })

  it('refuses a letter that would create an item', () => {
    expect(app.confirmLetter(createTarget(), ERASURE_LETTER).status).toBe('limit-exceeded')
  })

  it('adds no part of a batch that exceeds the limit', () => {
    app.removeItems(['company-0'])
    expect(app.addItems([createTarget('a'), createTarget('b')]).status).toBe('limit-exceeded')
    expect(app.getChecklist().size).toBe(1999)
  })

  it('saves one state change with one write to one key', async () => {
    app.fakes.storage.writes = []
    app.moveItem('company-7', 'requested')
    await flushPromises()
    expect(app.fakes.storage.writes).toEqual([['offboard:v1:item:company-7']])
  })
})

it('has an identical checklist of 2,000 items after backup, erase, restore and relaunch', async () => {
  const items = createTargets(2000).map((target) =>
    buildRequestedItem({ ...target, notes: '李'.repeat(1000) })
  )
  app.saveItems(items)
  const bytes = Buffer.from(serializeBackup(app.getChecklist(), app.getSettings(), new Date()))
  expect(bytes.length).toBeLessThanOrEqual(MAX_BACKUP_BYTES)

  app.removeItems([...app.getChecklist().keys()])
  app.saveItems(planRestore(app.getChecklist(), parseBackup(bytes).items).addedItems)

  const relaunchedApp = await launchApp(app.fakes)
  expect(relaunchedApp.getChecklist()).toEqual(createChecklist(items))
})
