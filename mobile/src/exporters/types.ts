import type { Formatter } from '@/domain/formatter'
import type { BuildPart, Lap, ServiceEntry, Track, Vehicle } from '@/domain/records'
import type { Translate } from '@/lang/i18n'

export interface VehicleHistory {
  vehicle: Vehicle
  parts: readonly BuildPart[]
  serviceEntries: readonly ServiceEntry[]
  laps: readonly Lap[]
  customTracks: readonly Track[]
}

export interface Localization {
  translate: Translate
  formatter: Formatter
}
