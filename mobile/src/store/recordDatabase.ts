import type { RecordType } from '@/domain/records'
import type { CrashReporter, FileStorage } from '@/platform/types'
import type { KeyValueStorage } from '@/store/keyValueStorage'
import { NamespaceStorage } from '@/store/namespaceStorage'
import { RecordCache } from '@/store/recordCache'
import { getFileName, RECORD_TYPE_OPTIONS, type RecordReference } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import type { SyncMetadata } from '@/store/syncMetadata'
import { type RecordChange, Transaction } from '@/store/transaction'

export interface DatabaseDependencies {
  storage: KeyValueStorage
  files: Pick<FileStorage, 'remove'>
  crashReporter: CrashReporter
  /** Returns the device's time in epoch milliseconds. */
  getTime: () => number
}

/** Keeps one namespace's cache equal to its storage. Transactions commit one at a time. */
export class RecordDatabase {
  readonly cache = new RecordCache()
  isHistoryLoaded = false
  /** Increases with every change that enters the push queue. */
  queueVersion = 0

  private readonly storage: NamespaceStorage
  private readonly listeners = new Set<() => void>()
  private historyLoad: Promise<void> | null = null
  private lastCommit: Promise<unknown> = Promise.resolve()

  private constructor(
    private readonly dependencies: DatabaseDependencies,
    namespace: string,
  ) {
    this.storage = new NamespaceStorage(dependencies.storage, namespace, this.reportError)
  }

  /** Reads vehicles and parts only. Rejects when the storage cannot be read. */
  static async open(dependencies: DatabaseDependencies, namespace: string) {
    const database = new RecordDatabase(dependencies, namespace)
    await database.storage.readLaunchRecords(database.cacheRecord)
    return database
  }

  get metadata(): SyncMetadata {
    return this.storage.metadata
  }

  get unreadableRecords(): readonly RecordReference[] {
    return this.storage.unreadableRecords
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** False while the cache holds only some of the type's records. */
  isTypeLoaded(type: RecordType): boolean {
    return this.isHistoryLoaded || RECORD_TYPE_OPTIONS[type].isLoadedAtLaunch === true
  }

  /** Reads all other records once. After a rejection, the next call tries again. */
  loadHistory(): Promise<void> {
    this.historyLoad ??= this.storage.readRemainingRecords(this.cacheRecord).then(
      () => {
        this.isHistoryLoaded = true
        this.notifyListeners()
      },
      (error: unknown) => {
        this.historyLoad = null
        throw error
      },
    )
    return this.historyLoad
  }

  /** Runs `build` and writes its changes. The cache changes only after the write has succeeded. */
  commit(build: (transaction: Transaction) => void): Promise<void> {
    const result = this.lastCommit.then(() => this.runTransaction(build))
    // The caller receives the rejection; the next transaction runs regardless.
    this.lastCommit = result.catch(() => undefined)
    return result
  }

  setHidden(references: readonly RecordReference[], isHidden: boolean): void {
    references.forEach((reference) => this.cache.setHidden(reference, isHidden))
    this.notifyListeners()
  }

  /** Removes every record, readable or not, and its file. It queues no deletion. */
  async erase(metadata: Partial<SyncMetadata> = {}): Promise<void> {
    await this.commit((transaction) => {
      const references = [...this.cache.getStoredGroup('all'), ...this.unreadableRecords]
      references.forEach((reference) => transaction.remove(reference))
      transaction.updateMetadata(metadata)
    })
    await this.storage.removeUnreadableCopies()
  }

  private async runTransaction(build: (transaction: Transaction) => void): Promise<void> {
    await this.loadHistory()
    const transaction = new Transaction(this.cache, this.metadata, this.dependencies.getTime())
    build(transaction)
    await this.storage.write(transaction.changes, transaction.metadata)

    for (const [key, { reference, previous, next }] of transaction.changes) {
      if (next?.queuedChange && next.queuedChange !== previous?.queuedChange) {
        this.queueVersion += 1
      }
      if (next) {
        this.cache.set(next, key)
      } else {
        this.cache.delete(reference)
      }
    }
    this.notifyListeners()
    await this.removeUnreferencedFiles(transaction.changes.values())
  }

  private async removeUnreferencedFiles(changes: Iterable<RecordChange>): Promise<void> {
    for (const { previous } of changes) {
      const fileName = previous && getFileName(previous.type, previous.record)
      if (fileName && !this.cache.isFileReferenced(fileName)) {
        await this.dependencies.files.remove(fileName).catch(this.reportError)
      }
    }
  }

  private cacheRecord = (stored: StoredRecord): void => this.cache.set(stored)

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener())
  }

  private reportError = (error: unknown): void =>
    this.dependencies.crashReporter.reportError(error, { area: 'storage' })
}
