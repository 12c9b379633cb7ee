import { randomUUID } from 'node:crypto'
import { createItem } from '@/core/domain/cleanup/cleanup.model'
import { recordLetter } from '@/core/domain/cleanup/cleanup.request'
import type {
  ChangeContext,
  Checklist,
  CleanupItem,
  CleanupTarget,
  SentLetter,
} from '@/core/domain/cleanup/cleanup.types'
import type { Company } from '@/core/domain/company/company.types'

export const PROPERTY_SEED = 20270104

export const ERASURE_LETTER: SentLetter = {
  kind: 'erasure',
  law: 'gdpr',
  recipient: 'privacy@example.com',
}

/** Converts `localTime` (`YYYY-MM-DDTHH:mm` in Europe/Berlin) to the stored ISO form. */
export function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString()
}

export function createContext(localTime: string, followUpDays = 30): ChangeContext {
  return { now: new Date(localTime), followUpDays }
}

export function createTarget(companyId = 'acme'): CleanupTarget {
  return { companyId, companyName: 'Acme', companyDomain: `${companyId}.example` }
}

export function createTargets(targetCount: number): CleanupTarget[] {
  return Array.from({ length: targetCount }, (_, index) => createTarget(`company-${index}`))
}

/** Returns a To Do item created on 1 January 2027, with `overrides` applied. */
export function buildItem(overrides: Partial<CleanupItem> = {}): CleanupItem {
  const target = createTarget(overrides.companyId)
  return { ...createItem(randomUUID(), target, new Date('2027-01-01T09:00')), ...overrides }
}

/** Returns an item with a GDPR request sent on 4 January 2027 at 18:00 and due on 4 February. */
export function buildRequestedItem(overrides: Partial<CleanupItem> = {}): CleanupItem {
  const item = recordLetter(buildItem(), ERASURE_LETTER, createContext('2027-01-04T18:00'))
  return { ...item, ...overrides }
}

export function createChecklist(items: readonly CleanupItem[]): Checklist {
  return new Map(items.map((item) => [item.companyId, item]))
}

export function buildCompany(name: string, overrides: Partial<Company> = {}): Company {
  const domains = overrides.domains ?? ['0.example']
  return {
    id: name,
    name,
    category: 'Shopping',
    domain: domains[0]!,
    domains,
    dataTypeIds: [],
    estimatedDataTypeIds: [],
    difficulty: 'easy',
    difficultyNotes: '',
    steps: [],
    hasSpecificGuide: false,
    deletionUrl: null,
    privacyEmail: null,
    riskScore: 50,
    jurisdictions: [],
    isPopular: false,
    ...overrides,
  }
}

export function getNames(records: readonly { name: string }[]): string[] {
  return records.map(({ name }) => name)
}
