import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'

import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useGarageClient } from '@/context/GarageContext'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import EmailField from '@/screens/account/EmailField'
import RequestBanner from '@/screens/account/RequestBanner'
import { requestPasswordReset } from '@/services/authService'
import { useIsOnline } from '@/utils/connectivity'
import { addEmailBreaks } from '@/utils/lineBreaks'

const ForgotPasswordScreen = ({ route }: RouteProps<'ForgotPassword'>) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const { anonymousClient } = useGarageClient()
  const { locale } = useSettings().settings
  const { control, handleSubmit } = useForm({ defaultValues: route.params })
  const reset = useMutation({
    networkMode: 'always',
    mutationFn: (email: string) => requestPasswordReset(anonymousClient, email, locale),
  })

  const submit = handleSubmit(({ email }) => {
    if (isOnline && !reset.isPending) {
      reset.mutate(email.trim())
    }
  })

  return (
    <Screen title={translate('account.reset.title')}>
      {reset.isSuccess ? (
        <EmptyState
          icon="email-check-outline"
          title={translate('account.reset.sentTitle')}
          message={translate('account.reset.sentMessage', {
            email: addEmailBreaks(reset.variables),
          })}
          action={{ label: translate('account.reset.back'), onPress: navigation.goBack }}
        />
      ) : (
        <Stack gap="lg">
          <Text color="textSecondary">{translate('account.reset.message')}</Text>
          <EmailField
            control={control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={() => submit()}
          />
          <RequestBanner error={reset.error} onRetry={submit} />
          <Button
            label={translate('account.reset.send')}
            isLoading={reset.isPending}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </Stack>
      )}
    </Screen>
  )
}

export default ForgotPasswordScreen
