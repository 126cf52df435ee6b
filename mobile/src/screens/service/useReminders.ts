import { useMemo } from 'react'

import { useFormatter } from '@/context/SettingsContext'
import { getToday } from '@/domain/calendarDate'
import type { Vehicle } from '@/domain/records'
import { calculateReminders, type Reminder } from '@/domain/reminders'
import { useVehicleRecords } from '@/store/recordHooks'

/** Returns the vehicle's reminders, the most urgent first. */
export const useReminders = (vehicle: Vehicle): Reminder[] => {
  const entries = useVehicleRecords('serviceEntry', vehicle.id)
  const parts = useVehicleRecords('buildPart', vehicle.id)
  const distanceUnit = useFormatter().units.distance
  const today = getToday()
  return useMemo(
    () => calculateReminders(vehicle, entries, parts, today, distanceUnit),
    [vehicle, entries, parts, today, distanceUnit],
  )
}
