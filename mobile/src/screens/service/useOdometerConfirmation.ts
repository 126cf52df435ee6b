import { useConfirmation } from '@/context/ConfirmationContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import {
  findOdometerInconsistency,
  listOdometerReadings,
  type OdometerReading,
} from '@/domain/odometer'
import type { Vehicle } from '@/domain/records'
import { useRecordStore } from '@/store/recordHooks'

/** `editedRecordId` is the entry or part whose stored readings the new one replaces. */
type ConfirmOdometer = (reading: OdometerReading, editedRecordId?: string) => Promise<boolean>

/** Returns a check that resolves with true when a reading is consistent or the user confirms it. */
export const useOdometerConfirmation = (vehicle: Vehicle): ConfirmOdometer => {
  const translate = useTranslate()
  const { formatDate, formatQuantity } = useFormatter()
  const requestConfirmation = useConfirmation()
  const store = useRecordStore()

  return async (reading, editedRecordId) => {
    const isOtherRecord = ({ id }: { id: string }) => id !== editedRecordId
    const readings = listOdometerReadings(
      store.getVehicleRecords('serviceEntry', vehicle.id).filter(isOtherRecord),
      store.getVehicleRecords('buildPart', vehicle.id).filter(isOtherRecord),
    )
    const inconsistency = findOdometerInconsistency(reading, readings, vehicle)
    if (!inconsistency) {
      return true
    }
    return requestConfirmation({
      title: translate('service.odometerCheck.title'),
      message: translate(`service.odometerCheck.${inconsistency.kind}`, {
        reading: formatQuantity('distance', reading.odometerKm),
        reference: formatQuantity('distance', inconsistency.reference.odometerKm),
        date: formatDate(inconsistency.reference.date),
      }),
      confirmLabel: translate('service.odometerCheck.confirm'),
      cancelLabel: translate('service.odometerCheck.cancel'),
    })
  }
}
