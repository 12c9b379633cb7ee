import { randomUUID } from 'node:crypto'
import { createItem, transitionItem } from '@/core/domain/cleanup/cleanup.model'
import { recordLetter } from '@/core/domain/cleanup/cleanup.request'
import { createCatalogTarget } from '@/core/domain/cleanup/cleanup.target'
import type { CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import type { Law } from '@/core/domain/request/request.types'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { getItemKey } from '@/infrastructure/repository/storage-keys'
import { createFakes, type Fakes } from '../fakes'
import { renderApp, START_TIME } from './render-app'

const CREATION_TIME = new Date(2026, 10, 2, 9)
const companiesById = new Map(bundledCatalog.getCompanies().map((company) => [company.id, company]))

export function createTodoItem(companyId: string): CleanupItem {
  return createItem(randomUUID(), createCatalogTarget(companiesById.get(companyId)), CREATION_TIME)
}

/** One To Do item for each of the `itemCount` highest-risk companies. */
export function createTodoItems(itemCount: number): CleanupItem[] {
  return [...companiesById.keys()].slice(0, itemCount).map(createTodoItem)
}

/** An item whose erasure request went to the catalog's address, with a reminder 30 days later. */
export function createRequestedItem(
  companyId: string,
  requestTime = START_TIME,
  law: Law = 'gdpr'
): CleanupItem {
  return recordLetter(
    createTodoItem(companyId),
    { kind: 'erasure', law, recipient: companiesById.get(companyId).privacyEmail },
    { now: requestTime, followUpDays: 30 }
  )
}

export function markAsDeleted(item: CleanupItem): CleanupItem {
  return transitionItem(item, 'deleted', { now: START_TIME, followUpDays: 30 })
}

export function createFakesWithItems(items: CleanupItem[]): Fakes {
  const fakes = createFakes()
  for (const item of items) {
    fakes.storage.values.set(getItemKey(item.companyId), JSON.stringify(item))
  }
  return fakes
}

export function renderAppWithItems(url: string, items: CleanupItem[]): Promise<Fakes> {
  return renderApp(url, createFakesWithItems(items))
}

export function getStoredItems(fakes: Fakes): CleanupItem[] {
  return [...fakes.storage.values]
    .filter(([key]) => key.startsWith(getItemKey('')))
    .map(([, json]) => JSON.parse(json))
}

export function getStoredItem(fakes: Fakes, companyId: string): CleanupItem | undefined {
  return getStoredItems(fakes).find((item) => item.companyId === companyId)
}
