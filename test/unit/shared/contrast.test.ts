import { darkColors, lightColors, type ColorName, type Tone } from '@/shared/theme/colors'
import { computeContrastRatio } from '../../../scripts/catalog/builder/colors'

const MIN_TEXT_CONTRAST = 4.5
const TONES: Tone[] = ['neutral', 'primary', 'success', 'warning', 'danger', 'impossible']
const STATUS_TONES: Tone[] = ['success', 'warning', 'danger', 'impossible']

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background }))
  )
}

const COLOR_PAIRS = [
  // Screens, cards and sheets, and rows while pressed or highlighted.
  ...createPairs(['text', ...TONES], ['background', 'surface', 'neutralTint', 'primaryTint']),
  // Tags, badges, notices and hero cards.
  ...STATUS_TONES.flatMap((tone) => createPairs([tone, 'text', 'neutral'], [`${tone}Tint`])),
  // Filled buttons and swipe actions.
  ...createPairs(['onPrimary'], ['primary', 'success', 'danger']),
  // Toasts, selected chips and selected segments.
  ...createPairs(['background'], ['text']),
]

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(COLOR_PAIRS)(
    'has 4.5:1 contrast for $foreground on $background',
    ({ foreground, background }) => {
      expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST
      )
    }
  )
})

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('computes the WCAG reference ratio of %s on white', (color, expectedRatio) => {
  expect(computeContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio)
})
