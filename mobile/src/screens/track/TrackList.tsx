import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Screen, { screenStyles } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Skeleton from '@/components/Skeleton'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import VehicleSwitcher from '@/components/VehicleSwitcher'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { calculateTrackStatistics } from '@/domain/lapStatistics'
import OfflineBanner from '@/screens/account/OfflineBanner'
import TrackCard from '@/screens/track/TrackCard'
import { describeTrack } from '@/screens/track/trackLabels'
import { useIsHistoryLoaded, useRecords, useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { FEATURE_ICONS } from '@/theme/icons'
import { spacing } from '@/theme/metrics'
import { useIsOnline } from '@/utils/connectivity'

interface TrackListProps {
  vehicleId: string
}

const TrackList = ({ vehicleId }: TrackListProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const refreshControl = useRefreshControl(useSyncNow())
  const isOnline = useIsOnline()
  const isHistoryLoaded = useIsHistoryLoaded()
  const laps = useVehicleRecords('lap', vehicleId)
  const trackStatistics = useMemo(() => calculateTrackStatistics(laps), [laps])
  const tracksWithoutLaps = useRecords('track').filter(
    (track) => !trackStatistics.some(({ trackId }) => trackId === track.id),
  )

  const openLapForm = () => navigation.navigate('AddLap', { vehicleId })
  const openImport = () => navigation.navigate('ImportRecords', { vehicleId, kind: 'laps' })
  const openTrack = (trackId: string) => navigation.navigate('TrackDetail', { vehicleId, trackId })

  const emptyState = (
    <EmptyState
      icon={FEATURE_ICONS.Track}
      title={translate('track.emptyTitle')}
      message={translate('track.emptyMessage')}
      action={{ label: translate('track.addLap'), onPress: openLapForm }}
      secondaryAction={{ label: translate('track.importFromTimer'), onPress: openImport }}
    />
  )

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translate('common.tabs.Track')}
      actions={
        <>
          <VehicleSwitcher />
          <IconButton
            icon="tray-arrow-down"
            label={translate('track.importLaps')}
            onPress={openImport}
          />
        </>
      }
      footer={
        laps.length > 0 && (
          <Button icon="plus" label={translate('track.addLap')} onPress={openLapForm} />
        )
      }
    >
      <FlatList
        data={trackStatistics}
        keyExtractor={({ trackId }) => trackId}
        renderItem={({ item }) => (
          <TrackCard statistics={item} onPress={() => openTrack(item.trackId)} />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={[screenStyles.listContent, styles.content]}
        ListHeaderComponent={isOnline ? null : <OfflineBanner />}
        ListEmptyComponent={isHistoryLoaded ? emptyState : <Skeleton heights={[136, 136, 136]} />}
        ListFooterComponent={
          tracksWithoutLaps.length > 0 ? (
            <Stack gap="sm">
              <SectionHeader title={translate('track.tracksWithoutLaps')} />
              <ListGroup>
                {tracksWithoutLaps.map((track) => (
                  <ListRow
                    key={track.id}
                    title={track.name}
                    subtitle={describeTrack(formatter, track)}
                    hasChevron
                    onPress={() => openTrack(track.id)}
                  />
                ))}
              </ListGroup>
            </Stack>
          ) : null
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})

export default TrackList
