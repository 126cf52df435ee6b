import axios, { type AxiosAdapter, type AxiosError, type AxiosInstance } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'

import { env } from '@/config/env'
import { getErrorCode, getErrorStatus } from '@/services/apiError'
import type { SessionManager } from '@/services/sessionManager'

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Who was signed in at the first attempt. A retry never carries another user's token. */
    sessionUserId?: string | null
    sentAccessToken?: string
    isAfterRefresh?: boolean
  }
}

const REQUEST_TIMEOUT_MS = 10_000

const RETRY_COUNT = 2
const RETRIED_METHODS = ['get', 'head']
const RETRIED_STATUSES = [502, 503, 504]

// The default condition also retries POST after a network error.
const isRetryable = (error: AxiosError): boolean =>
  RETRIED_METHODS.includes(error.config?.method ?? '') &&
  !axios.isCancel(error) &&
  (getErrorCode(error) === 'network_error' || RETRIED_STATUSES.includes(getErrorStatus(error) ?? 0))

/** Returns a client that sends no token. */
export const createHttpClient = (installationId: string, adapter?: AxiosAdapter): AxiosInstance => {
  const client = axios.create({
    baseURL: env.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Installation-Id': installationId },
    adapter,
  })
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: exponentialDelay,
  })
  return client
}

/** Sends the session's token with each request. A 401 causes one refresh and one more attempt. */
export const addAuthentication = (client: AxiosInstance, sessions: SessionManager): void => {
  client.interceptors.request.use((config) => {
    const { session } = sessions
    if (config.sessionUserId === undefined) {
      config.sessionUserId = session?.userId ?? null
    }
    config.sentAccessToken = session?.userId === config.sessionUserId ? session.accessToken : ''
    if (config.sentAccessToken) {
      config.headers.setAuthorization(`Bearer ${config.sentAccessToken}`)
    } else {
      config.headers.delete('Authorization')
    }
    return config
  })

  client.interceptors.response.use(null, async (error: unknown) => {
    const config = axios.isAxiosError(error) ? error.config : undefined
    if (getErrorStatus(error) !== 401 || !config?.sentAccessToken) {
      throw error
    }
    if (config.isAfterRefresh) {
      await sessions.expire(config.sentAccessToken)
      throw error
    }
    await sessions.refresh(config.sentAccessToken)
    if (sessions.session?.userId !== config.sessionUserId) {
      throw error
    }
    return client.request({ ...config, isAfterRefresh: true })
  })
}
