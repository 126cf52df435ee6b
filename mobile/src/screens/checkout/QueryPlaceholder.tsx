import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'

import EmptyState from '@/components/EmptyState'
import ErrorState from '@/components/ErrorState'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useIsOnline } from '@/utils/connectivity'

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown }
  skeletonHeights: number[]
}

/** The signed-out, offline, error or loading state of an order query that has no data. */
const QueryPlaceholder = ({ query, skeletonHeights }: QueryPlaceholderProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const { account } = useAccount()

  if (!account) {
    return (
      <EmptyState
        icon="account-outline"
        title={translate('checkout.history.signInTitle')}
        message={translate('checkout.history.signInMessage')}
        action={{
          label: translate('account.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    )
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate('checkout.history.offlineTitle')}
        message={translate('checkout.history.offlineMessage')}
      />
    )
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  return <Skeleton heights={skeletonHeights} />
}

export default QueryPlaceholder
