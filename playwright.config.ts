import { execSync } from 'node:child_process'
import { defineConfig } from '@playwright/test'

const PORT = Number(process.env.PREVIEW_PORT ?? 8091)
const BASE_URL = `http://localhost:${PORT}`

export default defineConfig({
  globalSetup: './dev/scenarios/build-bundle.ts',
  timeout: 120_000,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--disable-quic'],
    },
  },
  expect: { timeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'timing', testDir: 'dev/timing', workers: 1 },
    { name: 'screenshots', testDir: 'dev/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --no-dev --port ${PORT}`,
    url: BASE_URL,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
})
