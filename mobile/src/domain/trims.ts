import type { BodyStyle, Make } from '@/domain/records'

/** One body, drive and transmission of a trim. */
export interface TrimVariant {
  make: Make
  model: string
  trim: string
  generation: string
  yearFrom: number
  yearTo: number
  bodyStyle: BodyStyle
  bodyType:
    | 'sedan'
    | 'coupe'
    | 'convertible'
    | 'targa'
    | 'hatchback'
    | 'liftback'
    | 'wagon'
    | 'suv'
    | 'suv_coupe'
    | 'van'
  driveType: 'FWD' | 'RWD' | 'AWD'
  transmission: 'manual' | 'automatic' | 'dual_clutch'
  fitmentKey: string
  stockPowerKw: number
  stockTorqueNm: number
}

const TRIM_COLUMNS = [
  'make',
  'model',
  'trim',
  'generation',
  'yearFrom',
  'yearTo',
  'bodyStyle',
  'bodyType',
  'driveType',
  'transmission',
  'fitmentKey',
  'stockPowerKw',
  'stockTorqueNm',
] as const satisfies (keyof TrimVariant)[]

/** A variant's values in TRIM_COLUMNS order. The bundle and the storage hold this smaller form. */
export type TrimRow = (string | number)[]

export const toTrimRow = (variant: TrimVariant): TrimRow =>
  TRIM_COLUMNS.map((column) => variant[column])

export const fromTrimRow = (row: TrimRow): TrimVariant =>
  Object.fromEntries(
    TRIM_COLUMNS.map((column, index) => [column, row[index]]),
  ) as unknown as TrimVariant

/** The fields that tell the variants of one model and year apart, in the order they are asked. */
const TRIM_FACETS = ['trim', 'generation', 'bodyType', 'driveType', 'transmission'] as const

export type TrimFacet = (typeof TRIM_FACETS)[number]
export type TrimChoices = Partial<Pick<TrimVariant, TrimFacet>>

export interface TrimResolution {
  variant: TrimVariant
  /** For each facet, one variant per value that the choices before it leave possible. */
  alternatives: { facet: TrimFacet; variants: TrimVariant[] }[]
}

/** Returns the model years of the table, newest first. */
export const listYears = (variants: readonly TrimVariant[]): number[] => {
  const lastYear = Math.max(...variants.map((variant) => variant.yearTo))
  const firstYear = Math.min(...variants.map((variant) => variant.yearFrom))
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index)
}

export const filterByYearAndMake = (
  variants: readonly TrimVariant[],
  year: number | null,
  make: Make | null,
): TrimVariant[] =>
  variants.filter(
    (variant) =>
      variant.make === make && year !== null && variant.yearFrom <= year && year <= variant.yearTo,
  )

export const listModels = (variants: readonly TrimVariant[]): string[] =>
  [...new Set(variants.map((variant) => variant.model))].sort()

/**
 * Narrows `candidates` facet by facet. A facet with no choice, or with one that no remaining
 * variant has, takes the first candidate's value. Returns null when there is no candidate.
 */
export const resolveTrim = (
  candidates: readonly TrimVariant[],
  choices: TrimChoices,
): TrimResolution | null => {
  const alternatives: TrimResolution['alternatives'] = []
  let remaining = candidates
  for (const facet of TRIM_FACETS) {
    const variants = remaining.filter(
      (variant, index, all) => all.findIndex((other) => other[facet] === variant[facet]) === index,
    )
    const selected = variants.find((variant) => variant[facet] === choices[facet]) ?? variants[0]
    alternatives.push({ facet, variants })
    remaining = remaining.filter((variant) => variant[facet] === selected?.[facet])
  }
  const [variant] = remaining
  return variant ? { variant, alternatives } : null
}
