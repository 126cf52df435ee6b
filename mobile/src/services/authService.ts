import type { AxiosInstance } from 'axios'

import type { Locale } from '@/domain/settings'
import type { Session } from '@/services/sessionManager'

export interface Credentials {
  email: string
  password: string
}

export const logIn = async (client: AxiosInstance, credentials: Credentials, locale: Locale) =>
  (await client.post<Session>('/auth/login', { ...credentials, locale })).data

export const register = async (client: AxiosInstance, credentials: Credentials, locale: Locale) =>
  (await client.post<Session>('/auth/register', { ...credentials, locale })).data

export const refreshTokens = async (client: AxiosInstance, refreshToken: string) =>
  (await client.post<Session>('/auth/refresh', { refreshToken })).data

export const logOut = async (client: AxiosInstance, refreshToken: string): Promise<void> => {
  await client.post('/auth/logout', { refreshToken })
}

export const deleteAccountData = async (client: AxiosInstance): Promise<{ dataEpoch: number }> =>
  (await client.delete('/me/data')).data

/** Sets the language of the account's mail. */
export const updateLocale = async (client: AxiosInstance, locale: Locale): Promise<void> => {
  await client.patch('/me', { locale })
}

export const requestPasswordReset = async (
  client: AxiosInstance,
  email: string,
  locale: Locale,
): Promise<void> => {
  await client.post('/auth/password-reset', { email, locale })
}
