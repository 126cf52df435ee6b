import { RECORD_SCHEMAS } from '@/domain/records'
import type { SyncRecord } from '@/services/syncService'
import { getFileName, getVehicleId, isRecordType, type RecordReference } from '@/store/recordTypes'
import { isDeletedOnServer, type RejectionCause, type StoredRecord } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'

/** Takes a record out of the push queue and lists it under "needs attention". */
export const rejectRecord = (
  transaction: Transaction,
  stored: StoredRecord,
  rejectionCause: RejectionCause,
): void => transaction.put({ ...stored, queuedChange: undefined, rejectionCause })

/** True when the record holds content that the server has not accepted. */
const hasUnsyncedContent = (stored: StoredRecord): boolean =>
  stored.record !== null &&
  (stored.queuedChange !== undefined ||
    stored.rejectionCause === 'invalid_data' ||
    isDeletedOnServer(stored))

/** Removes a record that the server has deleted, unless it holds unsynced content. */
export const removeOrReject = (
  transaction: Transaction,
  stored: StoredRecord,
  cause: RejectionCause,
): void => {
  if (!hasUnsyncedContent(stored)) {
    transaction.remove(stored)
  } else if (!isDeletedOnServer(stored)) {
    rejectRecord(transaction, stored, cause)
  }
}

const isNewer = (local: StoredRecord, remoteUpdatedAt: string): boolean =>
  Date.parse(local.updatedAt) > Date.parse(remoteUpdatedAt)

const mergeTombstone = (
  transaction: Transaction,
  reference: RecordReference,
  updatedAt: string,
): void => {
  const local = transaction.get(reference)
  if (local?.queuedChange && !isNewer(local, updatedAt)) {
    transaction.remove(reference)
  } else if (local) {
    removeOrReject(transaction, local, 'record_deleted')
  }
  if (reference.type === 'vehicle') {
    for (const child of transaction.getChildren(reference.id)) {
      removeOrReject(transaction, child, 'vehicle_deleted')
    }
  }
}

const mergeLiveRecord = (transaction: Transaction, remote: StoredRecord): void => {
  const local = transaction.get(remote)
  if (local && isDeletedOnServer(local)) {
    // An erasure or a server restore has made the id usable again.
    transaction.put({ ...local, isServerVersionSkipped: true })
    return
  }
  const keepsLocal = local?.queuedChange
    ? isNewer(local, remote.updatedAt)
    : local && hasUnsyncedContent(local)
  const vehicleId = getVehicleId(remote.record)
  const isVehicleBeingDeleted =
    vehicleId !== null && transaction.get({ type: 'vehicle', id: vehicleId })?.record === null
  if (keepsLocal || isVehicleBeingDeleted) {
    return
  }

  const isEcho =
    local && !local.queuedChange && JSON.stringify(local.record) === JSON.stringify(remote.record)
  if (isEcho) {
    return
  }
  const keepsUpload =
    local?.isUploadQueued &&
    getFileName(local.type, local.record) === getFileName(remote.type, remote.record)
  transaction.put(
    keepsUpload
      ? { ...remote, isUploadQueued: true, rejectionCause: local.rejectionCause }
      : remote,
  )
}

/**
 * Applies the server's version of a record by last-write-wins; the server wins a tie. A type that
 * this version of the app does not know is ignored.
 */
export const mergeRemoteRecord = (
  transaction: Transaction,
  { type, id, updatedAt, deletedAt, data }: SyncRecord,
  onInvalidRecord: (error: Error) => void,
): void => {
  if (!isRecordType(type)) {
    return
  }
  if (deletedAt) {
    mergeTombstone(transaction, { type, id }, updatedAt)
    return
  }
  const result = RECORD_SCHEMAS[type].safeParse({ ...data, id, updatedAt })
  if (result.success) {
    mergeLiveRecord(transaction, { type, id, updatedAt, record: result.data })
  } else {
    const fields = result.error.issues.map((issue) => issue.path.join('.')).join(',')
    onInvalidRecord(new Error(`server record of type=${type} has invalid fields=${fields}`))
  }
}
