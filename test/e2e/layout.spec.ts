import { expect, test } from '@playwright/test'
import {
  compareCompanies,
  getControl,
  runScenario,
  searchCatalog,
  tapControl,
  waitForAnimations,
} from '../../dev/scenarios/steps'

async function scrollToListEnd(page) {
  await waitForAnimations(page)
  await page.mouse.move(195, 400)
  await page.mouse.wheel(0, 100_000)
  await waitForAnimations(page)
}

test('the tray leaves the last row visible', async ({ page }) => {
  await runScenario(page, ['/', compareCompanies('Uber'), searchCatalog('book'), scrollToListEnd])

  const rowBottoms = await page
    .getByRole('button', { name: /to leave/ })
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().bottom))
  const compareButton = await getControl(page, 'Compare').boundingBox()
  expect(Math.max(...rowBottoms)).toBeLessThan(compareButton!.y)
})

test('a new query shows its best match at the top', async ({ page }) => {
  await runScenario(page, ['/', scrollToListEnd, searchCatalog('x')])

  await expect(getControl(page, /^X, Social/)).toBeInViewport()
})

test('a sheet opens again after its backdrop closed it', async ({ page }) => {
  const openSheet = tapControl('Erase checklist')
  const tapBackdrop = () => page.mouse.click(195, 100)

  await runScenario(page, ['/settings', openSheet, waitForAnimations, tapBackdrop, openSheet])

  await expect(page.getByRole('dialog', { name: 'Erase your checklist?' })).toBeInViewport()
})
