import { parse } from 'tldts'
import { z } from 'zod'

/** Reserved by RFC 2606, and therefore absent from the public suffix list. */
const DOCUMENTATION_SUFFIX = 'example'

/** Returns the lower-case host of a URL or host without `www.`, or null without a public suffix. */
export function parseHost(address: string): string | null {
  const { hostname, isIcann, publicSuffix } = parse(address.trim().toLowerCase())
  const host = hostname?.replace(/^www\./, '')
  const hasValidSuffix = isIcann || publicSuffix === DOCUMENTATION_SUFFIX
  return hasValidSuffix && host?.includes('.') ? host : null
}

/** Returns `host`, then each parent down to its registrable domain. */
export function listHostAndParents(host: string): string[] {
  const { domain } = parse(host, { allowPrivateDomains: true })
  if (!domain || domain === host) return [host]
  return [host, ...listHostAndParents(host.slice(host.indexOf('.') + 1))]
}

export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/\S+$/.test(text) && URL.canParse(text) && parseHost(text) !== null
}

/** Returns `text` trimmed if it is an https URL. A missing or http scheme is never upgraded. */
export function parseHttpsUrl(text = ''): string | undefined {
  const url = text.trim().replace(/^https:/i, 'https:')
  return isHttpsUrl(url) ? url : undefined
}

export function isSiteRoot(url: string): boolean {
  const { pathname, search, hash } = new URL(url)
  return pathname === '/' && search === '' && (hash === '' || hash === '#/')
}

const emailSchema = z.email()

export function isEmail(text: string): boolean {
  return emailSchema.safeParse(text).success && parseHost(text.split('@')[1] ?? '') !== null
}

/** Returns `text` trimmed and in lower case if it is an email address. */
export function parseEmail(text = ''): string | undefined {
  const email = text.trim().toLowerCase()
  return isEmail(email) ? email : undefined
}
