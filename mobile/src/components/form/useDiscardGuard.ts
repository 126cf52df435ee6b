import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useConfirmation } from '@/context/ConfirmationContext'
import { useTranslate } from '@/context/SettingsContext'

/**
 * Asks before an edited form is left. Returns `leaveForm`, which a screen calls after saving: it
 * lifts the guard, then runs `navigate` (by default, going back).
 */
export const useDiscardGuard = (isEdited: boolean): ((navigate?: () => void) => void) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null)

  usePreventRemove(isEdited && exit === null, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    })
    if (shouldDiscard) {
      navigation.dispatch(data.action)
    }
  })

  useEffect(() => {
    exit?.navigate()
  }, [exit])

  return (navigate = () => navigation.goBack()) => setExit((current) => current ?? { navigate })
}
