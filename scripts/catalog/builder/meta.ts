import type { CatalogMeta } from '@/core/domain/catalog/catalog.types'
import { isScoreEstimated } from '@/core/domain/company/company.model'
import type { Company } from '@/core/domain/company/company.types'
import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'

import type { Sources } from '../records/content.schema'

/** `builtAt` is the newest source date, and `version` is its year and month. */
export function buildMeta(
  sources: Sources,
  companies: Company[],
  details: CompanyDetails[],
  contactCount: number
): CatalogMeta {
  const builtAt = Object.values(sources)
    .map((source) => source.date)
    .reduce((newestDate, date) => (date > newestDate ? date : newestDate))
  return {
    version: builtAt.split('-', 2).join('.'),
    companyCount: companies.length,
    builtAt,
    coverage: {
      specificGuideCount: companies.filter((company) => company.hasSpecificGuide).length,
      policyCount: details.filter(({ policy }) => policy).length,
      registeredBrokerCount: details.filter(({ registry }) => registry).length,
      breachedCount: details.filter(({ breaches }) => breaches).length,
      estimatedCount: companies.filter(isScoreEstimated).length,
      contactCount,
    },
  }
}
