import { foldText } from '@/core/domain/text/text.fold'

import { groupByKeys } from '../collections'
import type { Catalog } from '../records/catalog'
import type { DetailedListing } from './details'
import { selectPrivacyEmail } from './companies'
import type { Listing } from './listings'

function formatIds(listings: Listing[]): string {
  return listings.map((listing) => listing.id).join(', ')
}

function findDuplicateKeys(fileName: string, keys: string[]): string[] {
  return keys
    .filter((key, index) => keys.indexOf(key) !== index)
    .map((key) => `${fileName}: duplicate entry "${key}"`)
}

function findDuplicateNames(listings: Listing[]): string[] {
  return [...groupByKeys(listings, (listing) => [foldText(listing.name)]).values()]
    .filter((group) => group.length > 1)
    .flatMap((group) =>
      group.map(({ location, name }) => `${location}.name: duplicate name "${name}"`)
    )
}

function findSharedHostProblems(
  listings: Listing[],
  ownerIdsByHost: Map<string, string>
): string[] {
  const listingsByHost = groupByKeys(listings, (listing) => listing.domains)
  const problems: string[] = []
  for (const [host, group] of listingsByHost) {
    if (group.length > 1 && !ownerIdsByHost.has(host)) {
      problems.push(`${host}: expected an owner among ${formatIds(group)}`)
    }
  }
  for (const [host, ownerId] of ownerIdsByHost) {
    if (!listingsByHost.get(host)?.some((listing) => listing.id === ownerId)) {
      problems.push(`${host}: not a domain of ${ownerId}`)
    }
  }
  return problems.map((problem) => `corrections/shared-hosts.json: ${problem}`)
}

function findListingProblems(listing: DetailedListing): string[] {
  const { steps = [], warnings = [], difficultyNotes = '', hasDeletionPage } = listing.profile ?? {}
  const problems: string[] = []
  if (listing.domains.length === 0) problems.push('domain: the company has no domain')
  if (!listing.deletionUrl) {
    if (hasDeletionPage) problems.push('hasDeletionPage: the service has no https URL')
    const textsByField = { steps, warnings, difficultyNotes: [difficultyNotes] }
    for (const [field, texts] of Object.entries(textsByField)) {
      if (texts.some((text) => /(?<!\bno )deletion page/i.test(text))) {
        problems.push(`${field}: mentions a deletion page, but deletionUrl is null`)
      }
    }
  }
  if (!selectPrivacyEmail(listing) && steps.some((step) => /^(Email|Send an email)\b/.test(step))) {
    problems.push('steps: sends an email, but privacyEmail is null')
  }
  return problems.map((problem) => `${listing.location}.${problem}`)
}

/** Returns a message for each duplicate, and each guide that contradicts its record. */
export function findConsistencyProblems(catalog: Catalog, listings: DetailedListing[]): string[] {
  const dataTypeIds = catalog.dataTypes.map(({ id }) => id)
  const rightsKeys = catalog.rights.map(({ law }) => law)
  const templateKeys = catalog.templates.map(({ law, kind }) => `${law} ${kind}`)
  return [
    ...findDuplicateKeys('data-types.json', dataTypeIds),
    ...findDuplicateKeys('rights.json', rightsKeys),
    ...findDuplicateKeys('templates.json', templateKeys),
    ...findDuplicateNames(listings),
    ...findSharedHostProblems(listings, catalog.ownerIdsBySharedHost),
    ...listings.flatMap(findListingProblems),
  ]
}
