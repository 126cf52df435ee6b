import { RECORD_SCHEMAS, type RecordType } from '@/domain/records'
import { getFileName, isPushedType, type RecordReference } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'

/** Returns the time of a change by the server's clock, and always after the previous version's. */
const createChangeTime = (transaction: Transaction, reference: RecordReference) => {
  const { clockOffsetMs, lastServerTimeMs } = transaction.metadata
  const previous = transaction.get(reference)
  const changedAtMs = transaction.deviceTimeMs + clockOffsetMs
  const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0
  return {
    updatedAt: new Date(Math.max(changedAtMs, minimumMs)).toISOString(),
    queuedChange: isPushedType(reference.type) ? { changedAtMs, lastServerTimeMs } : undefined,
  } satisfies Partial<StoredRecord>
}

/** Saves and queues `draft`. Throws when it fails its schema, since it could not be read back. */
export const putDraft = (
  transaction: Transaction,
  type: RecordType,
  draft: { id: string },
): void => {
  const reference = { type, id: draft.id }
  const previous = transaction.get(reference)
  const changeTime = createChangeTime(transaction, reference)
  const record = RECORD_SCHEMAS[type].parse({ ...draft, updatedAt: changeTime.updatedAt })

  const fileName = getFileName(type, record)
  const isFileUploaded =
    previous && !previous.isUploadQueued && getFileName(type, previous.record) === fileName
  const isUploadQueued = fileName !== null && !isFileUploaded
  transaction.put({
    ...reference,
    ...changeTime,
    record,
    ...(isUploadQueued && { isUploadQueued }),
  })
}

/**
 * Deletes a record, and a vehicle's children with it. Only the record itself leaves a tombstone,
 * because the server deletes the children too.
 */
export const deleteRecord = (
  transaction: Transaction,
  { type, id }: RecordReference,
  hasAccount: boolean,
): void => {
  const reference = { type, id }
  if (!transaction.get(reference)?.record) {
    return
  }
  if (type === 'vehicle') {
    transaction.getChildren(id).forEach((child) => transaction.remove(child))
  }
  if (hasAccount && isPushedType(type)) {
    const changeTime = createChangeTime(transaction, reference)
    transaction.put({ ...reference, ...changeTime, record: null })
  } else {
    transaction.remove(reference)
  }
}
