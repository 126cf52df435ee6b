import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useApiClient } from '@/context/useApiClient'
import type { Vehicle } from '@/domain/records'
import {
  filterByYearAndMake,
  resolveTrim,
  type TrimResolution,
  type TrimVariant,
} from '@/domain/trims'
import { findVinProblem } from '@/domain/vin'
import type {
  IdentitySource,
  VehicleFormValues,
  VehicleIdentity,
} from '@/screens/vehicle/vehicleFormValues'
import { type DecodedVin, decodeVin } from '@/services/vehicleService'

interface IdentityInput {
  source: IdentitySource
  values: VehicleFormValues
  variants: readonly TrimVariant[]
  storedVehicle?: Vehicle
}

interface IdentityResult {
  /** Null until the form names a car. */
  identity: VehicleIdentity | null
  /** Null unless the car is in the trim table. */
  resolution: TrimResolution | null
  vinQuery: UseQueryResult<DecodedVin>
}

const toIdentity = (source: Omit<VehicleIdentity, 'year'>, year: number): VehicleIdentity => {
  const { make, model, trim, generation, bodyStyle, fitmentKey } = source
  return { year, make, model, trim, generation, bodyStyle, fitmentKey }
}

const getTypedIdentity = ({ year, make, model, trim, bodyStyle }: VehicleFormValues) =>
  year && make && model.trim()
    ? {
        year,
        make,
        model: model.trim(),
        trim: trim.trim(),
        bodyStyle,
        generation: null,
        fitmentKey: null,
      }
    : null

/** Derives which car the form describes. */
export const useVehicleIdentity = ({
  source,
  values,
  variants,
  storedVehicle,
}: IdentityInput): IdentityResult => {
  const client = useApiClient()
  const vinQuery = useQuery({
    queryKey: ['vin', values.vin],
    queryFn: () => decodeVin(client, values.vin),
    enabled: source === 'vin' && findVinProblem(values.vin) === null,
    staleTime: Infinity,
  })

  const resolveCandidates = (candidates: TrimVariant[], year: number | null | undefined) => {
    const resolution = resolveTrim(candidates, values.choices)
    const identity = resolution && year ? toIdentity(resolution.variant, year) : null
    return { identity, resolution, vinQuery }
  }

  switch (source) {
    case 'vin':
      return resolveCandidates(vinQuery.data?.trims ?? [], vinQuery.data?.year)
    case 'pickers':
      return resolveCandidates(
        filterByYearAndMake(variants, values.year, values.make).filter(
          ({ model }) => model === values.model,
        ),
        values.year,
      )
    case 'text':
      return { identity: getTypedIdentity(values), resolution: null, vinQuery }
    case 'record':
      return {
        identity: storedVehicle ? toIdentity(storedVehicle, storedVehicle.year) : null,
        resolution: null,
        vinQuery,
      }
  }
}
