import type { Authority } from '@/core/domain/request/request.types'
import { compareText } from '@/core/domain/text/text.fold'

import type { Catalog } from '../records/catalog'

/** Returns the reviewed authorities with their imported addresses, by country and region. */
export function buildAuthorities(catalog: Catalog): Authority[] {
  const authorities: Authority[] = []
  for (const [id, correction] of catalog.authorityCorrections) {
    if (!correction) continue
    const record = { ...catalog.authorities.get(id), ...correction }
    authorities.push({
      id,
      law: record.law,
      name: record.name,
      country: record.country,
      region: record.region ?? null,
      formUrl: record.formUrl ?? null,
      email: record.email ?? null,
    })
  }
  return authorities.sort(
    (left, right) =>
      compareText(left.country, right.country) || compareText(left.region ?? '', right.region ?? '')
  )
}
