import { type AxiosInstance, isAxiosError } from 'axios'

import { getErrorCode } from '@/services/apiError'
import type { components } from '@/services/generated/api'

export type AssistantRequest = components['schemas']['AssistantRequest']
export type AssistantResponse = components['schemas']['AssistantResponse']

export const askAssistant = async (
  client: AxiosInstance,
  request: AssistantRequest,
): Promise<AssistantResponse> => (await client.post<AssistantResponse>('/assistant', request)).data

/** Returns when the daily limit resets, or null when `error` is not about that limit. */
export const getLimitResetTime = (error: unknown): string | null =>
  isAxiosError<{ details?: { resetsAt?: string } }>(error) &&
  getErrorCode(error) === 'assistant_limit_reached'
    ? (error.response?.data.details?.resetsAt ?? null)
    : null
