import type { Catalog } from '../../../scripts/catalog/records/catalog'
import type { Service } from '../../../scripts/catalog/records/imported.schema'
import { addBroker, addService, buildCompany, createCatalog } from './catalog.fixtures'

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
})

describe('domains', () => {
  it('applies the profile’s corrections, primary first', () => {
    addService(
      catalog,
      'acme',
      { domains: ['old.example', 'vendor.example', 'acme.example'] },
      { domain: 'acme.example', addedDomains: ['new.example'], removedDomains: ['vendor.example'] }
    )
    expect(buildCompany(catalog, 'acme').domains).toEqual([
      'acme.example',
      'old.example',
      'new.example',
    ])
  })

  it('removes a secondary host that another company owns', () => {
    addService(catalog, 'acme')
    addService(catalog, 'zenith', { domains: ['zenith.example', 'acme.example'] })
    catalog.ownerIdsBySharedHost.set('acme.example', 'acme')
    expect(buildCompany(catalog, 'zenith').domains).toEqual(['zenith.example'])
  })
})

describe('deletionUrl', () => {
  it.each(['https://acme.example', 'https://acme.example/', 'https://acme.example/#/'])(
    'is null for the site root %s',
    (url) => {
      addService(catalog, 'acme', { url })
      expect(buildCompany(catalog, 'acme').deletionUrl).toBeNull()
    }
  )

  it.each(['https://acme.example/?page=delete', 'https://acme.example/#/delete'])(
    'keeps %s',
    (url) => {
      addService(catalog, 'acme', { url })
      expect(buildCompany(catalog, 'acme').deletionUrl).toBe(url)
    }
  )

  it('keeps a root that the profile marks as a deletion page', () => {
    addService(catalog, 'acme', { url: 'https://privacy.acme.example' }, { hasDeletionPage: true })
    expect(buildCompany(catalog, 'acme').deletionUrl).toBe('https://privacy.acme.example')
  })

  it('is a broker’s first rights URL that is not a root', () => {
    addBroker(catalog, 'lists', [
      { rightsUrls: ['https://lists.example', 'https://lists.example/rights'] },
    ])
    expect(buildCompany(catalog, 'lists').deletionUrl).toBe('https://lists.example/rights')
  })

  it('is null when a broker’s profile discards the registry’s URL', () => {
    addBroker(catalog, 'lists', [{ rightsUrls: ['https://lists.example/pricing'] }], {
      deletionUrl: null,
    })
    expect(buildCompany(catalog, 'lists').deletionUrl).toBeNull()
  })
})

describe('privacyEmail', () => {
  it('prefers JustDeleteMe to Datarequests.org', () => {
    addService(catalog, 'acme', { email: 'delete@acme.example' })
    catalog.contacts.set('acme.example', { name: 'Acme', email: 'dpo@acme.example' })
    expect(buildCompany(catalog, 'acme').privacyEmail).toBe('delete@acme.example')
  })

  it('prefers Datarequests.org to the registry', () => {
    addBroker(catalog, 'lists', [{ email: 'registry@lists.example' }])
    catalog.contacts.set('lists.example', { name: 'Lists', email: 'dpo@lists.example' })
    expect(buildCompany(catalog, 'lists').privacyEmail).toBe('dpo@lists.example')
  })

  it('prefers the registry to the policy’s mailbox', () => {
    addBroker(catalog, 'lists', [{ email: 'registry@lists.example' }])
    catalog.mailboxes.set('lists.example', { name: 'Lists', email: 'policy@lists.example' })
    expect(buildCompany(catalog, 'lists').privacyEmail).toBe('registry@lists.example')
  })

  it('is null without a source', () => {
    addService(catalog, 'acme')
    expect(buildCompany(catalog, 'acme').privacyEmail).toBeNull()
  })
})

describe('jurisdictions', () => {
  it('is GDPR for a company in Datarequests.org', () => {
    addService(catalog, 'acme')
    catalog.contacts.set('acme.example', { name: 'Acme' })
    expect(buildCompany(catalog, 'acme').jurisdictions).toEqual(['gdpr'])
  })

  it('is CCPA for a registered broker', () => {
    addBroker(catalog, 'lists')
    expect(buildCompany(catalog, 'lists').jurisdictions).toEqual(['ccpa'])
  })

  it('is both laws when unknown', () => {
    addService(catalog, 'acme')
    expect(buildCompany(catalog, 'acme').jurisdictions).toEqual(['gdpr', 'ccpa'])
  })
})

describe('guides', () => {
  it('rates a limited service hard, with a note on proof of residence', () => {
    addService(catalog, 'acme', { difficulty: 'limited' }, { difficultyNotes: 'Posts stay up.' })
    expect(buildCompany(catalog, 'acme')).toMatchObject({
      difficulty: 'hard',
      difficultyNotes: 'Posts stay up. Expect to be asked for proof of residence.',
    })
  })

  it('marks the profile’s steps as specific', () => {
    const steps = ['Sign in.', 'Select **Delete**.']
    addService(catalog, 'acme', {}, { steps })
    expect(buildCompany(catalog, 'acme')).toMatchObject({ steps, hasSpecificGuide: true })
  })

  it.each<[string, Partial<Service>, string]>([
    ['deletion page', {}, 'Tap **Open deletion page**'],
    ['email', { difficulty: 'hard', email: 'help@acme.example' }, 'letter to help@acme.example'],
    [
      'support',
      { difficulty: 'hard', url: 'https://acme.example' },
      'support address on [acme.example](https://acme.example)',
    ],
    ['impossible', { difficulty: 'impossible' }, 'Remove whatever personal details'],
  ])('gives the general guide for the %s route', (_route, service, expectedText) => {
    addService(catalog, 'acme', service)
    expect(buildCompany(catalog, 'acme').steps.join(' ')).toContain(expectedText)
  })

  it('links no site without an https URL', () => {
    addService(catalog, 'acme', { url: undefined })
    expect(buildCompany(catalog, 'acme').steps.join(' ')).not.toContain('](')
  })

  it('mentions no account in a broker’s guide', () => {
    addBroker(catalog, 'lists')
    expect(buildCompany(catalog, 'lists').steps.join(' ')).not.toContain('account')
  })
})
