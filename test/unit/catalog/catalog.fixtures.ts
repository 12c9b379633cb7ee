import type { Company } from '@/core/domain/company/company.types'

import dataTypes from '../../../catalog/data-types.json'
import sources from '../../../catalog/sources.json'
import { buildAssets } from '../../../scripts/catalog/builder/assets'
import type { Catalog } from '../../../scripts/catalog/records/catalog'
import { dataTypeSchema } from '../../../scripts/catalog/records/content.schema'
import type {
  Breach,
  Registration,
  Service,
} from '../../../scripts/catalog/records/imported.schema'
import type {
  AcceptedPolicy,
  BrokerProfile,
  Profile,
} from '../../../scripts/catalog/records/reviewed.schema'

export const SOURCE_HASH = '0123456789ab'

export function createCatalog(): Catalog {
  return {
    services: new Map(),
    brokers: new Map(),
    contacts: new Map(),
    mailboxes: new Map(),
    breaches: new Map(),
    trackers: new Map(),
    authorities: new Map(),
    profiles: new Map(),
    brokerProfiles: new Map(),
    policies: new Map(),
    joinDecisions: new Map(),
    ownerIdsBySharedHost: new Map(),
    logoCorrections: new Map(),
    contactCorrections: new Map(),
    authorityCorrections: new Map(),
    dataTypes: dataTypeSchema.array().parse(dataTypes),
    rights: [],
    templates: [],
    sources,
  }
}

export function addService(
  catalog: Catalog,
  id: string,
  service: Partial<Service> = {},
  profile: Partial<Profile> = {}
): void {
  catalog.services.set(id, {
    name: id,
    domains: [`${id}.example`],
    url: `https://${id}.example/delete`,
    difficulty: 'easy',
    sourceHash: SOURCE_HASH,
    ...service,
  })
  catalog.profiles.set(id, { sourceHash: SOURCE_HASH, category: 'Shopping', ...profile })
}

export function addBroker(
  catalog: Catalog,
  id: string,
  registrations: Partial<Registration>[] = [{}],
  profile: Partial<BrokerProfile> = {}
): void {
  catalog.brokers.set(id, {
    domain: `${id}.example`,
    sourceHash: SOURCE_HASH,
    registrations: registrations.map((registration, index) => ({
      registrationId: String(index),
      legalName: `${id} LLC`,
      domains: [`${id}.example`],
      rightsUrls: [],
      dataTypeIds: [],
      deniedDataTypeIds: [],
      recipients: [],
      ...registration,
    })),
  })
  catalog.brokerProfiles.set(id, { sourceHash: SOURCE_HASH, name: id, ...profile })
}

export function addPolicy(
  catalog: Catalog,
  id: string,
  dataTypeIds: string[],
  policy: Partial<AcceptedPolicy> = {}
): void {
  catalog.policies.set(`${id}.example`, {
    sourceHash: SOURCE_HASH,
    url: 'https://example.com/privacy',
    date: '2024-12-01',
    companyIds: [id],
    dataTypeIds,
    ...policy,
  })
}

export function addBreach(
  catalog: Catalog,
  name: string,
  domain: string,
  breach: Partial<Breach> = {}
): void {
  catalog.breaches.set(name, {
    title: name,
    domain,
    date: '2020-03-01',
    accountCount: 1000,
    exposedData: ['Email addresses'],
    isVerified: true,
    ...breach,
  })
}

export function buildCompany(catalog: Catalog, id: string): Company {
  const company = buildAssets(catalog, []).assets.companies.find((candidate) => candidate.id === id)
  if (!company) throw new Error(`No built company has the id "${id}"`)
  return company
}
