import { randomUUID } from 'node:crypto'

import type { APIRequestContext } from '@playwright/test'

import type { Credentials, TokenResponse } from '@/services/authService'

import type { Phone } from './Phone'

export interface TestAccount extends Credentials {
  /** Authenticate a direct call to the API. */
  headers: Record<string, string>
}

export const createCredentials = (): Credentials => ({
  email: `owner-${randomUUID().slice(0, 8)}@example.com`,
  password: 'correct horse battery',
})

export const registerAccount = async (api: APIRequestContext): Promise<TestAccount> => {
  const credentials = createCredentials()
  const response = await api.post('/auth/register', { data: credentials, failOnStatusCode: true })
  const { accessToken } = (await response.json()) as TokenResponse
  return { ...credentials, headers: { Authorization: `Bearer ${accessToken}` } }
}

/** Fills in and sends the sign-in screen, which must be open. */
export const submitCredentials = async (
  phone: Phone,
  { email, password }: Credentials,
  mode: 'signIn' | 'createAccount' = 'signIn',
): Promise<void> => {
  await phone.select(phone.translate(`account.${mode}`))
  await phone.fill(phone.translate('account.email'), email)
  await phone.page.getByLabel(phone.translate('account.password'), { exact: true }).fill(password)
  await phone.press(phone.translate(`account.${mode}`))
}

export const openSyncStatus = (phone: Phone): Promise<void> =>
  phone.press(new RegExp(`^${phone.translate('account.sync.title')}, `))

/** Signs in from the Garage, accepts the upload prompt, waits for the sync and goes back. */
export const signIn = async (phone: Phone, credentials: Credentials): Promise<void> => {
  await openSyncStatus(phone)
  await phone.press(phone.translate('account.signIn'))
  await submitCredentials(phone, credentials)

  const uploadButton = phone.getButton(phone.translate('account.upload.confirm'))
  const syncedStatus = phone.getByText(phone.translate('account.sync.details.synced'))
  await uploadButton.or(syncedStatus).waitFor()
  if (await uploadButton.isVisible()) {
    await uploadButton.click()
  }
  await syncedStatus.waitFor()
  await phone.goBack()
}
