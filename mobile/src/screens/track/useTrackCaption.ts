import { useMemo } from 'react'

import { useTranslate } from '@/context/SettingsContext'
import { calculateTrackStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import type { Vehicle } from '@/domain/records'
import { useIsHistoryLoaded, useVehicleRecords } from '@/store/recordHooks'

/** Returns the Dashboard's caption: the best lap on the latest track, or null while laps load. */
export const useTrackCaption = (vehicle: Vehicle): string | null => {
  const translate = useTranslate()
  const isHistoryLoaded = useIsHistoryLoaded()
  const laps = useVehicleRecords('lap', vehicle.id)
  const latestTrack = useMemo(() => calculateTrackStatistics(laps)[0], [laps])

  if (!isHistoryLoaded) {
    return null
  }
  return latestTrack
    ? translate('track.bestTime', { time: formatLapTime(latestTrack.bestLap.timeMs) })
    : translate('track.logLap')
}
