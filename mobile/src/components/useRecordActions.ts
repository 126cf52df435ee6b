import { useMemo } from 'react'

import { showToast } from '@/components/toast'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import { useRecordStore } from '@/store/recordHooks'

type RecordStore = ReturnType<typeof useRecordStore>

interface RecordActions {
  /** Resolves with false, after showing a message, when the write fails. */
  saveRecords: (changes: Parameters<RecordStore['saveRecords']>[0]) => Promise<boolean>
  /** Hides the records at once and shows `message` with Undo. */
  deleteWithUndo: (references: Parameters<RecordStore['deleteRecords']>[0], message: string) => void
}

/** The store's writes, with the feedback that every screen gives. */
export const useRecordActions = (): RecordActions => {
  const store = useRecordStore()
  const translate = useTranslate()
  const { crashReporter } = usePlatform()

  return useMemo(() => {
    const handleWriteError = (error: unknown) => {
      crashReporter.reportError(error, { operation: 'writeRecords' })
      showToast({ message: translate('common.saveFailed'), tone: 'error' })
    }

    return {
      saveRecords: async (changes) => {
        try {
          await store.saveRecords(changes)
          return true
        } catch (error) {
          handleWriteError(error)
          return false
        }
      },
      deleteWithUndo: (references, message) => {
        const { undo } = store.scheduleDeletion(references, handleWriteError)
        showToast({ message, action: { label: translate('common.undo'), onPress: undo } })
      },
    }
  }, [store, translate, crashReporter])
}
