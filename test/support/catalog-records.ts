import type { Company, DataType } from '@/core/domain/company/company.types'
import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'

// Expected values come from the built files, without the app's own look-up or formatting code.

export const companies: Company[] = require('../../assets/catalog/companies.json')
export const dataTypes: DataType[] = require('../../assets/catalog/data-types.json')
const detailsById: Record<string, CompanyDetails> = require('../../assets/catalog/details.json')

type CompanyPredicate = (company: Company, details: CompanyDetails) => unknown

export function getDetails(company: Company) {
  return detailsById[company.id] ?? {}
}

export function selectCompanies(predicate: CompanyPredicate) {
  return companies.filter((company) => predicate(company, getDetails(company)))
}

export function findCompany(predicate: CompanyPredicate) {
  const [company] = selectCompanies(predicate)
  if (!company) throw new Error(`No catalog company satisfies predicate=${predicate}`)
  return company
}

export function getCompany(companyId: string) {
  return findCompany(({ id }) => id === companyId)
}

export function getDataType(dataTypeId: string) {
  return dataTypes.find(({ id }) => id === dataTypeId)
}

export function hasEstimates(company: Company) {
  return company.estimatedDataTypeIds.length > 0
}

export function isDocumented(company: Company, dataTypeId: string) {
  return (
    company.dataTypeIds.includes(dataTypeId) && !company.estimatedDataTypeIds.includes(dataTypeId)
  )
}

/** Returns the rounded percentage of all companies that satisfy `predicate`. */
export function computePercent(predicate: CompanyPredicate, decimalCount = 0) {
  return Number(
    ((100 * selectCompanies(predicate).length) / companies.length).toFixed(decimalCount)
  )
}

/** Returns the ten most collected data types, in descending order. */
export function computeTopDataTypes() {
  return dataTypes
    .map(({ id, label }) => ({
      id,
      label,
      companyCount: selectCompanies((company) => company.dataTypeIds.includes(id)).length,
      percent: computePercent((company) => company.dataTypeIds.includes(id)),
      documentedPercent: computePercent((company) => isDocumented(company, id)),
    }))
    .sort((left, right) => right.companyCount - left.companyCount)
    .slice(0, 10)
}
