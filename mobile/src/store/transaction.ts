import type { RecordCache } from '@/store/recordCache'
import { getRecordKey, getVehicleId, type RecordReference } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import type { SyncMetadata } from '@/store/syncMetadata'

export interface RecordChange {
  reference: RecordReference
  previous: StoredRecord | undefined
  /** Undefined removes the record's key. */
  next: StoredRecord | undefined
}

/** Collects the changes of one write. Its reads include its own uncommitted changes. */
export class Transaction {
  readonly changes = new Map<string, RecordChange>()

  constructor(
    private readonly cache: RecordCache,
    public metadata: SyncMetadata,
    readonly deviceTimeMs: number,
  ) {}

  get(reference: RecordReference): StoredRecord | undefined {
    const key = getRecordKey(reference)
    const change = this.changes.get(key)
    return change ? change.next : this.cache.getStoredByKey(key)
  }

  getChildren(vehicleId: string): StoredRecord[] {
    const unchanged = this.cache
      .getStoredChildren(vehicleId)
      .filter((child) => !this.changes.has(getRecordKey(child)))
    const changed = [...this.changes.values()].flatMap(({ next }) =>
      next && getVehicleId(next.record) === vehicleId ? [next] : [],
    )
    return [...unchanged, ...changed]
  }

  put(stored: StoredRecord): void {
    if (stored.type === 'vehicle' && stored.record && this.get(stored)?.record === null) {
      // A newer write replaces the queued tombstone, but the children are already removed.
      this.updateMetadata({ needsFullPull: true })
    }
    this.setChange(stored, stored)
  }

  remove(reference: RecordReference): void {
    this.setChange(reference, undefined)
  }

  updateMetadata(values: Partial<SyncMetadata>): void {
    this.metadata = { ...this.metadata, ...values }
  }

  private setChange({ type, id }: RecordReference, next: StoredRecord | undefined): void {
    const reference = { type, id }
    const key = getRecordKey(reference)
    this.changes.set(key, { reference, previous: this.cache.getStoredByKey(key), next })
  }
}
