import { join } from 'node:path'

import { z } from 'zod'

import type { DataType } from '@/core/domain/company/company.types'
import type { RequestTemplate, RightsSummary } from '@/core/domain/request/request.types'

import {
  dataTypeSchema,
  requestTemplateSchema,
  rightsSummarySchema,
  type Sources,
  sourcesSchema,
} from './content.schema'
import { hostField, idField } from './fields'
import type {
  AuthorityRecord,
  Breach,
  Broker,
  ContactRecord,
  Mailbox,
  Service,
  Trackers,
} from './imported.schema'
import { readJsonFile } from './json-file'
import { RECORD_SETS } from './record-sets'
import {
  type AuthorityCorrection,
  authorityCorrectionSchema,
  type BrokerProfile,
  contactCorrectionSchema,
  type JoinDecisions,
  joinDecisionsSchema,
  logoCorrectionSchema,
  type Policy,
  type Profile,
} from './reviewed.schema'
import { readShards } from './shards'

/** The contents of `catalog/`, each record valid by its own schema. */
export interface Catalog {
  services: Map<string, Service>
  brokers: Map<string, Broker>
  contacts: Map<string, ContactRecord>
  mailboxes: Map<string, Mailbox>
  breaches: Map<string, Breach>
  trackers: Map<string, Trackers>
  authorities: Map<string, AuthorityRecord>
  profiles: Map<string, Profile>
  brokerProfiles: Map<string, BrokerProfile>
  policies: Map<string, Policy>
  joinDecisions: Map<string, JoinDecisions>
  ownerIdsBySharedHost: Map<string, string>
  logoCorrections: Map<string, string | null>
  contactCorrections: Map<string, string | null>
  authorityCorrections: Map<string, AuthorityCorrection>
  dataTypes: DataType[]
  rights: RightsSummary[]
  templates: RequestTemplate[]
  sources: Sources
}

export function readCatalog(directory: string): Catalog {
  function readCorrections<Value>(
    fileName: string,
    keySchema: z.ZodString,
    valueSchema: z.ZodType<Value>
  ): Map<string, Value> {
    const filePath = join(directory, 'corrections', fileName)
    return new Map(Object.entries(readJsonFile(filePath, z.record(keySchema, valueSchema))))
  }

  return {
    services: readShards(directory, RECORD_SETS.services),
    brokers: readShards(directory, RECORD_SETS.brokers),
    contacts: readShards(directory, RECORD_SETS.contacts),
    mailboxes: readShards(directory, RECORD_SETS.mailboxes),
    breaches: readShards(directory, RECORD_SETS.breaches),
    trackers: readShards(directory, RECORD_SETS.trackers),
    authorities: readShards(directory, RECORD_SETS.authorities),
    profiles: readShards(directory, RECORD_SETS.profiles),
    brokerProfiles: readShards(directory, RECORD_SETS.brokerProfiles),
    policies: readShards(directory, RECORD_SETS.policies),
    joinDecisions: readCorrections('joins.json', idField, joinDecisionsSchema),
    ownerIdsBySharedHost: readCorrections('shared-hosts.json', hostField, idField),
    logoCorrections: readCorrections('logos.json', idField, logoCorrectionSchema),
    contactCorrections: readCorrections('contacts.json', hostField, contactCorrectionSchema),
    authorityCorrections: readCorrections('authorities.json', idField, authorityCorrectionSchema),
    dataTypes: readJsonFile(join(directory, 'data-types.json'), z.array(dataTypeSchema)),
    rights: readJsonFile(join(directory, 'rights.json'), z.array(rightsSummarySchema)),
    templates: readJsonFile(join(directory, 'templates.json'), z.array(requestTemplateSchema)),
    sources: readJsonFile(join(directory, 'sources.json'), sourcesSchema),
  }
}
