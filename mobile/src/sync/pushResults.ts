import { DATA_ERASED_CODE, type PushResult } from '@/services/syncService'
import { getFileName } from '@/store/recordTypes'
import { type RejectionCause, type StoredRecord, withUpdatedAt } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'
import { mergeRemoteRecord, rejectRecord } from '@/sync/remoteChanges'

const getRejectionCause = ({ status, code }: PushResult): RejectionCause => {
  if (status === 'invalid') {
    return 'invalid_data'
  }
  if (code === DATA_ERASED_CODE) {
    return 'account_data_deleted'
  }
  return code === 'vehicle_deleted' ? 'vehicle_deleted' : 'record_deleted'
}

/** Takes `sent` out of the push queue, as accepted or as rejected. */
export const applyPushResult = (
  reportError: (error: Error) => void,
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
    const updatedAt = result.updatedAt ?? stored.updatedAt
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
