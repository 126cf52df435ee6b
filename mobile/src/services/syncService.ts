import type { AxiosInstance } from 'axios'

import type { components } from '@/services/generated/api'

export type SyncRecord = components['schemas']['SyncRecord-Output']
export type PullPage = components['schemas']['PullResponse']
export type PushRequest = components['schemas']['PushRequest']
export type PushResponse = components['schemas']['PushResponse']
export type PushResult = components['schemas']['PushResult']

export const pullRecords = async (
  client: AxiosInstance,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullPage> =>
  (await client.get<PullPage>('/sync', { params: { since: cursor ?? undefined }, signal })).data

export const pushRecords = async (
  client: AxiosInstance,
  request: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> => (await client.post<PushResponse>('/sync', request, { signal })).data
