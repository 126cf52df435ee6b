import type { Draft, RecordsByType, RecordType } from '@/domain/records'
import { NO_VALUES } from '@/store/groupedValues'
import { deleteRecord, putDraft } from '@/store/localChanges'
import type { RecordDatabase } from '@/store/recordDatabase'
import {
  type AnyRecord,
  getRecordKey,
  type RecordReference,
  type TypedDraft,
  type VehicleChildType,
} from '@/store/recordTypes'

export const UNDO_TIMEOUT_MS = 6000

/**
 * The records of one account, as screens read and change them. Arrays are unordered. A write
 * resolves once it is in storage; a failed write rejects and changes nothing.
 */
export class RecordStore {
  /** Maps the key of each hidden record to the scheduleDeletion call that hid it. */
  private readonly scheduledDeletions = new Map<string, symbol>()

  constructor(
    readonly database: RecordDatabase,
    /** False until the phone's first sign-in. Until then a deletion needs no tombstone. */
    private readonly hasAccount: () => boolean,
  ) {}

  getRecord = <Type extends RecordType>(type: Type, id: string) =>
    this.database.cache.getVisible({ type, id }) as RecordsByType[Type] | undefined

  getRecords = <Type extends RecordType>(type: Type) =>
    this.getLoadedGroup(type) as readonly RecordsByType[Type][]

  getVehicleRecords = <Type extends VehicleChildType>(type: Type, vehicleId: string) =>
    this.getLoadedGroup(type, vehicleId) as readonly RecordsByType[Type][]

  saveRecord = <Type extends RecordType>(type: Type, record: Draft<RecordsByType[Type]>) =>
    this.saveRecords([{ type, record } as TypedDraft])

  saveRecords = async (drafts: readonly TypedDraft[]): Promise<void> => {
    await this.database.commit((transaction) =>
      drafts.forEach(({ type, record }) => putDraft(transaction, type, record)),
    )
    // Saving a record again, such as a cart item, cancels its scheduled deletion.
    this.cancelDeletions(drafts.map(({ type, record }) => ({ type, id: record.id })))
  }

  /** Deleting a vehicle cascades to its children. Files that become unreferenced are removed. */
  deleteRecords = (references: readonly RecordReference[]): Promise<void> =>
    this.database.commit((transaction) =>
      references.forEach((reference) => deleteRecord(transaction, reference, this.hasAccount())),
    )

  /** Hides the records now and deletes them after UNDO_TIMEOUT_MS. A failure shows them again. */
  scheduleDeletion(
    references: readonly RecordReference[],
    onError: (error: unknown) => void,
  ): { undo: () => void } {
    const token = Symbol()
    references.forEach((reference) => this.scheduledDeletions.set(getRecordKey(reference), token))
    this.database.setHidden(references, true)

    const getScheduled = () =>
      references.filter((item) => this.scheduledDeletions.get(getRecordKey(item)) === token)
    const timer = setTimeout(async () => {
      await this.deleteRecords(getScheduled()).catch(onError)
      this.cancelDeletions(getScheduled())
    }, UNDO_TIMEOUT_MS)

    return {
      undo: () => {
        clearTimeout(timer)
        this.cancelDeletions(getScheduled())
      },
    }
  }

  /** A part of the history would give a wrong reminder or best lap, so it is not returned. */
  private getLoadedGroup(type: RecordType, vehicleId?: string): readonly AnyRecord[] {
    const { database } = this
    return database.isTypeLoaded(type) ? database.cache.getVisibleGroup(type, vehicleId) : NO_VALUES
  }

  private cancelDeletions(references: readonly RecordReference[]): void {
    const cancelled = references.filter((reference) =>
      this.scheduledDeletions.delete(getRecordKey(reference)),
    )
    if (cancelled.length > 0) {
      this.database.setHidden(cancelled, false)
    }
  }
}
