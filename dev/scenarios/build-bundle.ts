import { request, type FullConfig } from '@playwright/test'

const BUNDLE_TIMEOUT_MS = 900_000

/** Has Metro build the preview's bundle, which on a cold cache takes longer than a test may. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const context = await request.newContext({
    baseURL: config.webServer?.url,
    timeout: BUNDLE_TIMEOUT_MS,
  })
  const html = await (await context.get('/')).text()
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]
  if (bundlePath === undefined) throw new Error('The preview page has no script element')
  await context.get(bundlePath, { failOnStatusCode: true })
  await context.dispose()
}
