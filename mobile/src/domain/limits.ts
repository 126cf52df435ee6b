export interface NumberRange {
  minimum: number
  maximum: number
}

/** Inclusive ranges, in stored units. */
export const RANGES = {
  year: { minimum: 1900, maximum: 2100 },
  stockPowerKw: { minimum: 1, maximum: 2000 },
  stockTorqueNm: { minimum: 1, maximum: 3000 },
  odometerKm: { minimum: 0, maximum: 2_000_000 },
  powerDeltaKw: { minimum: -1000, maximum: 1000 },
  torqueDeltaNm: { minimum: -2000, maximum: 2000 },
  attributeDelta: { minimum: -100, maximum: 100 },
  moneyCents: { minimum: 0, maximum: 100_000_000 },
  partQuantity: { minimum: 1, maximum: 99 },
  trackLengthKm: { minimum: 0.1, maximum: 100 },
  lapTimeMs: { minimum: 20_000, maximum: 900_000 },
  airTempC: { minimum: -50, maximum: 60 },
  pressureKpa: { minimum: 30, maximum: 700 },
} satisfies Record<string, NumberRange>

export const MAX_LENGTHS = {
  model: 80,
  trim: 80,
  partName: 200,
  trackName: 120,
  tire: 120,
  shop: 120,
  notes: 2000,
}

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024

export const isInRange = (value: number, range: NumberRange): boolean =>
  value >= range.minimum && value <= range.maximum

export const clampToRange = (value: number, range: NumberRange): number =>
  Math.min(range.maximum, Math.max(range.minimum, value))
