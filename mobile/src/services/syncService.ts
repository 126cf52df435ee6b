import type { AxiosInstance } from 'axios'

import type { components, operations } from '@/services/generated/api'

export type SyncRecord = components['schemas']['SyncRecord']
type PullQuery = operations['pullRecords']['parameters']['query']
export type PullPage = components['schemas']['PullResponse']
export type PushRequest = components['schemas']['PushRequest']
export type PushResponse = components['schemas']['PushResponse']
export type PushResult = components['schemas']['PushResult']

export const DATA_ERASED_CODE = 'data_erased'

export const pullRecords = async (
  client: AxiosInstance,
  params: PullQuery,
  signal: AbortSignal,
): Promise<PullPage> => (await client.get<PullPage>('/sync', { params, signal })).data

export const pushRecords = async (
  client: AxiosInstance,
  request: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> => (await client.post<PushResponse>('/sync', request, { signal })).data
