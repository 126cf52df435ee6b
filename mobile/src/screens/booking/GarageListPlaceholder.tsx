import type { UseQueryResult } from '@tanstack/react-query'

import EmptyState from '@/components/EmptyState'
import ErrorState from '@/components/ErrorState'
import Skeleton from '@/components/Skeleton'
import { useTranslate } from '@/context/SettingsContext'

interface GarageListPlaceholderProps {
  query: UseQueryResult
}

/** Says why there is no garage to show. */
const GarageListPlaceholder = ({ query }: GarageListPlaceholderProps) => {
  const translate = useTranslate()

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={translate('booking.needsConnection')}
        message={translate('booking.offlineMessage')}
      />
    )
  }
  if (query.isFetching) {
    return <Skeleton heights={[84, 84, 84]} />
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  return (
    <EmptyState
      icon="car-wrench"
      title={translate('booking.emptyTitle')}
      message={translate('booking.emptyMessage')}
      action={{ label: translate('booking.checkAgain'), onPress: query.refetch }}
    />
  )
}

export default GarageListPlaceholder
