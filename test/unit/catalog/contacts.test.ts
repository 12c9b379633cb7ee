import type { Contact } from '@/core/domain/company/company.types'

import { buildAssets } from '../../../scripts/catalog/builder/assets'
import { removeLegalForm } from '../../../scripts/catalog/builder/legal-forms'
import type { Catalog } from '../../../scripts/catalog/records/catalog'
import { addService, createCatalog } from './catalog.fixtures'

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
})

function buildContacts(): Contact[] {
  return buildAssets(catalog, []).assets.contacts
}

it('prefers Datarequests.org to a policy mailbox on the same domain', () => {
  catalog.contacts.set('acme.example', { name: 'Acme GmbH', email: 'dpo@acme.example' })
  catalog.mailboxes.set('acme.example', { name: 'Acme', email: 'policy@acme.example' })
  expect(buildContacts()).toEqual([
    { name: 'Acme', domain: 'acme.example', privacyEmail: 'dpo@acme.example' },
  ])
})

it('omits a contact without an address', () => {
  catalog.contacts.set('acme.example', { name: 'Acme' })
  expect(buildContacts()).toEqual([])
})

it.each(['acme.example', 'shop.acme.example'])('omits %s, which a company owns', (host) => {
  addService(catalog, 'acme')
  catalog.contacts.set(host, { name: 'Acme', email: 'dpo@acme.example' })
  expect(buildContacts()).toEqual([])
})

it('omits a contact that a correction discards', () => {
  catalog.contacts.set('acme.example', { name: 'Acme', email: 'dpo@acme.example' })
  catalog.contactCorrections.set('acme.example', null)
  expect(buildContacts()).toEqual([])
})

it.each([
  ['Acme, Inc.', 'Acme'],
  ['Acme GmbH & Co. KG', 'Acme'],
  ['Acme e. V.', 'Acme'],
  ['AG Acme Stores', 'AG Acme Stores'],
])('shortens %s to %s', (legalName, expectedName) => {
  expect(removeLegalForm(legalName)).toBe(expectedName)
})
