import { parse } from 'papaparse'

import { DATA_RECIPIENTS, type DataRecipient } from '@/core/domain/evidence/evidence.types'
import { collapseWhitespace } from '@/core/domain/text/text.fold'

import { parseEmail, parseHost, parseHttpsUrl } from '../addresses'
import { assertNoProblems, CatalogError } from '../catalog-error'
import { listUnique } from '../collections'
import type { Registration } from '../records/imported.schema'
import { readFileBytes } from '../records/json-file'

type Row = Record<string, string>

/** The questions about minors and third-party logins match no data type. */
const HEADERS_BY_DATA_TYPE_ID = {
  gender: [/collects .* gender identity/],
  'precise-location': [/collects .* precise geolocation/],
  'government-id': [/collects .* government.issued identification/],
  biometrics: [/collects .* biometric data/],
  health: [/collects .* reproductive health/],
  'sexual-orientation': [/collects .* sexual orientation/],
  'beliefs-ethnicity': [/collects .* immigration status/, /collects .* union membership/],
}

const HEADER_BY_RECIPIENT: Record<DataRecipient, RegExp> = {
  'foreign-actor': /sold .* foreign actor/,
  'federal-government': /sold .* federal government/,
  'state-government': /sold .* state governments/,
  'law-enforcement': /sold .* law enforcement/,
  'ai-developer': /sold .* GenAI/,
}

function findHeader(row: Row, pattern: RegExp): string {
  const header = Object.keys(row).find((candidate) => pattern.test(candidate))
  if (!header) throw new CatalogError(`The broker registry has no header matching ${pattern}`)
  return header
}

function getCell(row: Row, headerPattern: RegExp): string {
  return collapseWhitespace(row[findHeader(row, headerPattern)] ?? '')
}

function getCellValues(row: Row, headerPattern: RegExp): string[] {
  return getCell(row, headerPattern)
    .split(/[\s;,]+/)
    .map((value) => value.replace(/\.$/, ''))
}

function listDataTypeIds(row: Row, matchesAnswers: (answers: string[]) => boolean): string[] {
  return Object.entries(HEADERS_BY_DATA_TYPE_ID)
    .filter(([, patterns]) => matchesAnswers(patterns.map((pattern) => getCell(row, pattern))))
    .map(([dataTypeId]) => dataTypeId)
}

/** Returns undefined for a blank count, or more denied than received requests. */
function parseDeletionRequests(row: Row): Registration['deletionRequests'] {
  const received = getCell(row, /^Requests to delete - Total requests received$/)
  const denied = getCell(row, /^Requests to delete - .* Denied$/)
  if (!/^\d+$/.test(received) || !/^\d+$/.test(denied)) return undefined
  if (Number(denied) > Number(received)) return undefined
  const year = Number(findHeader(row, /^Requests to delete .* in \d{4}/).match(/\d{4}/)?.[0])
  return { year, receivedCount: Number(received), deniedCount: Number(denied) }
}

function parseRegistration(row: Row): Registration {
  const websites = getCellValues(row, /^Data broker primary website/)
  return {
    registrationId: getCell(row, /^Broker ID/),
    legalName: getCell(row, /^Data broker name/),
    domains: listUnique(websites.map(parseHost)),
    websiteUrl: parseHttpsUrl(websites[0]),
    rightsUrls: listUnique(getCellValues(row, /exercise their .* rights/).map(parseHttpsUrl)),
    email: listUnique(getCellValues(row, /contact email address/).map(parseEmail))[0],
    dataTypeIds: listDataTypeIds(row, (answers) => answers.includes('Yes')),
    deniedDataTypeIds: listDataTypeIds(row, (answers) =>
      answers.every((answer) => answer === 'No')
    ),
    recipients: DATA_RECIPIENTS.filter(
      (recipient) => getCell(row, HEADER_BY_RECIPIENT[recipient]) === 'Yes'
    ),
    deletionRequests: parseDeletionRequests(row),
  }
}

export function readRegistrations(filePath: string): Registration[] {
  const csv = readFileBytes(filePath).toString()
  const { data: rows, errors } = parse<Row>(csv, { header: true, skipEmptyLines: true })
  assertNoProblems(errors.map((error) => `${filePath}: row ${error.row}: ${error.message}`))
  return rows.map(parseRegistration)
}
