import { getErrorCode, getErrorStatus } from '@/services/apiError'
import {
  DATA_ERASED_CODE,
  pushRecords,
  type PushResponse,
  type SyncRecord,
} from '@/services/syncService'
import type { StoredRecord } from '@/store/storedRecord'
import { applyPushResult } from '@/sync/pushResults'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'

const REFUSAL_STATUSES = [409, 413, 422]

type BatchOutcome = Pick<PushResponse, 'results' | 'missingAttachmentIds' | 'skippableRange'>

const toSyncRecord = (stored: StoredRecord): SyncRecord => {
  const { id, updatedAt, record } = stored
  // Only the types that the server knows enter the queue.
  const type = stored.type as SyncRecord['type']
  if (record === null) {
    return { type, id, updatedAt, deletedAt: updatedAt, data: null }
  }
  const { id: _id, updatedAt: _updatedAt, ...data } = record
  return { type, id, updatedAt, deletedAt: null, data }
}

/** When the server refuses a request as a whole, splits it until the record at fault is alone. */
const sendBatch = async (context: SyncContext, batch: StoredRecord[]): Promise<BatchOutcome> => {
  const { apiClient, database, signal } = context
  try {
    const request = { records: batch.map(toSyncRecord), dataEpoch: database.metadata.dataEpoch }
    return await pushRecords(apiClient, request, signal)
  } catch (error) {
    const code = getErrorCode(error)
    if (code === DATA_ERASED_CODE || !REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) {
      throw error
    }
    if (batch.length === 1) {
      const results = batch.map(({ type, id }) => ({
        type,
        id,
        status: 'invalid' as const,
        updatedAt: null,
        code: null,
        field: null,
        record: null,
      }))
      return { results, missingAttachmentIds: [], skippableRange: null }
    }
    const middle = Math.ceil(batch.length / 2)
    const first = await sendBatch(context, batch.slice(0, middle))
    const second = await sendBatch(context, batch.slice(middle))
    return {
      results: [...first.results, ...second.results],
      missingAttachmentIds: [...first.missingAttachmentIds, ...second.missingAttachmentIds],
      skippableRange: null,
    }
  }
}

const selectExistingFiles = async ({ files }: SyncContext, fileNames: string[]) => {
  const existence = await Promise.all(fileNames.map((fileName) => files.exists(fileName)))
  return new Set(fileNames.filter((_fileName, index) => existence[index]))
}

/** Sends the records, and stores the server's answer for each. */
export const pushBatch = async (context: SyncContext, batch: StoredRecord[]): Promise<void> => {
  const { results, missingAttachmentIds, skippableRange } = await sendBatch(context, batch)
  // An edit can name a file that the server dropped when another phone replaced it.
  const filesToUpload = await selectExistingFiles(context, missingAttachmentIds)
  const reportError = (error: Error) => context.crashReporter.reportError(error, { area: 'sync' })
  await commitUnlessAborted(context, (transaction) => {
    batch.forEach((sent, index) => {
      const result = results[index]
      if (!result) {
        throw new Error(`push response has no result at index=${index}`)
      }
      applyPushResult(reportError, transaction, sent, result, filesToUpload)
    })
    if (skippableRange && skippableRange.start === transaction.metadata.cursor) {
      // Keeps the next pull from downloading this batch.
      transaction.updateMetadata({ cursor: skippableRange.end })
    }
  })
}
