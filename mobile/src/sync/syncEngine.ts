import { isAxiosError } from 'axios'

import { getErrorCode } from '@/services/apiError'
import { DATA_ERASED_CODE } from '@/services/syncService'
import { StorageWriteError } from '@/store/namespaceStorage'
import { pullChanges, type RestoreProgress } from '@/sync/pull'
import { pushChanges } from '@/sync/push'
import { RetryingTask, type TaskState } from '@/sync/retryingTask'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'
import { uploadFiles } from '@/sync/upload'

export interface SyncActivity {
  isSyncing: boolean
  /** The cause of the last failure: a code of getErrorCode, or `storage_error`. */
  errorCode: string | null
  /** Null except during the account's first pull on this phone. */
  restoreProgress: RestoreProgress | null
}

export const IDLE_ACTIVITY: SyncActivity = {
  isSyncing: false,
  errorCode: null,
  restoreProgress: null,
}

const getFailureCode = (error: unknown): string | null => {
  if (error === null) {
    return null
  }
  return error instanceof StorageWriteError ? 'storage_error' : getErrorCode(error)
}

/** Syncs one account from sign-in to sign-out. Uploads are a separate task and delay no record. */
export class SyncEngine {
  private readonly abortController = new AbortController()
  private readonly context: SyncContext
  private readonly recordTask: RetryingTask
  private readonly uploadTask: RetryingTask
  private restoreProgress: RestoreProgress | null = null

  constructor(
    dependencies: Omit<SyncContext, 'signal'>,
    private readonly onActivity: (activity: SyncActivity) => void,
  ) {
    const { signal } = this.abortController
    this.context = { ...dependencies, signal }
    this.recordTask = new RetryingTask(() => this.syncRecords(), signal, this.handleTaskState)
    this.uploadTask = new RetryingTask(
      () => uploadFiles(this.context),
      signal,
      this.handleTaskState,
    )
  }

  /** Resolves with true when the records are in sync. Their files may still be uploading. */
  sync = (): Promise<boolean> => this.recordTask.run()

  /** Resolves with true when no file waits for an upload. */
  upload = (): Promise<boolean> => this.uploadTask.run()

  stop(): void {
    this.abortController.abort()
  }

  private async syncRecords(): Promise<void> {
    const { database } = this.context
    await database.loadHistory()
    // The pull comes first because it corrects the clock and checks the data epoch.
    await this.pullWithProgress()
    const needsPull = await pushChanges(this.context).catch((error: unknown) => {
      if (getErrorCode(error) !== DATA_ERASED_CODE) {
        throw error
      }
      return true
    })
    if (needsPull) {
      await pullChanges(this.context)
    }
    const lastSyncAt = new Date(this.context.getTime()).toISOString()
    await commitUnlessAborted(this.context, (transaction) =>
      transaction.updateMetadata({ lastSyncAt }),
    )
    if (database.cache.getStoredCount('uploadQueue') > 0 || this.uploadTask.state.error) {
      void this.upload()
    }
  }

  private async pullWithProgress(): Promise<void> {
    if (this.context.database.metadata.lastSyncAt !== null) {
      return pullChanges(this.context)
    }
    this.setRestoreProgress({ receivedCount: 0, totalCount: 0 })
    await pullChanges(this.context, (progress) => this.setRestoreProgress(progress)).finally(() =>
      this.setRestoreProgress(null),
    )
  }

  private setRestoreProgress(progress: RestoreProgress | null): void {
    this.restoreProgress = progress
    this.publishActivity()
  }

  private handleTaskState = ({ error }: TaskState, previous: TaskState): void => {
    const code = getFailureCode(error)
    // Repeated failures with one cause are reported once.
    if (code !== null && code !== getFailureCode(previous.error)) {
      // An axios error holds the token and the request body, so only its code is reported.
      const reported = isAxiosError(error) ? new Error(`sync failed with code=${code}`) : error
      this.context.crashReporter.reportError(reported, { area: 'sync' })
    }
    this.publishActivity()
  }

  private publishActivity(): void {
    const records = this.recordTask.state
    const uploads = this.uploadTask.state
    if (!this.context.signal.aborted) {
      this.onActivity({
        isSyncing: records.isRunning || uploads.isRunning,
        errorCode: getFailureCode(records.error ?? uploads.error),
        restoreProgress: this.restoreProgress,
      })
    }
  }
}
