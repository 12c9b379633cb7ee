import { z } from 'zod'

import { DIFFICULTIES } from '@/core/domain/company/company.types'
import { DATA_RECIPIENTS } from '@/core/domain/evidence/evidence.types'

import {
  countField,
  dateField,
  emailField,
  hashField,
  hostField,
  httpsUrlField,
  idField,
  textField,
} from './fields'

export const serviceSchema = z.strictObject({
  name: textField,
  domains: z.array(hostField),
  /** Absent when the source's URL is not https. */
  url: httpsUrlField.optional(),
  difficulty: z.enum([...DIFFICULTIES, 'limited']),
  email: emailField.optional(),
  sourceHash: hashField,
})
export type Service = z.infer<typeof serviceSchema>

const registrationSchema = z.strictObject({
  registrationId: textField,
  legalName: textField,
  domains: z.array(hostField).min(1),
  websiteUrl: httpsUrlField.optional(),
  rightsUrls: z.array(httpsUrlField),
  email: emailField.optional(),
  dataTypeIds: z.array(idField),
  deniedDataTypeIds: z.array(idField),
  recipients: z.array(z.enum(DATA_RECIPIENTS)),
  deletionRequests: z
    .strictObject({ year: z.int(), receivedCount: countField, deniedCount: countField })
    .optional(),
})
export type Registration = z.infer<typeof registrationSchema>

export const brokerSchema = z.strictObject({
  domain: hostField,
  registrations: z.array(registrationSchema).min(1),
  sourceHash: hashField,
})
export type Broker = z.infer<typeof brokerSchema>

export const REQUEST_REQUIREMENTS = [
  'username',
  'customer-number',
  'phone',
  'postal-address',
  'birth-date',
  'id-document',
] as const
export type RequestRequirement = (typeof REQUEST_REQUIREMENTS)[number]

export const contactSchema = z.strictObject({
  name: textField,
  email: emailField.optional(),
  requirements: z.array(z.enum(REQUEST_REQUIREMENTS)).min(1).optional(),
})
export type ContactRecord = z.infer<typeof contactSchema>

export const mailboxSchema = z.strictObject({ name: textField, email: emailField })
export type Mailbox = z.infer<typeof mailboxSchema>

export const breachSchema = z.strictObject({
  title: textField,
  domain: hostField,
  date: dateField,
  accountCount: countField,
  exposedData: z.array(textField),
  isVerified: z.boolean(),
})
export type Breach = z.infer<typeof breachSchema>

export const trackersSchema = z.strictObject({
  hasAdvertising: z.boolean(),
  hasAnalytics: z.boolean(),
})
export type Trackers = z.infer<typeof trackersSchema>

export const authoritySchema = z.strictObject({
  name: textField,
  formUrl: httpsUrlField.optional(),
  websiteUrl: httpsUrlField.optional(),
  email: emailField.optional(),
})
export type AuthorityRecord = z.infer<typeof authoritySchema>
