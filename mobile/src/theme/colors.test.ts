import { type ColorName, darkColors, lightColors, TONES } from '@/theme/colors'

const WCAG_AA_CONTRAST = 4.5

const calculateLuminance = (hexColor: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)

const calculateContrast = (first: string, second: string) => {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'accentText',
  'success',
  'error',
  'bestLap',
]
const BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceVariant']

const PAIRS: { content: ColorName; container: ColorName }[] = [
  ...TEXT_COLORS.flatMap((content) => BACKGROUNDS.map((container) => ({ content, container }))),
  ...Object.values(TONES),
  { content: 'onAccent', container: 'accent' },
]

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme meets WCAG AA', (_name, colors) => {
  const failingPairs = PAIRS.filter(
    ({ content, container }) =>
      calculateContrast(colors[content], colors[container]) < WCAG_AA_CONTRAST,
  )

  expect(failingPairs).toEqual([])
})
