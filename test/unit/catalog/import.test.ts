import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { importCatalog } from '../../../scripts/catalog/importer/import-catalog'
import { formatReport } from '../../../scripts/catalog/importer/report'
import { computeSourceHash } from '../../../scripts/catalog/importer/source-hash'
import type { Registration, Service } from '../../../scripts/catalog/records/imported.schema'
import { RECORD_SETS } from '../../../scripts/catalog/records/record-sets'
import { readShards } from '../../../scripts/catalog/records/shards'
import {
  REGISTRY_ROW,
  SITE,
  type SourceOverrides,
  writeJson,
  writeSources,
} from './sources.fixtures'

let directory: string

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'offboard-import-'))
})

afterEach(() => rmSync(directory, { recursive: true }))

function runImport(overrides: SourceOverrides = {}): string {
  writeSources(join(directory, 'sources'), overrides)
  return formatReport(importCatalog(join(directory, 'sources'), directory))
}

function readServices(): Map<string, Service> {
  return readShards(directory, RECORD_SETS.services)
}

function readText(relativePath: string): string {
  return readFileSync(join(directory, relativePath), 'utf8')
}

function importRegistration(cells: Partial<typeof REGISTRY_ROW>): Registration | undefined {
  runImport({ registryRows: [{ ...REGISTRY_ROW, ...cells }] })
  return readShards(directory, RECORD_SETS.brokers).get('lists')?.registrations[0]
}

describe('services', () => {
  it('stores lower-case domains without www or a path', () => {
    runImport({ sites: [{ ...SITE, domains: ['WWW.Acme.example', 'acme.example/forum'] }] })
    expect(readServices().get('acme')?.domains).toEqual(['acme.example'])
  })

  it('does not upgrade an http URL', () => {
    runImport({ sites: [{ ...SITE, url: 'http://acme.example/delete' }] })
    expect(readServices().get('acme')).not.toHaveProperty('url')
  })

  it('stores neither the note nor the email body', () => {
    runImport({ sites: [{ ...SITE, notes: 'Upstream note', email_body: 'Upstream body' }] })
    expect(readText('services/a.json')).not.toContain('Upstream')
  })

  it('writes nothing when another source is invalid', () => {
    expect(() => runImport({ breaches: [{ Name: 'Acme' }] })).toThrow('breaches.json')
    expect(readServices().size).toBe(0)
  })
})

describe('ids', () => {
  it.each([
    ['Café d’Or & Co', 'cafe-dor-co'],
    ['Пример', 'acme-example'],
  ])('derives the id of %s as %s', (name, expectedId) => {
    runImport({ sites: [{ ...SITE, name }] })
    expect([...readServices().keys()]).toEqual([expectedId])
  })

  it('appends the domain when two names have the same slug', () => {
    runImport({ sites: [SITE, { ...SITE, name: 'Acme+', domains: ['plus.example'] }] })
    expect([...readServices().keys()]).toEqual(['acme', 'acme-plus-example'])
  })

  it.each([
    ['name', { name: 'Zenith' }],
    ['domain', { domains: ['zenith.example'] }],
  ])('keeps the id when the %s changes', (_field, change) => {
    runImport()
    runImport({ sites: [{ ...SITE, ...change }] })
    expect([...readServices().keys()]).toEqual(['acme'])
  })

  it('matches by name before domain', () => {
    runImport()
    runImport({ sites: [{ ...SITE, name: 'Acme Food' }, SITE] })
    expect(readServices().get('acme')?.name).toBe('Acme')
  })

  it('does not give a new service the id of a broker', () => {
    runImport()
    runImport({ sites: [SITE, { ...SITE, name: 'Lists', domains: ['todo.example'] }] })
    expect(readServices().has('lists')).toBe(false)
  })
})

describe('brokers', () => {
  it('groups registrations by registrable domain', () => {
    const affiliate = { ...REGISTRY_ROW, 'Data broker primary website:': 'risk.lists.example' }
    runImport({ registryRows: [REGISTRY_ROW, affiliate] })
    expect([...readShards(directory, RECORD_SETS.brokers).keys()]).toEqual(['lists'])
  })

  it('splits a cell with several websites', () => {
    const cells = { 'Data broker primary website:': 'lists.example; https://www.leads.example/' }
    expect(importRegistration(cells)?.domains).toEqual(['lists.example', 'leads.example'])
  })

  it('does not deny a type that one of its two questions declares', () => {
    const registration = importRegistration({
      'Data broker collects consumers’ union membership status': 'Yes',
    })
    expect(registration?.dataTypeIds).toEqual(['beliefs-ethnicity'])
    expect(registration?.deniedDataTypeIds).not.toContain('beliefs-ethnicity')
  })

  it('takes the year of the request counts from the header', () => {
    expect(importRegistration({})?.deletionRequests).toEqual({
      year: 2024,
      receivedCount: 10,
      deniedCount: 2,
    })
  })

  it('drops counts with more denied than received requests', () => {
    const cells = { 'Requests to delete - Total requests received': '1' }
    expect(importRegistration(cells)).not.toHaveProperty('deletionRequests')
  })
})

describe('contacts and breaches', () => {
  it('prefers the entity for all countries on a shared domain', () => {
    const entity = { web: 'https://acme.example', email: 'privacy@acme.example' }
    runImport({
      entities: [
        { ...entity, slug: 'a', name: 'Acme Germany', 'relevant-countries': ['de'] },
        { ...entity, slug: 'b', name: 'Acme Global', 'relevant-countries': ['all'] },
      ],
    })
    expect(readShards(directory, RECORD_SETS.contacts).get('acme.example')?.name).toBe(
      'Acme Global'
    )
  })

  it.each([
    [{ IsVerified: null }, 1],
    [{ IsVerified: false }, 0],
    [{ IsFabricated: true }, 0],
    [{ IsSpamList: true }, 0],
    [{ IsRetired: true }, 0],
  ])('imports a breach with %j %i times', (flags, expectedCount) => {
    const breach = {
      Name: 'Acme',
      Title: 'Acme',
      Domain: 'acme.example',
      BreachDate: '2020-03-01',
      PwnCount: 1,
      DataClasses: [],
      IsVerified: true,
      IsFabricated: false,
      IsSpamList: false,
      IsRetired: false,
    }
    runImport({ breaches: [{ ...breach, ...flags }] })
    expect(readShards(directory, RECORD_SETS.breaches).size).toBe(expectedCount)
  })
})

describe('a second import', () => {
  const policies = { 'acme.example': 'First version' }

  beforeEach(() => {
    runImport()
    const sourceHash = readServices().get('acme')?.sourceHash
    writeJson(join(directory, 'profiles/a.json'), { acme: { sourceHash, category: 'Food' } })
    writeJson(join(directory, 'policies/a.json'), {
      'acme.example': {
        sourceHash: computeSourceHash('First version'),
        rejectionReason: 'Truncated',
      },
    })
  })

  it('changes nothing when the sources are the same', () => {
    const previousShard = readText('services/a.json')
    expect(runImport({ policies })).not.toMatch(/^ {2}[-+~] /m)
    expect(readText('services/a.json')).toBe(previousShard)
  })

  it('flags no reviewed record whose source is the same', () => {
    expect(runImport({ policies })).not.toContain('acme')
  })

  it('reports added and removed services', () => {
    const report = runImport({ sites: [{ ...SITE, name: 'Zenith', domains: ['zenith.example'] }] })
    expect(report).toContain('services: 1 added, 1 removed, 0 changed\n  + zenith\n  - acme')
  })

  it('reports the changed fields', () => {
    expect(runImport({ sites: [{ ...SITE, difficulty: 'hard' }] })).toContain(
      '~ acme (difficulty, sourceHash)'
    )
  })

  it('flags a profile whose note changed', () => {
    expect(runImport({ sites: [{ ...SITE, notes: 'New' }] })).toContain(
      'profiles/a.json: acme: source changed'
    )
  })

  it('does not overwrite a profile whose note changed', () => {
    const previousShard = readText('profiles/a.json')
    runImport({ sites: [{ ...SITE, notes: 'New' }] })
    expect(readText('profiles/a.json')).toBe(previousShard)
  })

  it('flags a profile whose service was removed', () => {
    expect(runImport({ sites: [] })).toContain('profiles/a.json: acme: source removed')
  })

  it('flags a label whose policy changed', () => {
    expect(runImport({ policies: { 'acme.example': 'Second version' } })).toContain(
      'policies/a.json: acme.example: source changed'
    )
  })

  it('flags identical unlabelled policies once, under the first domain', () => {
    const report = runImport({
      policies: { ...policies, 'c.example': 'Same', 'b.example': 'Same' },
    })
    expect(report.match(/\w+\.example: missing/g)).toEqual(['b.example: missing'])
  })
})
