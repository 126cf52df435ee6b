import type { FileStorage, TokenStorage } from '@/platform/types'
import { logIn } from '@/services/authService'
import type { RecordStore } from '@/store/recordStore'
import type { StoredRecord } from '@/store/storedRecord'
import { GarageClient } from '@/sync/garageClient'
import type { FakeServer } from '@dev/fakeServer/fakeServer'
import { MemoryStorage } from '@test/memoryStorage'
import { TEST_CREDENTIALS } from '@test/seedGarage'

/** A phone that runs the real client without React. It syncs only when a test calls `sync`. */
export class TestDevice {
  readonly fileNames = new Set<string>()
  readonly reportError = jest.fn()
  keychainValue: string | null = null
  /** The device's time minus the server's. */
  clockErrorMs = 0
  client!: GarageClient

  readonly tokenStorage: TokenStorage = {
    read: async () => this.keychainValue,
    write: async (text) => void (this.keychainValue = text),
    clear: async () => void (this.keychainValue = null),
  }

  private readonly files: FileStorage = {
    getUri: async (fileName) => `file:///${fileName}`,
    exists: async (fileName) => this.fileNames.has(fileName),
    remove: async (fileName) => void this.fileNames.delete(fileName),
    download: async (url, headers, fileName) => {
      const { status } = await this.server.handleRequest('GET', url, headers)
      if (status !== 200) {
        throw new Error(`download failed with status=${status}`)
      }
      this.fileNames.add(fileName)
    },
    createUploadPart: async (fileName) => new Blob([fileName]),
    readAsDataUri: jest.fn(),
    openExternally: jest.fn(),
  }

  constructor(
    private readonly server: FakeServer,
    readonly storage = new MemoryStorage(),
  ) {}

  get store(): RecordStore {
    return this.client.state.getState().recordStore
  }

  get rejectedRecords(): readonly StoredRecord[] {
    return this.store.database.cache.getStoredGroup('rejected')
  }

  get pendingCount(): number {
    return this.store.database.cache.getStoredCount('pending')
  }

  /** Discards everything in memory, as when the app is killed, and opens the storage. */
  async launch(): Promise<this> {
    this.client?.stopSyncEngine()
    this.client = await GarageClient.open({
      storage: this.storage,
      tokenStorage: this.tokenStorage,
      files: this.files,
      crashReporter: { reportError: this.reportError },
      httpAdapter: this.server.network.httpAdapter,
      getTime: () => this.server.state.getTime() + this.clockErrorMs,
    })
    await this.store.database.loadHistory()
    return this
  }

  /** Creates the account if the server does not have it. */
  async signIn(email = TEST_CREDENTIALS.email): Promise<this> {
    const { password } = TEST_CREDENTIALS
    if (!this.server.state.findAccount(email)) {
      this.server.state.createAccount(email, password)
    }
    await this.client.signIn(await logIn(this.client.anonymousClient, { email, password }, 'en'))
    await this.store.database.loadHistory()
    return this
  }

  /** Syncs the records, then waits for the uploads. */
  async sync(): Promise<boolean> {
    const isSynced = await this.client.syncNow()
    return isSynced && (await this.client.state.getState().syncEngine?.upload()) === true
  }
}

export const launchSignedInDevice = async (server: FakeServer): Promise<TestDevice> =>
  (await new TestDevice(server).launch()).signIn()
