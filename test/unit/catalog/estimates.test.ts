import type { Category } from '@/core/domain/company/company.types'

import type { Catalog } from '../../../scripts/catalog/records/catalog'
import {
  addBreach,
  addBroker,
  addPolicy,
  addService,
  buildCompany,
  createCatalog,
} from './catalog.fixtures'

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
})

function addDocumentedServices(count: number, category: Category, dataTypeIds: string[]): void {
  for (let index = 0; index < count; index++) {
    const id = `documented-${catalog.services.size}`
    addService(catalog, id, {}, { category })
    addPolicy(catalog, id, dataTypeIds)
  }
}

function estimateService(category: Category): string[] {
  addService(catalog, 'acme', {}, { category })
  return buildCompany(catalog, 'acme').estimatedDataTypeIds
}

it('estimates the types that at least half of the category’s policies state', () => {
  addDocumentedServices(4, 'Food', ['email'])
  addDocumentedServices(3, 'Food', ['name'])
  addDocumentedServices(1, 'Food', ['phone'])
  addDocumentedServices(9, 'Music', ['cookies'])
  expect(estimateService('Food')).toEqual(['email'])
})

it('uses all policies for a category with fewer than eight', () => {
  addDocumentedServices(7, 'Food', ['email'])
  addDocumentedServices(9, 'Music', ['cookies'])
  expect(estimateService('Food')).toEqual(['cookies'])
})

it('estimates no tier 5 type', () => {
  addDocumentedServices(8, 'Dating', ['email', 'health', 'sexual-orientation'])
  expect(estimateService('Dating')).toEqual(['email'])
})

it('estimates health data for a health service', () => {
  addDocumentedServices(8, 'Health & fitness', ['health', 'genetic'])
  expect(estimateService('Health & fitness')).toEqual(['health'])
})

it('estimates nothing for a company with a policy', () => {
  addDocumentedServices(8, 'Food', ['email'])
  addPolicy(catalog, 'acme', ['cookies'])
  expect(estimateService('Food')).toEqual([])
})

it('does not mark a breached type as estimated', () => {
  addDocumentedServices(8, 'Food', ['email', 'name'])
  addBreach(catalog, 'Acme', 'acme.example', { exposedData: ['Email addresses'] })
  expect(estimateService('Food')).toEqual(['name'])
})

it('does not estimate a type that a broker denied', () => {
  addDocumentedServices(8, 'Data broker', ['email', 'precise-location'])
  addBroker(catalog, 'lists', [{ deniedDataTypeIds: ['precise-location'] }])
  expect(buildCompany(catalog, 'lists').dataTypeIds).toEqual(['email'])
})
