import { useEffect, useEffectEvent, useRef } from 'react'

import type { SheetAction } from '@/components/ActionSheet'
import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import type { PickResult } from '@/platform/types'
import { useRecordStore } from '@/store/recordHooks'

interface AttachmentPickerOptions {
  allowsPdf: boolean
  onPicked: (fileName: string) => void
}

/**
 * Returns the camera, library and file actions. A denied permission offers the file picker. Call it
 * from the form itself: on unmount, it removes the files that were picked and not saved.
 */
export const useAttachmentPicker = ({
  allowsPdf,
  onPicked,
}: AttachmentPickerOptions): SheetAction[] => {
  const { pickers, files, crashReporter } = usePlatform()
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()
  const store = useRecordStore()
  const pickedFileNames = useRef<string[]>([])

  const pickDocument = () => pickers.pickDocument({ allowsPdf })

  const confirmFilePicker = () =>
    requestConfirmation({
      title: translate('common.picker.permissionTitle'),
      message: translate('common.picker.permissionMessage'),
      confirmLabel: translate('common.picker.chooseFile'),
    })

  const runPicker = async (pick: () => Promise<PickResult>) => {
    try {
      let result = await pick()
      if (result.status === 'permissionDenied' && (await confirmFilePicker())) {
        result = await pickDocument()
      }
      if (result.status === 'picked') {
        pickedFileNames.current.push(result.fileName)
        onPicked(result.fileName)
      } else if (result.status === 'tooLarge') {
        showToast({ message: translate('common.picker.tooLarge'), tone: 'error' })
      }
    } catch (error) {
      crashReporter.reportError(error, { operation: 'pickAttachment' })
      showToast({ message: translate('common.picker.failed'), tone: 'error' })
    }
  }

  const recoverPendingPhoto = useEffectEvent(() => runPicker(pickers.recoverPendingPhoto))

  const removeUnsavedFiles = useEffectEvent(() => {
    const isSaved = (fileName: string) =>
      store.getRecords('vehicle').some(({ photoUri }) => photoUri === fileName) ||
      store.getRecords('serviceEntry').some(({ attachmentUri }) => attachmentUri === fileName)
    const unsavedFileNames = pickedFileNames.current.filter((fileName) => !isSaved(fileName))
    Promise.all(unsavedFileNames.map((fileName) => files.remove(fileName))).catch(
      (error: unknown) => crashReporter.reportError(error, { operation: 'removeUnsavedFiles' }),
    )
  })

  useEffect(() => {
    void recoverPendingPhoto()
    return () => removeUnsavedFiles()
  }, [])

  return [
    {
      label: translate('common.picker.takePhoto'),
      icon: 'camera-outline',
      onPress: () => runPicker(() => pickers.pickPhoto('camera')),
    },
    {
      label: translate('common.picker.choosePhoto'),
      icon: 'image-outline',
      onPress: () => runPicker(() => pickers.pickPhoto('library')),
    },
    {
      label: translate('common.picker.chooseFile'),
      icon: 'file-outline',
      onPress: () => runPicker(pickDocument),
    },
  ]
}
