import { getRegistrableDomain } from '@/core/domain/address/address.model'
import { groupByKeys, listUnique } from '../collections'
import type { Catalog } from '../records/catalog'
import type { JoinDecisions } from '../records/reviewed.schema'
import type { Listing } from './listings'

/** The hosts whose records a company takes, with its primary domain first. */
export interface Join {
  /** For breaches and trackers. */
  evidenceHosts: string[]
  /** For Datarequests.org records and policy mailboxes. */
  contactHosts: string[]
  /** Related hosts that have a record but no decision; they are not joined. */
  unreviewedHosts: string[]
}

function getRegistrableDomains(host: string): string[] {
  return [getRegistrableDomain(host)]
}

function areHostsRelated(left: string, right: string): boolean {
  return left === right || left.endsWith(`.${right}`) || right.endsWith(`.${left}`)
}

/** Groups every host that has a breach, trackers, a contact or a mailbox by registrable domain. */
export function indexRecordHosts(catalog: Catalog): Map<string, string[]> {
  const hosts = listUnique([
    ...[...catalog.breaches.values()].map((breach) => breach.domain),
    ...catalog.trackers.keys(),
    ...catalog.contacts.keys(),
    ...catalog.mailboxes.keys(),
  ])
  return groupByKeys(hosts, getRegistrableDomains)
}

/** Only the primary domain joins by default, because any other host can be a third party's. */
export function resolveJoin(
  listing: Listing,
  recordHostIndex: Map<string, string[]>,
  reviewedDecisions: JoinDecisions = {}
): Join {
  const decisions: JoinDecisions = { [listing.domain]: 'accept', ...reviewedDecisions }
  const decidedHosts = Object.keys(decisions)
  const relatedHosts = listUnique(listing.domains.flatMap(getRegistrableDomains))
    .flatMap((domain) => recordHostIndex.get(domain) ?? [])
    .filter((recordHost) => listing.domains.some((host) => areHostsRelated(host, recordHost)))
  return {
    evidenceHosts: decidedHosts.filter((host) => decisions[host] === 'accept'),
    contactHosts: decidedHosts.filter((host) => decisions[host] !== 'reject'),
    unreviewedHosts: relatedHosts.filter((host) => !decisions[host]),
  }
}
