import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useTranslate } from '@/context/SettingsContext'
import type { AttentionAction } from '@/screens/account/AttentionCard'
import type { RecordDatabase } from '@/store/recordDatabase'
import { useRecordStore } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'

type Resolution = (database: RecordDatabase) => Promise<void>

/** Runs the user's decision about a record that needs attention, then syncs. */
export const useResolution = () => {
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()
  const syncNow = useSyncNow()
  const { database } = useRecordStore()

  const runResolution = async (resolve: Resolution, successMessage?: string) => {
    try {
      await resolve(database)
    } catch {
      showToast({ message: translate('common.saveFailed'), tone: 'error' })
      return
    }
    if (successMessage) {
      showToast({ message: successMessage, tone: 'success' })
    }
    await syncNow()
  }

  const createDiscardAction = (
    kind: 'discard' | 'removeFile',
    discard: Resolution,
  ): AttentionAction => {
    const label = translate(`account.attention.${kind}`)
    const onPress = async () => {
      const isConfirmed = await requestConfirmation({
        title: translate(`account.attention.${kind}Title`),
        message: translate(`account.attention.${kind}Message`),
        confirmLabel: label,
        isDestructive: true,
      })
      if (isConfirmed) {
        await runResolution(discard)
      }
    }
    return { label, isDestructive: true, onPress }
  }

  return { runResolution, createDiscardAction }
}
