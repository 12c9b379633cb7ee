import { z } from 'zod'

import { collapseWhitespace, compareText } from '@/core/domain/text/text.fold'

import { parseEmail, parseHost } from '../addresses'
import {
  type ContactRecord,
  REQUEST_REQUIREMENTS,
  type RequestRequirement,
} from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'

const elementSchema = z.object({
  type: z.string(),
  desc: z.string(),
  optional: z.boolean().default(false),
})

const entitySchema = z.object({
  slug: z.string(),
  name: z.string().trim().min(1),
  web: z.string().default(''),
  email: z.string().default(''),
  'relevant-countries': z.array(z.string()),
  'required-elements': z.array(elementSchema).default([]),
  'needs-id-document': z.boolean().default(false),
})
type Entity = z.infer<typeof entitySchema>

/** Returns null for a name or an email address, which every letter already has a field for. */
function parseRequirement(element: z.infer<typeof elementSchema>): RequestRequirement | null {
  const hasAlternative = /\b(or|oder)\b|\//i.test(element.desc)
  if (element.optional || hasAlternative || /mail/i.test(element.desc)) return null
  if (element.type === 'address') return 'postal-address'
  if (element.type === 'birthdate') return 'birth-date'
  if (/phone|telefon|rufnummer/i.test(element.desc)) return 'phone'
  if (/user ?name|nutzername/i.test(element.desc)) return 'username'
  if (/customer number|kundennummer/i.test(element.desc)) return 'customer-number'
  return null
}

function listRequirements(entity: Entity): RequestRequirement[] | undefined {
  const parsed = entity['required-elements'].map(parseRequirement)
  if (entity['needs-id-document']) parsed.push('id-document')
  const requirements = REQUEST_REQUIREMENTS.filter((requirement) => parsed.includes(requirement))
  return requirements.length > 0 ? requirements : undefined
}

function isForAllCountries(entity: Entity): boolean {
  return entity['relevant-countries'].includes('all')
}

/** Orders the entities of one host. A shorter URL or slug indicates the parent entity. */
function compareEntities(left: Entity, right: Entity): number {
  return (
    Number(right.email !== '') - Number(left.email !== '') ||
    Number(isForAllCountries(right)) - Number(isForAllCountries(left)) ||
    countUrlSegments(left.web) - countUrlSegments(right.web) ||
    left.slug.length - right.slug.length ||
    compareText(left.slug, right.slug)
  )
}

function countUrlSegments(url: string): number {
  return url.split('/').filter(Boolean).length
}

/** Returns one Datarequests.org entity for each website host. */
export function readContacts(filePath: string): Map<string, ContactRecord> {
  const contacts = new Map<string, ContactRecord>()
  for (const entity of readJsonFile(filePath, z.array(entitySchema)).sort(compareEntities)) {
    const host = parseHost(entity.web)
    if (!host || contacts.has(host)) continue
    contacts.set(host, {
      name: collapseWhitespace(entity.name),
      email: parseEmail(entity.email),
      requirements: listRequirements(entity),
    })
  }
  return contacts
}
