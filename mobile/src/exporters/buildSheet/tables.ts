import { calculatePartCostCents, getInstalledParts, getPartName } from '@/domain/build'
import { calculateTrackStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import type { BuildPart } from '@/domain/records'
import { groupServiceEntriesByYear } from '@/domain/serviceHistory'
import { VEHICLE_SYSTEMS } from '@/domain/systems'
import { compareStrings } from '@/domain/text'
import { findTrackById } from '@/domain/tracks'
import type { SheetCell, SheetTable } from '@/exporters/buildSheet/types'
import type { Localization, VehicleHistory } from '@/exporters/types'
import { getAttributeDeltaLabels } from '@/lang/partLabels'
import { joinLabels } from '@/utils/joinLabels'

const joinLines = (text: string): string => joinLabels(text.split('\n').map((line) => line.trim()))

const sumCents = (amounts: number[]): number => amounts.reduce((total, cents) => total + cents, 0)

/** Removes the prices: the last column, and the totals of the groups. */
const removePrices = (table: SheetTable): SheetTable => ({
  ...table,
  columns: table.columns.slice(0, -1),
  groups: table.groups.map(({ label, rows }) => ({
    label,
    detail: '',
    rows: rows.map((cells) => cells.slice(0, -1)),
  })),
})

const formatTotal = (totalCents: number, { formatter }: Localization): string =>
  totalCents > 0 ? formatter.formatMoney(totalCents) : ''

const createEffectCell = (part: BuildPart, { translate, formatter }: Localization): SheetCell => {
  const powerText = joinLabels([
    part.powerDeltaKw !== 0 && formatter.formatQuantityDelta('power', part.powerDeltaKw),
    part.torqueDeltaNm !== 0 && formatter.formatQuantityDelta('torque', part.torqueDeltaNm),
  ])
  const scoreText = joinLabels(getAttributeDeltaLabels(translate, formatter, part.attributeDeltas))
  return powerText ? { text: powerText, detail: scoreText } : { text: scoreText }
}

const createPartRow = (part: BuildPart, { translate, formatter }: Localization): SheetCell[] => [
  { text: getPartName(part, formatter.locale) + (part.quantity > 1 ? ` × ${part.quantity}` : '') },
  createEffectCell(part, { translate, formatter }),
  {
    text: part.installedAt ? formatter.formatDate(part.installedAt) : '',
    detail: part.installedOdoKm ? formatter.formatQuantity('distance', part.installedOdoKm) : '',
  },
  { text: part.priceCents === null ? '' : formatter.formatMoney(calculatePartCostCents(part)) },
]

export const createPartTable = (
  history: VehicleHistory,
  includesPrices: boolean,
  localization: Localization,
): SheetTable => {
  const { translate } = localization
  const parts = getInstalledParts(history.parts).sort((first, second) =>
    compareStrings(first.installedAt ?? '', second.installedAt ?? ''),
  )
  const formatCost = (items: BuildPart[]) =>
    formatTotal(sumCents(items.map(calculatePartCostCents)), localization)
  const table: SheetTable = {
    title: translate('transfer.sheet.installedParts'),
    summary: joinLabels([
      parts.length > 0 ? translate('transfer.counts.parts', { count: parts.length }) : null,
      includesPrices ? formatCost(parts) : null,
    ]),
    emptyText: translate('transfer.sheet.noParts'),
    columns: [
      { label: translate('transfer.columns.part'), style: 'strong' },
      { label: translate('transfer.columns.effect'), width: 220 },
      { label: translate('transfer.columns.installed'), width: 104 },
      { label: translate('transfer.columns.price'), width: 100, style: 'number' },
    ],
    groups: VEHICLE_SYSTEMS.map((system) => {
      const systemParts = parts.filter((part) => part.system === system)
      return {
        label: translate(`parts.systems.${system}`),
        detail: formatCost(systemParts),
        rows: systemParts.map((part) => createPartRow(part, localization)),
      }
    }).filter(({ rows }) => rows.length > 0),
  }
  return includesPrices ? table : removePrices(table)
}

export const createServiceTable = (
  { serviceEntries }: VehicleHistory,
  includesPrices: boolean,
  localization: Localization,
): SheetTable => {
  const { translate, formatter } = localization
  const count = serviceEntries.length
  const totalCents = sumCents(serviceEntries.map((entry) => entry.costCents ?? 0))
  const table: SheetTable = {
    title: translate('transfer.sheet.serviceHistory'),
    summary: joinLabels([
      count > 0 ? translate('transfer.counts.serviceEntries', { count }) : null,
      includesPrices ? formatTotal(totalCents, localization) : null,
    ]),
    emptyText: translate('transfer.sheet.noService'),
    columns: [
      { label: translate('common.date'), width: 100 },
      { label: translate('transfer.columns.work'), style: 'strong' },
      { label: translate('transfer.columns.shop'), width: 150 },
      { label: translate('common.odometer'), width: 88, style: 'number' },
      { label: translate('transfer.columns.cost'), width: 100, style: 'number' },
    ],
    groups: groupServiceEntriesByYear(serviceEntries).map((year) => ({
      label: year.year,
      detail: formatTotal(year.totalCents ?? 0, localization),
      rows: year.entries.map((entry) => [
        { text: formatter.formatDate(entry.date) },
        { text: translate(`common.serviceTypes.${entry.type}`), detail: joinLines(entry.notes) },
        { text: entry.shop },
        { text: entry.odometerKm ? formatter.formatQuantity('distance', entry.odometerKm) : '' },
        { text: entry.costCents === null ? '' : formatter.formatMoney(entry.costCents) },
      ]),
    })),
  }
  return includesPrices ? table : removePrices(table)
}

export const createLapTable = (
  { laps, customTracks }: VehicleHistory,
  { translate, formatter }: Localization,
): SheetTable => ({
  title: translate('transfer.sheet.bestLaps'),
  summary: translate('transfer.counts.laps', { count: laps.length }),
  emptyText: '',
  columns: [
    { label: translate('transfer.columns.track'), style: 'strong' },
    { label: translate('common.date'), width: 104 },
    { label: translate('transfer.columns.lapCount'), width: 60, style: 'number' },
    { label: translate('transfer.columns.average'), width: 88, style: 'number' },
    { label: translate('transfer.columns.bestLap'), width: 112, style: 'lapTime' },
  ],
  groups: [
    {
      label: null,
      detail: '',
      rows: calculateTrackStatistics(laps).map(({ trackId, bestLap, averageMs, lapCount }) => [
        {
          text:
            findTrackById(trackId, customTracks)?.name ?? translate('transfer.sheet.unknownTrack'),
          detail: joinLabels([translate(`common.conditions.${bestLap.conditions}`), bestLap.tire]),
        },
        { text: formatter.formatDate(bestLap.date) },
        { text: formatter.formatNumber(lapCount) },
        { text: formatLapTime(averageMs) },
        { text: formatLapTime(bestLap.timeMs) },
      ]),
    },
  ],
})
