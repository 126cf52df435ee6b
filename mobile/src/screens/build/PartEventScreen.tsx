import { useForm } from 'react-hook-form'

import Button from '@/components/Button'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { showToast } from '@/components/toast'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName, markRemoved, type PartEvent } from '@/domain/build'
import { getToday } from '@/domain/calendarDate'
import type { BuildPart, Vehicle } from '@/domain/records'
import type { RouteProps } from '@/navigation/types'
import PartEventFields from '@/screens/build/PartEventFields'
import PartNotices from '@/screens/build/PartNotices'
import PartOverviewCard from '@/screens/build/PartOverviewCard'
import { useInstallPart } from '@/screens/build/useInstallPart'
import { useOdometerConfirmation } from '@/screens/service/useOdometerConfirmation'
import { useRecord } from '@/store/recordHooks'

interface PartEventFormProps {
  vehicle: Vehicle
  part: BuildPart
  action: 'install' | 'remove'
}

const PartEventForm = ({ vehicle, part, action }: PartEventFormProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { saveRecords } = useRecordActions()
  const installPart = useInstallPart()
  const confirmOdometer = useOdometerConfirmation(vehicle)
  const { control, formState, handleSubmit } = useForm<PartEvent>({
    defaultValues: { date: getToday(), odometerKm: null },
  })
  const leaveForm = useDiscardGuard(formState.isDirty)
  const isInstall = action === 'install'

  const removePart = async (event: PartEvent) => {
    const isSaved = await saveRecords([{ type: 'buildPart', record: markRemoved(part, event) }])
    if (isSaved) {
      showToast({ message: translate('build.removed', { name: getPartName(part, locale) }) })
    }
    return isSaved
  }

  const saveEvent = handleSubmit(async (event) => {
    const { date, odometerKm } = event
    if (odometerKm !== null && !(await confirmOdometer({ date, odometerKm }))) {
      return
    }
    if (await (isInstall ? installPart(part, event) : removePart(event))) {
      leaveForm()
    }
  })

  return (
    <Screen
      title={translate(isInstall ? 'build.installTitle' : 'build.removeTitle')}
      footer={
        <Button
          label={translate(isInstall ? 'build.markInstalled' : 'build.markRemoved')}
          isLoading={formState.isSubmitting}
          onPress={saveEvent}
        />
      }
    >
      <PartOverviewCard part={part} />
      {isInstall && <PartNotices part={part} />}
      <PartEventFields
        control={control}
        action={action}
        dateName="date"
        odometerName="odometerKm"
        minimumDate={isInstall ? null : part.installedAt}
      />
    </Screen>
  )
}

const PartEventScreen = ({ route }: RouteProps<'PartEvent'>) => {
  const { vehicleId, partId, action } = route.params
  const vehicle = useRecord('vehicle', vehicleId)
  const part = useRecord('buildPart', partId)
  return vehicle && part ? (
    <PartEventForm vehicle={vehicle} part={part} action={action} />
  ) : (
    <MissingRecordScreen />
  )
}

export default PartEventScreen
