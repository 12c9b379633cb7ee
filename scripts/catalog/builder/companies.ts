import { sortByRisk } from '@/core/domain/company/company.model'
import { computeRiskScore } from '@/core/domain/company/company.score'
import type { Company, DataType } from '@/core/domain/company/company.types'
import { type Law, LAWS } from '@/core/domain/request/request.types'

import type { DetailedListing } from './details'
import { getDifficultyNotes } from './difficulty-notes'
import { estimateCategories } from './estimates'
import { listGeneralSteps } from './general-steps'

function listDocumentedTypeIds({ details }: DetailedListing): string[] {
  const { policy, registry, trackers, breaches = [] } = details
  return [policy, registry, trackers, ...breaches].flatMap(
    (evidence) => evidence?.dataTypeIds ?? []
  )
}

function listEstimatedTypeIds(listing: DetailedListing, categoryTypeIds: string[]): string[] {
  if (listing.details.policy) return []
  const deniedIds = listing.registrations.flatMap((registration) => registration.deniedDataTypeIds)
  const excludedIds = [...listDocumentedTypeIds(listing), ...deniedIds]
  return categoryTypeIds.filter((id) => !excludedIds.includes(id))
}

function listJurisdictions(listing: DetailedListing): Law[] {
  const laws: Law[] = []
  if (listing.contact) laws.push('gdpr')
  if (listing.registrations.length > 0) laws.push('ccpa')
  return laws.length > 0 ? laws : [...LAWS]
}

export function selectPrivacyEmail(listing: DetailedListing): string | null {
  const { deletionEmail, contact, registryEmail, mailbox } = listing
  return deletionEmail ?? contact?.email ?? registryEmail ?? mailbox?.email ?? null
}

function buildCompany(
  listing: DetailedListing,
  categoryTypeIds: string[],
  dataTypes: DataType[]
): Company {
  const estimatedDataTypeIds = listEstimatedTypeIds(listing, categoryTypeIds)
  const collectedIds = [...listDocumentedTypeIds(listing), ...estimatedDataTypeIds]
  const collectedTypes = dataTypes.filter((dataType) => collectedIds.includes(dataType.id))
  const tiers = collectedTypes.map((dataType) => dataType.tier)
  const difficulty = listing.difficulty === 'limited' ? 'hard' : listing.difficulty
  const privacyEmail = selectPrivacyEmail(listing)
  const specificSteps = listing.profile?.steps
  return {
    id: listing.id,
    name: listing.name,
    category: listing.category,
    domain: listing.domain,
    domains: listing.domains,
    dataTypeIds: collectedTypes.map((dataType) => dataType.id),
    estimatedDataTypeIds,
    difficulty,
    difficultyNotes: getDifficultyNotes(listing),
    steps: specificSteps ?? listGeneralSteps({ ...listing, privacyEmail }),
    hasSpecificGuide: specificSteps !== undefined,
    deletionUrl: listing.deletionUrl,
    privacyEmail,
    riskScore: computeRiskScore(tiers, difficulty),
    jurisdictions: listJurisdictions(listing),
    isPopular: listing.isPopular,
  }
}

export function buildCompanies(listings: DetailedListing[], dataTypes: DataType[]): Company[] {
  const estimates = estimateCategories(listings, dataTypes)
  return sortByRisk(
    listings.map((listing) =>
      buildCompany(listing, estimates.get(listing.category) ?? [], dataTypes)
    )
  )
}
