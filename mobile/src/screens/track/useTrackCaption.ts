import { useMemo } from 'react'

import { useTranslate } from '@/context/SettingsContext'
import { calculateTrackStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import type { Vehicle } from '@/domain/records'
import { useVehicleRecords } from '@/store/recordHooks'

/** Returns the Dashboard's caption: the best lap on the most recently driven track. */
export const useTrackCaption = (vehicle: Vehicle): string => {
  const translate = useTranslate()
  const laps = useVehicleRecords('lap', vehicle.id)
  const latestTrack = useMemo(() => calculateTrackStatistics(laps)[0], [laps])

  return latestTrack
    ? translate('track.bestTime', { time: formatLapTime(latestTrack.bestLap.timeMs) })
    : translate('track.logLap')
}
