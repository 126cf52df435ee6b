import { getErrorCode, getErrorStatus } from '@/services/apiError'
import { uploadAttachment } from '@/services/attachmentService'
import { getFileName } from '@/store/recordTypes'
import type { RejectionCause } from '@/store/storedRecord'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'

const REFUSAL_STATUSES = [400, 413, 415, 422]

/** Returns the cause when the upload cannot succeed by a retry, and rejects when it can. */
const uploadFile = async (
  { apiClient, database, files, crashReporter, signal }: SyncContext,
  fileName: string,
): Promise<RejectionCause | undefined> => {
  if (!(await files.exists(fileName))) {
    return 'attachment_missing'
  }
  try {
    const { dataEpoch } = database.metadata
    await uploadAttachment(apiClient, files, { fileName, dataEpoch, signal })
    return undefined
  } catch (error) {
    if (getErrorCode(error) === 'attachment_quota_exceeded') {
      return 'attachment_quota_exceeded'
    }
    if (!REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) {
      throw error
    }
    const refusal = new Error(`attachment was refused with code=${getErrorCode(error)}`)
    crashReporter.reportError(refusal, { area: 'sync' })
    return 'attachment_rejected'
  }
}

/** Uploads the files of the records that the server has accepted. */
export const uploadFiles = async (context: SyncContext): Promise<void> => {
  const { cache } = context.database
  for (;;) {
    const next = cache.getStoredGroup('uploadQueue').find((stored) => !stored.queuedChange)
    const fileName = next && getFileName(next.type, next.record)
    if (!next || !fileName) {
      return
    }
    const rejectionCause = await uploadFile(context, fileName)
    await commitUnlessAborted(context, (transaction) => {
      const stored = transaction.get(next)
      if (!stored || getFileName(stored.type, stored.record) !== fileName) {
        return
      }
      if (!rejectionCause) {
        transaction.put({ ...stored, isUploadQueued: undefined })
      } else if (!stored.queuedChange && !stored.rejectionCause) {
        transaction.put({ ...stored, rejectionCause })
      }
    })
  }
}
