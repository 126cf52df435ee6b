import { useSyncExternalStore } from 'react'

import { useGarageState } from '@/context/GarageContext'
import type { RecordType } from '@/domain/records'
import type { RecordStore } from '@/store/recordStore'
import type { VehicleChildType } from '@/store/recordTypes'

/** Returns the current account's store. It is replaced when a different account signs in. */
export const useRecordStore = (): RecordStore => useGarageState((state) => state.recordStore)

/** Re-renders when the selected value changes. `select` must not create a new object per call. */
export const useRecordSelector = <Value>(select: (store: RecordStore) => Value): Value => {
  const store = useRecordStore()
  return useSyncExternalStore(store.database.subscribe, () => select(store))
}

export const useRecord = <Type extends RecordType>(type: Type, id: string | null | undefined) =>
  useRecordSelector((store) => (id ? store.getRecord(type, id) : undefined))

export const useRecords = <Type extends RecordType>(type: Type) =>
  useRecordSelector((store) => store.getRecords(type))

export const useVehicleRecords = <Type extends VehicleChildType>(
  type: Type,
  vehicleId: string | null | undefined,
) => useRecordSelector((store) => store.getVehicleRecords(type, vehicleId ?? ''))

/** False until the records other than vehicles and parts have been read. */
export const useIsHistoryLoaded = (): boolean =>
  useRecordSelector((store) => store.database.isHistoryLoaded)
