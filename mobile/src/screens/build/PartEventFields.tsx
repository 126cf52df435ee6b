import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'

import FieldRow from '@/components/form/FieldRow'
import FormDateField from '@/components/form/FormDateField'
import FormNumberField from '@/components/form/FormNumberField'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { CalendarDate } from '@/domain/calendarDate'
import { RANGES } from '@/domain/limits'
import { createOdometerCodec } from '@/domain/numberCodec'

interface PartEventFieldsProps<Values extends FieldValues> {
  control: Control<Values>
  action: 'install' | 'remove'
  dateName: FieldPathByValue<Values, string | null>
  odometerName: FieldPathByValue<Values, number | null>
  minimumDate?: CalendarDate | null
  maximumDate?: CalendarDate | null
}

/** The date and the odometer reading of an install or a removal. */
const PartEventFields = <Values extends FieldValues>({
  control,
  action,
  dateName,
  odometerName,
  minimumDate,
  maximumDate,
}: PartEventFieldsProps<Values>) => {
  const translate = useTranslate()
  const formatter = useFormatter()

  return (
    <FieldRow weights={[6, 5]}>
      <FormDateField
        control={control}
        name={dateName}
        label={translate(action === 'install' ? 'build.installDate' : 'build.removalDate')}
        minimumDate={minimumDate ?? undefined}
        maximumDate={maximumDate ?? undefined}
      />
      <FormNumberField
        control={control}
        name={odometerName}
        label={translate('common.odometer')}
        placeholder={translate('common.optional')}
        codec={createOdometerCodec(formatter)}
        range={RANGES.odometerKm}
      />
    </FieldRow>
  )
}

export default PartEventFields
