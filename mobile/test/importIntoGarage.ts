import { randomUUID } from 'node:crypto'

import { createImportChanges } from '@/importers/importChanges'
import { createImportPlan, type ExistingRecords, type ImportChoices } from '@/importers/importPlan'
import { parseImportText } from '@/importers/parseImport'
import { VEHICLE_ID } from '@test/recordFactories'

const TODAY = '2027-01-01'

export const EMPTY_GARAGE: ExistingRecords = { laps: [], serviceEntries: [], customTracks: [] }

export const planImport = (text: string, choices: ImportChoices = {}, garage = EMPTY_GARAGE) =>
  createImportPlan(parseImportText(text), choices, garage, TODAY)

/** Returns `garage` after an import of `text` that keeps the default selection. */
export const importIntoGarage = (
  text: string,
  choices: ImportChoices = {},
  garage = EMPTY_GARAGE,
): ExistingRecords => {
  const plan = planImport(text, choices, garage)
  const changes = createImportChanges(
    {
      laps: plan.laps.filter((lap) => lap.exclusionReason === null),
      serviceEntries: plan.serviceEntries.filter((entry) => entry.exclusionReason === null),
    },
    choices,
    { vehicleId: VEHICLE_ID, importId: randomUUID(), importTime: 0, createId: randomUUID },
  )
  const laps = [...garage.laps]
  const serviceEntries = [...garage.serviceEntries]
  const customTracks = [...garage.customTracks]
  for (const { type, record } of changes) {
    if (type === 'lap') laps.push({ ...record, updatedAt: '' })
    else if (type === 'track') customTracks.push({ ...record, updatedAt: '' })
    else serviceEntries.push({ ...record, updatedAt: '' })
  }
  return { laps, serviceEntries, customTracks }
}
