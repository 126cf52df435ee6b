import EmptyState from '@/components/EmptyState'
import { useTranslate } from '@/context/SettingsContext'
import { useErrorMessage } from '@/lang/useErrorMessage'

interface ErrorStateProps {
  /** The error of a failed API call. */
  error: unknown
  onRetry: () => void
}

const ErrorState = ({ error, onRetry }: ErrorStateProps) => {
  const translate = useTranslate()
  const getErrorMessage = useErrorMessage()

  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={translate('common.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  )
}

export default ErrorState
