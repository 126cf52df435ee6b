import { useState } from 'react'
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { type KeyboardTypeOptions, Platform } from 'react-native'

import TextField, { type TextFieldProps } from '@/components/form/TextField'
import { useTranslate } from '@/context/SettingsContext'
import { isInRange, type NumberRange } from '@/domain/limits'
import type { NumberCodec } from '@/domain/numberCodec'

const MAX_TEXT_LENGTH = 16

/** A separator before exactly three digits can mean thousands or decimals. */
const AMBIGUOUS_TEXT = /[.,]\d{3}$/

const getKeyboardType = (codec: NumberCodec, range: NumberRange): KeyboardTypeOptions => {
  if (range.minimum < 0) {
    // The iOS number pads have no minus sign.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  }
  return codec.hasFraction ? 'decimal-pad' : 'number-pad'
}

interface FormNumberFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPathByValue<Values, number | null>
  codec: NumberCodec
  /** In stored units. */
  range: NumberRange
  isRequired?: boolean
}

/**
 * The form holds the stored value: null when the field is empty and NaN when its text is invalid.
 * Only typing converts, so a field that the user does not edit keeps its exact value.
 */
const FormNumberField = <Values extends FieldValues>({
  control,
  name,
  codec,
  range,
  isRequired,
  hint,
  ...textFieldProps
}: FormNumberFieldProps<Values>) => {
  const translate = useTranslate()
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null)

  const validateValue = (value: number | null) => {
    if (value === null) {
      return isRequired ? translate('common.field.required') : undefined
    }
    if (Number.isNaN(value)) {
      return translate(`common.field.${codec.hasFraction ? 'invalidNumber' : 'invalidInteger'}`)
    }
    return isInRange(value, range)
      ? undefined
      : translate('common.field.outOfRange', {
          minimum: codec.formatInput(range.minimum),
          maximum: codec.formatWithUnit(range.maximum),
        })
  }

  const {
    field: { ref, value: fieldValue, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateValue } })

  const value: number | null = fieldValue ?? null
  const isNumber = value !== null && !Number.isNaN(value)
  const typedText = typed && Object.is(typed.value, value) ? typed.text : null
  const isAmbiguous = isNumber && typedText !== null && AMBIGUOUS_TEXT.test(typedText)

  const handleChangeText = (text: string) => {
    const parsedValue = text.trim() === '' ? null : (codec.parse(text) ?? NaN)
    setTyped({ text, value: parsedValue })
    onChange(parsedValue)
  }

  const handleBlur = () => {
    if (isNumber) {
      setTyped(null)
    }
    onBlur()
  }

  return (
    <TextField
      ref={ref}
      value={typedText ?? (isNumber ? codec.formatInput(value) : '')}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      keyboardType={getKeyboardType(codec, range)}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      unit={codec.unitSymbol}
      error={fieldState.error?.message}
      hint={
        isAmbiguous
          ? translate('common.field.readAs', { value: codec.formatWithUnit(value) })
          : hint
      }
      {...textFieldProps}
    />
  )
}

export default FormNumberField
