const STORAGE_VERSION = 1
const VERSIONED_KEY = /^offboard:v(\d+):/
const ITEM_KEY_PREFIX = `offboard:v${STORAGE_VERSION}:item:`

export const SETTINGS_KEY = `offboard:v${STORAGE_VERSION}:settings`

/** Keyed by company, so no sequence of failed writes can leave two items for one company. */
export function getItemKey(companyId: string): string {
  return ITEM_KEY_PREFIX + companyId
}

export function isCurrentKey(key: string): boolean {
  return key === SETTINGS_KEY || key.startsWith(ITEM_KEY_PREFIX)
}

export function isNewerKey(key: string): boolean {
  return !isCurrentKey(key) && Number(VERSIONED_KEY.exec(key)?.[1]) > STORAGE_VERSION
}
