import { type PullPage, pullRecords } from '@/services/syncService'
import type { Transaction } from '@/store/transaction'
import { correctClock } from '@/sync/clockCorrection'
import { mergeRemoteRecord, removeOrReject } from '@/sync/remoteChanges'
import { commitUnlessAborted, type SyncContext } from '@/sync/syncContext'

const applyPage = (
  { database, crashReporter }: SyncContext,
  transaction: Transaction,
  page: PullPage,
): void => {
  const { dataEpoch } = transaction.metadata
  if (dataEpoch !== null && page.dataEpoch > dataEpoch) {
    // The account's data was deleted from another device. Nothing here may be uploaded again.
    for (const stored of database.cache.getStoredGroup('all')) {
      removeOrReject(transaction, stored, 'account_data_deleted')
    }
    transaction.updateMetadata({ dataEpoch: page.dataEpoch, needsFullPull: true })
    return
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
  onPage?: (page: PullPage) => void,
): Promise<void> => {
  const { database, apiClient, getTime, signal } = context
  let hasMore = true
  while (hasMore || database.metadata.needsFullPull) {
    if (database.metadata.needsFullPull) {
      await commitUnlessAborted(context, (transaction) =>
        transaction.updateMetadata({ cursor: null, needsFullPull: false }),
      )
    }
    const sentAtMs = getTime()
    const page = await pullRecords(apiClient, database.metadata.cursor, signal)
    const sample = { serverTimeMs: Date.parse(page.serverTime), sentAtMs, receivedAtMs: getTime() }
    await commitUnlessAborted(context, (transaction) => {
      correctClock(transaction, database.cache.getStoredGroup('pushQueue'), sample)
      applyPage(context, transaction, page)
    })
    onPage?.(page)
    hasMore = page.hasMore
  }
}
