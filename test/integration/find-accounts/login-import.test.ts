import { inspect } from 'node:util'
import { screen } from 'expo-router/testing-library'
import { createFakes } from '../../fakes'
import { createZip, EXPORTS_BY_FORMAT, readFixture, SENTINEL } from '../../fixtures/logins'
import { advanceTime, renderApp } from '../../support/render-app'
import { pressControl } from '../../support/user-actions'
import { IMPORT_DURATION_MS, importFile } from './import-file'

const IMPORT_URL = '/find-accounts/import'
const OVERSIZED_BYTE_COUNT = 25 * 1024 * 1024 + 1
const VALID_CSV = readFixture('chrome.csv')
const CONSOLE_METHODS = ['debug', 'info', 'log', 'warn', 'error'] as const

const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method))

/** Serializes the text and the props of every host element, hidden ones included. */
function serializeRenderedTree() {
  return JSON.stringify(screen.toJSON(), (key, value) => (key === '_owner' ? undefined : value))
}

function serializeConsoleCalls() {
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls)
  return inspect(calls, { depth: null, maxArrayLength: null, maxStringLength: null })
}

beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()))

test('the instructions follow the selected password manager', async () => {
  await renderApp(IMPORT_URL)
  await pressControl('Bitwarden', 'checkbox')
  expect(screen.getByText('Export from Bitwarden')).toBeOnTheScreen()
  expect(screen.getByText('Export vault')).toBeOnTheScreen()
})

test('progress replaces the button until the file is read', async () => {
  const fakes = await renderApp(IMPORT_URL)
  let resolveRead: (bytes: Uint8Array) => void
  jest.spyOn(fakes.files, 'pickFile').mockResolvedValue({
    byteCount: VALID_CSV.length,
    readBytes: () => new Promise((resolve) => (resolveRead = resolve)),
  })
  await importFile(fakes, VALID_CSV)
  expect(screen.getByRole('progressbar', { name: 'Opening your file' })).toBeOnTheScreen()
  expect(screen.queryByText('Choose the file')).toBeNull()

  resolveRead(EXPORTS_BY_FORMAT['Chrome CSV'])
  await advanceTime(IMPORT_DURATION_MS)
  expect(screen.queryByRole('progressbar')).toBeNull()
  expect(screen.getByText('Found in your file')).toBeOnTheScreen()
})

test('a cancelled pick returns to the unchanged screen', async () => {
  const fakes = await renderApp(IMPORT_URL)
  const expectedTree = serializeRenderedTree()
  await importFile(fakes, null)
  expect(serializeRenderedTree()).toBe(expectedTree)
})

describe("the picker's copy", () => {
  test('is deleted after an import, and the user is told to delete the export', async () => {
    const fakes = await renderApp(IMPORT_URL)
    await importFile(fakes, VALID_CSV)
    expect(screen.getByText(/Delete the export file now/)).toBeOnTheScreen()
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('is deleted on the next launch when one is left over', async () => {
    const fakes = createFakes()
    fakes.files.hasPickedCopy = true
    await renderApp('/', fakes)
    expect(fakes.files.hasPickedCopy).toBe(false)
  })
})

test.each(['Chrome CSV', 'Bitwarden JSON', '1Password 1PUX', 'Proton Pass ZIP', 'Dashlane ZIP'])(
  'no secret of a %s reaches the rendered tree, storage or the console',
  async (format) => {
    const fakes = await renderApp(IMPORT_URL)
    await importFile(fakes, EXPORTS_BY_FORMAT[format])
    const resultsTree = serializeRenderedTree()
    await pressControl('Select all')
    await pressControl('Add 2 to cleanup')
    const storedText = JSON.stringify([...fakes.storage.values])

    expect(resultsTree).toContain('user@example.com')
    expect(resultsTree).not.toMatch(SENTINEL)
    expect(storedText).toContain('user@example.com')
    expect(storedText).not.toMatch(SENTINEL)
    expect(serializeRenderedTree()).not.toMatch(SENTINEL)
    expect(serializeConsoleCalls()).not.toMatch(SENTINEL)
  }
)

describe('a rejected file', () => {
  test.each([
    ['This file is empty', ''],
    ['This export is encrypted', '{"encrypted":true,"data":"2.SENTINEL"}'],
    ['No website column in this file', 'name,username,password\nSite,user,SENTINEL'],
    ["This isn't a password export", '%PDF-1.7\n\0SENTINEL'],
    ['This file is damaged or cut short', readFixture('bitwarden.json').slice(0, -40)],
    ['This file is saved as UTF-16', Buffer.from(`\ufeff${VALID_CSV}`, 'utf16le')],
    ['No website logins in this file', 'url,username,password\nandroid://app,user,SENTINEL'],
  ])('shows "%s", leaks no content and is deleted', async (title, content) => {
    const fakes = await renderApp(IMPORT_URL)
    await importFile(fakes, content)

    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(serializeRenderedTree()).not.toMatch(SENTINEL)
    expect(serializeConsoleCalls()).not.toMatch(SENTINEL)
    expect(fakes.storage.writes).toEqual([])
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('over 25 MB is deleted without being read', async () => {
    const fakes = await renderApp(IMPORT_URL)
    await importFile(fakes, new Uint8Array(OVERSIZED_BYTE_COUNT))
    expect(screen.getByText('This file is too large')).toBeOnTheScreen()
    expect(fakes.files.readCount).toBe(0)
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('whose ZIP entry unpacks past 25 MB is reported as too large', async () => {
    const fakes = await renderApp(IMPORT_URL)
    const zip = createZip({ 'Passwords.csv': VALID_CSV.padEnd(OVERSIZED_BYTE_COUNT) }, { level: 1 })
    await importFile(fakes, zip)
    expect(screen.getByText('This file is too large')).toBeOnTheScreen()
  })

  test("that cannot be read shows a message without the error's text", async () => {
    const fakes = await renderApp(IMPORT_URL)
    jest.spyOn(fakes.files, 'pickFile').mockRejectedValue(new Error('EACCES: SENTINEL.csv'))
    await importFile(fakes, VALID_CSV)
    expect(screen.getByText("This file couldn't be read")).toBeOnTheScreen()
    expect(serializeRenderedTree()).not.toMatch(SENTINEL)
    expect(serializeConsoleCalls()).not.toMatch(SENTINEL)
  })

  test('can be followed by a valid one', async () => {
    const fakes = await renderApp(IMPORT_URL)
    await importFile(fakes, '')
    await importFile(fakes, VALID_CSV)
    expect(screen.getByText('Found in your file')).toBeOnTheScreen()
  })
})
