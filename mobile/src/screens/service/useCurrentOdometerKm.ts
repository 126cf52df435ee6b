import { useMemo } from 'react'

import { getCurrentOdometerKm } from '@/domain/odometer'
import type { Vehicle } from '@/domain/records'
import { useVehicleRecords } from '@/store/recordHooks'

/** Returns 0 when no reading is known. */
export const useCurrentOdometerKm = (vehicle: Vehicle): number => {
  const entries = useVehicleRecords('serviceEntry', vehicle.id)
  const parts = useVehicleRecords('buildPart', vehicle.id)
  return useMemo(() => getCurrentOdometerKm(vehicle, entries, parts), [vehicle, entries, parts])
}
