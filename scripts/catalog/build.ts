import { buildAssets, writeAssets } from './builder/assets'
import { listIcons } from './builder/icons'
import { runCommand } from './catalog-error'
import { readCatalog } from './records/catalog'

const OUTPUT_DIRECTORY = 'assets/catalog'

runCommand(() => {
  const { assets, warnings } = buildAssets(readCatalog('catalog'), listIcons())
  writeAssets(OUTPUT_DIRECTORY, assets)
  for (const warning of warnings) console.warn(warning)
  console.log(`Wrote ${assets.meta.companyCount} companies to ${OUTPUT_DIRECTORY}`)
})
