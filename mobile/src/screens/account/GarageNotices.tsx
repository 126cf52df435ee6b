import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Stack from '@/components/Stack'
import { useTranslate } from '@/context/SettingsContext'
import OfflineBanner from '@/screens/account/OfflineBanner'
import RestoreProgressCard from '@/screens/account/RestoreProgressCard'
import { useHasRestoreFailed, useSyncNow, useSyncStatus } from '@/sync/syncHooks'
import { spacing } from '@/theme/metrics'
import { useIsOnline } from '@/utils/connectivity'

/** Says why the garage may be incomplete. Renders nothing when there is no reason. */
const GarageNotices = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const syncNow = useSyncNow()
  const { attentionCount, restoreProgress } = useSyncStatus()
  const hasRestoreFailed = useHasRestoreFailed()

  if (isOnline && attentionCount === 0 && !restoreProgress && !hasRestoreFailed) {
    return null
  }
  return (
    <Stack style={styles.notices}>
      <OfflineBanner />
      <RestoreProgressCard />
      {hasRestoreFailed && (
        <Banner
          tone="error"
          message={translate('account.restore.failed')}
          action={{ label: translate('common.retry'), onPress: syncNow }}
        />
      )}
      {attentionCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          message={translate('account.attention.banner', { count: attentionCount })}
          action={{
            label: translate('account.attention.review'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  notices: { marginBottom: spacing.md },
})

export default GarageNotices
