import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { SCENARIOS } from '../../dev/scenarios'
import { runScenario } from '../../dev/scenarios/steps'

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`${name} has no serious accessibility violation`, async ({ page }) => {
    await runScenario(page, scenario)

    const { violations } = await new AxeBuilder({ page }).analyze()

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)
    expect(seriousViolations).toEqual([])
  })
}
