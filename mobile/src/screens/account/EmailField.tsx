import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import * as z from 'zod/mini'

import FormTextField from '@/components/form/FormTextField'
import type { TextFieldProps } from '@/components/form/TextField'
import { useTranslate } from '@/context/SettingsContext'

const MAX_EMAIL_LENGTH = 254

// The server decides what a valid address is. This only catches typing errors.
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail })

interface EmailFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
}

const EmailField = <Values extends FieldValues>(props: EmailFieldProps<Values>) => {
  const translate = useTranslate()

  return (
    <FormTextField
      label={translate('account.email')}
      isRequired
      validate={(text) =>
        emailSchema.safeParse(text.trim()).success ? undefined : translate('account.invalidEmail')
      }
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  )
}

export default EmailField
