import { z } from 'zod'

import { CATEGORIES } from '@/core/domain/company/company.types'
import { LAWS } from '@/core/domain/request/request.types'

import {
  dateField,
  emailField,
  hashField,
  hostField,
  httpsUrlField,
  idField,
  markupField,
  textField,
} from './fields'
import { authoritySchema } from './imported.schema'

const identityCorrectionSchema = z.strictObject({
  name: textField.optional(),
  domain: hostField.optional(),
  addedDomains: z.array(hostField).optional(),
  removedDomains: z.array(hostField).optional(),
  isPopular: z.boolean().optional(),
})
export type IdentityCorrection = z.infer<typeof identityCorrectionSchema>

export const profileSchema = identityCorrectionSchema.extend({
  sourceHash: hashField,
  category: z.enum(CATEGORIES),
  /** Overrides the default: the service's URL is https and not a site root. */
  hasDeletionPage: z.boolean().optional(),
  /** Overrides the service's address; null discards it. */
  privacyEmail: emailField.nullable().optional(),
  parentAccount: textField.optional(),
  difficultyNotes: markupField.optional(),
  warnings: z.array(markupField).min(1).optional(),
  steps: z.array(markupField).min(2).max(8).optional(),
  requestSubject: textField.optional(),
  requestDetail: markupField.optional(),
})
export type Profile = z.infer<typeof profileSchema>

const acceptedPolicySchema = z.strictObject({
  sourceHash: hashField,
  url: httpsUrlField,
  date: dateField,
  companyIds: z.array(idField),
  brokerDomain: hostField.optional(),
  dataTypeIds: z.array(idField),
})
export type AcceptedPolicy = z.infer<typeof acceptedPolicySchema>

export const policySchema = z.union([
  acceptedPolicySchema,
  z.strictObject({ sourceHash: hashField, rejectionReason: textField }),
])
export type Policy = z.infer<typeof policySchema>

export const brokerProfileSchema = identityCorrectionSchema.extend({
  sourceHash: hashField,
  name: textField,
  /** The service that is the same company; its name and primary domain take precedence. */
  serviceId: idField.optional(),
  /** The registration that supplies the legal name, URL and address; the default is the first. */
  primaryRegistrationId: textField.optional(),
  /** Null discards the registry's value. */
  deletionUrl: httpsUrlField.nullable().optional(),
  /** Null discards the registry's value. */
  privacyEmail: emailField.nullable().optional(),
})
export type BrokerProfile = z.infer<typeof brokerProfileSchema>

/** By related host: whether the evidence filed under that host is the company's own. */
export const joinDecisionsSchema = z.record(hostField, z.enum(['accept', 'contact-only', 'reject']))
export type JoinDecisions = z.infer<typeof joinDecisionsSchema>

/** A Simple Icons slug, or null for no logo. */
export const logoCorrectionSchema = textField.nullable()

/** A display name, or null to discard the host's contact and mailbox. */
export const contactCorrectionSchema = textField.nullable()

/** Null omits an imported authority. */
export const authorityCorrectionSchema = authoritySchema
  .partial()
  .extend({ name: textField, law: z.enum(LAWS), country: textField, region: textField.optional() })
  .nullable()
export type AuthorityCorrection = z.infer<typeof authorityCorrectionSchema>
