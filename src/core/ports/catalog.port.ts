import type { CatalogMeta, SourceCredit } from '../domain/catalog/catalog.types'
import type { Company, CompanyLogo, Contact, DataType } from '../domain/company/company.types'
import type { CompanyDetails } from '../domain/evidence/evidence.types'
import type { Authority, RequestTemplate, RightsSummary } from '../domain/request/request.types'

/** The bundled catalog. Each method loads its file on the first call. */
export interface CatalogPort {
  getMeta(): CatalogMeta
  /** In `sortByRisk` order. */
  getCompanies(): Company[]
  getDataTypes(): DataType[]
  getLogosByCompanyId(): Record<string, CompanyLogo>
  getDetailsByCompanyId(): Record<string, CompanyDetails>
  /** In `sortByName` order. */
  getContacts(): Contact[]
  getAuthorities(): Authority[]
  getRightsSummaries(): RightsSummary[]
  getRequestTemplates(): RequestTemplate[]
  getSourceCredits(): SourceCredit[]
}
