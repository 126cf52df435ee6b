import { removeDiacritics } from '@/domain/text'

/** Returns lower-case ASCII words separated by one space: `Coût ($)` becomes `cout`. */
export const normalizeText = (text: string): string =>
  removeDiacritics(text)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()

/** Parses a number that has a decimal period or comma and no grouping. Returns NaN otherwise. */
export const parseDecimal = (text: string | undefined): number =>
  text?.trim() ? Number(text.replace(',', '.').replace('−', '-')) : NaN

export const listDistinct = <Item>(items: readonly Item[]): Item[] => [...new Set(items)]
