import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'

import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useTranslate } from '@/context/SettingsContext'
import { calculateLapStatistics } from '@/domain/lapStatistics'
import type { RouteProps } from '@/navigation/types'
import TrackLapList from '@/screens/track/TrackLapList'
import { getTrackName } from '@/screens/track/trackLabels'
import { useTrack } from '@/screens/track/useTrack'
import { useRecord, useVehicleRecords } from '@/store/recordHooks'
import { FEATURE_ICONS } from '@/theme/icons'

const TrackDetailScreen = ({ route }: RouteProps<'TrackDetail'>) => {
  const { vehicleId, trackId } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const vehicle = useRecord('vehicle', vehicleId)
  const track = useTrack(trackId)
  const vehicleLaps = useVehicleRecords('lap', vehicleId)
  const laps = useMemo(
    () => vehicleLaps.filter((lap) => lap.trackId === trackId),
    [vehicleLaps, trackId],
  )
  const statistics = useMemo(() => calculateLapStatistics(laps), [laps])

  if (!vehicle || (!track && !statistics)) {
    return <MissingRecordScreen />
  }

  const openLapForm = () => navigation.navigate('AddLap', { vehicleId, trackId })
  const openImport = () =>
    navigation.navigate('ImportRecords', { vehicleId, kind: 'laps', trackId })

  return (
    <Screen
      title={getTrackName(translate, track)}
      isScrollable={!statistics}
      actions={
        <>
          {track && !track.builtIn && (
            <IconButton
              icon="pencil-outline"
              label={translate('track.editTrack')}
              onPress={() => navigation.navigate('EditTrack', { trackId })}
            />
          )}
          <IconButton
            icon="tray-arrow-down"
            label={translate('track.importLaps')}
            onPress={openImport}
          />
          {statistics && (
            <IconButton icon="plus" label={translate('track.addLap')} onPress={openLapForm} />
          )}
        </>
      }
    >
      {statistics ? (
        <TrackLapList vehicleId={vehicleId} track={track} laps={laps} statistics={statistics} />
      ) : (
        <EmptyState
          icon={FEATURE_ICONS.Track}
          title={translate('track.emptyTrackTitle')}
          message={translate('track.emptyTrackMessage')}
          action={{ label: translate('track.addLap'), onPress: openLapForm }}
          secondaryAction={{ label: translate('track.importFromTimer'), onPress: openImport }}
        />
      )}
    </Screen>
  )
}

export default TrackDetailScreen
