import { getRegistrableDomain } from '../address/address.model'
import { MAX_ACCOUNT_IDENTIFIER_LENGTH } from '../cleanup/cleanup.schema'
import { createCatalogTarget, createCustomTarget } from '../cleanup/cleanup.target'
import type { CleanupTarget } from '../cleanup/cleanup.types'
import { sortByName, sortByRisk } from '../company/company.model'
import { findCompanyByHostname, type SearchIndex } from '../company/company.search'
import type { Company, Contact } from '../company/company.types'
import { findContactByHostname, type ContactIndex } from '../company/contact.search'
import { groupByKey } from '../group-by-key'
import type { FoundAccount, Login } from './login.types'

/** Returns one account per catalog company, highest risk first, then one per other site by name. */
export function matchLogins(
  logins: readonly Login[],
  searchIndex: SearchIndex,
  contactIndex: ContactIndex
): FoundAccount[] {
  const loginsByCompany = groupByKey(logins, ({ hostname }) =>
    findCompanyByHostname(searchIndex, hostname)
  )
  const loginsByDomain = groupByKey(loginsByCompany.get(undefined) ?? [], ({ hostname }) =>
    getRegistrableDomain(hostname)
  )
  return [
    ...createCatalogAccounts(loginsByCompany),
    ...createCustomAccounts(loginsByDomain, contactIndex),
  ]
}

function createCatalogAccounts(loginsByCompany: Map<Company | undefined, Login[]>): FoundAccount[] {
  const companies = [...loginsByCompany.keys()].filter((company) => company !== undefined)
  return sortByRisk(companies).map((company) =>
    createAccount(createCatalogTarget(company), loginsByCompany.get(company)!, company)
  )
}

function createCustomAccounts(
  loginsByDomain: Map<string, Login[]>,
  contactIndex: ContactIndex
): FoundAccount[] {
  const sites = Array.from(loginsByDomain, ([website, logins]) => {
    const contact = findContact(contactIndex, logins)
    return { name: contact?.name ?? website, website, email: contact?.privacyEmail ?? null, logins }
  })
  return sortByName(sites).map((site) => createAccount(createCustomTarget(site), site.logins))
}

function findContact(contactIndex: ContactIndex, logins: Login[]): Contact | undefined {
  for (const { hostname } of logins) {
    const contact = findContactByHostname(contactIndex, hostname)
    if (contact) return contact
  }
  return undefined
}

function createAccount(target: CleanupTarget, logins: Login[], company?: Company): FoundAccount {
  const usernames = [...new Set(logins.map(({ username }) => username))].filter(Boolean)
  target.accountIdentifier = joinUsernames(usernames)
  return { target, company, usernames }
}

/** Omits each username that would exceed `MAX_ACCOUNT_IDENTIFIER_LENGTH`. */
function joinUsernames(usernames: string[]): string {
  let identifier = ''
  for (const username of usernames) {
    const candidate = identifier === '' ? username : `${identifier}, ${username}`
    if (candidate.length <= MAX_ACCOUNT_IDENTIFIER_LENGTH) identifier = candidate
  }
  return identifier
}
