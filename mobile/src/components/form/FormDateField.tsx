import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'

import DateField, { type DateFieldProps } from '@/components/form/DateField'

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  DateFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values>
  name: FieldPathByValue<Values, string | null>
}

const FormDateField = <Values extends FieldValues>({
  control,
  name,
  ...dateFieldProps
}: FormDateFieldProps<Values>) => {
  const { field, fieldState } = useController({ control, name })
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...dateFieldProps}
    />
  )
}

export default FormDateField
