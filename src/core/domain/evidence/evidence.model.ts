import { parseLocalDate } from '../date/date.calendar'
import { formatMonthAndYear } from '../date/date.format'
import type { CompanyDetails, Evidence } from './evidence.types'

export const BREACH_SOURCE_URL = 'https://haveibeenpwned.com/'
const REGISTRY_URL = 'https://cppa.ca.gov/data_broker_registry/'
const TRACKER_SOURCE_URL = 'https://whotracks.me/'

export interface Citation {
  kind: 'policy' | 'registry' | 'breach' | 'trackers'
  label: string
  /** Who published the source. */
  credit: string | null
  url: string
  dataTypeIds: string[]
}

function createCitation(evidence: Evidence, source: Omit<Citation, 'dataTypeIds'>): Citation {
  const label = `${source.label}, ${formatMonthAndYear(parseLocalDate(evidence.date))}`
  return { ...source, label, dataTypeIds: evidence.dataTypeIds }
}

/** Returns each source that documents at least one of the company's data types. */
export function getCitations({
  policy,
  registry,
  breaches = [],
  trackers,
}: CompanyDetails): Citation[] {
  return [
    policy &&
      createCitation(policy, {
        kind: 'policy',
        label: 'From its privacy policy',
        credit: null,
        url: policy.url,
      }),
    registry &&
      createCitation(registry, {
        kind: 'registry',
        label: 'Declared to the State of California',
        credit: 'Data broker registry',
        url: REGISTRY_URL,
      }),
    ...breaches.map((breach) =>
      createCitation(breach, {
        kind: 'breach',
        label: 'Exposed in a breach',
        credit: 'Have I Been Pwned',
        url: BREACH_SOURCE_URL,
      })
    ),
    trackers &&
      createCitation(trackers, {
        kind: 'trackers',
        label: 'Trackers seen on its website',
        credit: 'WhoTracks.me',
        url: TRACKER_SOURCE_URL,
      }),
  ].filter(
    (citation): citation is Citation => citation !== undefined && citation.dataTypeIds.length > 0
  )
}
