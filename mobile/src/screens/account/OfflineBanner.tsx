import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useSyncStatus } from '@/sync/syncHooks'
import { useIsOnline } from '@/utils/connectivity'

/** Renders nothing while online. */
const OfflineBanner = () => {
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const { account } = useAccount()
  const { pendingCount } = useSyncStatus()

  if (isOnline) {
    return null
  }
  const message =
    account && pendingCount > 0
      ? translate('account.sync.offlinePending', { count: pendingCount })
      : translate('account.sync.offline')
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />
}

export default OfflineBanner
