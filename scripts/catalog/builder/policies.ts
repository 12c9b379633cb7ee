import type { PolicyEvidence } from '@/core/domain/evidence/evidence.types'
import { compareText } from '@/core/domain/text/text.fold'

import { groupByKeys, listUnique } from '../collections'
import type { AcceptedPolicy, Policy } from '../records/reviewed.schema'
import type { Listing } from './listings'

export interface DomainPolicy extends AcceptedPolicy {
  domain: string
}

export function listAcceptedPolicies(policies: Map<string, Policy>): DomainPolicy[] {
  return [...policies].flatMap(([domain, policy]) =>
    'rejectionReason' in policy ? [] : { ...policy, domain }
  )
}

export function findBrokerId(listings: Listing[], brokerDomain?: string): string | undefined {
  if (!brokerDomain) return undefined
  return listings.find(
    (listing) => listing.registrations.length > 0 && listing.domains.includes(brokerDomain)
  )?.id
}

export function groupPoliciesByCompanyId(
  policies: Map<string, Policy>,
  listings: Listing[]
): Map<string, DomainPolicy[]> {
  return groupByKeys(listAcceptedPolicies(policies), (policy) =>
    listUnique([...policy.companyIds, findBrokerId(listings, policy.brokerDomain)])
  )
}

/** Selects the policy on `primaryDomain`, else the newest. */
export function buildPolicyEvidence(
  policies: DomainPolicy[],
  primaryDomain: string
): PolicyEvidence | undefined {
  const [newestPolicy] = [...policies].sort((left, right) => compareText(right.date, left.date))
  const policy = policies.find(({ domain }) => domain === primaryDomain) ?? newestPolicy
  return policy && { date: policy.date, dataTypeIds: policy.dataTypeIds, url: policy.url }
}
