import { z } from 'zod'

import { parseHost } from '../addresses'
import { countField } from '../records/fields'
import type { Trackers } from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'

const fileSchema = z.record(
  z.string(),
  z.object({
    advertising: countField.default(0),
    pornvertising: countField.default(0),
    site_analytics: countField.default(0),
  })
)

export function readTrackers(filePath: string): Map<string, Trackers> {
  const trackers = new Map<string, Trackers>()
  for (const [domain, counts] of Object.entries(readJsonFile(filePath, fileSchema))) {
    const host = parseHost(domain)
    const hasAdvertising = counts.advertising + counts.pornvertising > 0
    const hasAnalytics = counts.site_analytics > 0
    if (host && (hasAdvertising || hasAnalytics))
      trackers.set(host, { hasAdvertising, hasAnalytics })
  }
  return trackers
}
