import { putDraft } from '@/store/localChanges'
import type { RecordDatabase } from '@/store/recordDatabase'
import { RECORD_TYPE_OPTIONS, type RecordReference } from '@/store/recordTypes'
import { createUntimedChange, isDeletedOnServer, type StoredRecord } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'
import { createRecordId, createVehicleId } from '@/utils/ids'

const OLDEST_TIMESTAMP = '2000-01-01T00:00:00.000Z'

/** Runs `resolve` unless a sync or an edit has resolved the record meanwhile. */
const commitResolution = (
  database: RecordDatabase,
  reference: RecordReference,
  resolve: (transaction: Transaction, stored: StoredRecord) => void,
): Promise<void> =>
  database.commit((transaction) => {
    const stored = transaction.get(reference)
    if (stored?.rejectionCause) {
      resolve(transaction, stored)
    }
  })

const removeRejectedRecord = (transaction: Transaction, stored: StoredRecord): void => {
  transaction.remove(stored)
  if (stored.isServerVersionSkipped) {
    transaction.updateMetadata({ needsFullPull: true })
  }
}

export const hasFileRejection = ({ rejectionCause }: StoredRecord): boolean =>
  rejectionCause?.startsWith('attachment_') === true

/** Queues the record and its file again, as they are. */
export const retryRecord = (database: RecordDatabase, reference: RecordReference) =>
  commitResolution(database, reference, (transaction, stored) =>
    transaction.put({
      ...stored,
      queuedChange: createUntimedChange(),
      rejectionCause: undefined,
      rejectedField: undefined,
    }),
  )

/** Drops the rejected change, or only the file if that is what was rejected. */
export const discardRecord = (database: RecordDatabase, reference: RecordReference) =>
  commitResolution(database, reference, (transaction, stored) => {
    const { type, id, record } = stored
    const { fileField } = RECORD_TYPE_OPTIONS[type]
    if (isDeletedOnServer(stored)) {
      removeRejectedRecord(transaction, stored)
    } else if (hasFileRejection(stored) && record && fileField) {
      putDraft(transaction, type, { ...record, [fileField]: null })
    } else {
      // Any version on the server supersedes this tombstone and is pulled again. If the server
      // has none, the tombstone applies and cascades to a vehicle's children.
      const queuedChange = createUntimedChange()
      transaction.put({ type, id, updatedAt: OLDEST_TIMESTAMP, record: null, queuedChange })
    }
  })

const putCopy = (transaction: Transaction, stored: StoredRecord, vehicleId?: string): string => {
  // Erasing an account's data leaves no tombstones, so its ids can be used again.
  const createId = stored.type === 'vehicle' ? createVehicleId : createRecordId
  const id = stored.rejectionCause === 'account_data_deleted' ? stored.id : createId()
  const copy = {
    ...stored.record,
    ...(vehicleId !== undefined && { vehicleId }),
    id,
    orderId: null,
    orderNumber: null,
  }
  removeRejectedRecord(transaction, stored)
  putDraft(transaction, stored.type, copy)
  return id
}

/**
 * Saves a record that was deleted elsewhere as a new one, in `vehicleId` if given. A vehicle's
 * rejected children are copied too.
 */
export const saveRecordAsCopy = (
  database: RecordDatabase,
  reference: RecordReference,
  vehicleId?: string,
) =>
  commitResolution(database, reference, (transaction, stored) => {
    const children = stored.type === 'vehicle' ? transaction.getChildren(stored.id) : []
    const copyId = putCopy(transaction, stored, vehicleId)
    children.forEach((child) => putCopy(transaction, child, copyId))
  })

/** Makes the next sync download every record, which replaces the unreadable ones. */
export const requestFullPull = (database: RecordDatabase): Promise<void> =>
  database.commit((transaction) => transaction.updateMetadata({ needsFullPull: true }))

export const discardUnreadableRecord = (database: RecordDatabase, reference: RecordReference) =>
  database.commit((transaction) => {
    if (!transaction.get(reference)) {
      transaction.remove(reference)
      transaction.updateMetadata({ needsFullPull: true })
    }
  })
