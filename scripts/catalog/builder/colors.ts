const WHITE = '#FFFFFF'
const BLACK = '#000000'

/** The WCAG minimum for graphics. */
const MIN_GLYPH_CONTRAST = 3

function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
}

function computeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  )
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function computeContrastRatio(left: string, right: string): number {
  const luminances = [computeLuminance(left), computeLuminance(right)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

export function selectGlyphColor(backgroundColor: string): string {
  return computeContrastRatio(WHITE, backgroundColor) >= MIN_GLYPH_CONTRAST ? WHITE : BLACK
}
