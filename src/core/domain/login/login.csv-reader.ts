import Papa from 'papaparse'
import { LoginExportError } from './login.error'
import { findColumnIndexes, findCsvHeader, type CsvHeader } from './login.header'
import type { RawLogin } from './login.types'
import { hasHttpScheme, splitUrlList } from './login.url'

const CR_OR_EMPTY_LINES = /[\r\n]{2,}|\r/g
const NON_LOGIN_TYPE = /note|card|identity/i
/** KeePassXC exports deleted entries under this group. */
const TRASH_GROUP = /(^|\/)Recycle Bin(\/|$)/i
/** Chrome omits an empty last `note` cell; a trailing delimiter adds an unnamed column. */
const OMITTABLE_COLUMN_NAMES = ['note', '']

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
  // A KeePass export has backslash escapes unless another program has rewritten it.
  const candidates = names.includes('loginname') ? [convertBackslashEscapes(body), body] : [body]
  for (const candidate of candidates) {
    const { data, errors } = Papa.parse<string[]>(candidate, { delimiter, newline: '\n' })
    if (errors.length === 0) return data
  }
  // After an unbalanced quote, no cell boundary is reliable.
  throw new LoginExportError('malformed')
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

/** False when the cell count of `row` shows that its cells may have shifted or merged. */
function isRowAligned(row: string[], { names, delimiter }: CsvHeader, username: string): boolean {
  if (row.length >= names.length) return row.length === names.length
  const omittedNames = names.slice(row.length)
  const hasMergedCells = username.includes(delimiter) || username.includes('"')
  return !hasMergedCells && omittedNames.every((name) => OMITTABLE_COLUMN_NAMES.includes(name))
}
