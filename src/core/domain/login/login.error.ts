const MESSAGES_BY_CODE = {
  empty: 'Login export is empty',
  encrypted: 'Login export is encrypted',
  'no-url-column': 'Login export has no URL column',
  unsupported: 'Login export is not a supported CSV, JSON or ZIP format',
  'too-large': 'Login export exceeds MAX_EXPORT_BYTES',
  malformed: 'Login export is malformed or truncated',
  'unsupported-encoding': 'Login export is UTF-16; expected UTF-8',
}

export type LoginExportErrorCode = keyof typeof MESSAGES_BY_CODE

/** Takes no message or cause, because library errors can quote file content. */
export class LoginExportError extends Error {
  readonly code: LoginExportErrorCode

  constructor(code: LoginExportErrorCode) {
    super(MESSAGES_BY_CODE[code])
    this.name = 'LoginExportError'
    this.code = code
  }
}
