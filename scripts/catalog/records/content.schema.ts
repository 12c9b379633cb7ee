import { z } from 'zod'

import { LAWS, TEMPLATE_KINDS } from '@/core/domain/request/request.types'

import { dateField, httpsUrlField, idField, textField } from './fields'

export const dataTypeSchema = z.strictObject({
  id: idField,
  label: textField,
  tier: z.literal([1, 2, 3, 4, 5]),
  description: textField,
  impact: textField,
})

export const rightsSummarySchema = z.strictObject({
  law: z.enum(LAWS),
  title: textField,
  paragraphs: z.array(textField).min(1),
  responseDays: z.int().positive(),
})

export const requestTemplateSchema = z.strictObject({
  law: z.enum(LAWS),
  kind: z.enum(TEMPLATE_KINDS),
  subject: textField,
  body: z.string().min(1),
})

export const sourcesSchema = z.record(
  z.enum([
    'justdeleteme',
    'datarequests',
    'registry',
    'breaches',
    'tosdr',
    'open-terms-archive',
    'trackers',
    'simple-icons',
    '2fa-directory',
    'kagi-bangs',
  ]),
  z.strictObject({
    name: textField,
    usage: textField,
    license: textField,
    url: httpsUrlField,
    date: dateField,
  })
)
export type Sources = z.infer<typeof sourcesSchema>
