import Banner from '@/components/Banner'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { type ChatQuota, MAX_QUESTION_LENGTH } from '@/domain/chat'
import { useErrorMessage } from '@/lang/useErrorMessage'
import { getLimitResetTime } from '@/services/assistantService'

interface StatusBannerProps {
  isOnline: boolean
  quota: ChatQuota | undefined
  questionLength: number
  error: unknown
  onRetry: () => void
}

/** Says why a question cannot be sent, or why the last one failed. */
const StatusBanner = ({ isOnline, quota, questionLength, error, onRetry }: StatusBannerProps) => {
  const translate = useTranslate()
  const { formatNumber, formatTime } = useFormatter()
  const getErrorMessage = useErrorMessage()

  if (!isOnline) {
    return (
      <Banner tone="warning" icon="cloud-off-outline" message={translate('assistant.offline')} />
    )
  }
  if (quota?.remainingCount === 0) {
    const time = formatTime(new Date(quota.resetsAt))
    const message = translate('assistant.limitReached', { time })
    return <Banner tone="warning" icon="clock-outline" message={message} />
  }
  if (questionLength > MAX_QUESTION_LENGTH) {
    const message = translate('assistant.tooLong', {
      length: formatNumber(questionLength),
      maximum: formatNumber(MAX_QUESTION_LENGTH),
    })
    return <Banner tone="error" message={message} />
  }
  if (error && getLimitResetTime(error) === null) {
    const action = { label: translate('common.retry'), onPress: onRetry }
    return <Banner tone="error" message={getErrorMessage(error)} action={action} />
  }
  return null
}

export default StatusBanner
