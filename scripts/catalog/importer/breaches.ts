import { z } from 'zod'

import { parseHost } from '../addresses'
import { countField, dateField } from '../records/fields'
import type { Breach } from '../records/imported.schema'
import { readJsonFile } from '../records/json-file'

const entrySchema = z.object({
  Name: z.string(),
  Title: z.string().trim(),
  Domain: z.string(),
  BreachDate: dateField,
  PwnCount: countField,
  DataClasses: z.array(z.string().trim()),
  IsFabricated: z.boolean(),
  IsSpamList: z.boolean(),
  IsRetired: z.boolean(),
  /** Null when the verification status is unknown. */
  IsVerified: z.boolean().nullable(),
})
const fileSchema = z.object({ breaches: z.array(entrySchema) })

function isExcluded(entry: z.infer<typeof entrySchema>): boolean {
  return entry.IsVerified === false || entry.IsFabricated || entry.IsSpamList || entry.IsRetired
}

export function readBreaches(filePath: string): Map<string, Breach> {
  const breaches = new Map<string, Breach>()
  for (const entry of readJsonFile(filePath, fileSchema).breaches) {
    const domain = parseHost(entry.Domain)
    if (!domain || isExcluded(entry)) continue
    breaches.set(entry.Name, {
      title: entry.Title,
      domain,
      date: entry.BreachDate,
      accountCount: entry.PwnCount,
      exposedData: entry.DataClasses,
      isVerified: entry.IsVerified === true,
    })
  }
  return breaches
}
