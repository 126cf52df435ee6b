import { fromTrimRow } from '@/domain/trims'
import { MAKE_BY_WMI, SNAPSHOT_TRIM_ROWS } from '@/services/generated/vehicleSnapshot'
import type { DecodedVin } from '@/services/vehicleService'

import { createErrorResponse, createJsonResponse, type RouteFactory } from './routeTypes'

/** The only VIN that the fake server decodes: a 2018 BMW M3. */
export const DECODABLE_VIN = 'WBS8M9C51J5K00000'

const decodeVin = (vin: string) => {
  if (vin === DECODABLE_VIN) {
    const trims = SNAPSHOT_TRIM_ROWS.map(fromTrimRow).filter(
      (trim) => trim.model === 'M3' && trim.generation === 'F80',
    )
    return createJsonResponse<DecodedVin>({ year: 2018, make: 'BMW', model: 'M3', trims })
  }
  return vin.slice(0, 3) in MAKE_BY_WMI
    ? createErrorResponse(404, 'vin_not_decoded')
    : createErrorResponse(422, 'unsupported_make')
}

export const createVehicleRoutes: RouteFactory = () => [
  { method: 'GET', path: '/vin/:vin', handle: ({ params }) => decodeVin(params.vin ?? '') },
  { method: 'GET', path: '/vehicle-trims', handle: () => ({ status: 304 }) },
]
