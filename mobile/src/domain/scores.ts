import { getInstalledParts, type PartEffect } from '@/domain/build'
import { clampToRange } from '@/domain/limits'
import { type AttributeKey, SYSTEM_ATTRIBUTES, type VehicleSystem } from '@/domain/systems'

export const BASE_SCORE = 50
export const MAX_SCORE = 100

export interface AttributeScore {
  attribute: AttributeKey
  /** The sum of the installed parts' deltas, before clamping. */
  delta: number
  total: number
}

/** An installed part counts toward every attribute that it names, whatever its own system. */
export const calculateAttributeScores = (
  system: VehicleSystem,
  parts: readonly PartEffect[],
): AttributeScore[] => {
  const installedParts = getInstalledParts(parts)
  return SYSTEM_ATTRIBUTES[system].map((attribute) => {
    const delta = installedParts.reduce(
      (sum, part) => sum + (part.attributeDeltas[attribute] ?? 0),
      0,
    )
    const total = clampToRange(BASE_SCORE + delta, { minimum: 0, maximum: MAX_SCORE })
    return { attribute, delta, total }
  })
}

/** Returns the rounded mean of the system's attributes. */
export const calculateSystemScore = (
  system: VehicleSystem,
  parts: readonly PartEffect[],
): number => {
  const scores = calculateAttributeScores(system, parts)
  return Math.round(scores.reduce((sum, score) => sum + score.total, 0) / scores.length)
}

/** Returns the installed parts of other systems that change one of this system's attributes. */
export const findCrossSystemParts = <Part extends PartEffect>(
  system: VehicleSystem,
  parts: readonly Part[],
): Part[] =>
  getInstalledParts(parts).filter(
    (part) =>
      part.system !== system &&
      SYSTEM_ATTRIBUTES[system].some((attribute) => part.attributeDeltas[attribute]),
  )
