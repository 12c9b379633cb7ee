import { randomUUID } from 'node:crypto'
import { createItem } from '@/core/domain/cleanup/cleanup.model'
import {
  cleanupItemSchema,
  MAX_ACCOUNT_IDENTIFIER_LENGTH,
} from '@/core/domain/cleanup/cleanup.schema'
import { createSearchIndex } from '@/core/domain/company/company.search'
import type { Company } from '@/core/domain/company/company.types'
import { createContactIndex } from '@/core/domain/company/contact.search'
import { matchLogins } from '@/core/domain/login/login.match'
import type { FoundAccount } from '@/core/domain/login/login.types'
import { buildCompany } from '../support/builders'

function createCompany(id: string, riskScore: number, domains: string[]): Company {
  return buildCompany(id, { riskScore, domains })
}

const lowRiskCompany = createCompany('company1', 10, ['low.example'])
const highRiskCompany = createCompany('company2', 90, ['high.example', 'alias.example'])
const searchIndex = createSearchIndex([lowRiskCompany, highRiskCompany])
const contactIndex = createContactIndex([
  { name: 'Directory Entry', domain: 'example.org', privacyEmail: 'privacy@example.org' },
])

function matchHostnames(...hostnames: string[]): FoundAccount[] {
  const logins = hostnames.map((hostname) => ({ hostname, username: 'user' }))
  return matchLogins(logins, searchIndex, contactIndex)
}

function matchUsernames(...usernames: string[]): FoundAccount {
  const logins = usernames.map((username) => ({ hostname: 'low.example', username }))
  return matchLogins(logins, searchIndex, contactIndex)[0]!
}

function getNames(accounts: FoundAccount[]): string[] {
  return accounts.map(({ target }) => target.companyName)
}

describe('matchLogins', () => {
  it('groups the domains and subdomains of a company', () => {
    const accounts = matchHostnames('login.high.example', 'alias.example')
    expect(accounts.map(({ company }) => company)).toEqual([highRiskCompany])
  })

  it('orders catalog companies by descending risk, before other sites', () => {
    const accounts = matchHostnames('a.example', 'low.example', 'high.example')
    expect(getNames(accounts)).toEqual(['company2', 'company1', 'a.example'])
  })

  it('orders other sites by name, ignoring case', () => {
    const accounts = matchHostnames('example.com', 'example.org', 'a.example')
    expect(getNames(accounts)).toEqual(['a.example', 'Directory Entry', 'example.com'])
  })

  it('groups other sites by registrable domain', () => {
    expect(getNames(matchHostnames('a.example.com', 'b.example.com'))).toEqual(['example.com'])
  })

  it('separates sites under a private suffix', () => {
    expect(matchHostnames('a.github.io', 'b.github.io')).toHaveLength(2)
  })

  it('uses the name and email address of a directory entry', () => {
    expect(matchHostnames('shop.example.org')[0]?.target).toEqual({
      companyId: 'custom.example.org',
      companyName: 'Directory Entry',
      companyDomain: 'example.org',
      recipientEmail: 'privacy@example.org',
      accountIdentifier: 'user',
    })
  })

  it('lists the distinct non-empty usernames', () => {
    expect(matchUsernames('user1', '', 'user2', 'user1').usernames).toEqual(['user1', 'user2'])
  })

  it('joins only whole usernames that fit MAX_ACCOUNT_IDENTIFIER_LENGTH', () => {
    const { target } = matchUsernames('user1', 'a'.repeat(MAX_ACCOUNT_IDENTIFIER_LENGTH), 'user2')
    expect(target.accountIdentifier).toBe('user1, user2')
  })

  it.each(['high.example', 'example.org', 'bücher.example', 'a_b.example', 'github.io'])(
    'returns a target for %s that yields a valid item',
    (hostname) => {
      const item = createItem(randomUUID(), matchHostnames(hostname)[0]!.target, new Date())
      expect(cleanupItemSchema.parse(item)).toEqual(item)
    }
  )
})
