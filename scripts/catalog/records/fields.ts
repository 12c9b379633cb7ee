import { z } from 'zod'

import { isEmail, isHttpsUrl, parseHost } from '../addresses'

const MARKUP = /\*\*[^*]+\*\*|\[[^\]]+\]\(https:\/\/[^\s)]+\)/g

function isValidMarkup(text: string): boolean {
  return !/\*\*|\]\(|https?:\/\//.test(text.replace(MARKUP, ''))
}

export const idField = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a lower-case slug')
export const textField = z.string().regex(/^\S(.*\S)?$/, 'Expected one trimmed, non-empty line')
export const markupField = textField.refine(
  isValidMarkup,
  'Expected only **bold** and [label](https://…) markup'
)
export const hostField = z
  .string()
  .refine((host) => parseHost(host) === host, 'Expected a lower-case host without "www."')
export const httpsUrlField = z.string().refine(isHttpsUrl, 'Expected an https URL')
export const emailField = z.string().refine(isEmail, 'Expected an email address')
export const dateField = z.iso.date()
export const countField = z.int().nonnegative()
export const hashField = z.string().regex(/^[0-9a-f]{12}$/, 'Expected 12 hexadecimal digits')
