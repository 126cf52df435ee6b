import { type UseFormReturn, useWatch } from 'react-hook-form'

import Button from '@/components/Button'
import FieldRow from '@/components/form/FieldRow'
import FormNumberField from '@/components/form/FormNumberField'
import SectionHeader from '@/components/SectionHeader'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { RANGES } from '@/domain/limits'
import { WHEEL_POSITIONS } from '@/domain/records'
import { createQuantityCodec } from '@/domain/numberCodec'
import type { Units } from '@/domain/units'
import type { LapFormValues } from '@/screens/track/lapFormValues'

const FRACTION_DIGITS: Record<Units['pressure'], number> = { kPa: 1, psi: 1, bar: 2 }
const AXLES = [WHEEL_POSITIONS.slice(0, 2), WHEEL_POSITIONS.slice(2)]

interface PressureFieldsProps {
  form: UseFormReturn<LapFormValues>
}

/** A lap has four pressures or none, so one filled field makes the other three required. */
const PressureFields = ({ form: { control, setValue } }: PressureFieldsProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const pressuresKpa = useWatch({ control, name: WHEEL_POSITIONS })
  const codec = createQuantityCodec(
    formatter,
    'pressure',
    FRACTION_DIGITS[formatter.units.pressure],
  )
  const emptyWheels = WHEEL_POSITIONS.filter((_, index) => pressuresKpa[index] === null)
  const firstPressureKpa = pressuresKpa.find(Boolean)

  return (
    <>
      <SectionHeader title={translate('track.pressures')} />
      {AXLES.map((wheels) => (
        <FieldRow key={wheels[0]}>
          {wheels.map((wheel) => (
            <FormNumberField
              key={wheel}
              control={control}
              name={wheel}
              label={translate(`track.wheels.${wheel}`)}
              codec={codec}
              range={RANGES.pressureKpa}
              isRequired={emptyWheels.length < WHEEL_POSITIONS.length}
            />
          ))}
        </FieldRow>
      ))}
      {firstPressureKpa && emptyWheels.length > 0 ? (
        <Button
          variant="text"
          icon="content-copy"
          label={translate('track.copyPressure', { value: codec.formatWithUnit(firstPressureKpa) })}
          onPress={() =>
            emptyWheels.forEach((wheel) =>
              setValue(wheel, firstPressureKpa, { shouldDirty: true, shouldValidate: true }),
            )
          }
        />
      ) : null}
    </>
  )
}

export default PressureFields
