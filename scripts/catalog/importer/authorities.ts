import { z } from 'zod'

import { parseEmail, parseHttpsUrl } from '../addresses'
import { idField } from '../records/fields'
import type { AuthorityRecord } from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'

const entrySchema = z.object({
  slug: idField,
  name: z.string().trim(),
  webform: z.string().optional(),
  web: z.string().optional(),
  email: z.string().optional(),
})

export function readAuthorities(filePath: string): Map<string, AuthorityRecord> {
  const authorities = new Map<string, AuthorityRecord>()
  for (const entry of readJsonFile(filePath, z.array(entrySchema))) {
    authorities.set(entry.slug, {
      name: entry.name,
      formUrl: parseHttpsUrl(entry.webform),
      websiteUrl: parseHttpsUrl(entry.web),
      email: parseEmail(entry.email),
    })
  }
  return authorities
}
