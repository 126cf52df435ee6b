import { getInstalledParts, type PartEffect } from '@/domain/build'
import type { Vehicle } from '@/domain/records'

export interface PowerDeltas {
  powerDeltaKw: number
  torqueDeltaNm: number
}

export interface PowerFigures extends PowerDeltas {
  powerKw: number
  torqueNm: number
}

/** Only installed parts count. */
export const sumPowerDeltas = (parts: readonly PartEffect[]): PowerDeltas => {
  const installedParts = getInstalledParts(parts)
  return {
    powerDeltaKw: installedParts.reduce((sum, part) => sum + part.powerDeltaKw, 0),
    torqueDeltaNm: installedParts.reduce((sum, part) => sum + part.torqueDeltaNm, 0),
  }
}

/** Returns the stock figures plus the deltas of the installed parts. */
export const calculatePower = (
  vehicle: Pick<Vehicle, 'stockPowerKw' | 'stockTorqueNm'>,
  parts: readonly PartEffect[],
): PowerFigures => {
  const deltas = sumPowerDeltas(parts)
  return {
    ...deltas,
    powerKw: vehicle.stockPowerKw + deltas.powerDeltaKw,
    torqueNm: vehicle.stockTorqueNm + deltas.torqueDeltaNm,
  }
}
