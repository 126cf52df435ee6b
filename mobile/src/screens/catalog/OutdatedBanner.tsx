import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import type { OutdatedCause } from '@/screens/catalog/outdatedCause'

interface OutdatedBannerProps {
  cause: OutdatedCause
  onRetry: () => void
}

const OutdatedBanner = ({ cause, onRetry }: OutdatedBannerProps) => {
  const translate = useTranslate()
  const retryAction = { label: translate('common.retry'), onPress: onRetry }

  return (
    <Banner
      tone="warning"
      icon={cause === 'updating' ? 'cloud-sync-outline' : 'cloud-off-outline'}
      message={translate(`catalog.outdated.${cause}`)}
      action={cause === 'failed' ? retryAction : undefined}
    />
  )
}

export default OutdatedBanner
