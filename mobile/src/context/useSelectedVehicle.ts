import { useMemo } from 'react'

import { useSettings } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { compareStrings } from '@/domain/text'
import { useRecords } from '@/store/recordHooks'

interface VehicleSelection {
  /** Oldest first. */
  vehicles: Vehicle[]
  /** Undefined only when the garage is empty. */
  selectedVehicle: Vehicle | undefined
  selectVehicle: (vehicleId: string) => void
}

/** The vehicle that the Catalog, Track, Service and Assistant tabs show. */
export const useSelectedVehicle = (): VehicleSelection => {
  const { settings, updateSettings } = useSettings()
  const unsortedVehicles = useRecords('vehicle')
  const vehicles = useMemo(
    () =>
      [...unsortedVehicles].sort((first, second) =>
        compareStrings(first.createdAt, second.createdAt),
      ),
    [unsortedVehicles],
  )

  return {
    vehicles,
    selectedVehicle: vehicles.find(({ id }) => id === settings.selectedVehicleId) ?? vehicles[0],
    selectVehicle: (selectedVehicleId) => updateSettings({ selectedVehicleId }),
  }
}
