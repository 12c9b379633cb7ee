import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import type { CatalogMeta, SourceCredit } from '@/core/domain/catalog/catalog.types'
import type { Company, CompanyLogo, Contact, DataType } from '@/core/domain/company/company.types'
import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'
import type { Authority, RequestTemplate, RightsSummary } from '@/core/domain/request/request.types'

import { assertNoProblems } from '../catalog-error'
import type { Catalog } from '../records/catalog'
import { buildAuthorities } from './authorities'
import { buildCompanies } from './companies'
import { findConsistencyProblems } from './consistency-checks'
import { buildContacts } from './contacts'
import { addDetails, type DetailedListing } from './details'
import { createListings } from './listings'
import { buildLogos, type Icon } from './logos'
import { buildMeta } from './meta'
import { findReferenceProblems } from './reference-checks'

/** The contents of each output file, by its name without `.json`. */
export interface Assets {
  meta: CatalogMeta
  companies: Company[]
  /** Has no entry for a company without details. */
  details: Record<string, CompanyDetails>
  logos: Record<string, CompanyLogo>
  contacts: Contact[]
  authorities: Authority[]
  'data-types': DataType[]
  rights: RightsSummary[]
  templates: RequestTemplate[]
  sources: SourceCredit[]
}

function indexDetails(listings: DetailedListing[]): Record<string, CompanyDetails> {
  return Object.fromEntries(
    listings
      .filter(({ details }) => Object.values(details).some(Boolean))
      .map(({ id, details }) => [id, details])
  )
}

function listJoinWarnings(listing: DetailedListing): string[] {
  return listing.join.unreviewedHosts.map(
    (host) => `corrections/joins.json: ${listing.id}: unreviewed host ${host}`
  )
}

/** Throws a `CatalogError` for inconsistent records. `warnings` lists skipped, unreviewed matches. */
export function buildAssets(
  catalog: Catalog,
  icons: Icon[]
): { assets: Assets; warnings: string[] } {
  const listings = addDetails(createListings(catalog), catalog)
  assertNoProblems([
    ...findReferenceProblems(catalog, listings),
    ...findConsistencyProblems(catalog, listings),
  ])

  const companies = buildCompanies(listings, catalog.dataTypes)
  const details = indexDetails(listings)
  const contacts = buildContacts(catalog, listings)
  const { logos, warnings: logoWarnings } = buildLogos(listings, catalog.logoCorrections, icons)
  return {
    assets: {
      meta: buildMeta(catalog.sources, companies, Object.values(details), contacts.length),
      companies,
      details,
      logos,
      contacts,
      authorities: buildAuthorities(catalog),
      'data-types': catalog.dataTypes,
      rights: catalog.rights,
      templates: catalog.templates,
      sources: Object.values(catalog.sources),
    },
    warnings: [...listings.flatMap(listJoinWarnings), ...logoWarnings],
  }
}

export function writeAssets(outputDirectory: string, assets: Assets): void {
  mkdirSync(outputDirectory, { recursive: true })
  for (const [name, content] of Object.entries(assets)) {
    writeFileSync(join(outputDirectory, `${name}.json`), JSON.stringify(content))
  }
}
