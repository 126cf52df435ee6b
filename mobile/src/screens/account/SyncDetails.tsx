import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { toCalendarDate } from '@/domain/calendarDate'
import type { Formatter } from '@/domain/formatter'
import AccountBenefits from '@/screens/account/AccountBenefits'
import { useSyncStatus } from '@/sync/syncHooks'
import { addEmailBreaks } from '@/utils/lineBreaks'

const formatTimestamp = ({ formatDate, formatTime }: Formatter, timestamp: string): string => {
  const date = new Date(timestamp)

  return `${formatDate(toCalendarDate(date))}, ${formatTime(date)}`
}

const SyncDetails = () => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { account } = useAccount()
  const { lastSyncAt, pendingCount } = useSyncStatus()

  if (!account) {
    return <AccountBenefits />
  }
  return (
    <ListGroup>
      <ListRow
        icon="account-circle-outline"
        title={translate('account.sync.account')}
        subtitle={addEmailBreaks(account.email)}
      />
      <ListRow
        icon="clock-outline"
        title={translate('account.sync.lastSync')}
        subtitle={
          lastSyncAt ? formatTimestamp(formatter, lastSyncAt) : translate('account.sync.never')
        }
      />
      <ListRow
        icon="cloud-upload-outline"
        title={translate('account.sync.waiting')}
        trailing={<Text variant="figure">{formatter.formatNumber(pendingCount)}</Text>}
      />
    </ListGroup>
  )
}

export default SyncDetails
