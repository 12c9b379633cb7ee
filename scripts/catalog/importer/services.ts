import { z } from 'zod'

import { collapseWhitespace } from '@/core/domain/text/text.fold'

import { parseEmail, parseHost, parseHttpsUrl } from '../addresses'
import { listUnique } from '../collections'
import { type Service, serviceSchema } from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'
import { createSlug, type IdRules } from './ids'
import { computeSourceHash } from './source-hash'

const siteSchema = z.object({
  name: z.string().trim().min(1),
  url: z.string(),
  difficulty: serviceSchema.shape.difficulty,
  domains: z.array(z.string()),
  notes: z.string().default(''),
  email: z.string().default(''),
  email_subject: z.string().default(''),
  email_body: z.string().default(''),
})

export const SERVICE_ID_RULES: IdRules<Service> = {
  keyGetters: [(service) => [service.name], (service) => service.domains],
  listCandidateIds: ({ name, domains: [domain = ''] }) => [
    createSlug(name),
    createSlug(`${name} ${domain}`),
  ],
}

export function readServices(filePath: string): Service[] {
  return readJsonFile(filePath, z.array(siteSchema)).map((site) => ({
    name: collapseWhitespace(site.name),
    domains: listUnique(site.domains.map(parseHost)),
    url: parseHttpsUrl(site.url),
    difficulty: site.difficulty,
    email: parseEmail(site.email),
    sourceHash: computeSourceHash(
      [site.url, site.difficulty, site.notes, site.email, site.email_subject, site.email_body].join(
        '\n'
      )
    ),
  }))
}
