import { getRegistrableDomain } from '@/core/domain/address/address.model'
import { compareText } from '@/core/domain/text/text.fold'

import { CatalogError } from '../catalog-error'
import { groupByKeys } from '../collections'
import type { Broker, Registration } from '../records/imported.schema'
import { createSlug, type IdRules } from './ids'
import { readRegistrations } from './registrations'
import { computeSourceHash } from './source-hash'

export const BROKER_ID_RULES: IdRules<Broker> = {
  keyGetters: [
    (broker) => [broker.domain],
    (broker) => broker.registrations.map((registration) => registration.legalName),
  ],
  listCandidateIds: ({ domain }) => [
    createSlug(domain.replace(/\..*/, '')),
    createSlug(domain),
    createSlug(`${domain} broker`),
  ],
}

/** Hashes the fields that a broker profile corrects. */
function computeBrokerHash(registrations: Registration[]): string {
  const fields = registrations.map(({ legalName, domains, rightsUrls, email }) => [
    legalName,
    domains,
    rightsUrls,
    email,
  ])
  return computeSourceHash(JSON.stringify(fields))
}

/** Returns one broker for each registrable domain that a registration lists first. */
export function readBrokers(filePath: string): Broker[] {
  const sortedRegistrations = readRegistrations(filePath).sort((left, right) =>
    compareText(left.registrationId, right.registrationId)
  )
  const groups = groupByKeys(sortedRegistrations, ({ registrationId, domains: [host] }) => {
    if (!host) throw new CatalogError(`${filePath}: broker ${registrationId} has no valid website`)
    return [getRegistrableDomain(host)]
  })
  return [...groups].map(([domain, registrations]) => ({
    domain,
    registrations,
    sourceHash: computeBrokerHash(registrations),
  }))
}
