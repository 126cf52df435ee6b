import * as z from 'zod/mini'

import type { KeyValueStorage } from '@/store/keyValueStorage'
import { parseRecordKey, RECORD_TYPE_OPTIONS, type RecordReference } from '@/store/recordTypes'
import { parseStoredRecord, serializeStoredRecord, type StoredRecord } from '@/store/storedRecord'
import { INITIAL_SYNC_METADATA, type SyncMetadata, syncMetadataSchema } from '@/store/syncMetadata'
import type { RecordChange } from '@/store/transaction'
import { parseJson } from '@/utils/parseJson'

const SCHEMA_VERSION = 1
const INDEX_KEY = 'launchIndex'
const METADATA_KEY = 'syncMetadata'
const UNREADABLE_COPY_PREFIX = 'unreadable:'

// multiSet cannot remove a key. A removal is written as an empty value together with the other
// changes, and the key itself is removed afterwards.
const REMOVED_VALUE = ''

// AsyncStorage.multiGet deduplicates keys with indexOf, so its cost is quadratic in the batch size.
const READ_BATCH_SIZE = 250

const indexSchema = z.array(z.string())

export class StorageWriteError extends Error {}

type RecordListener = (stored: StoredRecord) => void

interface ValueChange {
  key: string
  next: string
  /** Called only to undo a failed write. */
  getPrevious: () => string
}

const isLaunchKey = (key: string): boolean => {
  const reference = parseRecordKey(key)
  return reference !== null && RECORD_TYPE_OPTIONS[reference.type].isLoadedAtLaunch === true
}

const serialize = (stored: StoredRecord | undefined): string =>
  stored ? serializeStoredRecord(stored) : REMOVED_VALUE

/** Reads and writes the keys of one account's namespace. */
export class NamespaceStorage {
  metadata = INITIAL_SYNC_METADATA
  unreadableRecords: readonly RecordReference[] = []

  private readonly prefix: string
  private readonly unreadableValues = new Map<string, string>()
  /** The keys of the records that launch reads, so that it need not list all keys. */
  private launchKeys = new Set<string>()

  constructor(
    private readonly storage: KeyValueStorage,
    namespace: string,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.prefix = `rennbuch:v${SCHEMA_VERSION}:${namespace}:`
  }

  async readLaunchRecords(onRecord: RecordListener): Promise<void> {
    const values = await this.readValues([INDEX_KEY, METADATA_KEY])
    this.metadata = parseJson(syncMetadataSchema, values.get(METADATA_KEY)) ?? INITIAL_SYNC_METADATA
    const index = parseJson(indexSchema, values.get(INDEX_KEY))
    this.launchKeys = new Set((index ?? (await this.listKeys())).filter(isLaunchKey))
    await this.readRecords([...this.launchKeys], onRecord)
    if (!index) {
      await this.repairIndex()
    }
  }

  /** Reads the records that launch did not, and repairs an index that disagrees with the keys. */
  async readRemainingRecords(onRecord: RecordListener): Promise<void> {
    const keys = await this.listKeys()
    const remainingKeys = keys.filter((key) => !this.launchKeys.has(key))
    await this.readRecords(remainingKeys, onRecord)
    const launchKeys = keys.filter(isLaunchKey)
    const isIndexCurrent =
      launchKeys.length === this.launchKeys.size &&
      launchKeys.every((key) => this.launchKeys.has(key))
    if (!isIndexCurrent) {
      this.launchKeys = new Set(launchKeys)
      await this.repairIndex()
    }
  }

  /** Writes everything in one multiSet. If that fails, restores the previous values and rejects. */
  async write(changes: ReadonlyMap<string, RecordChange>, metadata: SyncMetadata): Promise<void> {
    const values = this.getRecordValueChanges(changes)
    const launchKeys = this.getChangedLaunchKeys(changes)
    if (launchKeys) {
      const getPrevious = () => JSON.stringify([...this.launchKeys])
      values.push({ key: INDEX_KEY, next: JSON.stringify([...launchKeys]), getPrevious })
    }
    const previousMetadata = JSON.stringify(this.metadata)
    const nextMetadata = JSON.stringify(metadata)
    if (nextMetadata !== previousMetadata) {
      values.push({ key: METADATA_KEY, next: nextMetadata, getPrevious: () => previousMetadata })
    }

    await this.writeValues(values)

    this.launchKeys = launchKeys ?? this.launchKeys
    this.metadata = metadata
    const unreadableCount = this.unreadableValues.size
    changes.forEach((_change, key) => this.unreadableValues.delete(key))
    if (this.unreadableValues.size !== unreadableCount) {
      this.updateUnreadableRecords()
    }
  }

  /** Removes the copies that `write` made of unreadable values. */
  async removeUnreadableCopies(): Promise<void> {
    const keys = await this.listKeys()
    await this.removeKeys(keys.filter((key) => key.startsWith(UNREADABLE_COPY_PREFIX)))
  }

  private getRecordValueChanges(changes: ReadonlyMap<string, RecordChange>): ValueChange[] {
    const values: ValueChange[] = []
    for (const [key, { previous, next }] of changes) {
      const unreadableValue = this.unreadableValues.get(key)
      if (unreadableValue !== undefined) {
        const copyKey = UNREADABLE_COPY_PREFIX + key
        values.push({ key: copyKey, next: unreadableValue, getPrevious: () => REMOVED_VALUE })
        values.push({ key, next: serialize(next), getPrevious: () => unreadableValue })
      } else if (next !== previous) {
        values.push({ key, next: serialize(next), getPrevious: () => serialize(previous) })
      }
    }
    return values
  }

  /** Returns null when no change adds or removes a launch record. */
  private getChangedLaunchKeys(changes: ReadonlyMap<string, RecordChange>): Set<string> | null {
    let launchKeys: Set<string> | null = null
    for (const [key, { reference, next }] of changes) {
      const { isLoadedAtLaunch } = RECORD_TYPE_OPTIONS[reference.type]
      if (isLoadedAtLaunch && this.launchKeys.has(key) !== (next !== undefined)) {
        launchKeys ??= new Set(this.launchKeys)
        if (next) {
          launchKeys.add(key)
        } else {
          launchKeys.delete(key)
        }
      }
    }
    return launchKeys
  }

  private async writeValues(values: ValueChange[]): Promise<void> {
    if (values.length === 0) {
      return
    }
    try {
      await this.storage.multiSet(values.map(({ key, next }) => [this.prefix + key, next]))
    } catch (cause) {
      // multiSet is a transaction on Android only. On iOS a failure leaves some keys written.
      await this.restoreValues(values).catch(this.reportError)
      throw new StorageWriteError(`multiSet failed with keyCount=${values.length}`, { cause })
    }
    const removedKeys = values.filter(({ next }) => next === REMOVED_VALUE).map(({ key }) => key)
    await this.removeKeys(removedKeys).catch(this.reportError)
  }

  private async restoreValues(changes: ValueChange[]): Promise<void> {
    const values = changes.map(({ key, getPrevious }) => ({ key, previous: getPrevious() }))
    const added = values.filter(({ previous }) => previous === REMOVED_VALUE)
    const replaced = values.filter(({ previous }) => previous !== REMOVED_VALUE)
    await this.removeKeys(added.map(({ key }) => key)).catch(this.reportError)
    if (replaced.length > 0) {
      await this.storage.multiSet(
        replaced.map(({ key, previous }) => [this.prefix + key, previous]),
      )
    }
  }

  /** A failure is only reported: a full storage must not prevent reading the garage. */
  private async repairIndex(): Promise<void> {
    const index = JSON.stringify([...this.launchKeys])
    await this.storage.multiSet([[this.prefix + INDEX_KEY, index]]).catch(this.reportError)
  }

  /** Calls `onRecord` after each batch, so that no single task grows with the number of records. */
  private async readRecords(keys: string[], onRecord: RecordListener): Promise<void> {
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      for (const [key, value] of await this.readValues(
        keys.slice(start, start + READ_BATCH_SIZE),
      )) {
        const reference = parseRecordKey(key)
        const stored = reference && parseStoredRecord(reference, value)
        if (stored) {
          onRecord(stored)
        } else if (reference) {
          this.unreadableValues.set(key, value)
          this.reportError(new Error(`stored record of type=${reference.type} is unreadable`))
        }
      }
    }
    this.updateUnreadableRecords()
  }

  private updateUnreadableRecords(): void {
    this.unreadableRecords = [...this.unreadableValues.keys()].flatMap(
      (key) => parseRecordKey(key) ?? [],
    )
  }

  /** Omits missing and removed values. */
  private async readValues(keys: string[]): Promise<Map<string, string>> {
    const pairs = await this.storage.multiGet(keys.map((key) => this.prefix + key))
    return new Map(
      pairs.flatMap(([key, value]) => (value ? [[key.slice(this.prefix.length), value]] : [])),
    )
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys()
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys.map((key) => this.prefix + key))
    }
  }
}
