import { useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { ActivityIndicator } from 'react-native'

import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import Stack from '@/components/Stack'
import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useErrorMessage } from '@/lang/useErrorMessage'
import { SYNC_PHASE_ICONS } from '@/screens/account/syncPhaseIcons'
import { isTransientError } from '@/services/apiError'
import { useSyncStatus } from '@/sync/syncHooks'
import { useIsOnline } from '@/utils/connectivity'
import { addEmailBreaks } from '@/utils/lineBreaks'

const AccountSection = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()
  const getErrorMessage = useErrorMessage()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const { account, isSessionExpired, signOut, deleteAccountData } = useAccount()
  const { phase, pendingCount } = useSyncStatus()

  const deletion = useMutation({
    networkMode: 'always',
    mutationFn: deleteAccountData,
    onSuccess: () => {
      void queryClient.resetQueries()
      showToast({ message: translate('account.deleteData.done'), tone: 'success' })
    },
    onError: (error): void => {
      const retry = { label: translate('common.retry'), onPress: confirmDeletion }
      const action = isTransientError(error) ? retry : undefined
      showToast({ message: getErrorMessage(error), tone: 'error', action })
    },
  })

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('account.signOut.title'),
      message:
        pendingCount > 0
          ? translate('account.signOut.pendingMessage', { count: pendingCount })
          : translate('account.signOut.message'),
      confirmLabel: translate('account.signOut.action'),
    })
    if (isConfirmed) {
      await signOut().catch(() =>
        showToast({ message: translate('account.signOut.failed'), tone: 'error' }),
      )
    }
  }

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('account.deleteData.title'),
      message: translate('account.deleteData.message'),
      confirmLabel: translate('account.deleteData.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      deletion.mutate()
    }
  }

  return (
    <Stack gap="sm">
      <SectionHeader title={translate('account.section.title')} />
      <ListGroup>
        {account ? (
          <ListRow
            icon="account-circle-outline"
            title={addEmailBreaks(account.email)}
            subtitle={translate('account.section.signedIn')}
          />
        ) : (
          <ListRow
            icon="login"
            title={translate('account.signIn')}
            subtitle={translate(
              isSessionExpired ? 'account.sessionExpired' : 'account.section.signInHint',
            )}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          icon={SYNC_PHASE_ICONS[phase].icon}
          title={translate('account.sync.title')}
          subtitle={translate(`account.sync.phases.${phase}`)}
          hasChevron
          onPress={() => navigation.navigate('SyncStatus')}
        />
        {account && (
          <ListRow
            icon="receipt-text-outline"
            title={translate('account.section.orders')}
            hasChevron
            onPress={() => navigation.navigate('Orders')}
          />
        )}
        {account && (
          <ListRow
            icon="logout"
            title={translate('account.signOut.action')}
            disabled={deletion.isPending}
            onPress={confirmSignOut}
          />
        )}
        {account && (
          <ListRow
            icon="trash-can-outline"
            color={isOnline ? 'error' : 'textSecondary'}
            title={translate('account.deleteData.action')}
            subtitle={isOnline ? undefined : translate('account.deleteData.offline')}
            trailing={deletion.isPending && <ActivityIndicator />}
            disabled={!isOnline || deletion.isPending}
            onPress={confirmDeletion}
          />
        )}
      </ListGroup>
    </Stack>
  )
}

export default AccountSection
