import { expect, test } from '@playwright/test'
import {
  runScenario,
  searchCatalog,
  swipeRow,
  tapControl,
  type Scenario,
} from '../../dev/scenarios/steps'

const MAIN_JOB: Scenario = [
  '/',
  searchCatalog('spotify'),
  tapControl(/^Spotify, Music/),
  tapControl('Erasure request'),
  tapControl('Copy'),
  tapControl('Yes, I sent it'),
  (page) => page.waitForURL('/company/spotify'),
  (page) => page.reload(),
  tapControl('Back'),
  tapControl(/Cleanup/, 'tab'),
  swipeRow(/^Spotify, Requested/, 'left'),
]

test('a company goes from search to Deleted across a reload', async ({ page }) => {
  await runScenario(page, MAIN_JOB)

  await expect(page.getByRole('progressbar', { name: 'Accounts deleted' })).toContainText('100%')
})

test('the main job makes no request to another origin', async ({ page, baseURL }) => {
  const hosts = new Set<string>()
  page.on('request', (request) => hosts.add(new URL(request.url()).host))
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host))

  await runScenario(page, MAIN_JOB)

  expect([...hosts]).toEqual([new URL(baseURL!).host])
})

test('the preview shows the mail that a phone would open', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 844 })

  await runScenario(page, ['/request/spotify', tapControl('Send by email')])

  await expect(page.getByRole('article')).toContainText('Dear Spotify,')
})
