import { test, type Page } from '@playwright/test'
import {
  chooseFile,
  runScenario,
  searchCatalog,
  tapControl,
  typeText,
  type Scenario,
  type Step,
} from '../scenarios/steps'

const CPU_SLOWDOWN = 4
const RUN_COUNT = 3

/** The state to start from, the action to time, and text that only its result shows. */
type Timing = [setup: Scenario, action: Step, expectedText: string]

function importLogins(loginCount: number): Step {
  const rows = Array.from({ length: loginCount }, (_, index) => `https://example-${index}.com,me`)
  return chooseFile('Choose the file', ['url,username', ...rows].join('\n'))
}

function createChecklistTimings(sampleName: string, sizeLabel: string): Record<string, Timing> {
  const query = `?sample=${sampleName}`
  const openItem: Scenario = [`/cleanup${query}`, tapControl(/, To Do$/)]
  return {
    [`Open Cleanup, ${sizeLabel}`]: [[`/${query}`], tapControl(/Cleanup/, 'tab'), ' steps'],
    [`Mark as Deleted, ${sizeLabel}`]: [openItem, tapControl('Mark as Deleted'), 'Reopen'],
    [`Type in Notes, ${sizeLabel}`]: [openItem, typeText('Notes', 'a'), '1 / 1,000'],
  }
}

const TIMINGS: Record<string, Timing> = {
  'Search, with its 150 ms debounce': [['/'], searchCatalog('spotify'), 'Spotify'],
  'Sort A–Z': [['/'], tapControl(/^Sorted by/), '1Password'],
  'Open a company': [['/'], tapControl(/to leave/), 'Your rights'],
  'Open Insights': [['/'], tapControl(/Insights/, 'tab'), 'Most invasive'],
  'Open the composer': [['/company/spotify'], tapControl('Erasure request'), 'Dear Spotify'],
  'Select a popular service': [
    ['/find-accounts/popular'],
    tapControl('Instagram', 'checkbox'),
    'Add 1 to',
  ],
  ...createChecklistTimings('mixed', '9 items'),
  ...createChecklistTimings('full', '2,000 items'),
  'Import 100 logins': [['/find-accounts/import'], importLogins(100), 'Found in your file'],
  'Import 10,000 logins': [['/find-accounts/import'], importLogins(10_000), 'Found in your file'],
}

/** Resolves to the milliseconds from the last input to the frame that has `expectedText`. */
function measureResponse(page: Page, expectedText: string): Promise<number> {
  return page.evaluate(async (text) => {
    let inputTime = 0
    for (const type of ['pointerup', 'input'])
      window.addEventListener(type, (event) => (inputTime = event.timeStamp), true)
    while (!document.querySelector('main')?.textContent.includes(text))
      await new Promise(requestAnimationFrame)
    return performance.now() - inputTime
  }, expectedText)
}

for (const [label, [setup, runAction, expectedText]] of Object.entries(TIMINGS)) {
  test(label, async ({ page }) => {
    const session = await page.context().newCDPSession(page)
    const durations: number[] = []
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      await session.send('Emulation.setCPUThrottlingRate', { rate: 1 })
      await runScenario(page, setup)
      await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN })
      const [duration] = await Promise.all([measureResponse(page, expectedText), runAction(page)])
      durations.push(duration)
    }
    const median = durations.sort((left, right) => left - right)[Math.floor(RUN_COUNT / 2)]!
    console.log(`| ${label} | ${Math.round(median)} ms |`)
  })
}
