import { test } from '@playwright/test'
import { SCENARIOS } from '../scenarios'
import { runScenario } from '../scenarios/steps'

const OUTPUT_DIRECTORY = 'screenshots'
const THEME_CHANGE_MS = 250
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  for (const viewport of VIEWPORTS) {
    test(`${name} at ${viewport.width}`, async ({ page }) => {
      await page.setViewportSize(viewport)
      await runScenario(page, scenario)
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.waitForTimeout(THEME_CHANGE_MS)
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${colorScheme}-${viewport.width}/${name}.png`,
          style: 'aside { display: none }',
        })
      }
    })
  }
}
