import { findByHostname, parsePublicHostname } from '../address/address.model'
import { createTextCorpus, findMatchingIndexes, type TextCorpus } from '../text/text.corpus'
import { compactText } from '../text/text.fold'
import type { Contact } from './company.types'

const MIN_QUERY_LENGTH = 2
const MAX_MATCH_COUNT = 4

export interface ContactIndex {
  contacts: readonly Contact[]
  corpus: TextCorpus
  contactsByHostname: Map<string, Contact>
}

export function createContactIndex(contacts: readonly Contact[]): ContactIndex {
  return {
    contacts,
    corpus: createTextCorpus(
      contacts.map(({ name, domain }) => `${compactText(name)} ${compactText(domain)}`)
    ),
    contactsByHostname: new Map(contacts.map((contact) => [contact.domain, contact])),
  }
}

export function findContactByHostname(index: ContactIndex, hostname: string): Contact | undefined {
  return findByHostname(index.contactsByHostname, hostname)
}

/** Returns the owner of a typed address, or else a few substring matches, prefixes first. */
export function searchContacts(index: ContactIndex, query: string): Contact[] {
  const hostname = parsePublicHostname(query)
  const owner = hostname === null ? undefined : findContactByHostname(index, hostname)
  if (owner) return [owner]

  const compactQuery = compactText(query)
  if (compactQuery.length < MIN_QUERY_LENGTH) return []
  const matches = findMatchingIndexes(index.corpus, compactQuery).map(
    (contactIndex) => index.contacts[contactIndex]!
  )
  const prefixMatches = matches.filter(
    ({ name, domain }) =>
      domain.startsWith(compactQuery) || compactText(name).startsWith(compactQuery)
  )
  return [...new Set([...prefixMatches, ...matches])].slice(0, MAX_MATCH_COUNT)
}
