import Papa from 'papaparse'

import { getPartName } from '@/domain/build'
import { compareLapsByDate } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import { type Lap, WHEEL_POSITIONS } from '@/domain/records'
import { sortServiceEntries } from '@/domain/serviceHistory'
import type { Locale } from '@/domain/settings'
import { escapeFormula } from '@/domain/spreadsheetText'
import { compareStrings } from '@/domain/text'
import { findTrackById } from '@/domain/tracks'
import type { Localization, VehicleHistory } from '@/exporters/types'
import { getAttributeDeltaLabels } from '@/lang/partLabels'

export const CSV_KINDS = ['serviceEntries', 'laps', 'parts'] as const

export type CsvKind = (typeof CSV_KINDS)[number]

type Cell = string | number | null
type CsvColumn<Item> = [header: string, getCell: (item: Item) => Cell]

const BYTE_ORDER_MARK = '\uFEFF'

/** What Excel expects in each language. */
const DIALECTS: Record<Locale, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
}

const toDollars = (cents: number | null) => (cents === null ? null : cents / 100)

const serializeCsv = <Item>(items: readonly Item[], columns: CsvColumn<Item>[], locale: Locale) => {
  const { delimiter, decimalSeparator } = DIALECTS[locale]
  const formatCell = (cell: Cell) =>
    typeof cell === 'number'
      ? String(cell).replace('.', decimalSeparator)
      : escapeFormula(cell ?? '')
  const rows = [
    columns.map(([header]) => header),
    ...items.map((item) => columns.map(([, getCell]) => formatCell(getCell(item)))),
  ]
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter, quotes: true })}\r\n`
}

const createServiceCsv = (history: VehicleHistory, { translate, formatter }: Localization) =>
  serializeCsv(
    sortServiceEntries(history.serviceEntries).reverse(),
    [
      [translate('common.date'), (entry) => entry.date],
      [translate('transfer.columns.type'), ({ type }) => translate(`common.serviceTypes.${type}`)],
      [`${translate('common.odometer')} (km)`, (entry) => entry.odometerKm],
      [`${translate('transfer.columns.cost')} (CAD)`, (entry) => toDollars(entry.costCents)],
      [translate('transfer.columns.shop'), (entry) => entry.shop],
      [translate('common.notes'), (entry) => entry.notes],
    ],
    formatter.locale,
  )

const createLapCsv = (history: VehicleHistory, { translate, formatter }: Localization) =>
  serializeCsv(
    [...history.laps].sort(compareLapsByDate),
    [
      [translate('common.date'), (lap) => lap.date],
      [
        translate('transfer.columns.track'),
        (lap) => findTrackById(lap.trackId, history.customTracks)?.name ?? null,
      ],
      [translate('transfer.columns.lapTime'), (lap) => formatLapTime(lap.timeMs)],
      [
        translate('transfer.columns.conditions'),
        (lap) => translate(`common.conditions.${lap.conditions}`),
      ],
      [`${translate('transfer.columns.airTemperature')} (°C)`, (lap) => lap.airTempC],
      [translate('transfer.columns.tires'), (lap) => lap.tire],
      ...WHEEL_POSITIONS.map((position, index): CsvColumn<Lap> => [
        `${translate(`transfer.columns.${position}`)} (kPa)`,
        (lap) => lap.pressuresKpa?.[index] ?? null,
      ]),
      [translate('common.notes'), (lap) => lap.notes],
    ],
    formatter.locale,
  )

const createPartCsv = (history: VehicleHistory, { translate, formatter }: Localization) =>
  serializeCsv(
    [...history.parts].sort((first, second) => compareStrings(first.createdAt, second.createdAt)),
    [
      [translate('transfer.columns.part'), (part) => getPartName(part, formatter.locale)],
      [translate('transfer.columns.system'), (part) => translate(`parts.systems.${part.system}`)],
      [translate('transfer.columns.state'), (part) => translate(`parts.states.${part.state}`)],
      [`${translate('common.power')} (kW)`, (part) => part.powerDeltaKw],
      [`${translate('common.torque')} (Nm)`, (part) => part.torqueDeltaNm],
      [
        translate('transfer.columns.effect'),
        (part) => getAttributeDeltaLabels(translate, formatter, part.attributeDeltas).join(', '),
      ],
      [`${translate('transfer.columns.unitPrice')} (CAD)`, (part) => toDollars(part.priceCents)],
      [translate('transfer.columns.quantity'), (part) => part.quantity],
      [translate('transfer.columns.installed'), (part) => part.installedAt],
      [`${translate('transfer.columns.installedAt')} (km)`, (part) => part.installedOdoKm],
      [translate('transfer.columns.removed'), (part) => part.removedAt],
      [`${translate('transfer.columns.removedAt')} (km)`, (part) => part.removedOdoKm],
      [translate('common.notes'), (part) => part.notes],
    ],
    formatter.locale,
  )

const CSV_FACTORIES = { serviceEntries: createServiceCsv, laps: createLapCsv, parts: createPartCsv }

/** Values are in the stored units, named in the headers, so that an import restores them exactly. */
export const createCsv = (
  kind: CsvKind,
  history: VehicleHistory,
  localization: Localization,
): string => CSV_FACTORIES[kind](history, localization)
