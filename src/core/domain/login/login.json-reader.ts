import { LoginExportError } from './login.error'
import type { RawLogin } from './login.types'

const JSON_START = /^\s*(\{|\[\s*[[\]{"])/
const EXPORT_KEY = /"(encrypted|items|accounts|vaults)"\s*:/
const PROTON_TRASHED_STATES: unknown[] = [2, '2']
/** The `categoryUuid` of Login and Password items. */
const ONE_PASSWORD_LOGIN_CATEGORIES: unknown[] = ['001', '005', undefined]

type JsonObject = Record<string, unknown>

export function isJsonText(text: string): boolean {
  return JSON_START.test(text)
}

export function readJsonLogins(text: string): RawLogin[] {
  const root = readObject(parseJson(text))
  if (root.encrypted === true) throw new LoginExportError('encrypted')
  if (isBitwardenExport(root)) return readBitwardenLogins(root)
  if (isOnePasswordExport(root)) return readOnePasswordLogins(root)
  if (isObject(root.vaults)) return readProtonLogins(root.vaults)
  throw new LoginExportError('unsupported')
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new LoginExportError(EXPORT_KEY.test(text) ? 'malformed' : 'unsupported')
  }
}

function isBitwardenExport(root: JsonObject): boolean {
  if (!Array.isArray(root.items)) return false
  return (
    root.items.length === 0 ||
    root.items.some((item) => isObject(item) && ('login' in item || typeof item.type === 'number'))
  )
}

function isOnePasswordExport(root: JsonObject): boolean {
  return readObjects(root.accounts).some((account) => Array.isArray(account.vaults))
}

function readBitwardenLogins(root: JsonObject): RawLogin[] {
  return readObjects(root.items)
    .filter((item) => !item.deletedDate)
    .map((item) => {
      const login = readObject(item.login)
      return {
        urls: readObjects(login.uris).map(({ uri }) => readString(uri)),
        username: readString(login.username),
      }
    })
}

function readOnePasswordLogins(root: JsonObject): RawLogin[] {
  return readObjects(root.accounts)
    .flatMap((account) => readObjects(account.vaults))
    .flatMap((vault) => readObjects(vault.items))
    .filter((item) => item.trashed !== true && item.state !== 'trashed')
    .filter((item) => ONE_PASSWORD_LOGIN_CATEGORIES.includes(item.categoryUuid))
    .map((item) => {
      const overview = readObject(item.overview)
      const fields = readObjects(readObject(item.details).loginFields)
      const urls = readObjects(overview.urls).map(({ url }) => readString(url))
      return {
        urls: urls.length > 0 ? urls : [readString(overview.url)],
        username: readString(fields.find((field) => field.designation === 'username')?.value),
      }
    })
}

function readProtonLogins(vaultsById: JsonObject): RawLogin[] {
  return readObjects(Object.values(vaultsById))
    .flatMap((vault) => readObjects(vault.items))
    .filter((item) => !PROTON_TRASHED_STATES.includes(item.state))
    .map((item) => {
      const content = readObject(readObject(item.data).content)
      return {
        urls: readArray(content.urls).map(readString),
        username: readString(content.itemEmail || content.itemUsername || content.username),
      }
    })
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null
}

function readObject(value: unknown): JsonObject {
  return isObject(value) ? value : {}
}

function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : []
}

function readObjects(value: unknown): JsonObject[] {
  return readArray(value).filter(isObject)
}

function readString(value: unknown): string {
  return typeof value === 'string' ? value : ''
}
