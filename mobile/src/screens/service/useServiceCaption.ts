import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { describeReminder } from '@/screens/service/reminderLabels'
import { useReminders } from '@/screens/service/useReminders'
import { useIsHistoryLoaded, useVehicleRecords } from '@/store/recordHooks'

/**
 * Returns the Dashboard's caption: the most urgent reminder, or else the number of entries. It is
 * null while the entries load.
 */
export const useServiceCaption = (vehicle: Vehicle): string | null => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const isHistoryLoaded = useIsHistoryLoaded()
  const [reminder] = useReminders(vehicle)
  const count = useVehicleRecords('serviceEntry', vehicle.id).length

  if (!isHistoryLoaded) {
    return null
  }
  if (reminder) {
    return describeReminder(translate, formatter, reminder, 'caption')
  }
  return count > 0 ? translate('service.entryCount', { count }) : translate('service.logService')
}
