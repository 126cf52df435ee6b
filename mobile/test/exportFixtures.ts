import { addDays } from 'date-fns/addDays'

import { BUILT_IN_TRACKS } from '@/domain/builtInTracks'
import { toCalendarDate } from '@/domain/calendarDate'
import { createFormatter } from '@/domain/formatter'
import { SERVICE_TYPES } from '@/domain/records'
import type { Locale } from '@/domain/settings'
import { SYSTEM_ATTRIBUTES, VEHICLE_SYSTEMS } from '@/domain/systems'
import { SYSTEM_UNITS, type UnitSystem } from '@/domain/units'
import type { Localization, VehicleHistory } from '@/exporters/types'
import { createTranslate } from '@/lang/i18n'
import {
  createBuildPart,
  createLap,
  createServiceEntry,
  createVehicle,
} from '@test/recordFactories'

const PART_NAMES = [
  'Carbon intake',
  'Two-piece slotted rotors with stainless steel hardware and titanium shims, 355 mm',
  'Stage 2 tune',
  'Adjustable sway bar, 25 mm',
  'Polyurethane bushings',
]
const SHOP_NAMES = [
  'Atelier Nord',
  '',
  'Centre de service européen de la Rive-Sud',
  'Garage Bélanger',
]
const NOTES = [
  '5W-40, 5.7 L, new drain plug',
  '',
  'Remplacement des plaquettes et des disques avant, purge complète du liquide de frein.\nEssai routier concluant, aucune vibration à haute vitesse.',
  '',
  'Winter set on, 7/32 left',
]

const getCyclicItem = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length]!

const getDate = (dayCount: number) => toCalendarDate(addDays(new Date(2019, 3, 1), dayCount))

export const createLocalization = (locale: Locale, unitSystem: UnitSystem): Localization => ({
  translate: createTranslate(locale),
  formatter: createFormatter(locale, SYSTEM_UNITS[unitSystem]),
})

export const createHistory = (overrides: Partial<VehicleHistory> = {}): VehicleHistory => ({
  vehicle: createVehicle(),
  parts: [],
  serviceEntries: [],
  laps: [],
  customTracks: [],
  ...overrides,
})

/** Returns a car with 80 installed parts, 200 service entries and 30 laps. */
export const createLargeHistory = (): VehicleHistory => ({
  vehicle: createVehicle({ vin: 'WVWVF7AU4JW000001' }),
  customTracks: [],
  parts: Array.from({ length: 80 }, (_, index) => {
    const system = getCyclicItem(VEHICLE_SYSTEMS, index)
    const addsPower = system === 'Engine' || system === 'Exhaust'
    return createBuildPart({
      name: getCyclicItem(PART_NAMES, index),
      system,
      state: 'installed',
      powerDeltaKw: addsPower ? 3 : 0,
      torqueDeltaNm: addsPower ? 5 : 0,
      attributeDeltas: {
        [getCyclicItem(SYSTEM_ATTRIBUTES[system], Math.floor(index / 6))]: 1 + (index % 7),
      },
      priceCents: index % 9 === 0 ? null : 4999 + index * 3100,
      installedAt: getDate(index * 30),
      installedOdoKm: 1000 + index * 1500,
    })
  }),
  serviceEntries: Array.from({ length: 200 }, (_, index) =>
    createServiceEntry({
      type: getCyclicItem(SERVICE_TYPES, index),
      date: getDate(index * 13),
      odometerKm: 1000 + index * 650,
      costCents: 8995 + (index % 13) * 10_450,
      shop: getCyclicItem(SHOP_NAMES, index),
      notes: getCyclicItem(NOTES, index),
    }),
  ),
  laps: Array.from({ length: 30 }, (_, index) =>
    createLap({
      trackId: getCyclicItem(BUILT_IN_TRACKS, index % 4).id,
      timeMs: 72_340 + (index % 4) * 17_000 + index * 131,
      date: getDate(2000 + index),
      tire: 'Pilot Sport Cup 2',
    }),
  ),
})
