import { useEffect, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import type { SheetAction } from '@/components/ActionSheet'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import { useDiscardGuard } from '@/components/form/useDiscardGuard'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useAttachmentPicker } from '@/components/useAttachmentPicker'
import { useRecordActions } from '@/components/useRecordActions'
import VehicleHeading from '@/components/VehicleHeading'
import VehicleHero from '@/components/VehicleHero'
import { useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { findVinProblem } from '@/domain/vin'
import { useOpenDashboard } from '@/navigation/useOpenDashboard'
import AppearanceField from '@/screens/vehicle/AppearanceField'
import FigureFields from '@/screens/vehicle/FigureFields'
import IdentityFields from '@/screens/vehicle/IdentityFields'
import TrimChoiceFields from '@/screens/vehicle/TrimChoiceFields'
import { useTrimVariants } from '@/screens/vehicle/useTrimVariants'
import { useVehicleIdentity } from '@/screens/vehicle/useVehicleIdentity'
import {
  createFormValues,
  createVehicleDraft,
  type IdentitySource,
  preselectMake,
  type VehicleFormValues,
} from '@/screens/vehicle/vehicleFormValues'
import VinField from '@/screens/vehicle/VinField'
import { useRecords } from '@/store/recordHooks'

const AS_EDIT = { shouldDirty: true }

interface VehicleFormProps {
  /** Undefined when adding a car. */
  vehicle?: Vehicle
}

const VehicleForm = ({ vehicle }: VehicleFormProps) => {
  const translate = useTranslate()
  const { saveRecords } = useRecordActions()
  const openDashboard = useOpenDashboard()
  const variants = useTrimVariants()
  const [source, setSource] = useState<IdentitySource>(vehicle ? 'record' : 'vin')

  const form = useForm<VehicleFormValues>({ defaultValues: createFormValues(vehicle) })
  const { control, formState, handleSubmit, setValue } = form
  const values = useWatch({ control, compute: (current: VehicleFormValues) => current })
  const leaveForm = useDiscardGuard(formState.isDirty)

  const { identity, resolution, vinQuery } = useVehicleIdentity({
    source,
    values,
    variants,
    storedVehicle: vehicle,
  })
  const hasDuplicateVin = useRecords('vehicle').some(
    ({ id, vin }) => vin === values.vin && id !== vehicle?.id,
  )

  // The fields follow the chosen trim, and can then be edited.
  const { stockPowerKw, stockTorqueNm } = resolution?.variant ?? {}
  useEffect(() => {
    if (stockPowerKw && stockTorqueNm) {
      setValue('stockPowerKw', stockPowerKw, AS_EDIT)
      setValue('stockTorqueNm', stockTorqueNm, AS_EDIT)
    }
  }, [stockPowerKw, stockTorqueNm, setValue])

  const pickActions = useAttachmentPicker({
    allowsPdf: false,
    onPicked: (fileName) => setValue('photoUri', fileName, AS_EDIT),
  })
  const removePhotoAction: SheetAction = {
    label: translate('vehicle.removePhoto'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setValue('photoUri', null, AS_EDIT),
  }

  const startChangingModel = () => {
    const storedVariant = variants.find(
      ({ fitmentKey, trim }) => fitmentKey === vehicle?.fitmentKey && trim === vehicle.trim,
    )
    setValue('choices', storedVariant ?? {})
    setSource(vehicle?.fitmentKey === null ? 'text' : 'pickers')
  }

  const saveVehicle = handleSubmit(async (validValues) => {
    const record = identity && createVehicleDraft(validValues, identity, vehicle)
    if (record && (await saveRecords([{ type: 'vehicle', record }]))) {
      leaveForm(vehicle ? undefined : () => openDashboard(record.id))
    }
  })

  const needsVin = source === 'vin' && findVinProblem(values.vin) !== null
  const trimFields = resolution && (
    <TrimChoiceFields
      resolution={resolution}
      onChoose={(choice) => setValue('choices', { ...values.choices, ...choice }, AS_EDIT)}
    />
  )

  return (
    <Screen
      title={translate(vehicle ? 'garage.editCar' : 'garage.addCar')}
      footer={
        <>
          {!identity && (
            <Text variant="caption" align="center">
              {translate(needsVin ? 'vehicle.needsVin' : 'vehicle.needsTrim')}
            </Text>
          )}
          <Button
            label={translate(vehicle ? 'common.save' : 'vehicle.saveToGarage')}
            isDisabled={!identity}
            isLoading={formState.isSubmitting}
            onPress={saveVehicle}
          />
        </>
      }
    >
      <IdentityFields
        form={form}
        source={source}
        onSourceChange={setSource}
        hasVinTab={!vehicle}
        isIdentified={identity !== null}
        variants={variants}
        vinQuery={vinQuery}
        trimFields={trimFields}
      />
      {hasDuplicateVin && !formState.isSubmitting && !formState.isSubmitSuccessful && (
        <Banner tone="warning" message={translate('vehicle.duplicateVin')} />
      )}

      {identity && (
        <>
          <VehicleHero
            vehicle={{ ...values, bodyStyle: identity.bodyStyle }}
            header={<VehicleHeading vehicle={identity} />}
          />
          {source === 'record' && (
            <Button
              variant="secondary"
              label={translate('vehicle.changeModel')}
              onPress={startChangingModel}
            />
          )}
          {source === 'vin' && trimFields}
          <FigureFields control={control} />
          <AppearanceField
            paintColor={values.paintColor}
            onPaintColorChange={(paintColor) => setValue('paintColor', paintColor, AS_EDIT)}
            photoActions={values.photoUri ? [...pickActions, removePhotoAction] : pickActions}
          />
        </>
      )}
      {source !== 'vin' && (
        <VinField control={control} isOptional onVinChange={(vin) => preselectMake(form, vin)} />
      )}
    </Screen>
  )
}

export default VehicleForm
