import { removeDiacritics } from '@/domain/text'

/** Advance widths in em: the wider of Barlow Regular and SemiBold, rounded up. */
const WIDTH_CLASSES: [number, string][] = [
  [0.2, " \u00A0\u202F'’|"],
  [0.26, 'ijl·`'],
  [0.28, ',.I'],
  [0.34, '();!"'],
  [0.38, '1:{}frt'],
  [0.46, '*-[]×/\\z'],
  [0.52, '^+7<=>?sy−_vx'],
  [0.54, '35689ack~'],
  [0.56, '2Zbdeghnou'],
  [0.6, '$0FLTpq4EJPQSY'],
  [0.66, 'CDGKRVXBHOUA'],
  [0.72, '#N&M'],
  [0.88, 'w%@mWœ'],
]

const CHARACTER_WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
)

/** Covers the glyphs of a fallback font, such as emoji. */
const UNKNOWN_CHARACTER_WIDTH = 1.3

const estimateWidth = (text: string, fontSize: number): number =>
  [...text].reduce(
    (width, character) =>
      width + (CHARACTER_WIDTHS.get(character) ?? UNKNOWN_CHARACTER_WIDTH) * fontSize,
    0,
  )

/** Returns an upper estimate of the number of lines that `text` wraps to. */
export const estimateLineCount = (text: string, fontSize: number, maxWidth: number): number => {
  if (!text) return 0
  const spaceWidth = estimateWidth(' ', fontSize)
  let lineCount = 1
  let lineWidth = 0
  for (const word of removeDiacritics(text).split(' ')) {
    const wordWidth = estimateWidth(word, fontSize)
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1
      lineWidth = 0
    }
    // A word wider than the column breaks between characters, leaving up to one em unused.
    const breakCount = wordWidth > maxWidth ? Math.floor(wordWidth / (maxWidth - fontSize)) : 0
    lineCount += breakCount
    lineWidth += wordWidth - breakCount * (maxWidth - fontSize) + spaceWidth
  }
  return lineCount
}
