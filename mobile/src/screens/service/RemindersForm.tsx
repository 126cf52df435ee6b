import { useForm } from 'react-hook-form'

import Button from '@/components/Button'
import Card from '@/components/Card'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Text from '@/components/Text'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getToday } from '@/domain/calendarDate'
import { RANGES } from '@/domain/limits'
import { createIntegerCodec, createOdometerCodec } from '@/domain/numberCodec'
import { getCurrentOdometerKm } from '@/domain/odometer'
import { SERVICE_TYPES, type Vehicle } from '@/domain/records'
import {
  getDefaultServiceIntervals,
  getIntervalOverrides,
  INTERVAL_RANGES,
} from '@/domain/reminders'
import ReminderProgress from '@/screens/service/ReminderProgress'
import { useOdometerConfirmation } from '@/screens/service/useOdometerConfirmation'
import { useReminders } from '@/screens/service/useReminders'
import { useVehicleRecords } from '@/store/recordHooks'

interface RemindersFormProps {
  vehicle: Vehicle
}

const RemindersForm = ({ vehicle }: RemindersFormProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { saveRecords } = useRecordActions()
  const confirmOdometer = useOdometerConfirmation(vehicle)
  const reminders = useReminders(vehicle)
  const entries = useVehicleRecords('serviceEntry', vehicle.id)
  const parts = useVehicleRecords('buildPart', vehicle.id)
  const defaultIntervals = getDefaultServiceIntervals(formatter.units.distance)
  const distanceCodec = createOdometerCodec(formatter)
  const loggedOdometerKm = getCurrentOdometerKm({ odometerKm: 0 }, entries, parts)

  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: {
      odometerKm: getCurrentOdometerKm(vehicle, entries, parts) || null,
      intervals: { ...defaultIntervals, ...vehicle.serviceIntervals },
    },
  })
  const leaveForm = useDiscardGuard(formState.isDirty)
  const isOdometerEdited = Boolean(formState.dirtyFields.odometerKm)

  const saveReminders = handleSubmit(async (values) => {
    // The field starts from a derived reading. Storing it unedited would outlive a corrected entry.
    const odometerKm = isOdometerEdited ? (values.odometerKm ?? 0) : vehicle.odometerKm
    if (isOdometerEdited && !(await confirmOdometer({ date: getToday(), odometerKm }))) {
      return
    }
    const serviceIntervals = getIntervalOverrides(values.intervals, defaultIntervals)
    if (
      await saveRecords([{ type: 'vehicle', record: { ...vehicle, odometerKm, serviceIntervals } }])
    ) {
      leaveForm()
    }
  })

  return (
    <Screen
      title={translate('service.reminders')}
      footer={<Button label={translate('common.save')} onPress={saveReminders} />}
    >
      <FormNumberField
        control={control}
        name="odometerKm"
        label={translate('service.currentOdometer')}
        hint={translate('service.currentOdometerHint')}
        codec={distanceCodec}
        range={{ ...RANGES.odometerKm, minimum: loggedOdometerKm }}
      />
      <SectionHeader title={translate('service.intervals')} />
      <Text variant="secondary">{translate('service.intervalsHint')}</Text>
      {SERVICE_TYPES.map((type) => {
        const reminder = reminders.find((candidate) => candidate.type === type)
        const typeLabel = translate(`common.serviceTypes.${type}`)
        const renderField = (limit: 'distanceKm' | 'months') => {
          const label = translate(`service.limits.${limit}`)
          return (
            <FormNumberField
              control={control}
              name={`intervals.${type}.${limit}`}
              label={label}
              aria-label={`${typeLabel}, ${label}`}
              placeholder={translate('service.limitOff')}
              codec={limit === 'months' ? createIntegerCodec(formatter) : distanceCodec}
              range={INTERVAL_RANGES[limit]}
            />
          )
        }
        return (
          <Card key={type}>
            {reminder ? (
              <ReminderProgress reminder={reminder} />
            ) : (
              <Text variant="bodyStrong">{typeLabel}</Text>
            )}
            <FieldRow>
              {renderField('distanceKm')}
              {renderField('months')}
            </FieldRow>
          </Card>
        )
      })}
      <Button
        variant="text"
        label={translate('service.restoreDefaults')}
        onPress={() =>
          setValue('intervals', defaultIntervals, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </Screen>
  )
}

export default RemindersForm
