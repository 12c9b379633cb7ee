import type { SimpleIcon } from 'simple-icons'
import { getDomain } from 'tldts'

import type { CompanyLogo } from '@/core/domain/company/company.types'
import { compactText } from '@/core/domain/text/text.fold'

import { CatalogError } from '../catalog-error'
import { groupByKeys } from '../collections'
import { selectGlyphColor } from './colors'
import type { Listing } from './listings'

export type Icon = Pick<
  SimpleIcon,
  'slug' | 'title' | 'hex' | 'path' | 'source' | 'guidelines' | 'license'
>

/** Any other licence restricts use or recolouring, or needs a notice that the app doesn't show. */
const PERMITTED_LICENSES = ['CC0-1.0', 'Unlicense']

function isPermitted(icon: Icon): boolean {
  return !icon.license || PERMITTED_LICENSES.includes(icon.license.type)
}

function matchesDomain(icon: Icon, listing: Listing): boolean {
  const domain = getDomain(listing.domain)
  return [icon.source, icon.guidelines].some((url) => url && getDomain(url) === domain)
}

function getCorrectedIcon(icons: Icon[], id: string, slug: string | null): Icon | undefined {
  if (slug === null) return undefined
  const icon = icons.find((candidate) => candidate.slug === slug)
  if (icon) return icon
  throw new CatalogError(`corrections/logos.json: ${id}: no permitted icon has the slug "${slug}"`)
}

function createLogo(icon: Icon): CompanyLogo {
  const backgroundColor = `#${icon.hex}`
  return { path: icon.path, backgroundColor, glyphColor: selectGlyphColor(backgroundColor) }
}

/** A logo needs a match on name and primary domain, or a slug in `corrections`. */
export function buildLogos(
  listings: Listing[],
  corrections: Map<string, string | null>,
  icons: Icon[]
): { logos: Record<string, CompanyLogo>; warnings: string[] } {
  const permittedIcons = icons.filter(isPermitted)
  const iconsByName = groupByKeys(permittedIcons, (icon) => [compactText(icon.title)])
  const logos: Record<string, CompanyLogo> = {}
  const warnings: string[] = []
  for (const listing of listings) {
    const slug = corrections.get(listing.id)
    const nameMatches = iconsByName.get(compactText(listing.name)) ?? []
    const icon =
      slug === undefined
        ? nameMatches.find((match) => matchesDomain(match, listing))
        : getCorrectedIcon(permittedIcons, listing.id, slug)
    if (icon) {
      logos[listing.id] = createLogo(icon)
    } else if (slug === undefined && nameMatches.length > 0) {
      const slugs = nameMatches.map((match) => match.slug).join(', ')
      warnings.push(`corrections/logos.json: ${listing.id}: unreviewed name match ${slugs}`)
    }
  }
  return { logos, warnings }
}
