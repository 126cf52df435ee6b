import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import { useIsOnline } from '@/utils/connectivity'

interface StaleBannerProps {
  hasRequestFailed: boolean
  onRetry: () => void
}

/** Marks orders that are displayed from the cache. */
const StaleBanner = ({ hasRequestFailed, onRetry }: StaleBannerProps) => {
  const translate = useTranslate()
  const isOnline = useIsOnline()

  if (isOnline && !hasRequestFailed) {
    return null
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={translate('checkout.history.stale')}
      action={isOnline ? { label: translate('common.retry'), onPress: onRetry } : undefined}
    />
  )
}

export default StaleBanner
