import { buildAssets } from '../../../scripts/catalog/builder/assets'
import type { Catalog } from '../../../scripts/catalog/records/catalog'
import { addBroker, addPolicy, addService, createCatalog } from './catalog.fixtures'

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
})

function runBuild(): void {
  buildAssets(catalog, [])
}

it('fails on a service without a profile', () => {
  addService(catalog, 'acme')
  catalog.profiles.clear()
  expect(runBuild).toThrow('profiles/a.json: acme: missing profile')
})

it('fails on a broker without a profile', () => {
  addBroker(catalog, 'lists')
  catalog.brokerProfiles.clear()
  expect(runBuild).toThrow('broker-profiles/l.json: lists: missing profile')
})

it('fails on a profile without a service', () => {
  addService(catalog, 'acme')
  catalog.services.clear()
  expect(runBuild).toThrow('profiles/a.json: acme: no imported record')
})

it('fails on an id that a service and a broker share', () => {
  addService(catalog, 'acme')
  addBroker(catalog, 'acme')
  expect(runBuild).toThrow('acme: duplicate id')
})

it('fails on names that differ only in case and accents', () => {
  addService(catalog, 'acme')
  addService(catalog, 'zenith', { name: 'ACMÉ' })
  expect(runBuild).toThrow('profiles/z.json: zenith.name: duplicate name')
})

it('fails on a shared host without an owner', () => {
  addService(catalog, 'acme')
  addService(catalog, 'zenith', { domains: ['zenith.example', 'acme.example'] })
  expect(runBuild).toThrow('acme.example: expected an owner among acme, zenith')
})

it.each([
  ['companyIds', ['missing']],
  ['dataTypeIds', ['missing']],
  ['brokerDomain', 'missing.example'],
])('fails on a dangling reference in a policy’s %s', (field, value) => {
  addService(catalog, 'acme')
  addPolicy(catalog, 'acme', ['email'], { [field]: value })
  expect(runBuild).toThrow(`policies/a.json: acme.example.${field}: unknown reference`)
})

it('fails on a broker that merges into an unknown service', () => {
  addBroker(catalog, 'lists', [{}], { serviceId: 'missing' })
  expect(runBuild).toThrow('lists.serviceId: unknown reference "missing"')
})

it('fails on a correction for an unknown company', () => {
  catalog.joinDecisions.set('missing', {})
  expect(runBuild).toThrow('corrections/joins.json: unknown reference "missing"')
})

it('fails on an imported authority that was not reviewed', () => {
  catalog.authorities.set('dpa', { name: 'Authority' })
  expect(runBuild).toThrow('corrections/authorities.json: dpa: missing entry')
})

it('fails on a guide that mentions a deletion page that the record lacks', () => {
  addService(
    catalog,
    'acme',
    { url: undefined },
    { steps: ['Open the deletion page.', 'Confirm.'] }
  )
  expect(runBuild).toThrow('profiles/a.json: acme.steps: mentions a deletion page')
})

it('fails on a guide that sends an email without an address', () => {
  addService(catalog, 'acme', {}, { steps: ['Email support.', 'Confirm.'] })
  expect(runBuild).toThrow('profiles/a.json: acme.steps: sends an email')
})
