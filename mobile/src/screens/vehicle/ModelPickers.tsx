import { type Control, useController, useWatch } from 'react-hook-form'

import FieldRow from '@/components/form/FieldRow'
import SelectField from '@/components/form/SelectField'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { filterByYearAndMake, listModels, listYears, type TrimVariant } from '@/domain/trims'
import { getModelLabel } from '@/domain/vehicle'
import MakeField from '@/screens/vehicle/MakeField'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'

interface ModelPickersProps {
  control: Control<VehicleFormValues>
  variants: readonly TrimVariant[]
}

const ModelPickers = ({ control, variants }: ModelPickersProps) => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { field: year } = useController({ control, name: 'year' })
  const { field: model } = useController({ control, name: 'model' })
  const make = useWatch({ control, name: 'make' })

  return (
    <>
      <FieldRow weights={[2, 3]}>
        <SelectField
          label={translate('vehicle.year')}
          options={listYears(variants).map((value) => ({ value, label: String(value) }))}
          value={year.value}
          onChange={year.onChange}
        />
        <MakeField control={control} />
      </FieldRow>
      <SelectField
        label={translate('vehicle.model')}
        options={listModels(filterByYearAndMake(variants, year.value, make)).map((value) => ({
          value,
          label: getModelLabel(value, locale),
        }))}
        value={model.value}
        onChange={model.onChange}
      />
    </>
  )
}

export default ModelPickers
