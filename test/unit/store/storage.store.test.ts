import { createFakes, type Fakes } from '../../fakes'
import { buildItem, createTarget } from '../support/builders'
import { createApp, flushPromises, launchApp, type App } from '../support/stores'

let fakes: Fakes

beforeEach(() => {
  fakes = createFakes()
  fakes.storage.values.set('offboard:v1:item:acme', JSON.stringify(buildItem()))
})

function launchWithInvalidValue(key = 'offboard:v1:item:corrupt'): Promise<App> {
  fakes.storage.values.set(key, '{')
  return launchApp(fakes)
}

function launchWithFailedRead(): Promise<App> {
  fakes.storage.failsReads = true
  return launchApp(fakes)
}

function launchWithNewerVersion(): Promise<App> {
  return launchWithInvalidValue('offboard:v2:settings')
}

it.each([
  ['loading', async () => createApp(fakes)],
  ['corrupt', () => launchWithInvalidValue()],
  ['unreadable', launchWithFailedRead],
  ['newer-version', launchWithNewerVersion],
])('writes nothing while status=%s', async (expectedStatus, startApp) => {
  const app = await startApp()
  expect(app.getStorageState().status).toBe(expectedStatus)
  expect(app.addItems([createTarget()]).status).toBe('not-writable')
  app.removeItems(['acme'])
  app.updateSettings({ followUpDays: 7 })
  await flushPromises()
  expect(fakes.storage.writes).toEqual([])
})

it.each([
  ['unreadable', launchWithFailedRead],
  ['newer-version', launchWithNewerVersion],
])('ignores a reset while status=%s', async (expectedStatus, startApp) => {
  const app = await startApp()
  app.getStorageState().resolveCorruption('reset')
  await flushPromises()
  expect(app.getStorageState().status).toBe(expectedStatus)
  expect(fakes.storage.writes).toEqual([])
})

it('loads the checklist on a retry after a failed read', async () => {
  const app = await launchWithFailedRead()
  fakes.storage.failsReads = false
  await app.getStorageState().loadData()
  expect([...app.getChecklist().keys()]).toEqual(['acme'])
})

it('keeps an unsaved change when a second load completes', async () => {
  const app = await launchApp(fakes)
  fakes.storage.failsWrites = true
  app.moveItem('acme', 'deleted')
  await app.getStorageState().loadData()
  expect(app.getChecklist().get('acme')?.state).toBe('deleted')
})

describe('resolveCorruption', () => {
  it.each([
    ['keep-readable', ['acme']],
    ['reset', []],
  ] as const)('with %s leaves %j for the next launch', async (choice, expectedIds) => {
    const app = await launchWithInvalidValue()
    app.getStorageState().resolveCorruption(choice)
    const relaunchedApp = await launchApp(fakes)
    expect([...app.getChecklist().keys()]).toEqual(expectedIds)
    expect([...relaunchedApp.getChecklist().keys()]).toEqual(expectedIds)
    expect(relaunchedApp.getStorageState().status).toBe('ready')
  })

  it('keeps a new item that reuses the key of a corrupt value', async () => {
    const app = await launchWithInvalidValue()
    app.getStorageState().resolveCorruption('keep-readable')
    app.addItems([createTarget('corrupt')])
    expect((await launchApp(fakes)).getChecklist().has('corrupt')).toBe(true)
  })

  it('saves a setting that changed while the storage was corrupt', async () => {
    const app = await launchWithInvalidValue()
    app.updateSettings({ remindersOn: false })
    app.getStorageState().resolveCorruption('keep-readable')
    expect((await launchApp(fakes)).getSettings()).toEqual(app.getSettings())
  })
})
