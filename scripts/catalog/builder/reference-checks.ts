import type { Catalog } from '../records/catalog'
import { formatLocation } from '../records/shards'
import type { Listing } from './listings'
import { findBrokerId, listAcceptedPolicies } from './policies'

type KeySet = Pick<ReadonlySet<string>, 'has'>

function findUnknownKeys(
  location: string,
  keys: Iterable<string | undefined>,
  knownKeys: KeySet
): string[] {
  return [...keys]
    .filter((key) => key !== undefined && !knownKeys.has(key))
    .map((key) => `${location}: unknown reference "${key}"`)
}

function findUnpairedProfiles(
  directoryName: string,
  profiles: Map<string, unknown>,
  records: Map<string, unknown>
): string[] {
  const missingIds = [...records.keys()].filter((id) => !profiles.has(id))
  const danglingIds = [...profiles.keys()].filter((id) => !records.has(id))
  return [
    ...missingIds.map((id) => `${formatLocation(directoryName, id)}: missing profile`),
    ...danglingIds.map((id) => `${formatLocation(directoryName, id)}: no imported record`),
  ]
}

function findBrokerProblems(catalog: Catalog, dataTypeIds: KeySet): string[] {
  return [...catalog.brokers].flatMap(([id, { registrations }]) => {
    const profile = catalog.brokerProfiles.get(id)
    const location = formatLocation('brokers', id)
    const profileLocation = formatLocation('broker-profiles', id)
    const registrationIds = new Set(registrations.map(({ registrationId }) => registrationId))
    const typeIds = registrations.flatMap((row) => [...row.dataTypeIds, ...row.deniedDataTypeIds])
    return [
      ...(catalog.services.has(id) ? [`${location}: duplicate id, also a service`] : []),
      ...findUnknownKeys(`${location}.registrations`, typeIds, dataTypeIds),
      ...findUnknownKeys(`${profileLocation}.serviceId`, [profile?.serviceId], catalog.services),
      ...findUnknownKeys(
        `${profileLocation}.primaryRegistrationId`,
        [profile?.primaryRegistrationId],
        registrationIds
      ),
    ]
  })
}

function findPolicyProblems(
  catalog: Catalog,
  listings: Listing[],
  companyIds: KeySet,
  dataTypeIds: KeySet
): string[] {
  return listAcceptedPolicies(catalog.policies).flatMap((policy) => {
    const location = formatLocation('policies', policy.domain)
    const problems = [
      ...findUnknownKeys(`${location}.companyIds`, policy.companyIds, companyIds),
      ...findUnknownKeys(`${location}.dataTypeIds`, policy.dataTypeIds, dataTypeIds),
    ]
    if (policy.brokerDomain && !findBrokerId(listings, policy.brokerDomain)) {
      problems.push(`${location}.brokerDomain: unknown reference "${policy.brokerDomain}"`)
    }
    return problems
  })
}

function findAuthorityProblems({ authorities, authorityCorrections }: Catalog): string[] {
  const problems: string[] = []
  for (const id of authorities.keys()) {
    if (!authorityCorrections.has(id)) problems.push(`${id}: missing entry`)
  }
  for (const [id, correction] of authorityCorrections) {
    const { formUrl, email } = { ...authorities.get(id), ...correction }
    if (correction && !formUrl && !email) problems.push(`${id}: expected a formUrl or an email`)
  }
  return problems.map((problem) => `corrections/authorities.json: ${problem}`)
}

/** Returns a message for each missing profile and each reference to a record that doesn't exist. */
export function findReferenceProblems(catalog: Catalog, listings: Listing[]): string[] {
  const companyIds = new Set(listings.map((listing) => listing.id))
  const dataTypeIds = new Set(catalog.dataTypes.map((dataType) => dataType.id))
  const contactHosts = new Set([...catalog.contacts.keys(), ...catalog.mailboxes.keys()])
  const { joinDecisions, logoCorrections, ownerIdsBySharedHost, contactCorrections } = catalog
  return [
    ...findUnpairedProfiles('profiles', catalog.profiles, catalog.services),
    ...findUnpairedProfiles('broker-profiles', catalog.brokerProfiles, catalog.brokers),
    ...findBrokerProblems(catalog, dataTypeIds),
    ...findPolicyProblems(catalog, listings, companyIds, dataTypeIds),
    ...findAuthorityProblems(catalog),
    ...findUnknownKeys('corrections/joins.json', joinDecisions.keys(), companyIds),
    ...findUnknownKeys('corrections/logos.json', logoCorrections.keys(), companyIds),
    ...findUnknownKeys('corrections/shared-hosts.json', ownerIdsBySharedHost.values(), companyIds),
    ...findUnknownKeys('corrections/contacts.json', contactCorrections.keys(), contactHosts),
  ]
}
