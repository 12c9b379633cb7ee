import { isScoreEstimated } from '@/core/domain/company/company.model'
import type { Category, Company } from '@/core/domain/company/company.types'
import { DIFFICULTY_PRESENTATION, getRiskPresentation } from './presentation'

const CATEGORY_PLURALS: Partial<Record<Category, string>> = {
  'AI tools': 'AI tools',
  'Data broker': 'data brokers',
  'Developer tools': 'developer tools',
  'Design & photos': 'design and photo sites',
  'Devices & telecom': 'device and telecom companies',
  'News & books': 'news and book sites',
  Jobs: 'job sites',
  Events: 'event sites',
  Other: 'companies in the catalog',
}

export function formatEstimateNote({ category }: Company): string {
  const plural = CATEGORY_PLURALS[category] ?? `${category.toLowerCase()} sites`
  return `Typical for ${plural}. We have no policy on file.`
}

export function formatScoreTitle(company: Company): string {
  return isScoreEstimated(company) ? 'Estimated privacy risk' : 'Privacy risk'
}

/** The screen-reader text for a score. */
export function formatScoreLabel(company: Company): string {
  const band = getRiskPresentation(company.riskScore).label
  return `${isScoreEstimated(company) ? 'estimated risk' : 'risk'} ${company.riskScore}, ${band}`
}

/** The screen-reader text for a company's row. */
export function formatCompanyLabel(company: Company): string {
  const difficulty = DIFFICULTY_PRESENTATION[company.difficulty].label
  return `${company.name}, ${company.category}, ${difficulty} to leave, ${formatScoreLabel(company)}`
}

export function formatParentWarning(parentAccount: string): string {
  return `Deleting can close your whole ${parentAccount} account.`
}
