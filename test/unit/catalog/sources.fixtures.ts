import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { unparse } from 'papaparse'

export const SITE = {
  name: 'Acme',
  url: 'https://acme.example/delete',
  difficulty: 'easy',
  domains: ['acme.example'],
}

export const REGISTRY_ROW = {
  'Broker ID': '1000',
  'Data broker name:': 'Lists, Inc.',
  'Data broker primary website:': 'https://www.lists.example',
  'Data broker primary contact email address:': 'privacy@lists.example',
  'How consumers can exercise their CA Consumer Privacy rights:': 'https://lists.example/rights',
  'Data broker collects consumers’ government‑issued identification numbers': 'No',
  'Data broker collects consumers’ citizenship data, including immigration status': 'No',
  'Data broker collects consumers’ union membership status': 'No',
  'Data broker collects consumers’ sexual orientation status': 'No',
  'Data broker collects consumers’ gender identity': 'No',
  'Data broker collects consumers’ biometric data': 'No',
  'Data broker collects consumers’ precise geolocation': 'No',
  'Data broker collects consumers’ reproductive health care data': 'No',
  'Data broker sold data to a foreign actor': 'No',
  'Data broker sold data to the federal government': 'No',
  'Data broker sold data to other state governments': 'No',
  'Data broker sold data to law enforcement': 'Yes',
  'Data broker sold data to a developer of a GenAI system': 'No',
  'Requests to delete - Total requests received': '10',
  'Requests to delete - Total requests received - Denied': '2',
  'Requests to delete - Days to respond in 2024 - Mean': '5',
}

export interface SourceOverrides {
  sites?: object[]
  registryRows?: object[]
  entities?: object[]
  breaches?: object[]
  /** Policy texts of at most 512 bytes, by domain. */
  policies?: Record<string, string>
}

export function writeJson(filePath: string, content: unknown): void {
  mkdirSync(dirname(filePath), { recursive: true })
  writeFileSync(filePath, JSON.stringify(content))
}

function createTarEntry([domain, text]: [string, string]): Buffer {
  const entry = Buffer.alloc(1024)
  entry.write(`policies/${domain}.txt`, 0)
  entry.write(Buffer.byteLength(text).toString(8), 124)
  entry.write(text, 512)
  return entry
}

export function writeSources(directory: string, overrides: SourceOverrides): void {
  const {
    sites = [SITE],
    registryRows = [REGISTRY_ROW],
    entities = [],
    breaches = [],
    policies = {},
  } = overrides
  writeJson(join(directory, 'justdeleteme.json'), sites)
  writeJson(join(directory, 'datarequests-companies.json'), entities)
  writeJson(join(directory, 'datarequests-authorities.json'), [])
  writeJson(join(directory, 'breaches.json'), { breaches })
  writeJson(join(directory, 'policy-mailboxes.json'), {})
  writeJson(join(directory, 'site-trackers.json'), {})
  writeFileSync(join(directory, 'california-brokers.csv'), unparse(registryRows))
  const archive = Buffer.concat(Object.entries(policies).map(createTarEntry))
  writeFileSync(join(directory, 'policies.tar.gz'), gzipSync(archive))
}
