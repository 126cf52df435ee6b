import * as z from 'zod/mini'

import {
  createPartDraft,
  findConflictingParts,
  findMissingGroups,
  projectInstalls,
} from '@/domain/build'
import { calculatePower, type PowerFigures } from '@/domain/power'
import type { BuildPart, Draft, PartState, Vehicle } from '@/domain/records'
import { calculateSystemScore } from '@/domain/scores'
import type { Locale } from '@/domain/settings'
import { ATTRIBUTE_KEYS, VEHICLE_SYSTEMS, type VehicleSystem } from '@/domain/systems'

const LOW_STOCK_THRESHOLD = 3

/** The fields of an API catalog item that the app shows and caches. */
export const catalogPartSchema = z.object({
  id: z.string(),
  sku: z.string(),
  brand: z.string(),
  nameEn: z.string(),
  nameFr: z.string(),
  /** In the locale of the request. */
  description: z.string(),
  system: z.enum(VEHICLE_SYSTEMS),
  priceCents: z.number(),
  stockQty: z.number(),
  /** A path relative to the API's address. */
  imageUrl: z.nullable(z.string()),
  powerDeltaKw: z.number(),
  torqueDeltaNm: z.number(),
  attributeDeltas: z.partialRecord(z.enum(ATTRIBUTE_KEYS), z.number()),
  exclusiveGroup: z.nullable(z.string()),
  requiredGroups: z.array(z.string()),
})

export type CatalogPart = z.infer<typeof catalogPartSchema>

export type StockLevel = 'inStock' | 'low' | 'outOfStock'

export interface ScoreChange {
  system: VehicleSystem
  before: number
  after: number
}

/** What installing a catalog part would do to one vehicle. */
export interface PartImpact {
  powerBefore: PowerFigures
  powerAfter: PowerFigures
  /** The part's own system. */
  scoreChange: ScoreChange
  /** The other systems whose scores change. */
  otherScoreChanges: ScoreChange[]
  replacedParts: BuildPart[]
  missingGroups: string[]
  /** The state of this part on the build list, or null when it is absent or removed. */
  buildState: Exclude<PartState, 'removed'> | null
}

export const getCatalogPartName = (
  part: Pick<CatalogPart, 'nameEn' | 'nameFr'>,
  locale: Locale,
): string => (locale === 'fr' ? part.nameFr : part.nameEn)

export const getStockLevel = (stockQty: number): StockLevel => {
  if (stockQty <= 0) {
    return 'outOfStock'
  }
  return stockQty <= LOW_STOCK_THRESHOLD ? 'low' : 'inStock'
}

export const createPlannedPart = (
  part: CatalogPart,
  { id, vehicleId, locale }: { id: string; vehicleId: string; locale: Locale },
): Draft<BuildPart> =>
  createPartDraft({
    id,
    vehicleId,
    catalogPartId: part.id,
    name: getCatalogPartName(part, locale),
    localizedNames: { en: part.nameEn, fr: part.nameFr },
    system: part.system,
    powerDeltaKw: part.powerDeltaKw,
    torqueDeltaNm: part.torqueDeltaNm,
    attributeDeltas: part.attributeDeltas,
    exclusiveGroup: part.exclusiveGroup,
    requiredGroups: part.requiredGroups,
    priceCents: part.priceCents,
  })

/** Returns the most advanced state among the build's copies of the catalog part. */
export const findBuildState = (
  catalogPartId: string,
  buildParts: readonly BuildPart[],
): PartImpact['buildState'] =>
  (['installed', 'purchased', 'planned'] as const).find((state) =>
    buildParts.some((part) => part.catalogPartId === catalogPartId && part.state === state),
  ) ?? null

/**
 * Compares the vehicle with and without the part. When the part is already installed, "before"
 * is the vehicle without it, so that its gain is not counted twice.
 */
export const calculatePartImpact = (
  part: CatalogPart,
  vehicle: Pick<Vehicle, 'stockPowerKw' | 'stockTorqueNm'>,
  buildParts: readonly BuildPart[],
): PartImpact => {
  const otherParts = buildParts.filter((buildPart) => buildPart.catalogPartId !== part.id)
  const projectedParts = projectInstalls(otherParts, [part])
  const compareScores = (system: VehicleSystem): ScoreChange => ({
    system,
    before: calculateSystemScore(system, otherParts),
    after: calculateSystemScore(system, projectedParts),
  })
  const otherScoreChanges = VEHICLE_SYSTEMS.filter((system) => system !== part.system)
    .map(compareScores)
    .filter(({ before, after }) => before !== after)

  return {
    powerBefore: calculatePower(vehicle, otherParts),
    powerAfter: calculatePower(vehicle, projectedParts),
    scoreChange: compareScores(part.system),
    otherScoreChanges,
    replacedParts: findConflictingParts(part, otherParts),
    missingGroups: findMissingGroups(part, otherParts),
    buildState: findBuildState(part.id, buildParts),
  }
}
