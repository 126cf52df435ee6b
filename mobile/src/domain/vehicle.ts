import type { Vehicle } from '@/domain/records'
import type { Locale } from '@/domain/settings'

export const BASE_TRIM = 'Base'

const MODEL_FAMILY = /( Series|-Class)$/

/** Returns the name without the make, as owners say it: `335i`, `Golf R`, `911 Carrera S`. */
export const getVehicleName = ({ model, trim }: Pick<Vehicle, 'model' | 'trim'>): string => {
  if (trim === '' || trim === BASE_TRIM) {
    return model
  }
  return MODEL_FAMILY.test(model) ? trim : `${model} ${trim}`
}

/** Returns a text such as `2019 Volkswagen Golf R`. */
export const getVehicleFullName = (vehicle: Vehicle): string =>
  `${vehicle.year} ${vehicle.make} ${getVehicleName(vehicle)}`

/** The French names of `3 Series` and `C-Class` are `Série 3` and `Classe C`. */
export const getModelLabel = (model: string, locale: Locale): string =>
  locale === 'fr'
    ? model.replace(/^(.+) Series$/, 'Série $1').replace(/^(.+)-Class$/, 'Classe $1')
    : model

/** Returns a text such as `2019 Golf R`, or `Golf R 2019` in French. */
export const getVehicleTitle = (
  vehicle: Pick<Vehicle, 'year' | 'model' | 'trim'>,
  locale: Locale,
): string =>
  locale === 'fr'
    ? `${getVehicleName(vehicle)} ${vehicle.year}`
    : `${vehicle.year} ${getVehicleName(vehicle)}`
