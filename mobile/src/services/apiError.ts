import { isAxiosError } from 'axios'

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT']

export const getErrorStatus = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined

/** True when the same request may succeed later: no response, or a 5xx. */
export const isTransientError = (error: unknown): boolean => (getErrorStatus(error) ?? 500) >= 500

/**
 * Returns the API's error code, or `network_error`, `timeout`, `payload_too_large` or
 * `server_error`. An error that did not come from a request is a `server_error` too.
 */
export const getErrorCode = (error: unknown): string => {
  if (!isAxiosError<{ code?: unknown } | null>(error)) {
    return 'server_error'
  }
  if (!error.response) {
    return TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network_error'
  }
  const code = error.response.data?.code
  if (typeof code === 'string') {
    return code
  }
  // A 413 from the body size limit or from a proxy can be plain text.
  return error.response.status === 413 ? 'payload_too_large' : 'server_error'
}
