export interface CatalogCoverage {
  specificGuideCount: number
  policyCount: number
  registeredBrokerCount: number
  breachedCount: number
  estimatedCount: number
  contactCount: number
}

export interface CatalogMeta {
  version: string
  companyCount: number
  /** `YYYY-MM-DD`. */
  builtAt: string
  coverage: CatalogCoverage
}

/** The credit for one public data set. */
export interface SourceCredit {
  name: string
  /** What the catalog takes from it. */
  usage: string
  license: string
  url: string
  /** `YYYY-MM-DD` of the copy used. */
  date: string
}
