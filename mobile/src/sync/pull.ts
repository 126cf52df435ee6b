import { APP_VERSION } from '@/config/appVersion'
import type { PullPage } from '@/services/syncService'
import { RECORD_TYPE_OPTIONS } from '@/store/recordTypes'
import { createUntimedChange, type StoredRecord } from '@/store/storedRecord'
import type { SyncMetadata } from '@/store/syncMetadata'
import type { Transaction } from '@/store/transaction'
import { correctClock } from '@/sync/clockCorrection'
import { fetchPage, type Prefetch, prefetchPage } from '@/sync/pullRequest'
import { mergeRemoteRecord, removeOrReject } from '@/sync/remoteChanges'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'

export interface RestoreProgress {
  receivedCount: number
  /** 0 until the first page has arrived. */
  totalCount: number
}

/** An earlier version of the app skipped the record types, values and fields that it did not know. */
const isFullPullDue = ({ needsFullPull, appVersion }: SyncMetadata): boolean =>
  needsFullPull || appVersion !== APP_VERSION

/**
 * A server that was restored from a backup can lack writes that it had acknowledged. This queues
 * the phone's records again, and removes those that only the server writes.
 */
const resetSyncedRecords = (transaction: Transaction, records: readonly StoredRecord[]): void => {
  for (const stored of records) {
    const { syncDirection } = RECORD_TYPE_OPTIONS[stored.type]
    if (syncDirection === 'pullOnly') {
      transaction.remove(stored)
    } else if (syncDirection === 'pushAndPull' && !stored.queuedChange && !stored.rejectionCause) {
      transaction.put({ ...stored, queuedChange: createUntimedChange() })
    }
  }
}

const applyPage = (
  { database, crashReporter }: SyncContext,
  transaction: Transaction,
  page: PullPage,
): void => {
  const { dataEpoch } = transaction.metadata
  if (dataEpoch !== null && page.dataEpoch > dataEpoch) {
    // The account's data was deleted from another device. Nothing here may be uploaded again.
    for (const stored of database.cache.getStoredGroup('all')) {
      // The transaction holds the version whose time `correctClock` has changed.
      removeOrReject(transaction, transaction.get(stored) ?? stored, 'account_data_deleted')
    }
    transaction.updateMetadata({ dataEpoch: page.dataEpoch, needsFullPull: true })
    return
  }

  if (page.wasServerRestored) {
    resetSyncedRecords(transaction, database.cache.getStoredGroup('all'))
  }
  for (const remote of page.records) {
    mergeRemoteRecord(transaction, remote, (error) =>
      crashReporter.reportError(error, { area: 'sync' }),
    )
  }
  transaction.updateMetadata({ dataEpoch: page.dataEpoch, cursor: page.cursor })
}

/** Pulls until the server has no more changes. Each page is written together with its cursor. */
export const pullChanges = async (
  context: SyncContext,
  onProgress?: (progress: RestoreProgress) => void,
): Promise<void> => {
  const { database } = context
  let prefetch: Prefetch | null = null
  let hasMore = true
  let receivedCount = 0
  let totalCount = 0
  while (hasMore || isFullPullDue(database.metadata)) {
    // A stored cursor is sent before it is dropped, because only a cursor reveals a server restore.
    if (isFullPullDue(database.metadata) && (!hasMore || database.metadata.cursor === null)) {
      await commitUnlessAborted(context, (transaction) =>
        transaction.updateMetadata({ cursor: null, needsFullPull: false, appVersion: APP_VERSION }),
      )
    }
    const { cursor } = database.metadata
    const countRemaining = onProgress !== undefined && totalCount === 0
    const response: Prefetch['response'] =
      prefetch?.cursor === cursor ? prefetch.response : fetchPage(context, cursor, countRemaining)
    const { page, sample } = await response
    prefetch = page.hasMore ? await prefetchPage(context, page.cursor) : null
    await commitUnlessAborted(context, (transaction) => {
      correctClock(transaction, database.cache.getStoredGroup('pushQueue'), sample)
      applyPage(context, transaction, page)
    })
    receivedCount += page.records.length
    totalCount = Math.max(totalCount, receivedCount + (page.remainingCount ?? 0))
    onProgress?.({ receivedCount, totalCount })
    hasMore = page.hasMore
  }
}
