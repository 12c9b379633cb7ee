import type { Locator, Page } from '@playwright/test'

export type Step = (page: Page) => Promise<unknown>

/** A state of the app: the preview path to open, then the user's steps. */
export type Scenario = [path: string, ...steps: Step[]]

const LONG_PRESS_MS = 800
const ANIMATION_MS = 800

type Role = Parameters<Page['getByRole']>[0]

export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole('main').getByRole(role, { name, exact: true }).first()
}

export function tapControl(name: string | RegExp, role: Role = 'button'): Step {
  return (page) => getControl(page, name, role).click()
}

export function typeText(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text)
}

export function searchCatalog(query: string): Step {
  return typeText('Search companies', query)
}

/** Long-presses each company in the catalog. */
export function compareCompanies(...names: string[]): Step {
  return async (page) => {
    for (const name of names) {
      await searchCatalog(name)(page)
      await waitForAnimations(page)
      await getControl(page, new RegExp(`^${name}`)).click({ delay: LONG_PRESS_MS })
    }
    await searchCatalog('')(page)
  }
}

export function scrollToHeading(name: string): Step {
  return (page) =>
    getControl(page, name, 'heading').evaluate((heading) => {
      let scroller = heading.parentElement
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto')
        scroller = scroller.parentElement
      scroller?.scrollBy(
        0,
        heading.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 8
      )
    })
}

/** Drags a row by `distance` points, left when negative, and keeps the pointer down. */
export function dragRow(name: RegExp, distance: number): Step {
  return async (page) => {
    const row = getControl(page, name)
    await row.hover()
    const { x, y, width, height } = (await row.boundingBox())!
    await page.mouse.down()
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 })
  }
}

export function swipeRow(name: RegExp, direction: 'left' | 'right'): Step {
  return async (page) => {
    await dragRow(name, direction === 'left' ? -140 : 140)(page)
    await page.mouse.up()
    await waitForAnimations(page)
  }
}

export function chooseFile(buttonName: string, content: string): Step {
  return async (page) => {
    const chooser = page.waitForEvent('filechooser')
    await tapControl(buttonName)(page)
    await (
      await chooser
    ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) })
  }
}

/** The preview has no keyboard, so the window shrinks by the 40% that one would cover. */
export function reserveKeyboardSpace(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!
  return page.setViewportSize({ width, height: Math.round(0.6 * height) })
}

export function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(ANIMATION_MS)
}

export async function runScenario(page: Page, [path, ...steps]: Scenario): Promise<void> {
  await page.goto(path, { waitUntil: 'commit' })
  await getControl(page, /./)
    .or(getControl(page, /./, 'tab'))
    .first()
    .waitFor({ timeout: 0 })
  for (const runStep of steps) await runStep(page)
  await waitForAnimations(page)
}
