import { useMutation } from '@tanstack/react-query'

import { useConfirmation } from '@/context/ConfirmationContext'
import { useGarageClient } from '@/context/GarageContext'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import { type Credentials, logIn, registerAccount } from '@/services/authService'
import type { Session } from '@/services/sessionManager'
import { addEmailBreaks } from '@/utils/lineBreaks'

export type SignInMode = 'signIn' | 'createAccount'

/** The mutation resolves with false when the user declines what signing in does to the garage. */
export const useSignIn = () => {
  const client = useGarageClient()
  const translate = useTranslate()
  const requestConfirmation = useConfirmation()
  const { locale } = useSettings().settings

  const confirmUpload = (email: string, mode: SignInMode) =>
    requestConfirmation({
      title: translate('account.upload.title'),
      message: translate('account.upload.message', { email: addEmailBreaks(email) }),
      confirmLabel: translate('account.upload.confirm'),
      cancelLabel: translate(
        mode === 'signIn' ? 'account.upload.decline' : 'account.staySignedOut',
      ),
    })

  const confirmErasure = (email: string) =>
    requestConfirmation({
      title: translate('account.replaceGarage.title'),
      message: translate('account.replaceGarage.message', { email: addEmailBreaks(email) }),
      confirmLabel: translate('account.replaceGarage.confirm'),
      cancelLabel: translate('account.staySignedOut'),
      isDestructive: true,
    })

  /** Asks what happens to the phone's garage, and erases it when the user chooses that. */
  const resolveLocalGarage = async (
    { userId, email }: Session,
    mode: SignInMode,
  ): Promise<boolean> => {
    const { garageOwner, recordStore } = client.state.getState()
    await recordStore.database.loadHistory()
    if (recordStore.database.cache.getStoredCount('all') === 0 || garageOwner?.userId === userId) {
      return true
    }
    if (garageOwner) {
      return requestConfirmation({
        title: translate('account.switchAccount.title'),
        message: translate('account.switchAccount.message', {
          email: addEmailBreaks(email),
          previousEmail: addEmailBreaks(garageOwner.email),
        }),
        confirmLabel: translate('account.switchAccount.confirm'),
      })
    }
    if (await confirmUpload(email, mode)) {
      return true
    }
    // A new account has no garage to restore in place of the local one.
    const shouldErase = mode === 'signIn' && (await confirmErasure(email))
    if (shouldErase) {
      await recordStore.database.erase()
    }
    return shouldErase
  }

  return useMutation({
    // The default would hold the request while offline and send it later, unattended.
    networkMode: 'always',
    // The mutation's variables hold the password.
    gcTime: 0,
    mutationFn: async ({ mode, ...credentials }: Credentials & { mode: SignInMode }) => {
      const requestSession = mode === 'signIn' ? logIn : registerAccount
      const session = await requestSession(client.anonymousClient, credentials, locale)
      const isConfirmed = await resolveLocalGarage(session, mode)
      if (isConfirmed) {
        await client.signIn(session)
      } else {
        client.revokeSession(session)
      }
      return isConfirmed
    },
  })
}
