export type MarkupSegment =
  | { type: 'text'; text: string }
  | { type: 'bold'; text: string }
  | { type: 'link'; text: string; url: string }

const MARKUP_TOKEN = /\*\*(.+?)\*\*|\[([^\]]+)\]\((https:\/\/[^\s)]+)\)/g

/** Parses guide markup: `**label**` and `[text](https://…)`. Anything else is plain text. */
export function parseMarkup(markup: string): MarkupSegment[] {
  const segments: MarkupSegment[] = []
  let offset = 0
  for (const match of markup.matchAll(MARKUP_TOKEN)) {
    const [token, boldText = '', linkText = '', url] = match
    segments.push({ type: 'text', text: markup.slice(offset, match.index) })
    segments.push(
      url
        ? { type: 'link', text: linkText.replaceAll('**', ''), url }
        : { type: 'bold', text: boldText }
    )
    offset = match.index + token.length
  }
  segments.push({ type: 'text', text: markup.slice(offset) })
  return segments.filter((segment) => segment.text !== '')
}
