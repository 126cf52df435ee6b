import { useEffect, useEffectEvent } from 'react'

import type { SheetAction } from '@/components/ActionSheet'
import { showToast } from '@/components/toast'
import { useConfirmation } from '@/context/ConfirmationContext'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import type { PickResult } from '@/platform/types'

interface AttachmentPickerOptions {
  allowsPdf: boolean
  onPicked: (fileName: string) => void
}

/** Returns the camera, library and file actions. A denied permission offers the file picker. */
export const useAttachmentPicker = ({
  allowsPdf,
  onPicked,
}: AttachmentPickerOptions): SheetAction[] => {
  const { pickers, crashReporter } = usePlatform()
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()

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
  useEffect(() => {
    void recoverPendingPhoto()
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
