import { createHash } from 'node:crypto'

/** Returns the first 12 hexadecimal digits of the SHA-256 of `content`. */
export function computeSourceHash(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 12)
}
