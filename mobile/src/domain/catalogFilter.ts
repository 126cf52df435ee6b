import type { CatalogPart } from '@/domain/catalog'
import type { VehicleSystem } from '@/domain/systems'
import { compareStrings } from '@/domain/text'

export const CATALOG_SORTS = [
  'score_gain',
  'power_gain',
  'price_ascending',
  'price_descending',
] as const

export const MAX_QUERY_LENGTH = 100

export type CatalogSort = (typeof CATALOG_SORTS)[number]

export interface CatalogFilter {
  query: string
  system: VehicleSystem | undefined
  isInStockOnly: boolean
  sort: CatalogSort
}

/** The names of each system in all languages. */
export type SystemNames = Record<VehicleSystem, string>

const MIN_CORRECTED_TERM_LENGTH = 4
// The same words as in the server's catalog/search.py.
const STOP_WORDS = new Set(
  'a and for of the with au avec d de des du en et l la le les pour'.split(' '),
)

const SORT_VALUES: Record<CatalogSort, (part: CatalogPart) => number> = {
  score_gain: (part) => -Object.values(part.attributeDeltas).reduce((sum, delta) => sum + delta, 0),
  power_gain: (part) => -part.powerDeltaKw,
  price_ascending: (part) => part.priceCents,
  price_descending: (part) => -part.priceCents,
}

const splitWords = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .match(/[a-z0-9]+/g) ?? []

const listSearchWords = (part: CatalogPart, systemNames: SystemNames): string[] => {
  const text = `${part.nameEn} ${part.nameFr} ${part.brand} ${part.sku} ${systemNames[part.system]}`
  return [...splitWords(text), ...splitWords(text.replaceAll('-', ''))]
}

const parseTerms = (query: string): string[] => {
  const words = splitWords(query)
  const significantWords = words.filter((word) => !STOP_WORDS.has(word))
  const terms = significantWords.length > 0 ? significantWords : words
  // Removes the plural ending.
  return terms.map((term) => term.replace(/^([a-z]{3,})[sx]$/, '$1'))
}

const startsWithTerm = (word: string, term: string): boolean =>
  /^\d{1,2}$/.test(term) ? word === term : word.startsWith(term)

/** Allows one edit, at the first letter that differs. */
const startsWithMistypedTerm = (word: string, term: string): boolean => {
  if (term.length < MIN_CORRECTED_TERM_LENGTH || /\d/.test(term)) {
    return false
  }
  const index = [...term].findIndex((letter, letterIndex) => letter !== word[letterIndex])
  const wordRest = word.slice(index)
  const termRest = term.slice(index)
  const isSubstitution = wordRest.slice(1).startsWith(termRest.slice(1))
  const isInsertion = wordRest.startsWith(termRest.slice(1))
  const isDeletion = wordRest.slice(1).startsWith(termRest)
  const isTransposition = wordRest.startsWith(
    termRest.charAt(1) + termRest.charAt(0) + termRest.slice(2),
  )
  return isSubstitution || isInsertion || isDeletion || isTransposition
}

const searchParts = (
  parts: readonly CatalogPart[],
  query: string,
  systemNames: SystemNames,
): CatalogPart[] => {
  const terms = parseTerms(query)
  if (terms.length === 0) {
    return []
  }
  const entries = parts.map((part) => ({ part, words: listSearchWords(part, systemNames) }))
  const matchers = terms.map((term) => {
    const hasExactMatch = (words: string[]) => words.some((word) => startsWithTerm(word, term))
    // A term counts as mistyped only when no part has it.
    return entries.some(({ words }) => hasExactMatch(words))
      ? hasExactMatch
      : (words: string[]) => words.some((word) => startsWithMistypedTerm(word, term))
  })
  return entries
    .filter(({ words }) => matchers.every((matches) => matches(words)))
    .map(({ part }) => part)
}

/** The offline counterpart of the server's listing. Parts come in the same order. */
export const filterCatalogParts = (
  parts: readonly CatalogPart[],
  { query, system, isInStockOnly, sort }: CatalogFilter,
  systemNames: SystemNames,
): CatalogPart[] => {
  const getSortValue = SORT_VALUES[sort]
  return (query.trim() ? searchParts(parts, query, systemNames) : parts)
    .filter((part) => (!system || part.system === system) && (!isInStockOnly || part.stockQty > 0))
    .sort(
      (first, second) =>
        getSortValue(first) - getSortValue(second) || compareStrings(first.id, second.id),
    )
}
