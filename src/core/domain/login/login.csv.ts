import Papa from 'papaparse'
import { LoginExportError } from './login.error'
import { findColumnIndexes, findCsvHeader, type CsvHeader } from './login.header'
import type { RawLogin } from './login.types'
import { hasHttpScheme, splitUrlList } from './login.url'

const CR_OR_EMPTY_LINES = /[\r\n]{2,}|\r/g
const NON_LOGIN_TYPE = /note|card|identity/i
/** KeePassXC exports deleted entries under this group. */
const TRASH_GROUP = /(^|\/)Recycle Bin(\/|$)/i

export function readCsvLogins(text: string): RawLogin[] {
  const normalizedText = text.replace(CR_OR_EMPTY_LINES, '\n')
  const header = findCsvHeader(normalizedText)
  const urlIndexes = findColumnIndexes(header, 'url')
  const usernameIndexes = findColumnIndexes(header, 'username')
  const itemTypeIndexes = findColumnIndexes(header, 'itemType')
  const groupIndexes = findColumnIndexes(header, 'group')

  return parseRows(normalizedText.slice(header.bodyOffset), header)
    .filter((row) => !NON_LOGIN_TYPE.test(getFirstValue(row, itemTypeIndexes)))
    .filter((row) => !TRASH_GROUP.test(getFirstValue(row, groupIndexes)))
    .map((row) => {
      const urls = splitUrlList(getFirstValue(row, urlIndexes))
      const username = getFirstValue(row, usernameIndexes)
      if (isRowAligned(row, header, username)) return { urls, username }
      // Any cell of a shifted row can be a password, so only an explicit URL is kept.
      return { urls: urls.filter(hasHttpScheme), username: '' }
    })
}

function parseRows(body: string, { names, delimiter }: CsvHeader): string[][] {
  const csv = names.includes('loginname') ? convertBackslashEscapes(body) : body
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n' })
  // After an unbalanced quote, no cell boundary is reliable.
  if (errors.length > 0) throw new LoginExportError('damaged')
  return data
}

/** Converts the `\"` and `\\` of KeePass's "Login Name" format to RFC 4180. */
function convertBackslashEscapes(body: string): string {
  return body.replace(/\\["\\]/g, (sequence) => (sequence === '\\"' ? '""' : '\\'))
}

/** Returns the first non-blank cell at `columnIndexes`, trimmed, or ''. */
function getFirstValue(row: string[], columnIndexes: number[]): string {
  for (const columnIndex of columnIndexes) {
    const value = row[columnIndex]?.trim()
    if (value) return value
  }
  return ''
}

/** Chrome omits an empty trailing note. Any other cell count means that cells have shifted. */
function isRowAligned(row: string[], { names, delimiter }: CsvHeader, username: string): boolean {
  if (row.length === names.length) return true
  const omitsOnlyNote = names.slice(row.length).join('') === 'note'
  const hasMergedCells = username.includes(delimiter) || username.includes('"')
  return omitsOnlyNote && !hasMergedCells
}
