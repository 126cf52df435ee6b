import { useNavigation } from '@react-navigation/native'

import IconButton from '@/components/IconButton'
import { useTranslate } from '@/context/SettingsContext'
import { SYNC_PHASE_ICONS } from '@/screens/account/syncPhaseIcons'
import { useSyncStatus } from '@/sync/syncHooks'

const SyncStatusButton = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { phase } = useSyncStatus()
  const { icon, color } = SYNC_PHASE_ICONS[phase]

  return (
    <IconButton
      icon={icon}
      color={phase === 'synced' ? 'textSecondary' : color}
      label={`${translate('account.sync.title')}, ${translate(`account.sync.phases.${phase}`)}`}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  )
}

export default SyncStatusButton
