import { sortByName } from '@/core/domain/company/company.model'
import type { Contact } from '@/core/domain/company/company.types'

import { listHostAndParents } from '../addresses'
import type { Catalog } from '../records/catalog'
import type { DetailedListing } from './details'
import { removeLegalForm } from './legal-forms'

/** Returns one contact for each host that no company owns; Datarequests.org takes precedence. */
export function buildContacts(catalog: Catalog, listings: DetailedListing[]): Contact[] {
  const ownedHosts = new Set(
    listings.flatMap(({ domains, join }) => [...domains, ...join.evidenceHosts])
  )
  const contacts = new Map<string, Contact>()
  for (const [domain, { name, email }] of [...catalog.contacts, ...catalog.mailboxes]) {
    const correctedName = catalog.contactCorrections.get(domain)
    const isOwned = listHostAndParents(domain).some((host) => ownedHosts.has(host))
    if (!email || isOwned || correctedName === null || contacts.has(domain)) continue
    contacts.set(domain, {
      name: correctedName ?? removeLegalForm(name),
      domain,
      privacyEmail: email,
    })
  }
  return sortByName([...contacts.values()])
}
