import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { translateErrorCode } from '@/lang/i18n'
import RestoreProgressCard from '@/screens/account/RestoreProgressCard'
import { SYNC_PHASE_ICONS } from '@/screens/account/syncPhaseIcons'
import { useSyncNow, useSyncStatus } from '@/sync/syncHooks'
import { useIsOnline } from '@/utils/connectivity'

const SyncSummary = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const syncNow = useSyncNow()
  const { account, isSessionExpired } = useAccount()
  const status = useSyncStatus()
  const { icon, color } = SYNC_PHASE_ICONS[status.phase]
  const failureCause = translateErrorCode(translate, status.errorCode ?? '')

  return (
    <Stack>
      {isSessionExpired && <Banner tone="warning" message={translate('account.sessionExpired')} />}
      {status.restoreProgress ? (
        <RestoreProgressCard />
      ) : (
        <Card>
          <Stack gap="lg">
            <Stack gap="xs" aria-live="polite" style={styles.headline}>
              <Icon name={icon} color={color} size={48} />
              <Text variant="headline" role="heading" align="center">
                {translate(`account.sync.phases.${status.phase}`)}
              </Text>
              <Text color="textSecondary" align="center">
                {translate(`account.sync.details.${status.phase}`, {
                  count: status.attentionCount,
                  cause: failureCause,
                })}
              </Text>
            </Stack>
            {account ? (
              <Button
                variant={status.phase === 'failed' ? 'primary' : 'secondary'}
                icon="sync"
                label={translate(status.errorCode ? 'common.retry' : 'account.sync.syncNow')}
                isLoading={status.isSyncing}
                isDisabled={!isOnline}
                onPress={syncNow}
              />
            ) : (
              <Button
                label={translate('account.signIn')}
                onPress={() => navigation.navigate('SignIn')}
              />
            )}
          </Stack>
        </Card>
      )}
      {status.phase === 'needsAttention' && status.errorCode && (
        <Banner tone="error" message={failureCause} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
})

export default SyncSummary
