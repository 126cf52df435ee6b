import { useMemo, useState } from 'react'

import { useRecordActions } from '@/components/useRecordActions'
import { getToday } from '@/domain/calendarDate'
import { createImportChanges } from '@/importers/importChanges'
import {
  createImportPlan,
  type ImportChoices,
  type PlannedLap,
  type PlannedServiceEntry,
} from '@/importers/importPlan'
import type { ParsedImport } from '@/importers/types'
import { useRecords, useVehicleRecords } from '@/store/recordHooks'
import { createRecordId } from '@/utils/ids'

export type PreviewRecord = PlannedLap | PlannedServiceEntry

/** Holds the user's answers and selection. Nothing is written until `saveSelection`. */
export const useImportPreview = (
  parsedImport: ParsedImport,
  vehicleId: string,
  defaultTrackId: string | undefined,
) => {
  const { saveRecords } = useRecordActions()
  const laps = useVehicleRecords('lap', vehicleId)
  const serviceEntries = useVehicleRecords('serviceEntry', vehicleId)
  const customTracks = useRecords('track')
  const [choices, setChoices] = useState<ImportChoices>({
    trackTargets: new Map(defaultTrackId ? [['', { trackId: defaultTrackId }]] : []),
  })
  const [selectionOverrides, setSelectionOverrides] = useState(new Map<number, boolean>())
  const [isSaving, setIsSaving] = useState(false)

  const plan = useMemo(
    () =>
      createImportPlan(parsedImport, choices, { laps, serviceEntries, customTracks }, getToday()),
    [parsedImport, choices, laps, serviceEntries, customTracks],
  )

  const isSelected = ({ index, isSelectable, exclusionReason }: PreviewRecord) =>
    isSelectable && (selectionOverrides.get(index) ?? exclusionReason === null)
  const selection = {
    laps: plan.laps.filter(isSelected),
    serviceEntries: plan.serviceEntries.filter(isSelected),
  }

  return {
    plan,
    choices,
    isSelected,
    isSaving,
    selectedCount: selection.laps.length + selection.serviceEntries.length,
    updateChoices: (changes: ImportChoices) => {
      // Another date order can reject other rows, which shifts the indexes.
      if (changes.dateOrder) setSelectionOverrides(new Map())
      setChoices({ ...choices, ...changes })
    },
    toggleRecord: (record: PreviewRecord) =>
      setSelectionOverrides(new Map(selectionOverrides).set(record.index, !isSelected(record))),
    /** Resolves with the import's id, or with null when the write failed. */
    saveSelection: async (): Promise<string | null> => {
      const importId = createRecordId()
      const target = { vehicleId, importId, importTime: Date.now(), createId: createRecordId }
      setIsSaving(true)
      const isSaved = await saveRecords(createImportChanges(selection, choices, target))
      setIsSaving(false)
      return isSaved ? importId : null
    },
  }
}
