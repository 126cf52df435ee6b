import { FlatList, StyleSheet } from 'react-native'

import Screen, { useListContentStyle } from '@/components/Screen'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import RejectedRecordCard from '@/screens/account/RejectedRecordCard'
import SyncDetails from '@/screens/account/SyncDetails'
import SyncSummary from '@/screens/account/SyncSummary'
import UnreadableRecordCard from '@/screens/account/UnreadableRecordCard'
import { useRecordSelector } from '@/store/recordHooks'
import { getRecordKey, type RecordReference } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import { useSyncNow } from '@/sync/syncHooks'
import { spacing } from '@/theme/metrics'

const SyncStatusScreen = () => {
  const translate = useTranslate()
  const listContentStyle = useListContentStyle()
  const refreshControl = useRefreshControl(useSyncNow())
  const rejected = useRecordSelector(({ database }) => database.cache.getStoredGroup('rejected'))
  const unreadable = useRecordSelector(({ database }) => database.unreadableRecords)

  // Cars come first, because saving one as a copy also resolves its children.
  const items: (StoredRecord | RecordReference)[] = [
    ...rejected.filter(({ type }) => type === 'vehicle'),
    ...rejected.filter(({ type }) => type !== 'vehicle'),
    ...unreadable,
  ]

  return (
    <Screen title={translate('account.sync.title')} isScrollable={false}>
      <FlatList
        data={items}
        keyExtractor={getRecordKey}
        renderItem={({ item }) =>
          'record' in item ? (
            <RejectedRecordCard stored={item} />
          ) : (
            <UnreadableRecordCard reference={item} />
          )
        }
        ListHeaderComponent={SyncSummary}
        ListFooterComponent={SyncDetails}
        refreshControl={refreshControl}
        contentContainerStyle={[listContentStyle, styles.list]}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
})

export default SyncStatusScreen
