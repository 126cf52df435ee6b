import { getErrorCode, getErrorStatus } from '@/services/apiError'
import {
  pushRecords,
  type PushResponse,
  type PushResult,
  type SyncRecord,
} from '@/services/syncService'
import { getFileName } from '@/store/recordTypes'
import { type RejectionCause, type StoredRecord, withUpdatedAt } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'
import { mergeRemoteRecord, rejectRecord } from '@/sync/remoteChanges'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'

export const DATA_ERASED_CODE = 'data_erased'

const MAX_BATCH_RECORDS = 1000
/** Keeps a request within the timeout on a slow uplink. */
const MAX_BATCH_CHARACTERS = 300_000
const REFUSAL_STATUSES = [409, 413, 422]

type BatchOutcome = Pick<PushResponse, 'results' | 'missingAttachmentIds' | 'cursor'>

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

const selectBatch = (queue: readonly StoredRecord[]): StoredRecord[] => {
  const batch: StoredRecord[] = []
  let characterCount = 0
  for (const stored of queue) {
    batch.push(stored)
    characterCount += JSON.stringify(stored.record).length
    if (batch.length === MAX_BATCH_RECORDS || characterCount > MAX_BATCH_CHARACTERS) {
      break
    }
  }
  return batch
}

const getRejectionCause = ({ status, code }: PushResult): RejectionCause => {
  if (status === 'invalid') {
    return 'invalid_data'
  }
  if (code === DATA_ERASED_CODE) {
    return 'account_data_deleted'
  }
  return code === 'vehicle_deleted' ? 'vehicle_deleted' : 'record_deleted'
}

const applyResult = (
  { crashReporter }: SyncContext,
  transaction: Transaction,
  sent: StoredRecord,
  result: PushResult,
  filesToUpload: ReadonlySet<string | null>,
): void => {
  const stored = transaction.get(sent)
  if (!stored || stored.queuedChange !== sent.queuedChange) {
    // The record was edited or deleted during the request. Its new version is still queued.
    return
  }
  const reportError = (error: Error) => crashReporter.reportError(error, { area: 'sync' })
  const isAccepted = result.status === 'applied' || result.status === 'superseded'
  if (result.status === 'invalid') {
    reportError(new Error(`push of type=${sent.type} was refused with field=${result.field}`))
  }

  if (stored.record === null) {
    transaction.remove(stored)
    if (result.status !== 'applied' && !result.record?.deletedAt) {
      // The deletion did not happen, so the record and its children must come back.
      transaction.updateMetadata({ needsFullPull: true })
    }
  } else if (isAccepted) {
    const updatedAt = new Date(result.updatedAt ?? stored.updatedAt).toISOString()
    const isUploadQueued =
      stored.isUploadQueued ||
      filesToUpload.has(getFileName(stored.type, stored.record)) ||
      undefined
    transaction.put({
      ...withUpdatedAt(stored, updatedAt),
      queuedChange: undefined,
      isUploadQueued,
    })
    if (result.record) {
      mergeRemoteRecord(transaction, result.record, reportError)
    }
  } else {
    const rejectedField = result.field ?? undefined
    rejectRecord(transaction, { ...stored, rejectedField }, getRejectionCause(result))
  }
}

/** When the server refuses a request as a whole, splits it until the record at fault is alone. */
const sendBatch = async (context: SyncContext, batch: StoredRecord[]): Promise<BatchOutcome> => {
  const { apiClient, database, signal } = context
  try {
    const { dataEpoch, cursor } = database.metadata
    const request = { records: batch.map(toSyncRecord), dataEpoch, cursor }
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
      return { results, missingAttachmentIds: [], cursor: null }
    }
    const middle = Math.ceil(batch.length / 2)
    const first = await sendBatch(context, batch.slice(0, middle))
    const second = await sendBatch(context, batch.slice(middle))
    return {
      results: [...first.results, ...second.results],
      missingAttachmentIds: [...first.missingAttachmentIds, ...second.missingAttachmentIds],
      cursor: null,
    }
  }
}

const selectExistingFiles = async ({ files }: SyncContext, fileNames: string[]) => {
  const existence = await Promise.all(fileNames.map((fileName) => files.exists(fileName)))
  return new Set(fileNames.filter((_fileName, index) => existence[index]))
}

/** Pushes until the queue is empty, and returns whether anything was sent. */
export const pushChanges = async (context: SyncContext): Promise<boolean> => {
  let hasPushed = false
  for (;;) {
    const batch = selectBatch(context.database.cache.getStoredGroup('pushQueue'))
    if (batch.length === 0) {
      return hasPushed
    }
    const { results, missingAttachmentIds, cursor } = await sendBatch(context, batch)
    // An edit can name a file that the server dropped when another phone replaced it.
    const filesToUpload = await selectExistingFiles(context, missingAttachmentIds)
    await commitUnlessAborted(context, (transaction) => {
      batch.forEach((sent, index) => {
        const result = results[index]
        if (!result) {
          throw new Error(`push response has no result at index=${index}`)
        }
        applyResult(context, transaction, sent, result, filesToUpload)
      })
      if (cursor !== null) {
        // Keeps the next pull from downloading this batch.
        transaction.updateMetadata({ cursor })
      }
    })
    hasPushed = true
  }
}
