import type { CleanupTarget } from '../cleanup/cleanup.types'
import type { Company } from '../company/company.types'

/** The size limit of an export file, and of a decompressed ZIP entry. */
export const MAX_EXPORT_BYTES = 25 * 1024 * 1024

export interface Login {
  /** The full host in lower case. */
  hostname: string
  /** Empty when the export has none. */
  username: string
}

/** An export item before validation. It stays inside the parser: `urls` can hold secrets. */
export interface RawLogin {
  urls: string[]
  username: string
}

export interface FoundAccount {
  target: CleanupTarget
  /** Undefined for a site outside the catalog. */
  company: Company | undefined
  /** Distinct and non-empty, in export order. */
  usernames: string[]
}
