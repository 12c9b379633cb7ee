import { join } from 'node:path'

import { RECORD_SETS } from '../records/record-sets'
import { readShards, type RecordSet, writeShards } from '../records/shards'
import { readAuthorities } from './authorities'
import { readBreaches } from './breaches'
import { BROKER_ID_RULES, readBrokers } from './brokers'
import { readContacts } from './contacts'
import { assignIds } from './ids'
import { readMailboxes } from './mailboxes'
import { readPolicyHashes } from './policies'
import { diffRecords, type ImportReport, type RecordChanges } from './report'
import { flagPolicies, flagProfiles } from './review-flags'
import { readServices, SERVICE_ID_RULES } from './services'
import { readTrackers } from './trackers'

function replaceRecords<Value extends Record<string, unknown>>(
  catalogDirectory: string,
  recordSet: RecordSet<Value>,
  records: Map<string, Value>
): RecordChanges {
  const previousRecords = readShards(catalogDirectory, recordSet)
  writeShards(catalogDirectory, recordSet, records)
  return diffRecords(recordSet.directoryName, previousRecords, records)
}

/** Replaces the imported records. Every source is read first, so an invalid one changes nothing. */
export function importCatalog(sourcesDirectory: string, catalogDirectory: string): ImportReport {
  const previousServices = readShards(catalogDirectory, RECORD_SETS.services)
  const previousBrokers = readShards(catalogDirectory, RECORD_SETS.brokers)
  const services = assignIds(
    readServices(join(sourcesDirectory, 'justdeleteme.json')),
    previousServices,
    previousBrokers.keys(),
    SERVICE_ID_RULES
  )
  const brokers = assignIds(
    readBrokers(join(sourcesDirectory, 'california-brokers.csv')),
    previousBrokers,
    [...previousServices.keys(), ...services.keys()],
    BROKER_ID_RULES
  )
  const contacts = readContacts(join(sourcesDirectory, 'datarequests-companies.json'))
  const mailboxes = readMailboxes(join(sourcesDirectory, 'policy-mailboxes.json'))
  const breaches = readBreaches(join(sourcesDirectory, 'breaches.json'))
  const trackers = readTrackers(join(sourcesDirectory, 'site-trackers.json'))
  const authorities = readAuthorities(join(sourcesDirectory, 'datarequests-authorities.json'))
  const policyHashes = readPolicyHashes(join(sourcesDirectory, 'policies.tar.gz'))

  const profiles = readShards(catalogDirectory, RECORD_SETS.profiles)
  const brokerProfiles = readShards(catalogDirectory, RECORD_SETS.brokerProfiles)
  const policies = readShards(catalogDirectory, RECORD_SETS.policies)

  return {
    changes: [
      replaceRecords(catalogDirectory, RECORD_SETS.services, services),
      replaceRecords(catalogDirectory, RECORD_SETS.brokers, brokers),
      replaceRecords(catalogDirectory, RECORD_SETS.contacts, contacts),
      replaceRecords(catalogDirectory, RECORD_SETS.mailboxes, mailboxes),
      replaceRecords(catalogDirectory, RECORD_SETS.breaches, breaches),
      replaceRecords(catalogDirectory, RECORD_SETS.trackers, trackers),
      replaceRecords(catalogDirectory, RECORD_SETS.authorities, authorities),
    ],
    reviewFlags: [
      ...flagProfiles(RECORD_SETS.profiles.directoryName, profiles, services),
      ...flagProfiles(RECORD_SETS.brokerProfiles.directoryName, brokerProfiles, brokers),
      ...flagPolicies(policies, policyHashes),
    ],
  }
}
