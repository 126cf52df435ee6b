import type { AxiosInstance } from 'axios'

import type { Locale } from '@/domain/settings'
import type { components } from '@/services/generated/api'

type Schemas = components['schemas']

export type Credentials = Pick<Schemas['LoginRequest'], 'email' | 'password'>
export type TokenResponse = Schemas['TokenResponse']
export type RefreshTokenRequest = Schemas['RefreshTokenRequest']
export type ErasureResponse = Schemas['ErasureResponse']

export const logIn = async (client: AxiosInstance, credentials: Credentials, locale: Locale) => {
  const request: Schemas['LoginRequest'] = { ...credentials, locale }
  return (await client.post<TokenResponse>('/auth/login', request)).data
}

export const registerAccount = async (
  client: AxiosInstance,
  credentials: Credentials,
  locale: Locale,
) => {
  const request: Schemas['RegisterRequest'] = { ...credentials, locale }
  return (await client.post<TokenResponse>('/auth/register', request)).data
}

export const refreshTokens = async (client: AxiosInstance, refreshToken: string) => {
  const request: RefreshTokenRequest = { refreshToken }
  return (await client.post<TokenResponse>('/auth/refresh', request)).data
}

export const logOut = async (client: AxiosInstance, refreshToken: string) => {
  const request: RefreshTokenRequest = { refreshToken }
  await client.post('/auth/logout', request)
}

export const requestPasswordReset = async (
  client: AxiosInstance,
  email: string,
  locale: Locale,
) => {
  const request: Schemas['PasswordResetRequest'] = { email, locale }
  await client.post('/auth/password-reset', request)
}

/** Sets the language of the account's mail. */
export const updateLocale = async (client: AxiosInstance, locale: Locale) => {
  const request: Schemas['AccountUpdateRequest'] = { locale }
  await client.patch('/me', request)
}

export const deleteAccountData = async (client: AxiosInstance) =>
  (await client.delete<ErasureResponse>('/me/data')).data
