import { useNavigation } from '@react-navigation/native'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useTranslate } from '@/context/SettingsContext'

/** Shown in place of a screen whose record was deleted, for example on another phone. */
const MissingRecordScreen = () => {
  const navigation = useNavigation()
  const translate = useTranslate()

  return (
    <Screen title="">
      <EmptyState
        icon="trash-can-outline"
        title={translate('garage.missingRecordTitle')}
        message={translate('garage.missingRecordMessage')}
        action={{ label: translate('common.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  )
}

export default MissingRecordScreen
