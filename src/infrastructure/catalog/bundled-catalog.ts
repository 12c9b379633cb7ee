import type { CatalogPort } from '@/core/ports/catalog.port'

/** `npm run catalog:build` validates these files, so they are not validated again at run time. */
export const bundledCatalog: CatalogPort = {
  getMeta: () => require('../../../assets/catalog/meta.json'),
  getCompanies: () => require('../../../assets/catalog/companies.json'),
  getDataTypes: () => require('../../../assets/catalog/data-types.json'),
  getLogosByCompanyId: () => require('../../../assets/catalog/logos.json'),
  getDetailsByCompanyId: () => require('../../../assets/catalog/details.json'),
  getContacts: () => require('../../../assets/catalog/contacts.json'),
  getAuthorities: () => require('../../../assets/catalog/authorities.json'),
  getRightsSummaries: () => require('../../../assets/catalog/rights.json'),
  getRequestTemplates: () => require('../../../assets/catalog/templates.json'),
  getSourceCredits: () => require('../../../assets/catalog/sources.json'),
}
