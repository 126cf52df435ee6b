import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'

import Badge from '@/components/Badge'
import HeroPanel from '@/components/HeroPanel'
import IconButton from '@/components/IconButton'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Statistic from '@/components/Statistic'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { findBestLap } from '@/domain/lapEntry'
import { formatLapGap, formatLapTime } from '@/domain/lapTime'
import type { RouteProps } from '@/navigation/types'
import LapBuildSection from '@/screens/track/LapBuildSection'
import LapSetupCard from '@/screens/track/LapSetupCard'
import { getTrackName } from '@/screens/track/trackLabels'
import { useTrack } from '@/screens/track/useTrack'
import { useRecord, useVehicleRecords } from '@/store/recordHooks'

const LapDetailScreen = ({ route }: RouteProps<'LapDetail'>) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatDate } = useFormatter()
  const { deleteWithUndo } = useRecordActions()
  const lap = useRecord('lap', route.params.lapId)
  const vehicle = useRecord('vehicle', lap?.vehicleId)
  const track = useTrack(lap?.trackId)
  const vehicleLaps = useVehicleRecords('lap', lap?.vehicleId)
  const bestLap = useMemo(() => lap && findBestLap(vehicleLaps, lap.trackId), [vehicleLaps, lap])

  if (!lap || !vehicle || !bestLap) {
    return <MissingRecordScreen />
  }

  const deleteLap = () => {
    navigation.goBack()
    deleteWithUndo([{ type: 'lap', id: lap.id }], translate('track.lapDeleted'))
  }

  return (
    <Screen
      title={getTrackName(translate, track)}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={translate('track.editLap')}
            onPress={() => navigation.navigate('EditLap', { lapId: lap.id })}
          />
          <IconButton
            icon="trash-can-outline"
            label={translate('track.deleteLap')}
            onPress={deleteLap}
          />
        </>
      }
    >
      <HeroPanel>
        <Statistic
          label={formatDate(lap.date)}
          value={formatLapTime(lap.timeMs)}
          variant="figureHero"
        />
        <Row>
          {lap.id === bestLap.id ? (
            <Badge label={translate('track.bestLap')} tone="bestLap" />
          ) : (
            <Badge
              label={translate('track.gapToBest', {
                gap: formatLapGap(lap.timeMs - bestLap.timeMs),
              })}
            />
          )}
        </Row>
      </HeroPanel>
      <LapSetupCard lap={lap} />
      <LapBuildSection vehicle={vehicle} date={lap.date} />
    </Screen>
  )
}

export default LapDetailScreen
