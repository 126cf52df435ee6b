import type { Vehicle } from '@/domain/records'
import { getVehicleFullName } from '@/domain/vehicle'

const MAX_VEHICLE_NAME_LENGTH = 60

/** Returns a name such as `2019 Volkswagen Golf R - Build sheet.pdf`, valid on every file system. */
export const createExportFileName = (
  vehicle: Vehicle,
  title: string,
  extension: 'pdf' | 'csv',
): string => {
  const vehicleName = getVehicleFullName(vehicle)
    .replace(/[^\wÀ-ÿ.-]+/g, ' ')
    .slice(0, MAX_VEHICLE_NAME_LENGTH)
    .trim()
  return `${vehicleName} - ${title}.${extension}`
}
