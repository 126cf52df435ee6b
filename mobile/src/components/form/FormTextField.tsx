import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'

import TextField, { type TextFieldProps } from '@/components/form/TextField'
import { useTranslate } from '@/context/SettingsContext'

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  isRequired?: boolean
  /** Returns the error to show, or undefined when the text is valid. */
  validate?: (text: string) => string | undefined
}

const FormTextField = <Values extends FieldValues>({
  control,
  name,
  isRequired,
  validate,
  ...textFieldProps
}: FormTextFieldProps<Values>) => {
  const translate = useTranslate()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text: string) =>
        isRequired && !text.trim() ? translate('common.field.required') : validate?.(text),
    },
  })

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  )
}

export default FormTextField
