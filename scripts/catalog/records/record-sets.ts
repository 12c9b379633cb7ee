import type { z } from 'zod'

import { hostField, idField, textField } from './fields'
import {
  authoritySchema,
  breachSchema,
  brokerSchema,
  contactSchema,
  mailboxSchema,
  serviceSchema,
  trackersSchema,
} from './imported.schema'
import { brokerProfileSchema, policySchema, profileSchema } from './reviewed.schema'
import type { RecordSet } from './shards'

function defineRecordSet<Value>(
  directoryName: string,
  keySchema: z.ZodString,
  valueSchema: z.ZodType<Value>
): RecordSet<Value> {
  return { directoryName, keySchema, valueSchema }
}

export const RECORD_SETS = {
  services: defineRecordSet('services', idField, serviceSchema),
  brokers: defineRecordSet('brokers', idField, brokerSchema),
  contacts: defineRecordSet('contacts', hostField, contactSchema),
  mailboxes: defineRecordSet('mailboxes', hostField, mailboxSchema),
  breaches: defineRecordSet('breaches', textField, breachSchema),
  trackers: defineRecordSet('trackers', hostField, trackersSchema),
  authorities: defineRecordSet('authorities', idField, authoritySchema),
  profiles: defineRecordSet('profiles', idField, profileSchema),
  brokerProfiles: defineRecordSet('broker-profiles', idField, brokerProfileSchema),
  policies: defineRecordSet('policies', hostField, policySchema),
}
