import type { Evidence } from '@/core/domain/evidence/evidence.types'

import type { Trackers } from '../records/imported.schema'

export function buildTrackerEvidence(sites: Trackers[], date: string): Evidence | undefined {
  const dataTypeIds: string[] = []
  if (sites.some((site) => site.hasAnalytics)) dataTypeIds.push('usage-activity')
  if (sites.some((site) => site.hasAdvertising)) dataTypeIds.push('ad-profile')
  return dataTypeIds.length > 0 ? { date, dataTypeIds } : undefined
}
