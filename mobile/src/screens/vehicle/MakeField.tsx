import { type Control, useController } from 'react-hook-form'

import SelectField from '@/components/form/SelectField'
import { useTranslate } from '@/context/SettingsContext'
import { MAKES } from '@/domain/records'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'

const MAKE_OPTIONS = MAKES.map((make) => ({ value: make, label: make }))

interface MakeFieldProps {
  control: Control<VehicleFormValues>
}

const MakeField = ({ control }: MakeFieldProps) => {
  const translate = useTranslate()
  const { field } = useController({ control, name: 'make' })

  return (
    <SelectField
      label={translate('vehicle.make')}
      options={MAKE_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  )
}

export default MakeField
