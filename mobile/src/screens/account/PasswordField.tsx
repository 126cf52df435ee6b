import { useState } from 'react'
import type { Control } from 'react-hook-form'

import FormTextField from '@/components/form/FormTextField'
import IconButton from '@/components/IconButton'
import { useTranslate } from '@/context/SettingsContext'
import type { Credentials } from '@/services/authService'

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 128

interface PasswordFieldProps {
  control: Control<Credentials>
  isNewPassword: boolean
  onSubmit: () => void
}

const PasswordField = ({ control, isNewPassword, onSubmit }: PasswordFieldProps) => {
  const translate = useTranslate()
  const [isVisible, setIsVisible] = useState(false)
  const lengthRule = translate('account.passwordLength', { count: MIN_PASSWORD_LENGTH })

  return (
    <FormTextField
      control={control}
      name="password"
      label={translate('account.password')}
      hint={isNewPassword ? lengthRule : undefined}
      isRequired
      validate={(text) =>
        isNewPassword && text.length < MIN_PASSWORD_LENGTH ? lengthRule : undefined
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  )
}

export default PasswordField
