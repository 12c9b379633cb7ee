import type { CompanyLogo } from '@/core/domain/company/company.types'

import { buildAssets } from '../../../scripts/catalog/builder/assets'
import type { Icon } from '../../../scripts/catalog/builder/logos'
import type { Catalog } from '../../../scripts/catalog/records/catalog'
import { addService, createCatalog } from './catalog.fixtures'

const ICON: Icon = {
  slug: 'acme',
  title: 'Acme',
  hex: '003366',
  path: 'M0 0h24v24H0z',
  source: 'https://brand.acme.example',
}

let catalog: Catalog

beforeEach(() => {
  catalog = createCatalog()
  addService(catalog, 'acme')
})

function buildLogo(icon: Partial<Icon> = {}): CompanyLogo | undefined {
  return buildAssets(catalog, [{ ...ICON, ...icon }]).assets.logos.acme
}

it('uses an icon that matches on name and domain', () => {
  expect(buildLogo()).toEqual({
    path: ICON.path,
    backgroundColor: '#003366',
    glyphColor: '#FFFFFF',
  })
})

it('draws a dark glyph on a light brand colour', () => {
  expect(buildLogo({ hex: 'FFFC00' })?.glyphColor).toBe('#000000')
})

it('skips an unreviewed match on name alone', () => {
  expect(buildLogo({ source: 'https://other.example' })).toBeUndefined()
})

it('uses a reviewed slug', () => {
  catalog.logoCorrections.set('acme', 'other')
  expect(buildLogo({ slug: 'other', title: 'Other' })).toBeDefined()
})

it('skips a match that a correction rejects', () => {
  catalog.logoCorrections.set('acme', null)
  expect(buildLogo()).toBeUndefined()
})

it('skips an icon with a restrictive licence', () => {
  expect(
    buildLogo({ license: { type: 'CC-BY-NC-4.0', url: 'https://license.example' } })
  ).toBeUndefined()
})

it('fails on a reviewed slug that no icon has', () => {
  catalog.logoCorrections.set('acme', 'missing')
  expect(() => buildLogo()).toThrow('corrections/logos.json: acme')
})
