import {
  createContactIndex,
  findContactByHostname,
  searchContacts,
} from '@/core/domain/company/contact.search'
import { getNames } from '../support/builders'

const index = createContactIndex([
  { name: 'Alte Bäckerei', domain: 'bread.example', privacyEmail: 'privacy@bread.example' },
  { name: 'Bäcker & Co', domain: 'example.com', privacyEmail: 'privacy@example.com' },
])

describe('searchContacts', () => {
  it.each([
    ['a name without its accent', 'ALTE BACK', 'Alte Bäckerei'],
    ['a name without its punctuation', 'backerco', 'Bäcker & Co'],
    ['a substring of a domain', 'read', 'Alte Bäckerei'],
    ['a pasted URL', 'https://shop.example.com/account', 'Bäcker & Co'],
  ])('matches %s', (_, query, expectedName) => {
    expect(getNames(searchContacts(index, query))).toEqual([expectedName])
  })

  it('puts a prefix match before a substring match', () => {
    expect(getNames(searchContacts(index, 'backer'))).toEqual(['Bäcker & Co', 'Alte Bäckerei'])
  })

  it.each(['', ' ', '&', 'qqqq'])('returns nothing for %j', (query) => {
    expect(searchContacts(index, query)).toEqual([])
  })
})

describe('findContactByHostname', () => {
  it('finds the contact of a parent domain', () => {
    expect(findContactByHostname(index, 'www.bread.example')?.name).toBe('Alte Bäckerei')
  })

  it('does not match a host that only ends in the same letters', () => {
    expect(findContactByHostname(index, 'flatbread.example')).toBeUndefined()
  })
})
