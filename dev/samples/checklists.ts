import { createItem, transitionItem } from '@/core/domain/cleanup/cleanup.model'
import { recordLetter, recordResponse } from '@/core/domain/cleanup/cleanup.request'
import { createCatalogTarget, createCustomTarget } from '@/core/domain/cleanup/cleanup.target'
import type { ChangeContext, CleanupItem } from '@/core/domain/cleanup/cleanup.types'
import type { Company } from '@/core/domain/company/company.types'
import { addDays } from '@/core/domain/date/date.calendar'
import type { Law } from '@/core/domain/request/request.types'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'

type UuidFactory = () => string

function getContext(daysAgo: number): ChangeContext {
  return { now: addDays(new Date(), -daysAgo), followUpDays: 30 }
}

function getCompany(companyId: string): Company {
  const company = bundledCatalog.getCompanies().find(({ id }) => id === companyId)
  if (!company) throw new Error(`Catalog has no company with id=${companyId}`)
  return company
}

function sendRequest(
  item: CleanupItem,
  law: Law,
  recipient: string | null,
  daysAgo: number
): CleanupItem {
  return recordLetter(item, { kind: 'erasure', law, recipient }, getContext(daysAgo))
}

/** Every state. Only a made-up company is shown as late or as refusing. */
export function createMixedChecklist(createUuid: UuidFactory): CleanupItem[] {
  const { now } = getContext(40)
  const addCompany = (companyId: string): CleanupItem =>
    createItem(createUuid(), createCatalogTarget(getCompany(companyId)), now)
  const addCustom = (name: string, website: string): CleanupItem =>
    createItem(
      createUuid(),
      createCustomTarget({ name, website, email: `privacy@${website}` }),
      now
    )
  const overdueItem = sendRequest(
    addCustom('Example Shop', 'example.com'),
    'gdpr',
    'privacy@example.com',
    38
  )
  const refusedItem = sendRequest(
    addCustom('Example Forum', 'example.org'),
    'ccpa',
    'privacy@example.org',
    9
  )

  return [
    addCompany('facebook'),
    addCompany('tinder'),
    { ...overdueItem, notes: 'Auto-reply only. Ticket number is 482-119.' },
    recordResponse(refusedItem, 'refused', getContext(2).now),
    sendRequest(addCompany('airbnb'), 'gdpr', getCompany('airbnb').privacyEmail, 12),
    transitionItem(addCompany('strava'), 'requested', getContext(4)),
    ...['duolingo', 'pinterest', 'dropbox'].map((companyId, index) =>
      transitionItem(addCompany(companyId), 'deleted', getContext(3 + 5 * index))
    ),
  ]
}

/** `itemCount` items, a third in each state. Companies repeat, under new ids, past the catalog's size. */
export function createLargeChecklist(createUuid: UuidFactory, itemCount: number): CleanupItem[] {
  const companies = [...bundledCatalog.getCompanies()].sort(
    (left, right) => Number(right.isPopular) - Number(left.isPopular)
  )
  return Array.from({ length: itemCount }, (_, index) => {
    const company = companies[index % companies.length]!
    const companyId = index < companies.length ? company.id : `${company.id}.${index}`
    const item = createItem(
      createUuid(),
      { ...createCatalogTarget(company), companyId },
      getContext(90).now
    )
    if (index % 3 === 0) return item
    const requestedItem = sendRequest(
      item,
      index % 2 === 0 ? 'gdpr' : 'ccpa',
      company.privacyEmail,
      1 + (index % 50)
    )
    return index % 3 === 1 ? requestedItem : transitionItem(requestedItem, 'deleted', getContext(0))
  })
}

export function createFinishedChecklist(createUuid: UuidFactory): CleanupItem[] {
  return createMixedChecklist(createUuid).map((item) =>
    transitionItem(item, 'deleted', getContext(0))
  )
}
