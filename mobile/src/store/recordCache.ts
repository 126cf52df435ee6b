import type { RecordType } from '@/domain/records'
import { GroupedValues } from '@/store/groupedValues'
import {
  type AnyRecord,
  getFileName,
  getRecordKey,
  getVehicleId,
  type RecordReference,
} from '@/store/recordTypes'
import { isDeletedOnServer, type StoredRecord } from '@/store/storedRecord'

/** `pending` is the union of `pushQueue` and `uploadQueue`. */
type StoredGroup = 'all' | 'pending' | 'pushQueue' | 'uploadQueue' | 'rejected'

const getStoredGroups = (stored: StoredRecord): string[] => {
  const vehicleId = getVehicleId(stored.record)
  const fileName = getFileName(stored.type, stored.record)
  const isUploadQueued = stored.isUploadQueued && !stored.rejectionCause
  return [
    'all',
    (stored.queuedChange || isUploadQueued) && 'pending',
    stored.queuedChange && 'pushQueue',
    isUploadQueued && 'uploadQueue',
    stored.rejectionCause && 'rejected',
    vehicleId !== null && `children:${vehicleId}`,
    fileName !== null && `file:${fileName}`,
  ].filter((group) => typeof group === 'string')
}

/** One namespace in memory: every stored record, and the subset that screens show. */
export class RecordCache {
  private readonly storedRecords = new GroupedValues<StoredRecord>()
  private readonly visibleRecords = new GroupedValues<AnyRecord>()
  private readonly hiddenKeys = new Set<string>()

  getStored(reference: RecordReference): StoredRecord | undefined {
    return this.getStoredByKey(getRecordKey(reference))
  }

  getStoredByKey(key: string): StoredRecord | undefined {
    return this.storedRecords.get('all', key)
  }

  getStoredGroup(group: StoredGroup): readonly StoredRecord[] {
    return this.storedRecords.getValues(group)
  }

  getStoredCount(group: StoredGroup): number {
    return this.storedRecords.getCount(group)
  }

  getStoredChildren(vehicleId: string): readonly StoredRecord[] {
    return this.storedRecords.getValues(`children:${vehicleId}`)
  }

  isFileReferenced(fileName: string): boolean {
    return this.storedRecords.getCount(`file:${fileName}`) > 0
  }

  getVisible(reference: RecordReference): AnyRecord | undefined {
    return this.visibleRecords.get(reference.type, getRecordKey(reference))
  }

  getVisibleGroup(type: RecordType, vehicleId?: string): readonly AnyRecord[] {
    return this.visibleRecords.getValues(vehicleId === undefined ? type : `${type}:${vehicleId}`)
  }

  set(stored: StoredRecord, key = getRecordKey(stored)): void {
    const previous = this.getStoredByKey(key)
    this.storedRecords.set(key, stored, getStoredGroups(stored))
    // An acknowledged push changes only the queue.
    if (previous?.record !== stored.record || previous.rejectionCause !== stored.rejectionCause) {
      this.updateVisibility(stored, key)
    }
  }

  delete(reference: RecordReference): void {
    this.storedRecords.delete(getRecordKey(reference))
    this.visibleRecords.delete(getRecordKey(reference))
  }

  /** Hides or shows a record, with its children if it is a vehicle. Storage is not changed. */
  setHidden(reference: RecordReference, isHidden: boolean): void {
    if (isHidden) {
      this.hiddenKeys.add(getRecordKey(reference))
    } else {
      this.hiddenKeys.delete(getRecordKey(reference))
    }
    const stored = this.getStored(reference)
    if (stored) {
      this.updateVisibility(stored)
    }
    if (reference.type === 'vehicle') {
      this.getStoredChildren(reference.id).forEach((child) => this.updateVisibility(child))
    }
  }

  private updateVisibility(stored: StoredRecord, key = getRecordKey(stored)): void {
    const { type, record } = stored
    const vehicleId = getVehicleId(record)
    const isHidden =
      this.hiddenKeys.has(key) ||
      (vehicleId !== null && this.hiddenKeys.has(getRecordKey({ type: 'vehicle', id: vehicleId })))

    if (record === null || isHidden || isDeletedOnServer(stored)) {
      this.visibleRecords.delete(key)
    } else {
      const groups = vehicleId === null ? [type] : [type, `${type}:${vehicleId}`]
      this.visibleRecords.set(key, record, groups)
    }
  }
}
