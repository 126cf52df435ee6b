import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import { useErrorMessage } from '@/lang/useErrorMessage'
import { isTransientError } from '@/services/apiError'
import { useIsOnline } from '@/utils/connectivity'

interface RequestBannerProps {
  /** The failure of the form's last request, or null. */
  error: unknown
  onRetry: () => void
}

/** Says why a form cannot be sent, or why sending it failed. */
const RequestBanner = ({ error, onRetry }: RequestBannerProps) => {
  const translate = useTranslate()
  const getErrorMessage = useErrorMessage()
  const isOnline = useIsOnline()

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={translate('account.offlineNotice')}
      />
    )
  }
  if (!error) {
    return null
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={
        isTransientError(error) ? { label: translate('common.retry'), onPress: onRetry } : undefined
      }
    />
  )
}

export default RequestBanner
