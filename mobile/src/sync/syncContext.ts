import type { AxiosInstance } from 'axios'

import type { CrashReporter, FileStorage } from '@/platform/types'
import type { RecordDatabase } from '@/store/recordDatabase'
import type { Transaction } from '@/store/transaction'

export interface SyncContext {
  database: RecordDatabase
  apiClient: AxiosInstance
  files: FileStorage
  crashReporter: CrashReporter
  /** Returns the device's time in epoch milliseconds. */
  getTime: () => number
  /** Aborted at sign-out, after which nothing is sent or written. */
  signal: AbortSignal
}

export const commitUnlessAborted = (
  { database, signal }: SyncContext,
  build: (transaction: Transaction) => void,
): Promise<void> =>
  database.commit((transaction) => {
    if (signal.aborted) {
      throw new Error('sync was aborted before the transaction started')
    }
    build(transaction)
  })
