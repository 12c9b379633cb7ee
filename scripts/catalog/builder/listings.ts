import type { Category } from '@/core/domain/company/company.types'

import { isSiteRoot } from '../addresses'
import { listUnique } from '../collections'
import type { Catalog } from '../records/catalog'
import type { Broker, Registration, Service } from '../records/imported.schema'
import type { BrokerProfile, IdentityCorrection, Profile } from '../records/reviewed.schema'
import { formatLocation } from '../records/shards'

/** A service, a broker or both with its corrections applied, before evidence is joined. */
export interface Listing {
  id: string
  /** The `file: key` of its profile, for messages. */
  location: string
  name: string
  category: Category
  domain: string
  domains: string[]
  difficulty: Service['difficulty']
  isPopular: boolean
  deletionUrl: string | null
  /** An https URL from the source that a general guide can link. */
  websiteUrl: string | null
  deletionEmail: string | null
  registryEmail: string | null
  /** The primary registration is first. */
  registrations: Registration[]
  profile: Profile | null
}

function correctDomains(
  sourceDomains: string[],
  correction: IdentityCorrection
): Pick<Listing, 'domain' | 'domains'> {
  const { domain, addedDomains = [], removedDomains = [] } = correction
  const keptDomains = sourceDomains.filter((host) => !removedDomains.includes(host))
  const domains = listUnique([domain, ...keptDomains, ...addedDomains])
  return { domain: domains[0] ?? '', domains }
}

function createServiceListing(id: string, service: Service, profile: Profile): Listing {
  const url = service.url ?? null
  const hasDeletionPage = url !== null && (profile.hasDeletionPage ?? !isSiteRoot(url))
  // A URL that the profile rejects can belong to another company, so no guide links it.
  const isUrlRejected = profile.hasDeletionPage === false
  const { privacyEmail = service.email } = profile
  return {
    id,
    location: formatLocation('profiles', id),
    name: profile.name ?? service.name,
    category: profile.category,
    ...correctDomains(service.domains, profile),
    difficulty: service.difficulty,
    isPopular: profile.isPopular ?? false,
    deletionUrl: hasDeletionPage ? url : null,
    websiteUrl: isUrlRejected ? null : url,
    deletionEmail: privacyEmail ?? null,
    registryEmail: null,
    registrations: [],
    profile,
  }
}

function createBrokerListing(id: string, broker: Broker, profile: BrokerProfile): Listing {
  const registrations = listUnique([
    broker.registrations.find(
      ({ registrationId }) => registrationId === profile.primaryRegistrationId
    ),
    ...broker.registrations,
  ])
  const hosts = registrations.flatMap((registration) => registration.domains)
  const rightsUrls = registrations.flatMap((registration) => registration.rightsUrls)
  const {
    deletionUrl = rightsUrls.find((url) => !isSiteRoot(url)),
    privacyEmail = registrations.find((registration) => registration.email)?.email,
  } = profile
  return {
    id,
    location: formatLocation('broker-profiles', id),
    name: profile.name,
    category: 'Data broker',
    ...correctDomains([broker.domain, ...hosts], profile),
    difficulty: 'hard',
    isPopular: profile.isPopular ?? false,
    deletionUrl: deletionUrl ?? null,
    websiteUrl: registrations[0]?.websiteUrl ?? null,
    deletionEmail: null,
    registryEmail: privacyEmail ?? null,
    registrations,
    profile: null,
  }
}

function mergeListings(service: Listing, broker: Listing): Listing {
  return {
    ...service,
    domains: listUnique([...service.domains, ...broker.domains]),
    registryEmail: service.registryEmail ?? broker.registryEmail,
    registrations: [...service.registrations, ...broker.registrations],
  }
}

/** Removes each secondary host that another company owns. */
function removeSharedHosts(listing: Listing, ownerIdsByHost: Map<string, string>): Listing {
  const domains = listing.domains.filter(
    (host) => host === listing.domain || (ownerIdsByHost.get(host) ?? listing.id) === listing.id
  )
  return { ...listing, domains }
}

/** Skips a record without a profile, which `findReferenceProblems` reports. */
export function createListings(catalog: Catalog): Listing[] {
  const listings = new Map<string, Listing>()
  for (const [id, service] of catalog.services) {
    const profile = catalog.profiles.get(id)
    if (profile) listings.set(id, createServiceListing(id, service, profile))
  }
  for (const [id, broker] of catalog.brokers) {
    const profile = catalog.brokerProfiles.get(id)
    if (!profile) continue
    const listing = createBrokerListing(id, broker, profile)
    const service = profile.serviceId && listings.get(profile.serviceId)
    if (service) listings.set(service.id, mergeListings(service, listing))
    else listings.set(id, listing)
  }
  return [...listings.values()].map((listing) =>
    removeSharedHosts(listing, catalog.ownerIdsBySharedHost)
  )
}
