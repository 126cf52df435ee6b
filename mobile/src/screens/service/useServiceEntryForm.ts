import { useState } from 'react'
import { useForm } from 'react-hook-form'

import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import { getToday } from '@/domain/calendarDate'
import type { Draft, ServiceEntry, ServiceType, Vehicle } from '@/domain/records'
import { isReminderDue } from '@/domain/reminders'
import { useOdometerConfirmation } from '@/screens/service/useOdometerConfirmation'
import { useReminders } from '@/screens/service/useReminders'
import { createRecordId } from '@/utils/ids'

const createEntryDraft = (vehicleId: string, type: ServiceType): Draft<ServiceEntry> => ({
  id: createRecordId(),
  vehicleId,
  type,
  date: getToday(),
  odometerKm: null,
  costCents: null,
  shop: '',
  notes: '',
  attachmentUri: null,
  attachmentRemotePath: null,
  importId: null,
  createdAt: new Date().toISOString(),
})

/** Edits `entry`, or creates one whose type is the service that is due. */
export const useServiceEntryForm = (vehicle: Vehicle, entry: ServiceEntry | undefined) => {
  const translate = useTranslate()
  const { saveRecords } = useRecordActions()
  const confirmOdometer = useOdometerConfirmation(vehicle)
  const dueType = useReminders(vehicle).find(isReminderDue)?.type
  const [defaultValues] = useState<Draft<ServiceEntry>>(
    () => entry ?? createEntryDraft(vehicle.id, dueType ?? 'oil'),
  )
  const { control, handleSubmit, formState } = useForm({ defaultValues })
  const leaveForm = useDiscardGuard(formState.isDirty)

  const saveEntry = handleSubmit(async (values) => {
    const { id, date, odometerKm } = values
    const needsCheck =
      odometerKm !== null && (odometerKm !== entry?.odometerKm || date !== entry.date)
    if (needsCheck && !(await confirmOdometer({ date, odometerKm }, id))) {
      return
    }
    const record = { ...values, shop: values.shop.trim(), notes: values.notes.trim() }
    if (await saveRecords([{ type: 'serviceEntry', record }])) {
      showToast({ message: translate('service.entrySaved') })
      leaveForm()
    }
  })

  return { control, saveEntry, isSaving: formState.isSubmitting }
}
