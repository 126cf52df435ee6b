import { isDeepStrictEqual } from 'node:util'

import { isInRange, RANGES } from '@/domain/limits'
import type {
  PullPage,
  PushRequest,
  PushResponse,
  PushResult,
  SyncRecord,
} from '@/services/syncService'

import {
  createErrorResponse,
  createJsonResponse,
  requireUser,
  type RouteFactory,
} from './routeTypes'
import type { FakeServerState } from './serverState'

const MAX_CLOCK_LEAD_MS = 60_000

/** The fake checks two of the backend's limits, which is enough to provoke `invalid`. */
const findInvalidField = ({ data }: SyncRecord): string | undefined =>
  Object.entries({ timeMs: RANGES.lapTimeMs, year: RANGES.year }).find(
    ([field, range]) => typeof data?.[field] === 'number' && !isInRange(data[field], range),
  )?.[0]

/** Applies last-write-wins to one record. */
const pushRecord = (state: FakeServerState, userId: string, pushed: SyncRecord): PushResult => {
  const { type, id } = pushed
  const result = { type, id, updatedAt: null, code: null, field: null, record: null }
  const field = findInvalidField(pushed)
  if (field) {
    return { ...result, status: 'invalid', code: 'invalid_record', field }
  }

  const isInFuture = Date.parse(pushed.updatedAt) > state.getTime() + MAX_CLOCK_LEAD_MS
  const updatedAt = isInFuture ? state.getTimestamp() : pushed.updatedAt
  const stored = state.getRecord(userId, type, id)
  if (stored && isDeepStrictEqual(stored, pushed)) {
    return { ...result, status: 'applied', updatedAt }
  }
  if (stored && (stored.updatedAt >= updatedAt || (stored.deletedAt && pushed.deletedAt))) {
    return { ...result, status: 'superseded', updatedAt: stored.updatedAt, record: stored }
  }
  if (stored?.deletedAt) {
    return { ...result, status: 'conflict', code: 'record_deleted', updatedAt: stored.updatedAt }
  }
  if (state.getRecord(userId, 'vehicle', String(pushed.data?.vehicleId))?.deletedAt) {
    return { ...result, status: 'conflict', code: 'vehicle_deleted' }
  }
  state.storeRecord(userId, { ...pushed, updatedAt })
  return { ...result, status: 'applied', updatedAt }
}

export const createSyncRoutes: RouteFactory = (state) => {
  const getServerStatus = (userId: string) => ({
    dataEpoch: state.getAccount(userId).dataEpoch,
    serverTime: state.getTimestamp(),
  })
  const isStaleEpoch = (userId: string, dataEpoch: number | string | null | undefined) =>
    dataEpoch != null && Number(dataEpoch) !== state.getAccount(userId).dataEpoch

  return [
    {
      method: 'GET',
      path: '/sync',
      handle: requireUser(({ query }, userId) => {
        const wasServerRestored = Number(query.since ?? 0) > state.getAccount(userId).revision
        const since = wasServerRestored ? 0 : Number(query.since ?? 0)
        const changes = [...state.getAccount(userId).records.values()].filter(
          ({ revision }) => revision > since,
        )
        const page = changes.slice(0, state.pullPageSize)
        return createJsonResponse<PullPage>({
          records: page.map(({ record }) => record),
          cursor: String(page.at(-1)?.revision ?? since),
          wasServerRestored,
          hasMore: changes.length > page.length,
          remainingCount:
            String(query.countRemaining) === 'false' ? null : changes.length - page.length,
          ...getServerStatus(userId),
        })
      }),
    },
    {
      method: 'POST',
      path: '/sync',
      handle: requireUser(({ body }, userId) => {
        const { records, dataEpoch, cursor } = body as PushRequest
        if (isStaleEpoch(userId, dataEpoch)) {
          return createErrorResponse(409, 'data_erased')
        }
        const start = String(state.getAccount(userId).revision)
        const results = records.map((record) =>
          pushRecord(state, userId, { deletedAt: null, data: null, ...record }),
        )
        const missingAttachmentIds = records
          .map(({ data }) => data?.photoUri ?? data?.attachmentUri)
          .filter((fileName) => typeof fileName === 'string')
          .filter((fileName) => !state.getAccount(userId).attachments.has(fileName))
        const end = String(state.getAccount(userId).revision)
        const isSkippable = records.every(({ deletedAt }) => !deletedAt)
        state.notifyChange(userId)
        return createJsonResponse<PushResponse>({
          results,
          missingAttachmentIds,
          cursor: isSkippable && cursor === start ? end : null,
          skippableRange: isSkippable ? { start, end } : null,
          ...getServerStatus(userId),
        })
      }),
    },
    {
      method: 'PUT',
      path: '/attachments/:id',
      handle: requireUser(({ params: { id = '' }, query, body }, userId) => {
        if (isStaleEpoch(userId, query.dataEpoch)) {
          return createErrorResponse(409, 'data_erased')
        }
        state.getAccount(userId).attachments.set(id, body)
        state.notifyChange(userId)
        return createJsonResponse({ id })
      }),
    },
    {
      method: 'GET',
      path: '/attachments/:id',
      handle: requireUser(({ params: { id = '' } }, userId) =>
        state.getAccount(userId).attachments.has(id)
          ? { status: 200 }
          : createErrorResponse(404, 'not_found'),
      ),
    },
  ]
}
