import { CATALOG_SCENARIOS } from './catalog.scenarios'
import { CLEANUP_SCENARIOS } from './cleanup.scenarios'
import { SETTINGS_SCENARIOS } from './settings.scenarios'

export const SCENARIOS = { ...CATALOG_SCENARIOS, ...CLEANUP_SCENARIOS, ...SETTINGS_SCENARIOS }
