import { strToU8 } from 'fflate'
import { LoginExportError, type LoginExportErrorCode } from '@/core/domain/login/login.error'
import { parseLoginExport } from '@/core/domain/login/login.parser'
import type { Login } from '@/core/domain/login/login.types'

export function parseText(text: string): Login[] {
  return parseLoginExport(strToU8(text))
}

/** Returns the LoginExportError for `input`, or undefined on success. Other errors propagate. */
export function captureError(input: Uint8Array | string): LoginExportError | undefined {
  try {
    parseLoginExport(typeof input === 'string' ? strToU8(input) : input)
    return undefined
  } catch (error) {
    if (error instanceof LoginExportError) return error
    throw error
  }
}

export function getErrorCode(input: Uint8Array | string): LoginExportErrorCode | undefined {
  return captureError(input)?.code
}
