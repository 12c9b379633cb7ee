import { basename } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { readFileBytes } from '../records/json-file'
import { computeSourceHash } from './source-hash'

const TAR_BLOCK_SIZE = 512
const NAME_FIELD = { start: 0, end: 100 }
const SIZE_FIELD = { start: 124, end: 136 }

function readHeaderField(header: Buffer, field: { start: number; end: number }): string {
  return header.toString('utf8', field.start, field.end).split('\0')[0] ?? ''
}

/** Returns the source hash of each `<domain>.txt` in a gzipped tar archive, by domain. */
export function readPolicyHashes(archivePath: string): Map<string, { sourceHash: string }> {
  const archive = gunzipSync(readFileBytes(archivePath))
  const hashesByDomain = new Map<string, { sourceHash: string }>()
  let offset = 0
  while (offset < archive.length) {
    const contentOffset = offset + TAR_BLOCK_SIZE
    const header = archive.subarray(offset, contentOffset)
    const fileName = readHeaderField(header, NAME_FIELD)
    if (fileName === '') break
    const size = parseInt(readHeaderField(header, SIZE_FIELD), 8)
    if (fileName.endsWith('.txt')) {
      const content = archive.subarray(contentOffset, contentOffset + size)
      hashesByDomain.set(basename(fileName, '.txt'), { sourceHash: computeSourceHash(content) })
    }
    offset = contentOffset + Math.ceil(size / TAR_BLOCK_SIZE) * TAR_BLOCK_SIZE
  }
  return hashesByDomain
}
