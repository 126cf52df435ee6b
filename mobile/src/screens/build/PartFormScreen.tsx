import { useState } from 'react'
import { useForm } from 'react-hook-form'

import Button from '@/components/Button'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import FormTextField from '@/components/form/FormTextField'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import { useRecordActions } from '@/components/useRecordActions'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { createPartDraft } from '@/domain/build'
import { getToday } from '@/domain/calendarDate'
import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import { createIntegerCodec, createMoneyCodec } from '@/domain/numberCodec'
import type { BuildPart, Draft, Vehicle } from '@/domain/records'
import type { RouteProps } from '@/navigation/types'
import PartEffectFields from '@/screens/build/PartEffectFields'
import {
  applyFormValues,
  createFormValues,
  type PartFormValues,
} from '@/screens/build/partFormValues'
import PartStateFields from '@/screens/build/PartStateFields'
import PartTypeFields from '@/screens/build/PartTypeFields'
import { useInstallPart } from '@/screens/build/useInstallPart'
import { useOdometerConfirmation } from '@/screens/service/useOdometerConfirmation'
import { useRecord } from '@/store/recordHooks'
import { createRecordId } from '@/utils/ids'

interface PartFormProps {
  title: string
  vehicle: Vehicle
  part: Draft<BuildPart>
}

const PartForm = ({ title, vehicle, part }: PartFormProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { saveRecords } = useRecordActions()
  const installPart = useInstallPart()
  const confirmOdometer = useOdometerConfirmation(vehicle)
  const { control, formState, handleSubmit } = useForm<PartFormValues>({
    defaultValues: createFormValues(part, formatter.locale),
  })
  const leaveForm = useDiscardGuard(formState.isDirty)

  const confirmChangedReading = async (
    date: string | null,
    odometerKm: number | null,
    storedKm: number | null,
  ) =>
    date === null ||
    odometerKm === null ||
    odometerKm === storedKm ||
    confirmOdometer({ date, odometerKm }, part.id)

  const writePart = (record: Draft<BuildPart>) => {
    const entersGroup =
      record.state === 'installed' &&
      (part.state !== 'installed' || record.exclusiveGroup !== part.exclusiveGroup)
    return entersGroup
      ? installPart(record, {
          date: record.installedAt ?? getToday(),
          odometerKm: record.installedOdoKm,
        })
      : saveRecords([{ type: 'buildPart', record }])
  }

  const savePart = handleSubmit(async (values) => {
    const record = applyFormValues(part, values, formatter.locale)
    if (
      (await confirmChangedReading(
        record.installedAt,
        record.installedOdoKm,
        part.installedOdoKm,
      )) &&
      (await confirmChangedReading(record.removedAt, record.removedOdoKm, part.removedOdoKm)) &&
      (await writePart(record))
    ) {
      leaveForm()
    }
  })

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={translate('common.save')}
          isLoading={formState.isSubmitting}
          onPress={savePart}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('build.name')}
        placeholder={translate('build.namePlaceholder')}
        maxLength={MAX_LENGTHS.partName}
        isRequired
      />
      <PartTypeFields control={control} />
      <PartStateFields control={control} part={part} />
      <PartEffectFields control={control} />
      <FieldRow>
        <FormNumberField
          control={control}
          name="priceCents"
          label={translate('build.price')}
          placeholder={translate('common.optional')}
          codec={createMoneyCodec(formatter)}
          range={RANGES.moneyCents}
        />
        <FormNumberField
          control={control}
          name="quantity"
          label={translate('build.quantity')}
          codec={createIntegerCodec(formatter)}
          range={RANGES.partQuantity}
          isRequired
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label={translate('common.notes')}
        maxLength={MAX_LENGTHS.notes}
        multiline
      />
    </Screen>
  )
}

const PartFormScreen = ({ route }: RouteProps<'PartForm'>) => {
  const { vehicleId, partId, system = 'Engine' } = route.params
  const translate = useTranslate()
  const [newPart] = useState(() =>
    createPartDraft({ id: createRecordId(), vehicleId, name: '', system }),
  )
  const vehicle = useRecord('vehicle', vehicleId)
  const storedPart = useRecord('buildPart', partId ?? '')
  const part = partId ? storedPart : newPart

  return vehicle && part ? (
    <PartForm
      title={translate(partId ? 'build.editPart' : 'build.addPart')}
      vehicle={vehicle}
      part={part}
    />
  ) : (
    <MissingRecordScreen />
  )
}

export default PartFormScreen
