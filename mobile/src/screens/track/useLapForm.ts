import { useMemo, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import { type CalendarDate, getToday } from '@/domain/calendarDate'
import { findBestLap, getInitialLapSetup } from '@/domain/lapEntry'
import { findLatestLap } from '@/domain/lapStatistics'
import { formatLapDifference, formatLapTime, parseLapTimeInput } from '@/domain/lapTime'
import type { Lap } from '@/domain/records'
import {
  createLapFields,
  createSetupValues,
  type LapFormValues,
  SETUP_FIELD_NAMES,
} from '@/screens/track/lapFormValues'
import { useVehicleRecords } from '@/store/recordHooks'
import { createRecordId } from '@/utils/ids'

export interface LapFormOptions {
  vehicleId: string
  initialTrackId?: string
  /** The lap to edit; undefined for a new one. */
  lap?: Lap
}

const createInitialValues = (
  { lap, initialTrackId }: LapFormOptions,
  vehicleLaps: readonly Lap[],
): LapFormValues => ({
  timeText: lap ? formatLapTime(lap.timeMs) : '',
  trackId: lap?.trackId ?? initialTrackId ?? findLatestLap(vehicleLaps)?.trackId ?? '',
  date: lap?.date ?? getToday(),
  notes: lap?.notes ?? '',
  ...createSetupValues(lap ?? getInitialLapSetup(vehicleLaps, getToday())),
})

export const useLapForm = (options: LapFormOptions) => {
  const { vehicleId, lap } = options
  const translate = useTranslate()
  const { haptics } = usePlatform()
  const { saveRecords } = useRecordActions()
  const vehicleLaps = useVehicleRecords('lap', vehicleId)
  const [defaultValues] = useState(() => createInitialValues(options, vehicleLaps))
  // The id exists before submission, so a double tap saves one lap.
  const [lapId, setLapId] = useState(() => lap?.id ?? createRecordId())
  const [hasSavedLap, setHasSavedLap] = useState(false)
  const form = useForm({ defaultValues })
  const leaveForm = useDiscardGuard(form.formState.isDirty)

  const trackId = useWatch({ control: form.control, name: 'trackId' })
  const bestOtherLap = useMemo(
    () =>
      findBestLap(
        vehicleLaps.filter(({ id }) => id !== lapId),
        trackId,
      ),
    [vehicleLaps, lapId, trackId],
  )

  const announceLap = (timeMs: number) => {
    const time = formatLapTime(timeMs)
    const previousBestMs = bestOtherLap && Math.min(bestOtherLap.timeMs, lap?.timeMs ?? Infinity)
    if (previousBestMs && timeMs < previousBestMs) {
      haptics.playSuccess()
      const difference = formatLapDifference(previousBestMs - timeMs)
      showToast({ message: translate('track.newBestLap', { time, difference }) })
    } else {
      showToast({ message: translate('track.lapSaved', { time }) })
    }
  }

  const createSubmitHandler = (onSaved: (values: LapFormValues) => void) =>
    form.handleSubmit(async (values) => {
      const timeMs = parseLapTimeInput(values.timeText)
      if (timeMs === null) {
        throw new Error(`timeText=${values.timeText} passed validation but does not parse`)
      }
      const record = {
        id: lapId,
        vehicleId,
        importId: lap?.importId ?? null,
        createdAt: lap?.createdAt ?? new Date().toISOString(),
        timeMs,
        ...createLapFields(values),
      }
      if (await saveRecords([{ type: 'lap', record }])) {
        announceLap(timeMs)
        onSaved(values)
      }
    })

  const startNextLap = (values: LapFormValues) => {
    setLapId(createRecordId())
    setHasSavedLap(true)
    form.setFocus('timeText')
    form.reset({ ...values, timeText: '', notes: '' }, { keepFieldsRef: true })
  }

  /** On a new lap, the setup fields that the user has not edited follow the date. */
  const changeDate = (date: CalendarDate) => {
    if (!lap) {
      const setupValues = createSetupValues(getInitialLapSetup(vehicleLaps, date))
      SETUP_FIELD_NAMES.filter((name) => !form.getFieldState(name).isDirty).forEach((name) =>
        form.resetField(name, { defaultValue: setupValues[name] }),
      )
    }
    form.setValue('date', date, { shouldDirty: true })
  }

  return {
    form,
    vehicleLaps,
    bestTimeMs: bestOtherLap?.timeMs,
    /** True after "Save and add another", until the user edits the next lap. */
    isComplete: hasSavedLap && !form.formState.isDirty,
    changeDate,
    close: () => leaveForm(),
    saveAndClose: createSubmitHandler(() => leaveForm()),
    saveAndAddAnother: createSubmitHandler(startNextLap),
  }
}
