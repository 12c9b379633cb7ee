import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'

import { buildAssets } from '../../../scripts/catalog/builder/assets'
import type { Catalog } from '../../../scripts/catalog/records/catalog'
import {
  addBreach,
  addBroker,
  addPolicy,
  addService,
  buildCompany,
  createCatalog,
  SOURCE_HASH,
} from './catalog.fixtures'

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
})

function buildDetails(id: string): CompanyDetails {
  return buildAssets(catalog, []).assets.details[id] ?? {}
}

describe('a join through a subdomain', () => {
  beforeEach(() => {
    addService(catalog, 'acme', { domains: ['acme.example', 'acme.vendor.example'] })
    addBreach(catalog, 'Vendor', 'vendor.example')
    catalog.mailboxes.set('vendor.example', { name: 'Vendor', email: 'privacy@vendor.example' })
  })

  it('inherits nothing without a decision', () => {
    expect(buildCompany(catalog, 'acme')).toMatchObject({ dataTypeIds: [], privacyEmail: null })
  })

  it('is reported without a decision', () => {
    expect(buildAssets(catalog, []).warnings).toEqual([
      'corrections/joins.json: acme: unreviewed host vendor.example',
    ])
  })

  it.each([
    ['accept', ['email'], 'privacy@vendor.example'],
    ['contact-only', [], 'privacy@vendor.example'],
    ['reject', [], null],
  ] as const)('follows the decision %s', (decision, dataTypeIds, privacyEmail) => {
    catalog.joinDecisions.set('acme', { 'vendor.example': decision })
    expect(buildCompany(catalog, 'acme')).toMatchObject({ dataTypeIds, privacyEmail })
  })
})

describe('policies', () => {
  beforeEach(() => addService(catalog, 'acme'))

  it('prefers the policy on the primary domain to a newer one', () => {
    addPolicy(catalog, 'acme', ['email'], { date: '2020-01-01' })
    addPolicy(catalog, 'group', ['name'], { date: '2026-01-01', companyIds: ['acme'] })
    expect(buildDetails('acme').policy?.date).toBe('2020-01-01')
  })

  it('takes the newest policy when none is on the primary domain', () => {
    addPolicy(catalog, 'brand', ['email'], { date: '2020-01-01', companyIds: ['acme'] })
    addPolicy(catalog, 'group', ['name'], { date: '2026-01-01', companyIds: ['acme'] })
    expect(buildDetails('acme').policy?.date).toBe('2026-01-01')
  })

  it('ignores a rejected policy', () => {
    catalog.policies.set('acme.example', { sourceHash: SOURCE_HASH, rejectionReason: 'Truncated' })
    expect(buildDetails('acme').policy).toBeUndefined()
  })
})

describe('records on the primary domain', () => {
  beforeEach(() => addService(catalog, 'acme'))

  it('lists breaches newest first', () => {
    addBreach(catalog, 'Older', 'acme.example', { date: '2012-01-01' })
    addBreach(catalog, 'Newer', 'acme.example', { date: '2021-01-01' })
    expect(buildDetails('acme').breaches?.map(({ name }) => name)).toEqual(['Newer', 'Older'])
  })

  it('takes no data type from an unverified breach', () => {
    addBreach(catalog, 'Acme', 'acme.example', { isVerified: false })
    expect(buildDetails('acme').breaches).toMatchObject([{ dataTypeIds: [] }])
  })

  it('does not count partial card data as payment details', () => {
    addBreach(catalog, 'Acme', 'acme.example', {
      exposedData: ['Names', 'Partial credit card data'],
    })
    expect(buildCompany(catalog, 'acme').dataTypeIds).toEqual(['name'])
  })

  it('documents an ad profile from advertising trackers', () => {
    catalog.trackers.set('acme.example', { hasAdvertising: true, hasAnalytics: false })
    expect(buildDetails('acme').trackers?.dataTypeIds).toEqual(['ad-profile'])
  })

  it('describes the elements that a request needs', () => {
    catalog.contacts.set('acme.example', { name: 'Acme', requirements: ['phone', 'birth-date'] })
    expect(buildDetails('acme').requestDetail).toBe(
      'Include your phone number and your date of birth.'
    )
  })
})

describe('the registry', () => {
  it('merges a broker that is also a service into one company', () => {
    addService(catalog, 'acme')
    addBroker(catalog, 'lists', [{}], { serviceId: 'acme' })
    expect(buildAssets(catalog, []).assets).toMatchObject({
      companies: [{ id: 'acme', difficulty: 'easy' }],
      details: { acme: { registry: { legalName: 'lists LLC' } } },
    })
  })

  it('sums the request counts of affiliates, and counts repeated figures once', () => {
    const groupFigures = { deletionRequests: { year: 2024, receivedCount: 100, deniedCount: 5 } }
    const ownFigures = { deletionRequests: { year: 2024, receivedCount: 10, deniedCount: 1 } }
    addBroker(catalog, 'lists', [groupFigures, groupFigures, ownFigures])
    expect(buildDetails('lists').registry?.deletionRequests).toEqual({
      year: 2024,
      receivedCount: 110,
      deniedCount: 6,
    })
  })

  it('takes the legal name from the primary registration', () => {
    addBroker(catalog, 'lists', [{}, { legalName: 'Parent Inc.' }], { primaryRegistrationId: '1' })
    expect(buildDetails('lists').registry?.legalName).toBe('Parent Inc.')
  })
})
