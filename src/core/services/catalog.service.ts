import { cacheResult } from '../domain/cache-result'
import { sortByName, type SortOrder } from '../domain/company/company.model'
import { createSearchIndex, type SearchIndex } from '../domain/company/company.search'
import type { Company, CompanyLogo } from '../domain/company/company.types'
import { createContactIndex, type ContactIndex } from '../domain/company/contact.search'
import type { CompanyDetails } from '../domain/evidence/evidence.types'
import type { CatalogPort } from '../ports/catalog.port'

/** The catalog with its look-ups. Each index is built on first use. */
export interface CatalogService extends CatalogPort {
  findCompany(companyId: string): Company | undefined
  findLogo(companyId: string): CompanyLogo | undefined
  getDetails(companyId: string): CompanyDetails
  getSearchIndex(sortOrder?: SortOrder): SearchIndex
  getContactIndex(): ContactIndex
}

function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined
}

export function createCatalogService(catalog: CatalogPort): CatalogService {
  const getCompaniesById = cacheResult(
    () => new Map(catalog.getCompanies().map((company) => [company.id, company]))
  )
  const getRiskIndex = cacheResult(() => createSearchIndex(catalog.getCompanies()))
  const getNameIndex = cacheResult(() => createSearchIndex(sortByName(catalog.getCompanies())))
  return {
    ...catalog,
    findCompany: (companyId) => getCompaniesById().get(companyId),
    findLogo: (companyId) => getOwnValue(catalog.getLogosByCompanyId(), companyId),
    getDetails: (companyId) => getOwnValue(catalog.getDetailsByCompanyId(), companyId) ?? {},
    getSearchIndex: (sortOrder = 'risk') =>
      sortOrder === 'risk' ? getRiskIndex() : getNameIndex(),
    getContactIndex: cacheResult(() => createContactIndex(catalog.getContacts())),
  }
}
