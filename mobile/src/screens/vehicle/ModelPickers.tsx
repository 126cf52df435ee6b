import { type Control, useController, useWatch } from 'react-hook-form'

import { fieldStyles } from '@/components/form/Field'
import SelectField from '@/components/form/SelectField'
import Row from '@/components/Row'
import { useTranslate } from '@/context/SettingsContext'
import { filterByYearAndMake, listModels, listYears, type TrimVariant } from '@/domain/trims'
import MakeField from '@/screens/vehicle/MakeField'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'

const toOption = <Value extends string | number>(value: Value) => ({ value, label: String(value) })

interface ModelPickersProps {
  control: Control<VehicleFormValues>
  variants: readonly TrimVariant[]
}

const ModelPickers = ({ control, variants }: ModelPickersProps) => {
  const translate = useTranslate()
  const { field: year } = useController({ control, name: 'year' })
  const { field: model } = useController({ control, name: 'model' })
  const make = useWatch({ control, name: 'make' })

  return (
    <>
      <Row align="flex-start">
        <SelectField
          label={translate('vehicle.year')}
          options={listYears(variants).map(toOption)}
          value={year.value}
          onChange={year.onChange}
          style={fieldStyles.column}
        />
        <MakeField control={control} />
      </Row>
      <SelectField
        label={translate('vehicle.model')}
        options={listModels(filterByYearAndMake(variants, year.value, make)).map(toOption)}
        value={model.value}
        onChange={model.onChange}
      />
    </>
  )
}

export default ModelPickers
