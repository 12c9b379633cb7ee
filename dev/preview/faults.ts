export const FAULTS = [
  'read-fails',
  'write-fails',
  'permission-denied',
  'no-mail-app',
  'url-refused',
  'render-error',
] as const

export type Fault = (typeof FAULTS)[number]
