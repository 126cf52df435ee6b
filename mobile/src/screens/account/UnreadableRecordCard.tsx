import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import AttentionCard from '@/screens/account/AttentionCard'
import { useResolution } from '@/screens/account/useResolution'
import { RECORD_TYPE_OPTIONS, type RecordReference } from '@/store/recordTypes'
import { discardUnreadableRecord, requestFullPull } from '@/sync/rejectedRecords'

interface UnreadableRecordCardProps {
  reference: RecordReference
}

const UnreadableRecordCard = ({ reference }: UnreadableRecordCardProps) => {
  const translate = useTranslate()
  const { account } = useAccount()
  const { runResolution, createDiscardAction } = useResolution()

  const hasBackup = account !== null && RECORD_TYPE_OPTIONS[reference.type].syncDirection !== 'none'
  const download = {
    label: translate('account.attention.download'),
    onPress: () => runResolution(requestFullPull),
  }
  const discard = createDiscardAction('discard', (database) =>
    discardUnreadableRecord(database, reference),
  )

  return (
    <AttentionCard
      type={reference.type}
      title={translate(`account.recordTypes.${reference.type}`)}
      cause={translate('account.attention.causes.unreadable')}
      actions={hasBackup ? [download, discard] : [discard]}
    />
  )
}

export default UnreadableRecordCard
