import { compareText, foldText } from '../text/text.fold'
import type { Category, Company, Difficulty } from './company.types'

export type SortOrder = 'risk' | 'name'

export interface CompanyFilters {
  difficulties: Difficulty[]
  categories: Category[]
  dataTypeIds: string[]
}

export const EMPTY_FILTERS: CompanyFilters = { difficulties: [], categories: [], dataTypeIds: [] }

export function isScoreEstimated(company: Company): boolean {
  return company.estimatedDataTypeIds.length > 0
}

export function isDataBroker(company: Company): boolean {
  return company.category === 'Data broker'
}

export function sortByName<Named extends { name: string }>(records: readonly Named[]): Named[] {
  return records
    .map((record) => ({ record, sortKey: foldText(record.name) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ record }) => record)
}

/** Highest score first; ties are ordered documented first, then popular first, then by name. */
export function sortByRisk(companies: readonly Company[]): Company[] {
  return sortByName(companies).sort(
    (left, right) =>
      right.riskScore - left.riskScore ||
      Number(isScoreEstimated(left)) - Number(isScoreEstimated(right)) ||
      Number(right.isPopular) - Number(left.isPopular)
  )
}

/** Keeps companies with any selected difficulty, any selected category and every selected type. */
export function filterCompanies(
  companies: readonly Company[],
  filters: CompanyFilters
): readonly Company[] {
  const { difficulties, categories, dataTypeIds } = filters
  if (difficulties.length + categories.length + dataTypeIds.length === 0) return companies
  return companies.filter(
    (company) =>
      (difficulties.length === 0 || difficulties.includes(company.difficulty)) &&
      (categories.length === 0 || categories.includes(company.category)) &&
      dataTypeIds.every((dataTypeId) => company.dataTypeIds.includes(dataTypeId))
  )
}
