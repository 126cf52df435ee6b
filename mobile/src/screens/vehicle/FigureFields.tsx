import type { Control } from 'react-hook-form'

import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { RANGES } from '@/domain/limits'
import { createOdometerCodec, createQuantityCodec } from '@/domain/numberCodec'
import type { VehicleFormValues } from '@/screens/vehicle/vehicleFormValues'

interface FigureFieldsProps {
  control: Control<VehicleFormValues>
}

const FigureFields = ({ control }: FigureFieldsProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  return (
    <>
      <FieldRow>
        <FormNumberField
          control={control}
          name="stockPowerKw"
          label={translate('vehicle.stockPower')}
          codec={createQuantityCodec(formatter, 'power', 0)}
          range={RANGES.stockPowerKw}
          isRequired
        />
        <FormNumberField
          control={control}
          name="stockTorqueNm"
          label={translate('vehicle.stockTorque')}
          codec={createQuantityCodec(formatter, 'torque', 0)}
          range={RANGES.stockTorqueNm}
          isRequired
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="odometerKm"
        label={translate('common.odometer')}
        labelDetail={translate('common.optional')}
        codec={createOdometerCodec(formatter)}
        range={RANGES.odometerKm}
      />
    </>
  )
}

export default FigureFields
