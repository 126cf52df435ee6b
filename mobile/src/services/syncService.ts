import type { AxiosInstance } from 'axios'

export interface SyncRecord {
  type: string
  id: string
  updatedAt: string
  deletedAt: string | null
  data: Record<string, unknown> | null
}

export interface PullPage {
  records: SyncRecord[]
  cursor: string
  hasMore: boolean
  remainingCount: number
  dataEpoch: number
  serverTime: string
}

export interface PushResult {
  type: string
  id: string
  status: 'applied' | 'superseded' | 'conflict' | 'invalid'
  updatedAt: string | null
  code?: string | null
  field?: string | null
  record?: SyncRecord | null
}

export interface PushResponse {
  results: PushResult[]
  missingAttachmentIds: string[]
  dataEpoch?: number
  serverTime?: string
}

export const pullRecords = async (
  client: AxiosInstance,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullPage> =>
  (await client.get<PullPage>('/sync', { params: { since: cursor ?? undefined }, signal })).data

/** The results are in the order of `records`. */
export const pushRecords = async (
  client: AxiosInstance,
  request: { records: SyncRecord[]; dataEpoch: number | null },
  signal: AbortSignal,
): Promise<PushResponse> => (await client.post<PushResponse>('/sync', request, { signal })).data
