import { parsePublicHostname } from '../address/address.model'

const HTTP_SCHEME = /^\s*https?:\/\//i
/** Captures the host. Credentials require a scheme, so an email address does not match. */
const WEBSITE_URL = /^(?:https?:\/\/(?:[^/?#]*@)?)?([^\s/?#@:]+)(?::\d+)?(?:[/?#]|$)/i
/** Home-network names under a public suffix. */
const LOCAL_HOSTNAME = /(^|\.)(home\.arpa|fritz\.box)$/
const URL_SEPARATOR = /\n|,\s|,(?=[a-z]+:\/\/)/i
const PATH_QUERY_OR_CREDENTIALS = /:\/\/[^,]*\/|[?#@]/

export function hasHttpScheme(url: string): boolean {
  return HTTP_SCHEME.test(url)
}

/** Returns the lower-case host of `url`, or null for an app URI, IP address or local host. */
export function parseWebsiteHostname(url: string): string | null {
  const host = WEBSITE_URL.exec(url.trim())?.[1]
  const hostname = host === undefined ? null : parsePublicHostname(host)
  return hostname === null || LOCAL_HOSTNAME.test(hostname) ? null : hostname
}

/** Splits `urlList` at commas, except those inside a URL's path, query or credentials. */
export function splitUrlList(urlList: string): string[] {
  if (!/[,\n]/.test(urlList)) return [urlList]
  return urlList
    .split(URL_SEPARATOR)
    .flatMap((part) => (PATH_QUERY_OR_CREDENTIALS.test(part) ? [part] : part.split(',')))
}
