import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import * as z from 'zod'
import { PROJECT_DIRECTORY, runExpoCli } from './expo-cli'

const PLATFORMS = ['ios', 'android'] as const
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/native')
const BYTES_PER_MEGABYTE = 1_000_000
const BUNDLE_BYTE_LIMIT = 10 * BYTES_PER_MEGABYTE

/** Source map paths are relative to the project directory, with a leading slash. */
const ENTRY_MODULE_PATH = '/index.ts'
const FORBIDDEN_MODULE_PATH = /^\/(dev|test)\//

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith('.hbc') })),
})
const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'))
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform])
  runExpoCli(
    ['export', ...platformArguments, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    PROJECT_DIRECTORY
  )
}

function reportFailure(message: string): void {
  console.error(message)
  process.exitCode = 1
}

function checkBundle(platform: string, bundlePath: string): void {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size
  const { sources: modulePaths } = sourceMapSchema.parse(readOutputJson(`${bundlePath}.map`))
  const megabyteCount = (byteCount / BYTES_PER_MEGABYTE).toFixed(2)
  console.log(`${platform}: ${megabyteCount} MB, ${modulePaths.length} modules`)

  if (byteCount >= BUNDLE_BYTE_LIMIT) {
    reportFailure(`${platform}: byteCount=${byteCount} must be less than ${BUNDLE_BYTE_LIMIT}`)
  }
  // With another path format, `FORBIDDEN_MODULE_PATH` would match nothing and always pass.
  assert(
    modulePaths.includes(ENTRY_MODULE_PATH),
    `Expected the ${platform} source map to list ${ENTRY_MODULE_PATH}`
  )
  for (const modulePath of modulePaths) {
    if (FORBIDDEN_MODULE_PATH.test(modulePath)) {
      reportFailure(`${platform}: the bundle contains the development module ${modulePath}`)
    }
  }
}

exportBundles()
const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'))
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform].bundle)
