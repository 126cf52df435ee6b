import { useMemo } from 'react'

import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import { listPastImports, listUndoReferences, type PastImport } from '@/importers/pastImports'
import { useRecordStore, useVehicleRecords } from '@/store/recordHooks'

export const usePastImports = (vehicleId: string) => {
  const translate = useTranslate()
  const store = useRecordStore()
  const { deleteWithUndo } = useRecordActions()
  const laps = useVehicleRecords('lap', vehicleId)
  const serviceEntries = useVehicleRecords('serviceEntry', vehicleId)

  return {
    pastImports: useMemo(() => listPastImports(laps, serviceEntries), [laps, serviceEntries]),
    undoImport: (pastImport: PastImport) =>
      deleteWithUndo(
        listUndoReferences(pastImport, store.getRecords('lap'), store.getRecords('track')),
        translate('transfer.import.undone'),
      ),
  }
}
