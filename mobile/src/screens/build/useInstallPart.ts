import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { useConfirmation } from '@/context/ConfirmationContext'
import { usePlatform } from '@/context/PlatformContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import {
  findConflictingParts,
  getPartName,
  markInstalled,
  markRemoved,
  type PartEvent,
} from '@/domain/build'
import type { BuildPart, Draft } from '@/domain/records'
import { useRecordStore } from '@/store/recordHooks'

type InstallPart = (part: Draft<BuildPart>, event: PartEvent) => Promise<boolean>

/**
 * Returns a function that saves a part as installed and, after asking, marks the parts of its
 * exclusive group removed in the same write. It resolves with whether it saved.
 */
export const useInstallPart = (): InstallPart => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { haptics } = usePlatform()
  const store = useRecordStore()
  const { saveRecords } = useRecordActions()
  const requestConfirmation = useConfirmation()

  const confirmReplacement = (replacedParts: BuildPart[]) =>
    requestConfirmation({
      title: translate('build.replaceTitle', {
        names: replacedParts.map((part) => getPartName(part, locale)).join(', '),
      }),
      message: translate('build.replaceMessage'),
      confirmLabel: translate('build.replace'),
    })

  return async (part, event) => {
    const replacedParts = findConflictingParts(
      part,
      store.getVehicleRecords('buildPart', part.vehicleId),
    )
    if (replacedParts.length > 0 && !(await confirmReplacement(replacedParts))) {
      return false
    }
    const records = [
      markInstalled(part, event),
      ...replacedParts.map((replaced) => markRemoved(replaced, event)),
    ]
    const isSaved = await saveRecords(records.map((record) => ({ type: 'buildPart', record })))
    if (isSaved) {
      haptics.playSuccess()
      showToast({ message: translate('build.installed', { name: getPartName(part, locale) }) })
    }
    return isSaved
  }
}
