import { type Control, useController } from 'react-hook-form'

import Banner from '@/components/Banner'
import ChipGroup from '@/components/ChipGroup'
import Field from '@/components/form/Field'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import FormTextField from '@/components/form/FormTextField'
import { useTranslate } from '@/context/SettingsContext'
import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import type { NumberCodec } from '@/domain/numberCodec'
import { parseNumberInput } from '@/domain/numberInput'
import { BODY_STYLES } from '@/domain/records'
import MakeField from '@/screens/vehicle/MakeField'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'

const YEAR_CODEC: NumberCodec = {
  hasFraction: false,
  parse: (text) => parseNumberInput(text, 0),
  formatInput: String,
  formatWithUnit: String,
}

interface ModelTextFieldsProps {
  control: Control<VehicleFormValues>
}

/** For a car that the trim table lacks. */
const ModelTextFields = ({ control }: ModelTextFieldsProps) => {
  const translate = useTranslate()
  const { field: bodyStyle } = useController({ control, name: 'bodyStyle' })

  return (
    <>
      <Banner message={translate('vehicle.noFitmentNotice')} />
      <FieldRow weights={[2, 3]}>
        <FormNumberField
          control={control}
          name="year"
          label={translate('vehicle.year')}
          codec={YEAR_CODEC}
          range={RANGES.year}
          isRequired
        />
        <MakeField control={control} />
      </FieldRow>
      <FormTextField
        control={control}
        name="model"
        label={translate('vehicle.model')}
        maxLength={MAX_LENGTHS.model}
        autoCorrect={false}
        isRequired
      />
      <FormTextField
        control={control}
        name="trim"
        label={translate('vehicle.trim')}
        labelDetail={translate('common.optional')}
        maxLength={MAX_LENGTHS.trim}
        autoCorrect={false}
      />
      <Field label={translate('vehicle.body')}>
        <ChipGroup
          label={translate('vehicle.body')}
          options={BODY_STYLES.map((value) => ({
            value,
            label: translate(`vehicle.bodyStyles.${value}`),
          }))}
          value={bodyStyle.value}
          onChange={bodyStyle.onChange}
        />
      </Field>
    </>
  )
}

export default ModelTextFields
