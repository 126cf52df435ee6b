import type { CalendarDate } from '@/domain/calendarDate'
import { getCurrentOdometerKm } from '@/domain/odometer'
import { calculatePower } from '@/domain/power'
import type { ServiceEntry } from '@/domain/records'
import { calculateAttributeScores, calculateSystemScore } from '@/domain/scores'
import { sortServiceEntries } from '@/domain/serviceHistory'
import { VEHICLE_SYSTEMS } from '@/domain/systems'
import { getVehicleFullName, getVehicleName } from '@/domain/vehicle'
import { createLapTable, createPartTable, createServiceTable } from '@/exporters/buildSheet/tables'
import type {
  BuildSheet,
  BuildSheetOptions,
  SheetFact,
  SheetFigure,
} from '@/exporters/buildSheet/types'
import type { Localization, VehicleHistory } from '@/exporters/types'
import { joinLabels } from '@/utils/joinLabels'

const createFigure = (
  quantity: 'power' | 'torque',
  stockValue: number,
  deltaValue: number,
  { translate, formatter }: Localization,
): SheetFigure => ({
  label: translate(`common.${quantity}`),
  value: formatter.formatValue(quantity, stockValue + deltaValue),
  unit: formatter.getUnitSymbol(formatter.units[quantity]),
  stockText: translate('transfer.sheet.stock', {
    value: formatter.formatValue(quantity, stockValue),
  }),
  delta:
    deltaValue === 0
      ? null
      : { value: deltaValue, text: formatter.formatValueDelta(quantity, deltaValue) },
})

const listFacts = (
  { vehicle, parts, serviceEntries }: VehicleHistory,
  options: BuildSheetOptions,
  { translate, formatter }: Localization,
): SheetFact[] => {
  const odometerKm = getCurrentOdometerKm(vehicle, serviceEntries, parts)
  const [lastEntry] = sortServiceEntries(serviceEntries)
  return [
    { label: translate('transfer.sheet.vin'), value: options.includesVin ? vehicle.vin : null },
    {
      label: translate('common.odometer'),
      value: odometerKm ? formatter.formatQuantity('distance', odometerKm) : null,
    },
    {
      label: translate('transfer.sheet.lastService'),
      value: lastEntry && formatter.formatDate(lastEntry.date),
    },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []))
}

/** A PDF bill cannot be embedded in the printed HTML. */
export const hasBillPhoto = (
  entry: ServiceEntry,
): entry is ServiceEntry & { attachmentUri: string } =>
  entry.attachmentUri !== null && !entry.attachmentUri.endsWith('.pdf')

export const createBuildSheet = (
  history: VehicleHistory,
  options: BuildSheetOptions,
  localization: Localization,
  today: CalendarDate,
): BuildSheet => {
  const { vehicle, parts, serviceEntries, laps } = history
  const { translate, formatter } = localization
  const { powerDeltaKw, torqueDeltaNm } = calculatePower(vehicle, parts)
  return {
    vehicle,
    fullName: getVehicleFullName(vehicle),
    overline: joinLabels([`${vehicle.year} ${vehicle.make}`, vehicle.generation]),
    name: getVehicleName(vehicle),
    dateText: formatter.formatDate(today),
    figures: [
      createFigure('power', vehicle.stockPowerKw, powerDeltaKw, localization),
      createFigure('torque', vehicle.stockTorqueNm, torqueDeltaNm, localization),
    ],
    facts: listFacts(history, options, localization),
    scores: VEHICLE_SYSTEMS.map((system) => ({
      label: translate(`parts.systems.${system}`),
      score: calculateSystemScore(system, parts),
      attributes: calculateAttributeScores(system, parts).map(({ attribute, total }) => ({
        label: translate(`parts.attributes.${attribute}`),
        value: formatter.formatNumber(total),
      })),
    })),
    tables: [
      createPartTable(history, options.includesPrices, localization),
      createServiceTable(history, options.includesPrices, localization),
      ...(options.includesLaps && laps.length > 0 ? [createLapTable(history, localization)] : []),
    ],
    bills: sortServiceEntries(options.includesBills ? serviceEntries : [])
      .filter(hasBillPhoto)
      .map((entry) => ({
        fileName: entry.attachmentUri,
        caption: joinLabels([
          formatter.formatDate(entry.date),
          translate(`common.serviceTypes.${entry.type}`),
          entry.shop,
        ]),
      })),
  }
}
