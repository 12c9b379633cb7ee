import { CatalogError, runCommand } from './catalog-error'
import { importCatalog } from './importer/import-catalog'
import { formatReport } from './importer/report'

runCommand(() => {
  const sourcesDirectory = process.argv[2]
  if (!sourcesDirectory) {
    throw new CatalogError('Usage: npm run catalog:import -- <sourcesDirectory>')
  }
  console.log(formatReport(importCatalog(sourcesDirectory, 'catalog')))
})
