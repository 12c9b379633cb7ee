import { screen } from 'expo-router/testing-library'
import { DOUBLE_TAP_INTERVAL_MS } from '@/shared/hooks/useDoubleTapGuard'
import { createFakes } from '../fakes'
import { findCompany, getCompany } from '../support/catalog-records'
import { pressCompany } from '../support/catalog-screen'
import { advanceTime, relaunchApp, renderApp } from '../support/render-app'
import { pressControl, pressTab, searchCatalog, swipeRow, typeText } from '../support/user-actions'

const DAY_MS = 24 * 60 * 60 * 1000

afterEach(() => jest.restoreAllMocks())

/** Adds the company from its page, and ends on the Cleanup tab. */
async function addToCleanup(companyId: string) {
  const company = getCompany(companyId)
  await pressTab('Catalog')
  await searchCatalog(company.name)
  await pressCompany(company)
  await pressControl('Add to cleanup')
  await pressControl('Back')
  await pressTab('Cleanup')
}

async function renderWithFourteenDayFollowUp() {
  const fakes = await renderApp('/settings')
  await pressControl('14 days', 'radio')
  await addToCleanup('spotify')
  return fakes
}

test('5. Add to cleanup: the item is in To Do at 0%, and the button reads "In cleanup"', async () => {
  await renderApp('/company/spotify')

  await pressControl('Add to cleanup')

  expect(screen.getByRole('button', { name: 'In cleanup' })).toBeOnTheScreen()
  await pressControl('Back')
  await pressTab('Cleanup')
  expect(screen.getByLabelText('Spotify, To Do')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar')).toHaveTextContent(/^0%/)
})

test('6. Request without email: Send is disabled, and Copy leads to Requested', async () => {
  const company = findCompany(
    ({ privacyEmail, category }) => privacyEmail === null && category !== 'Data broker'
  )
  const { clipboard } = await renderApp(`/company/${company.id}`)

  await pressControl('Erasure request')
  expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled()
  expect(screen.getByText('No support email on file')).toBeOnTheScreen()

  await typeText('Full name', 'Test User')
  await typeText('Account email or username', 'user@example.com')
  await pressControl('Copy')
  for (const value of [company.name, 'Test User', 'user@example.com', '1 February 2027']) {
    expect(clipboard.text).toContain(value)
  }

  expect(screen.getByText('Mark as Requested?')).toBeOnTheScreen()
  await pressControl('Yes, I sent it')
  await pressControl('Back')
  await pressTab('Cleanup')
  expect(screen.getByLabelText(`${company.name}, Requested`, { exact: false })).toBeOnTheScreen()
})

test('7. Reminder scheduled: one follow-up is due 14 days after the request', async () => {
  const { notifications } = await renderWithFourteenDayFollowUp()
  const requestedAt = Date.now()

  await swipeRow(/^Spotify, To Do/, 'left')

  expect(notifications.getFollowUpDates()).toEqual([new Date(requestedAt + 14 * DAY_MS)])
})

test('8. Reminder cancelled: Deleted cancels the follow-up and the ring reaches 100%', async () => {
  const { notifications } = await renderWithFourteenDayFollowUp()
  await swipeRow(/^Spotify, To Do/, 'left')
  expect(notifications.getFollowUpDates()).toHaveLength(1)

  await swipeRow(/^Spotify, Requested/, 'left')

  expect(notifications.getFollowUpDates()).toEqual([])
  expect(screen.getByRole('progressbar')).toHaveTextContent(/^100%/)
})

test('9. Permission denied: the banner appears and the state is still saved', async () => {
  const fakes = createFakes()
  fakes.notifications.permission = 'denied'
  await renderApp('/', fakes)
  await addToCleanup('spotify')

  await swipeRow(/^Spotify, To Do/, 'left')

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen()
  await relaunchApp('/cleanup', fakes)
  expect(screen.getByLabelText(/^Spotify, Requested/)).toBeOnTheScreen()
})

test('10. Offline use: browsing, Insights and checklist edits make no request', async () => {
  const networkSpies = (['fetch', 'XMLHttpRequest', 'WebSocket'] as const).map((apiName) => {
    // The Jest environment does not define every API that a phone has.
    globalThis[apiName] ??= jest.fn()
    return jest.spyOn(globalThis, apiName).mockImplementation(() => {
      throw new Error(`Network is unavailable: apiName=${apiName}`)
    })
  })
  await renderApp()

  await addToCleanup('spotify')
  await pressTab('Insights')
  expect(screen.getAllByLabelText(/% of companies/)).toHaveLength(10)
  await pressTab('Cleanup')
  await pressControl('Spotify, To Do')
  await typeText('Notes', 'Ticket 1234')
  await pressControl('Mark as Requested')
  await advanceTime(DOUBLE_TAP_INTERVAL_MS)
  await pressControl('Mark as Deleted')
  await pressControl('Back')

  expect(screen.getByRole('progressbar')).toHaveTextContent(/^100%/)
  for (const spy of networkSpies) expect(spy).not.toHaveBeenCalled()
})

test('11. Persistence and erase: items survive a relaunch, and Erase removes everything', async () => {
  const fakes = await renderApp()
  for (const companyId of ['spotify', 'facebook', 'linkedin']) await addToCleanup(companyId)
  await swipeRow(/^Spotify, To Do/, 'left')

  await relaunchApp('/cleanup', fakes)
  expect(screen.getByLabelText(/^Spotify, Requested/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Facebook, To Do')).toBeOnTheScreen()
  expect(screen.getByLabelText('LinkedIn, To Do')).toBeOnTheScreen()
  expect(fakes.notifications.getFollowUpDates()).toHaveLength(1)

  await pressTab('Settings')
  await pressControl('Erase checklist')
  await pressControl('Erase')
  await pressTab('Cleanup')
  expect(screen.getByText('Your checklist is empty')).toBeOnTheScreen()
  expect(fakes.notifications.scheduled.size).toBe(0)
  expect([...fakes.storage.values.values()].join()).not.toMatch(/spotify|facebook|linkedin/i)
})
