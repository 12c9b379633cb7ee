/** Many texts joined into one, so that a substring search is a few native `indexOf` calls. */
export interface TextCorpus {
  text: string
  /** For each source text, the offset in `text` just past its separator. */
  endOffsets: number[]
}

export function createTextCorpus(texts: readonly string[]): TextCorpus {
  let offset = 0
  const endOffsets = texts.map((text) => (offset += text.length + 1))
  return { text: texts.join('\n'), endOffsets }
}

/** Returns the ascending indexes of the texts that contain `substring`, which has no line break. */
export function findMatchingIndexes({ text, endOffsets }: TextCorpus, substring: string): number[] {
  const indexes: number[] = []
  let index = 0
  let matchOffset = substring === '' ? -1 : text.indexOf(substring)
  while (matchOffset !== -1) {
    while (endOffsets[index]! <= matchOffset) index += 1
    indexes.push(index)
    matchOffset = text.indexOf(substring, endOffsets[index])
  }
  return indexes
}
