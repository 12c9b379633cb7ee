import * as simpleIcons from 'simple-icons'

import { buildAssets, writeAssets } from './builder/assets'
import { runCommand } from './catalog-error'
import { readCatalog } from './records/catalog'

const OUTPUT_DIRECTORY = 'assets/catalog'

runCommand(() => {
  // CommonJS interop adds a `default` export that is not an icon.
  const icons = Object.values(simpleIcons).filter((icon) => 'slug' in icon)
  const { assets, warnings } = buildAssets(readCatalog('catalog'), icons)
  writeAssets(OUTPUT_DIRECTORY, assets)
  for (const warning of warnings) console.warn(warning)
  console.log(`Wrote ${assets.meta.companyCount} companies to ${OUTPUT_DIRECTORY}`)
})
