import Papa from 'papaparse'
import { LoginExportError } from './login.error'

/** Header names in lower case without separators, in order of precedence. */
const COLUMN_NAMES = {
  url: ['url', 'urls', 'loginuri', 'website'],
  username: ['email', 'username', 'loginusername', 'loginname'],
  password: ['password', 'loginpassword'],
  itemType: ['type'],
  group: ['group'],
}

const LOGIN_COLUMN_ROLES: ColumnRole[] = ['url', 'username', 'password']
const DELIMITERS = [',', ';', '\t', '|']
const MAX_SCANNED_LINE_COUNT = 20
const MAX_SCANNED_LENGTH = 16_384

type ColumnRole = keyof typeof COLUMN_NAMES

export interface CsvHeader {
  /** Normalized like `COLUMN_NAMES`. */
  names: string[]
  delimiter: string
  /** The index in the text of the line after the header. */
  bodyOffset: number
}

export function findColumnIndexes(header: CsvHeader, role: ColumnRole): number[] {
  return COLUMN_NAMES[role].map((name) => header.names.indexOf(name)).filter((index) => index >= 0)
}

/**
 * Finds the header row and its delimiter below any title lines. `text` has LF line ends.
 *
 * @throws LoginExportError when no header has a URL column.
 */
export function findCsvHeader(text: string): CsvHeader {
  const prefix = text.slice(0, MAX_SCANNED_LENGTH)
  const candidates: CsvHeader[] = []
  for (const candidate of generateHeaderCandidates(prefix)) {
    if (countLoginColumns(candidate) >= 2) {
      if (!hasColumn(candidate, 'url')) throw new LoginExportError('no-url-column')
      return candidate
    }
    candidates.push(candidate)
  }

  if (prefix.includes('\0')) throw new LoginExportError('unsupported')
  const urlOnlyHeader = candidates.find((candidate) => hasColumn(candidate, 'url'))
  if (urlOnlyHeader) return urlOnlyHeader
  throw new LoginExportError(isTable(candidates) ? 'no-url-column' : 'unsupported')
}

/** Yields each leading line once per delimiter. */
function* generateHeaderCandidates(text: string): Generator<CsvHeader> {
  let bodyOffset = 0
  for (const line of text.split('\n', MAX_SCANNED_LINE_COUNT)) {
    bodyOffset += line.length + 1
    for (const delimiter of DELIMITERS) {
      const [cells] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data
      if (cells) yield { names: cells.map(normalizeColumnName), delimiter, bodyOffset }
    }
  }
}

function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[\s"_-]/g, '')
}

function hasColumn(header: CsvHeader, role: ColumnRole): boolean {
  return findColumnIndexes(header, role).length > 0
}

function countLoginColumns(header: CsvHeader): number {
  return LOGIN_COLUMN_ROLES.filter((role) => hasColumn(header, role)).length
}

/** True when one delimiter splits two or more lines into the same number of cells. */
function isTable(candidates: CsvHeader[]): boolean {
  return DELIMITERS.some((delimiter) => {
    const cellCounts = candidates
      .filter((candidate) => candidate.delimiter === delimiter)
      .map((candidate) => candidate.names.length)
    return (
      cellCounts.length > 1 && cellCounts.every((count) => count > 1 && count === cellCounts[0])
    )
  })
}
