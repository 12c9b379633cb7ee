import { screen } from 'expo-router/testing-library'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import { getChecklistRowLabels } from '../../support/checklist-actions'
import { renderApp } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  getStoredItems,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl } from '../../support/user-actions'
import { importFile } from './import-file'

const EXPORT_CSV = [
  'url,username,password',
  'https://www.dropbox.com/login,dropbox-user,secret',
  'https://shop.example.org,shop-user,secret',
  'https://accounts.spotify.com,user1,secret',
  'https://www.gls.de,bank-user,secret',
  'https://open.spotify.com,user2,secret',
  'https://m.facebook.com,user@example.com,secret',
].join('\n')

const getCheckbox = (name: string | RegExp) => screen.getByRole('checkbox', { name })

describe('Find my accounts', () => {
  test('opens from the empty checklist', async () => {
    await renderApp('/cleanup')
    await pressControl('Find my accounts')
    await pressControl('Pick from popular services')
    expect(screen).toHavePathname('/find-accounts/popular')
  })

  test('opens from the add button', async () => {
    await renderAppWithItems('/cleanup', [createTodoItem('spotify')])
    await pressControl('Add accounts')
    await pressControl('Find my accounts')
    await pressControl('Import a password export')
    expect(screen).toHavePathname('/find-accounts/import')
  })
})

describe('the popular grid', () => {
  test('lists services by category, with none selected', async () => {
    await renderApp('/find-accounts/popular')
    expect(screen.getByRole('heading', { name: 'Social' })).toBeOnTheScreen()
    expect(getCheckbox('Facebook')).toBeOnTheScreen()
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0)
    expect(screen.getByRole('button', { name: 'Select accounts to add' })).toBeDisabled()
  })

  test('adds the selection to the checklist, highest risk first', async () => {
    await renderApp('/find-accounts/popular')
    await pressControl('Reddit', 'checkbox')
    await pressControl('Facebook', 'checkbox')
    await pressControl('Add 2 to cleanup')
    expect(getChecklistRowLabels()).toEqual(['Facebook, To Do', 'Reddit, To Do'])
  })

  test('deselects a tile on the second tap', async () => {
    await renderApp('/find-accounts/popular')
    await pressControl('Facebook', 'checkbox')
    expect(getCheckbox('Facebook')).toBeChecked()
    await pressControl('Facebook', 'checkbox')
    expect(getCheckbox('Facebook')).not.toBeChecked()
  })

  test('disables a service that is on the checklist', async () => {
    await renderAppWithItems('/find-accounts/popular', [createTodoItem('facebook')])
    expect(getCheckbox('Facebook, In cleanup')).toBeDisabled()
  })
})

describe('import results', () => {
  async function showResults(items: CleanupItem[] = []) {
    const fakes = await renderAppWithItems('/find-accounts/import', items)
    await importFile(fakes, EXPORT_CSV)
    return fakes
  }

  test('list one row per company by risk, then the sites outside the catalog', async () => {
    await showResults()
    const names = screen
      .getAllByRole('checkbox')
      .map((row) => row.props.accessibilityLabel.split(', ')[0])
    expect(names).toEqual([
      'Facebook',
      'Spotify',
      'Dropbox',
      'example.org',
      'GLS Gemeinschaftsbank',
    ])
    expect(screen.getByRole('heading', { name: 'Not in the catalog' })).toBeOnTheScreen()
  })

  test('flag only breached companies', async () => {
    await showResults()
    expect(getCheckbox(/^Dropbox/)).toHaveTextContent(/Breached/)
    expect(getCheckbox(/^Spotify/)).not.toHaveTextContent(/Breach/)
  })

  test('preselect and store nothing', async () => {
    const fakes = await showResults()
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(5)
    expect(fakes.storage.writes).toEqual([])
  })

  test('mark and disable a company that is on the checklist', async () => {
    await showResults([createTodoItem('spotify')])
    expect(getCheckbox(/^Spotify.*In cleanup/)).toBeDisabled()
  })

  test('store only the selected accounts, with their usernames', async () => {
    const fakes = await showResults()
    await pressControl(/^Spotify/, 'checkbox')
    await pressControl(/^Dropbox/, 'checkbox')
    await pressControl('Add 2 to cleanup')

    expect(getStoredItems(fakes)).toMatchObject([
      { companyId: 'spotify', accountIdentifier: 'user1, user2' },
      { companyId: 'dropbox', accountIdentifier: 'dropbox-user' },
    ])
    expect(fakes.storage.values.size).toBe(2)
  })

  test('address the letter of a site outside the catalog from the directory', async () => {
    const fakes = await showResults()
    await pressControl(/^GLS/, 'checkbox')
    await pressControl('Add 1 to cleanup')
    await pressControl('GLS Gemeinschaftsbank, To Do')
    await pressControl('Write an erasure request')
    await pressControl('Send by email')

    expect(fakes.mail.drafts).toMatchObject([
      { recipient: 'datenschutz@gls.de', body: expect.stringContaining('My account: bank-user') },
    ])
  })

  test('revert Select all with one Undo, which keeps the existing item', async () => {
    const existingItem = createRequestedItem('spotify')
    const fakes = await showResults([existingItem])
    await pressControl('Select all')
    await pressControl('Add 4 to cleanup')
    expect(screen.getByText('4 accounts added to cleanup')).toBeOnTheScreen()
    expect(getStoredItems(fakes)).toHaveLength(5)

    await pressControl('Undo')
    expect(getStoredItems(fakes)).toEqual([existingItem])
  })
})
