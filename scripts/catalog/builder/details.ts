import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'

import { groupByKeys } from '../collections'
import type { Catalog } from '../records/catalog'
import type { ContactRecord, Mailbox } from '../records/imported.schema'
import { buildBreachEvidence } from './breaches'
import { indexRecordHosts, type Join, resolveJoin } from './joins'
import type { Listing } from './listings'
import { buildPolicyEvidence, groupPoliciesByCompanyId } from './policies'
import { buildRegistryEvidence } from './registry'
import { formatRequestDetail } from './request-detail'
import { buildTrackerEvidence } from './trackers'

export interface DetailedListing extends Listing {
  join: Join
  contact?: ContactRecord
  mailbox?: Mailbox
  details: CompanyDetails
}

/** Joins each listing with its evidence and contact records. */
export function addDetails(listings: Listing[], catalog: Catalog): DetailedListing[] {
  const recordHostIndex = indexRecordHosts(catalog)
  const breachesByHost = groupByKeys([...catalog.breaches], ([, breach]) => [breach.domain])
  const policiesByCompanyId = groupPoliciesByCompanyId(catalog.policies, listings)

  return listings.map((listing) => {
    const { id, profile } = listing
    const join = resolveJoin(listing, recordHostIndex, catalog.joinDecisions.get(id))
    const contactHosts = join.contactHosts.filter(
      (host) => catalog.contactCorrections.get(host) !== null
    )
    const contacts = contactHosts.flatMap((host) => catalog.contacts.get(host) ?? [])
    const contact = contacts.find(({ email }) => email) ?? contacts[0]
    const [mailbox] = contactHosts.flatMap((host) => catalog.mailboxes.get(host) ?? [])
    const trackers = join.evidenceHosts.flatMap((host) => catalog.trackers.get(host) ?? [])
    const breaches = join.evidenceHosts.flatMap((host) => breachesByHost.get(host) ?? [])
    const details: CompanyDetails = {
      warnings: profile?.warnings,
      parentAccount: profile?.parentAccount,
      requestSubject: profile?.requestSubject,
      requestDetail: profile?.requestDetail ?? formatRequestDetail(contact?.requirements),
      policy: buildPolicyEvidence(policiesByCompanyId.get(id) ?? [], listing.domain),
      registry: buildRegistryEvidence(listing.registrations, catalog.sources.registry.date),
      trackers: buildTrackerEvidence(trackers, catalog.sources.trackers.date),
      breaches: buildBreachEvidence(breaches),
    }
    return { ...listing, join, contact, mailbox, details }
  })
}
