import { MAX_ACCOUNT_IDENTIFIER_LENGTH } from '../cleanup/cleanup.schema'
import { readCsvLogins } from './login.csv-reader'
import { LoginExportError } from './login.error'
import { isJsonText, readJsonLogins } from './login.json-reader'
import { MAX_EXPORT_BYTES, type Login, type RawLogin } from './login.types'
import { parseWebsiteHostname } from './login.url'
import { extractExportEntry } from './login.zip-reader'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const KDBX_SIGNATURE = [0x03, 0xd9, 0xa2, 0x9a]
const UTF16_LE_BOM = [0xff, 0xfe]
const UTF16_BE_BOM = [0xfe, 0xff]
const PGP_ARMOR_HEADER = '-----BEGIN PGP MESSAGE-----'
const LINE_BREAK_OR_URL = /[\r\n]|:\/\//

/**
 * Returns the distinct website logins of a password-manager export, in export order.
 *
 * @throws LoginExportError when `bytes` is not a readable export.
 */
export function parseLoginExport(bytes: Uint8Array): Login[] {
  if (bytes.length > MAX_EXPORT_BYTES) throw new LoginExportError('too-large')
  const content = hasPrefix(bytes, ZIP_SIGNATURE) ? extractExportEntry(bytes) : bytes
  return normalizeLogins(readRawLogins(content))
}

function hasPrefix(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte)
}

function readRawLogins(bytes: Uint8Array): RawLogin[] {
  if (hasPrefix(bytes, KDBX_SIGNATURE)) throw new LoginExportError('encrypted')
  if (hasPrefix(bytes, UTF16_LE_BOM) || hasPrefix(bytes, UTF16_BE_BOM)) {
    throw new LoginExportError('unsupported-encoding')
  }
  const text = new TextDecoder().decode(bytes)
  if (!/\S/.test(text)) throw new LoginExportError('empty')
  if (text.startsWith(PGP_ARMOR_HEADER)) throw new LoginExportError('encrypted')
  return isJsonText(text) ? readJsonLogins(text) : readCsvLogins(text)
}

function normalizeLogins(rawLogins: RawLogin[]): Login[] {
  const loginsByKey = new Map<string, Login>()
  for (const rawLogin of rawLogins) {
    const username = sanitizeUsername(rawLogin.username)
    for (const url of rawLogin.urls) {
      const hostname = parseWebsiteHostname(url)
      if (hostname !== null) loginsByKey.set(`${hostname} ${username}`, { hostname, username })
    }
  }
  return [...loginsByKey.values()]
}

/** Returns '' for a multi-line, URL or overlong `value`: it is content of another field. */
function sanitizeUsername(value: string): string {
  const username = value.trim()
  if (username.length > MAX_ACCOUNT_IDENTIFIER_LENGTH) return ''
  return LINE_BREAK_OR_URL.test(username) ? '' : username
}
