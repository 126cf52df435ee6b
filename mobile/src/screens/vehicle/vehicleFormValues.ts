import type { UseFormReturn } from 'react-hook-form'

import type { BodyStyle, Draft, Make, Vehicle } from '@/domain/records'
import type { TrimChoices } from '@/domain/trims'
import { MAKE_BY_WMI } from '@/services/generated/vehicleSnapshot'
import { PAINT_COLORS } from '@/theme/colors'
import { createVehicleId } from '@/utils/ids'

/** Where the car's identity comes from: its VIN, the pickers, typed text, or the stored record. */
export type IdentitySource = 'vin' | 'pickers' | 'text' | 'record'

export type VehicleIdentity = Pick<
  Vehicle,
  'year' | 'make' | 'model' | 'trim' | 'generation' | 'bodyStyle' | 'fitmentKey'
>

export interface VehicleFormValues {
  vin: string
  year: number | null
  make: Make | null
  model: string
  /** Typed text. The pickers use `choices`. */
  trim: string
  bodyStyle: BodyStyle
  choices: TrimChoices
  stockPowerKw: number | null
  stockTorqueNm: number | null
  odometerKm: number | null
  paintColor: string
  photoUri: string | null
}

export const createFormValues = (vehicle?: Vehicle): VehicleFormValues => ({
  vin: vehicle?.vin ?? '',
  year: vehicle?.year ?? null,
  make: vehicle?.make ?? null,
  model: vehicle?.model ?? '',
  trim: vehicle?.trim ?? '',
  bodyStyle: vehicle?.bodyStyle ?? 'sedan',
  choices: {},
  stockPowerKw: vehicle?.stockPowerKw ?? null,
  stockTorqueNm: vehicle?.stockTorqueNm ?? null,
  odometerKm: vehicle?.odometerKm || null,
  paintColor: vehicle?.paintColor ?? PAINT_COLORS.silver,
  photoUri: vehicle?.photoUri ?? null,
})

/** `values` must have passed validation, which requires both stock figures. */
export const createVehicleDraft = (
  values: VehicleFormValues,
  identity: VehicleIdentity,
  storedVehicle?: Vehicle,
): Draft<Vehicle> => ({
  ...identity,
  id: storedVehicle?.id ?? createVehicleId(),
  createdAt: storedVehicle?.createdAt ?? new Date().toISOString(),
  serviceIntervals: storedVehicle?.serviceIntervals ?? {},
  vin: values.vin || null,
  stockPowerKw: values.stockPowerKw ?? 0,
  stockTorqueNm: values.stockTorqueNm ?? 0,
  odometerKm: values.odometerKm ?? 0,
  paintColor: values.paintColor,
  photoUri: values.photoUri,
})

/** Selects the make that the VIN's first three characters name, unless one is already selected. */
export const preselectMake = (form: UseFormReturn<VehicleFormValues>, vin: string): void =>
  form.setValue('make', form.getValues('make') ?? MAKE_BY_WMI[vin.slice(0, 3)] ?? null)
