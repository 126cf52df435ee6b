import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { Keyboard, StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import HeroPanel from '@/components/HeroPanel'
import Screen from '@/components/Screen'
import SegmentedControl from '@/components/SegmentedControl'
import Stack from '@/components/Stack'
import { hideToast } from '@/components/toast'
import VehicleIllustration from '@/components/VehicleIllustration'
import { useGarageClient } from '@/context/GarageContext'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import AccountBenefits from '@/screens/account/AccountBenefits'
import EmailField from '@/screens/account/EmailField'
import PasswordField from '@/screens/account/PasswordField'
import RequestBanner from '@/screens/account/RequestBanner'
import RestoreProgressCard from '@/screens/account/RestoreProgressCard'
import { type SignInMode, useSignIn } from '@/screens/account/useSignIn'
import type { Credentials } from '@/services/authService'
import { PAINT_COLORS } from '@/theme/colors'
import { useIsOnline } from '@/utils/connectivity'

const MODES: SignInMode[] = ['signIn', 'createAccount']

/** Goes back to the screen that opened it once the user is signed in. */
const SignInScreen = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const client = useGarageClient()
  const { garageOwner, isSessionExpired } = useAccount()
  const signIn = useSignIn()
  const [mode, setMode] = useState<SignInMode>('signIn')
  const [isRestoring, setIsRestoring] = useState(false)
  const { control, handleSubmit, setFocus, getValues, clearErrors } = useForm<Credentials>({
    defaultValues: { email: garageOwner?.email ?? '', password: '' },
  })

  // The banner repeats the toast of an expired session, which would cover the form.
  useEffect(() => {
    if (isSessionExpired) {
      hideToast()
    }
  }, [isSessionExpired])

  const returnToCaller = () => {
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  }

  const handleAnswer = async (isSignedIn: boolean) => {
    if (!isSignedIn) {
      // The account exists now, even if the user has just created it.
      setMode('signIn')
      return
    }
    const { lastSyncAt } = client.state.getState().recordStore.database.metadata
    if (mode === 'signIn' && lastSyncAt === null) {
      setIsRestoring(true)
      await client.syncNow()
    }
    returnToCaller()
  }

  const submit = handleSubmit(({ email, password }) => {
    if (isOnline && !signIn.isPending) {
      Keyboard.dismiss()
      signIn.mutate({ mode, email: email.trim(), password }, { onSuccess: handleAnswer })
    }
  })

  const changeMode = (nextMode: SignInMode) => {
    setMode(nextMode)
    clearErrors()
    if (signIn.isError) {
      signIn.reset()
    }
  }

  if (isRestoring) {
    return (
      <Screen
        title={translate('account.signIn')}
        footer={
          <Button
            variant="secondary"
            label={translate('account.restore.continue')}
            onPress={returnToCaller}
          />
        }
      >
        <Stack>
          <HeroPanel style={styles.illustration}>
            <VehicleIllustration bodyStyle="coupe" paintColor={PAINT_COLORS.silver} />
          </HeroPanel>
          <RestoreProgressCard />
        </Stack>
      </Screen>
    )
  }

  return (
    <Screen title={translate(`account.${mode}`)}>
      <Stack gap="lg">
        <SegmentedControl
          label={translate('account.section.title')}
          options={MODES.map((value) => ({ value, label: translate(`account.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        {isSessionExpired && (
          <Banner tone="warning" message={translate('account.sessionExpired')} />
        )}
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          isNewPassword={mode === 'createAccount'}
          onSubmit={submit}
        />
        <RequestBanner error={signIn.error} onRetry={submit} />
        <Stack gap="xs">
          <Button
            label={translate(`account.${mode}`)}
            isLoading={signIn.isPending}
            isDisabled={!isOnline}
            onPress={submit}
          />
          {mode === 'signIn' && (
            <Button
              variant="text"
              label={translate('account.reset.link')}
              onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            />
          )}
        </Stack>
        <AccountBenefits />
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: 40 },
})

export default SignInScreen
