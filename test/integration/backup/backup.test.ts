import { screen } from 'expo-router/testing-library'
import { serializeBackup } from '@/core/domain/backup/backup.file'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { DEFAULT_SETTINGS } from '@/core/domain/settings/settings.schema'
import { createFakes, type Fakes } from '../../fakes'
import { relaunchApp, renderApp, START_TIME } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  createTodoItems,
  getStoredItems,
  markAsDeleted,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, pressTab } from '../../support/user-actions'

const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1

function indexByCompanyId(items) {
  return Object.fromEntries(items.map((item) => [item.companyId, item]))
}

function createBackupJson(items: CleanupItem[]) {
  const checklist = new Map(items.map((item) => [item.companyId, item]))
  return serializeBackup(checklist, DEFAULT_SETTINGS, START_TIME)
}

async function saveBackup(fakes: Fakes) {
  await pressControl('Save a backup')
  await pressControl('Choose where to save')
  return fakes.files.sharedFiles.at(-1)?.json
}

async function pickBackup(fakes: Fakes, content: string | Uint8Array | null) {
  fakes.files.contentToPick = content
  await pressControl('Restore a backup')
}

async function restoreBackup(fakes: Fakes, json: string) {
  await pickBackup(fakes, json)
  await pressControl('Restore')
}

async function eraseChecklist() {
  await pressControl('Erase checklist')
  await pressControl('Erase')
}

test('backup, erase and restore returns an identical checklist of 2,000 items', async () => {
  const items = createTodoItems(2000).map((todoItem, index) => {
    const requestedItem = createRequestedItem(todoItem.companyId, new Date(2027, 0, index % 31))
    const item = [todoItem, requestedItem, markAsDeleted(requestedItem)][index % 3]
    return { ...item, notes: `Ticket "${index}"\n李`, accountIdentifier: `user${index}` }
  })
  const fakes = await renderAppWithItems('/settings', items)
  const expectedNotifications = new Map(fakes.notifications.scheduled)

  const json = await saveBackup(fakes)
  await eraseChecklist()
  expect(getStoredItems(fakes)).toEqual([])
  await restoreBackup(fakes, json)

  expect(indexByCompanyId(getStoredItems(fakes))).toEqual(indexByCompanyId(items))
  expect(fakes.notifications.scheduled).toEqual(expectedNotifications)
  await pressTab('Cleanup')
  expect(screen.getByLabelText('Deleted: 666')).toBeOnTheScreen()
})

describe('Save a backup', () => {
  test('says that the file is not encrypted before it shares anything', async () => {
    const fakes = await renderAppWithItems('/settings', [createTodoItem('spotify')])
    await pressControl('Save a backup')
    expect(screen.getByText(/It is not encrypted/)).toBeOnTheScreen()
    expect(fakes.files.sharedFiles).toEqual([])
  })

  test('shares a dated, versioned JSON file', async () => {
    const item = createRequestedItem('spotify')
    const fakes = await renderAppWithItems('/settings', [item])
    const json = await saveBackup(fakes)
    expect(fakes.files.sharedFiles[0].fileName).toBe('offboard-backup-2027-02-01.json')
    expect(JSON.parse(json)).toMatchObject({ version: 1, items: [item] })
  })

  test('reports a file that cannot be written', async () => {
    const fakes = await renderApp('/settings')
    jest.spyOn(fakes.files, 'shareJsonFile').mockRejectedValue(new Error('ENOSPC'))
    await saveBackup(fakes)
    expect(screen.getByText(/Couldn't save the backup/)).toBeOnTheScreen()
  })

  test.each([
    ['launch', (fakes: Fakes) => relaunchApp('/settings', fakes)],
    ['export', saveBackup],
    ['erase', eraseChecklist],
  ])('keeps the temporary copy until the next %s', async (_event, triggerDeletion) => {
    const fakes = await renderAppWithItems('/settings', [createTodoItem('spotify')])
    await saveBackup(fakes)
    const [temporaryCopy] = fakes.files.sharedFiles
    expect(temporaryCopy).toBeDefined()
    await triggerDeletion(fakes)
    expect(fakes.files.sharedFiles).not.toContain(temporaryCopy)
  })
})

describe('Restore a backup', () => {
  const localItem = { ...createTodoItem('spotify'), notes: 'Local note' }
  const backupItem = { ...createRequestedItem('spotify'), notes: 'Backup note' }
  const json = createBackupJson([backupItem, createTodoItem('adobe')])

  test('shows what it will add, and writes nothing on Cancel', async () => {
    const fakes = await renderAppWithItems('/settings', [localItem])
    await pickBackup(fakes, json)
    expect(screen.getByText(/It adds 1 account: Adobe\./)).toBeOnTheScreen()
    expect(screen.getByText(/progress or notes to 1 account: Spotify\./)).toBeOnTheScreen()

    await pressControl('Cancel')
    expect(fakes.storage.writes).toEqual([])
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('merges without losing a local item, note or history entry', async () => {
    const deletedItem = markAsDeleted(localItem)
    const earlierItem = {
      ...createRequestedItem('spotify', new Date(2027, 0, 18)),
      notes: 'Backup note',
    }
    const unrelatedItem = createTodoItem('dropbox')
    const fakes = await renderAppWithItems('/settings', [deletedItem, unrelatedItem])
    await restoreBackup(fakes, createBackupJson([earlierItem]))

    expect(getStoredItems(fakes)).toMatchObject([
      {
        state: 'deleted',
        notes: 'Local note\n\nBackup note',
        history: [...earlierItem.history, ...deletedItem.history],
      },
      unrelatedItem,
    ])
  })

  test('changes nothing the second time', async () => {
    const fakes = await renderAppWithItems('/settings', [localItem])
    await restoreBackup(fakes, json)
    const expectedValues = new Map(fakes.storage.values)
    await pickBackup(fakes, json)
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
    expect(fakes.storage.values).toEqual(expectedValues)
  })

  test('brings the reminders and followUpDays to another device', async () => {
    const sourceFakes = await renderAppWithItems('/settings', [backupItem])
    await pressControl('14 days', 'radio')
    const savedJson = await saveBackup(sourceFakes)

    const fakes = await relaunchApp('/settings', createFakes())
    await restoreBackup(fakes, savedJson)
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(backupItem.reminderAt)])
    expect(screen.getByRole('radio', { name: '14 days' })).toBeChecked()
  })

  test('is fully reverted by its Undo', async () => {
    const fakes = await renderAppWithItems('/settings', [localItem])
    await restoreBackup(fakes, json)
    await pressControl('Undo')
    expect(getStoredItems(fakes)).toEqual([localItem])
  })

  test('is refused whole when it would exceed 2,000 items', async () => {
    const items = createTodoItems(2001)
    const fakes = await renderAppWithItems('/settings', items.slice(2))
    await restoreBackup(fakes, createBackupJson(items.slice(0, 2)))
    expect(screen.getByText(/holds up to 2,000 accounts/)).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
  })

  test.each([
    ['an empty', /This file is empty/, ''],
    ['a truncated', /cut short/, json.slice(0, -40)],
    ['a foreign JSON', /isn't an Offboard backup/, '{"items":[]}'],
    ['a binary', /isn't an Offboard backup/, Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
    ['a newer-version', /newer version/, json.replace('"version":1', '"version":2')],
    ['an invalid', /damaged entry/, json.replace('"state":"todo"', '"state":"archived"')],
  ])('names the cause for %s file and changes nothing', async (_kind, message, content) => {
    const fakes = await renderAppWithItems('/settings', [localItem])
    await pickBackup(fakes, content)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(fakes.storage.writes).toEqual([])
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('refuses a file over 20 MB without reading it', async () => {
    const fakes = await renderApp('/settings')
    await pickBackup(fakes, new Uint8Array(OVERSIZED_BYTE_COUNT))
    expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen()
    expect(fakes.files.readCount).toBe(0)
    expect(fakes.files.hasPickedCopy).toBe(false)
  })

  test('reports a picker failure', async () => {
    const fakes = await renderApp('/settings')
    jest.spyOn(fakes.files, 'pickFile').mockRejectedValue(new Error('EACCES'))
    await pickBackup(fakes, json)
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen()
  })

  test('opens no sheet after a cancelled pick', async () => {
    await pickBackup(await renderApp('/settings'), null)
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull()
  })
})
