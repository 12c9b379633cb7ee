import { getDomain, parse } from 'tldts'

const EMAIL_ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/i
const MAX_EMAIL_LENGTH = 254

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(email)
}

/** Returns the lower-case host of a URL or bare host, or null unless it is a public domain name. */
export function parsePublicHostname(address: string): string | null {
  const { hostname, domain, isIcann } = parse(address.trim())
  return domain !== null && isIcann ? hostname : null
}

/** Private suffixes count, so `a.github.io` and `b.github.io` are separate sites. */
export function getRegistrableDomain(hostname: string): string {
  const hasSingleDot = hostname.indexOf('.') === hostname.lastIndexOf('.')
  if (hasSingleDot) return hostname
  return getDomain(hostname, { allowPrivateDomains: true, extractHostname: false }) ?? hostname
}

export function parseRegistrableDomain(address: string): string | null {
  const hostname = parsePublicHostname(address)
  return hostname === null ? null : getRegistrableDomain(hostname)
}

/** Looks up `hostname`, then each parent down to its registrable domain. */
export function findByHostname<Value>(
  valuesByHostname: ReadonlyMap<string, Value>,
  hostname: string
): Value | undefined {
  let candidate = hostname
  while (!valuesByHostname.has(candidate)) {
    const dotIndex = candidate.indexOf('.')
    if (dotIndex === -1) return undefined
    candidate = candidate.slice(dotIndex + 1)
  }
  const isSameSite =
    candidate === hostname || candidate.length >= getRegistrableDomain(hostname).length
  return isSameSite ? valuesByHostname.get(candidate) : undefined
}
