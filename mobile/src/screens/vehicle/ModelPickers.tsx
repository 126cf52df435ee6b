import { type Control, useController, useWatch } from 'react-hook-form'

import FieldRow from '@/components/form/FieldRow'
import SelectField from '@/components/form/SelectField'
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
      <FieldRow weights={[2, 3]}>
        <SelectField
          label={translate('vehicle.year')}
          options={listYears(variants).map(toOption)}
          value={year.value}
          onChange={year.onChange}
        />
        <MakeField control={control} />
      </FieldRow>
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
