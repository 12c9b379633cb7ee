const NON_ASCII = /[^ -~]/
const MARKS_AND_INVISIBLES = /[\p{M}\p{Cf}]/gu
const SEPARATORS = /[^\p{L}\p{N}]+/gu

/** Latin letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
}

/** Returns `text` trimmed and in lower case, without accents or invisible characters. */
export function foldText(text: string): string {
  // `normalize` calls into Java on Android, so ASCII text skips it.
  if (!NON_ASCII.test(text)) return text.trim().toLowerCase()
  return text
    .normalize('NFKD')
    .replace(MARKS_AND_INVISIBLES, '')
    .toLowerCase()
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .trim()
}

/** Splits `foldedText` at spaces and punctuation. */
export function splitWords(foldedText: string): string[] {
  return foldedText.split(SEPARATORS)
}

/** Returns `text` folded, without spaces or punctuation. */
export function compactText(text: string): string {
  return splitWords(foldText(text)).join('')
}

/** Compares by UTF-16 code unit; `localeCompare` calls into Java on Android. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

/** Replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0085]+/g, ' ').trim()
}
