import * as z from 'zod/mini'

import { QUANTITY_UNITS, SYSTEM_UNITS, UNIT_SYSTEMS, type Units } from '@/domain/units'

export const SETTINGS_STORAGE_KEY = 'rennbuch/settings'

export const LOCALES = ['en', 'fr'] as const
export const APPEARANCES = ['system', 'light', 'dark'] as const

export type Locale = (typeof LOCALES)[number]

export const settingsSchema = z.object({
  schemaVersion: z.literal(1),
  locale: z.enum(LOCALES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  unitOverrides: z.partial(
    z.object({
      distance: z.enum(QUANTITY_UNITS.distance),
      power: z.enum(QUANTITY_UNITS.power),
      torque: z.enum(QUANTITY_UNITS.torque),
      pressure: z.enum(QUANTITY_UNITS.pressure),
    }),
  ),
  appearance: z.enum(APPEARANCES),
  hasCompletedOnboarding: z.boolean(),
  selectedVehicleId: z.nullable(z.string()),
})

export type Settings = z.infer<typeof settingsSchema>

export const createDefaultSettings = (
  languageCode: string | null,
  regionCode: string | null,
): Settings => ({
  schemaVersion: 1,
  locale: languageCode === 'fr' ? 'fr' : 'en',
  unitSystem: regionCode === 'US' ? 'imperial' : 'metric',
  unitOverrides: {},
  appearance: 'system',
  hasCompletedOnboarding: false,
  selectedVehicleId: null,
})

export const resolveUnits = (settings: Pick<Settings, 'unitSystem' | 'unitOverrides'>): Units => ({
  ...SYSTEM_UNITS[settings.unitSystem],
  ...settings.unitOverrides,
})
