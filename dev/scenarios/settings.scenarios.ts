import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { chooseFile, scrollToHeading, tapControl, type Scenario } from './steps'

/** Saves a backup, erases the checklist, and picks the backup for a restore. */
async function previewRestore(page: Page): Promise<void> {
  const download = page.waitForEvent('download')
  for (const name of ['Save a backup', 'Choose where to save', 'Erase checklist', 'Erase'])
    await tapControl(name)(page)
  await page.getByText('Checklist erased').waitFor({ state: 'hidden' })
  await chooseFile('Restore a backup', await readFile(await (await download).path(), 'utf8'))(page)
}

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  'settings-default': ['/settings'],
  'settings-reminders-off': ['/settings', tapControl('Reminders', 'switch')],
  'settings-erase': ['/settings?sample=mixed', tapControl('Erase checklist')],
  'settings-backup': ['/settings?sample=mixed', tapControl('Save a backup')],
  'settings-restore': ['/settings?sample=mixed', previewRestore],
  'settings-restore-error': ['/settings', chooseFile('Restore a backup', '{"name":"other"}')],
  'settings-sources': ['/sources'],
  'settings-sources-coverage': ['/sources', scrollToHeading('Coverage')],
  'app-unknown-route': ['/no/such/route'],
  'app-error-boundary': [
    '/item/facebook?sample=mixed&fault=render-error',
    tapControl(/^Remind me on/),
  ],
}
