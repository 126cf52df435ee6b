import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'

import Button from '@/components/Button'
import SegmentedControl from '@/components/SegmentedControl'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { TrimVariant } from '@/domain/trims'
import { getModelLabel } from '@/domain/vehicle'
import ModelPickers from '@/screens/vehicle/ModelPickers'
import ModelTextFields from '@/screens/vehicle/ModelTextFields'
import {
  type IdentitySource,
  preselectMake,
  type VehicleFormValues,
} from '@/screens/vehicle/vehicleFormValues'
import VinField from '@/screens/vehicle/VinField'
import VinStatus from '@/screens/vehicle/VinStatus'
import type { DecodedVin } from '@/services/vehicleService'

interface IdentityFieldsProps {
  form: UseFormReturn<VehicleFormValues>
  source: IdentitySource
  onSourceChange: (source: IdentitySource) => void
  hasVinTab: boolean
  isIdentified: boolean
  variants: readonly TrimVariant[]
  vinQuery: UseQueryResult<DecodedVin>
  /** Shown under the model pickers. */
  trimFields: ReactNode
}

/** The fields that say which car this is. */
const IdentityFields = ({
  form,
  source,
  onSourceChange,
  hasVinTab,
  isIdentified,
  variants,
  vinQuery,
  trimFields,
}: IdentityFieldsProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { control, getValues, setValue } = form
  const vin = useWatch({ control, name: 'vin' })

  /** Carries over what the VIN has told so far. */
  const leaveVinTab = () => {
    const decoded = vinQuery.data
    if (decoded) {
      setValue('year', decoded.year)
      setValue('make', decoded.make)
      setValue('model', decoded.model)
    }
    preselectMake(form, vin)
    onSourceChange('pickers')
  }

  // The picker holds the trim table's name (`3 Series`); the text field holds its label (`Série 3`).
  const openTextFields = () => {
    const model = getValues('model')
    setValue('model', model && getModelLabel(model, locale))
    onSourceChange('text')
  }

  const leaveTextFields = () => {
    const label = getValues('model')
    const variant = variants.find(({ model }) => getModelLabel(model, locale) === label)
    setValue('model', variant?.model ?? label)
    onSourceChange('pickers')
  }

  return (
    <>
      {hasVinTab && (
        <SegmentedControl
          label={translate('garage.addCar')}
          options={[
            { value: true, label: translate('vehicle.vinTab') },
            { value: false, label: translate('vehicle.manualTab') },
          ]}
          value={source === 'vin'}
          onChange={(isVinTab) => (isVinTab ? onSourceChange('vin') : leaveVinTab())}
        />
      )}
      {source === 'vin' && <VinField control={control} isConfirmed={isIdentified} />}
      {source === 'vin' && !isIdentified && (
        <VinStatus vin={vin} vinQuery={vinQuery} onOpenPickers={leaveVinTab} />
      )}
      {source === 'pickers' && (
        <>
          <ModelPickers control={control} variants={variants} />
          {trimFields}
          <Button variant="text" label={translate('vehicle.notListed')} onPress={openTextFields} />
        </>
      )}
      {source === 'text' && (
        <>
          <ModelTextFields control={control} />
          <Button
            variant="text"
            label={translate('vehicle.chooseFromList')}
            onPress={leaveTextFields}
          />
        </>
      )}
    </>
  )
}

export default IdentityFields
