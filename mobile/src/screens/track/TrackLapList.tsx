import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/Banner'
import { useListContentStyle } from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import {
  createLapListItems,
  filterLaps,
  type LapFilter,
  type LapListItem,
  type LapOrder,
} from '@/domain/lapList'
import { calculateLapProgress } from '@/domain/lapProgress'
import { calculateLapStatistics, type LapStatistics } from '@/domain/lapStatistics'
import { formatLapTime } from '@/domain/lapTime'
import type { Lap } from '@/domain/records'
import type { TrackInfo } from '@/domain/tracks'
import LapFilterBar from '@/screens/track/LapFilterBar'
import LapListRow from '@/screens/track/LapListRow'
import ProgressCard from '@/screens/track/ProgressCard'
import TrackHero from '@/screens/track/TrackHero'
import { useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { spacing } from '@/theme/metrics'

const EMPTY_FILTER: LapFilter = { conditions: null, tire: null }
const LAP_ORDERS: LapOrder[] = ['fastest', 'byDay']

interface TrackLapListProps {
  vehicleId: string
  track: TrackInfo | undefined
  laps: readonly Lap[]
  statistics: LapStatistics
}

/** The hero always describes all laps. The filter applies to the chart, the rows and their gaps. */
const TrackLapList = ({ vehicleId, track, laps, statistics }: TrackLapListProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const listContentStyle = useListContentStyle()
  const { formatDate } = useFormatter()
  const refreshControl = useRefreshControl(useSyncNow())
  const parts = useVehicleRecords('buildPart', vehicleId)
  const [order, setOrder] = useState<LapOrder>('fastest')
  const [filter, setFilter] = useState(EMPTY_FILTER)

  const filteredLaps = useMemo(() => filterLaps(laps, filter), [laps, filter])
  const filteredStatistics = useMemo(() => calculateLapStatistics(filteredLaps), [filteredLaps])
  const points = useMemo(() => calculateLapProgress(filteredLaps, parts), [filteredLaps, parts])
  const items = useMemo(() => createLapListItems(filteredLaps, order), [filteredLaps, order])
  const openLap = useCallback(
    (lapId: string) => navigation.navigate('LapDetail', { lapId }),
    [navigation],
  )

  const renderItem = ({ item }: { item: LapListItem }) =>
    item.kind === 'day' ? (
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatDate(item.day.date)}
          detail={translate('track.bestTime', { time: formatLapTime(item.day.bestLap.timeMs) })}
        />
      </View>
    ) : (
      <LapListRow
        lap={item.lap}
        position={item.position}
        isLastInGroup={item.isLastInGroup}
        bestLap={(filteredStatistics ?? statistics).bestLap}
        hasDate={order === 'fastest'}
        onPress={openLap}
      />
    )

  const isFiltered = filter.conditions !== null || filter.tire !== null
  const filterSummary = filteredStatistics
    ? translate('track.filterSummary', {
        count: filteredStatistics.lapCount,
        best: formatLapTime(filteredStatistics.bestLap.timeMs),
        average: formatLapTime(filteredStatistics.averageMs),
      })
    : translate('track.noMatchingLaps')

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={
        <Stack style={order === 'fastest' && styles.header}>
          <TrackHero track={track} statistics={statistics} />
          {(laps.length > 1 || isFiltered) && (
            <LapFilterBar laps={laps} filter={filter} onChange={setFilter} />
          )}
          {isFiltered && (
            <Banner
              icon="filter-outline"
              message={filterSummary}
              action={{
                label: translate('track.clearFilters'),
                onPress: () => setFilter(EMPTY_FILTER),
              }}
            />
          )}
          {points.length > 1 && <ProgressCard points={points} onOpenLap={openLap} />}
          {filteredLaps.length > 0 && (
            <SegmentedControl
              label={translate('track.order')}
              options={LAP_ORDERS.map((value) => ({
                value,
                label: translate(`track.orders.${value}`),
              }))}
              value={order}
              onChange={setOrder}
            />
          )}
        </Stack>
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  dayHeader: { paddingVertical: spacing.sm },
})

export default TrackLapList
