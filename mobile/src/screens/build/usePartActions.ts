import { useNavigation } from '@react-navigation/native'

import type { SheetAction } from '@/components/ActionSheet'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import { getToday } from '@/domain/calendarDate'
import type { BuildPart } from '@/domain/records'
import { useInstallPart } from '@/screens/build/useInstallPart'

interface PartActions {
  /** Install, Remove or Reinstall, by the part's state. */
  stateAction: SheetAction
  deleteAction: SheetAction
}

export const usePartActions = (part: BuildPart): PartActions => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { deleteWithUndo } = useRecordActions()
  const installPart = useInstallPart()

  const openEventForm = (action: 'install' | 'remove') =>
    navigation.navigate('PartEvent', { vehicleId: part.vehicleId, partId: part.id, action })

  const getStateAction = (): SheetAction => {
    switch (part.state) {
      case 'installed':
        return {
          label: translate('build.actions.remove'),
          icon: 'tray-arrow-up',
          onPress: () => openEventForm('remove'),
        }
      case 'removed':
        return {
          label: translate('build.actions.reinstall'),
          icon: 'restore',
          onPress: () => installPart(part, { date: getToday(), odometerKm: null }),
        }
      default:
        return {
          label: translate('build.actions.install'),
          icon: 'check',
          onPress: () => openEventForm('install'),
        }
    }
  }

  return {
    stateAction: getStateAction(),
    deleteAction: {
      label: translate('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () =>
        deleteWithUndo(
          [{ type: 'buildPart', id: part.id }],
          translate('build.deleted', { name: getPartName(part, locale) }),
        ),
    },
  }
}
