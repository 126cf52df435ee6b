import type { AxiosAdapter, AxiosInstance } from 'axios'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Platform } from '@/platform/types'
import { downloadAttachment } from '@/services/attachmentService'
import { deleteAccountData, logOut, refreshTokens } from '@/services/authService'
import { addAuthentication, createHttpClient } from '@/services/httpClient'
import { type Session, SessionManager } from '@/services/sessionManager'
import {
  type Account,
  type DeviceRegistry,
  getNamespace,
  readDeviceRegistry,
  writeActiveAccount,
} from '@/store/deviceRegistry'
import type { KeyValueStorage } from '@/store/keyValueStorage'
import { RecordDatabase } from '@/store/recordDatabase'
import { RecordStore } from '@/store/recordStore'
import { IDLE_ACTIVITY, type SyncActivity, SyncEngine } from '@/sync/syncEngine'
import { createRecordId } from '@/utils/ids'

export interface GarageDependencies extends Pick<
  Platform,
  'tokenStorage' | 'files' | 'crashReporter'
> {
  storage: KeyValueStorage
  httpAdapter?: AxiosAdapter
  /** Returns the device's time in epoch milliseconds. */
  getTime: () => number
}

export interface GarageState {
  account: Account | null
  /** The account whose garage is shown, signed in or not. Null before the first sign-in. */
  garageOwner: Account | null
  /** True from the server's refusal of the session until the next sign-in. */
  isSessionExpired: boolean
  recordStore: RecordStore
  /** Null while signed out. */
  syncEngine: SyncEngine | null
  syncActivity: SyncActivity
}

/** One phone's garage without React: the account, its record store and its sync engine. */
export class GarageClient {
  readonly state: StoreApi<GarageState>
  readonly sessions: SessionManager
  /** Sends the session's token. */
  readonly apiClient: AxiosInstance
  /** Sends no token. For the /auth routes. */
  readonly anonymousClient: AxiosInstance

  /** A namespace is opened once, so that it never has two caches. */
  private readonly recordStores = new Map<string, RecordStore>()

  private constructor(
    private readonly dependencies: GarageDependencies,
    private registry: DeviceRegistry,
    database: RecordDatabase,
  ) {
    const { installationId, activeAccount } = registry
    this.anonymousClient = createHttpClient(installationId, dependencies.httpAdapter)
    this.apiClient = createHttpClient(installationId, dependencies.httpAdapter)
    this.sessions = new SessionManager({
      ...dependencies,
      requestRefresh: (refreshToken) => refreshTokens(this.anonymousClient, refreshToken),
      onExpired: () => this.setSignedOut({ isSessionExpired: true }),
    })
    addAuthentication(this.apiClient, this.sessions)

    const recordStore = this.addRecordStore(getNamespace(registry, activeAccount?.userId), database)
    this.state = createStore<GarageState>(() => ({
      account: null,
      garageOwner: activeAccount,
      isSessionExpired: false,
      recordStore,
      syncEngine: null,
      syncActivity: IDLE_ACTIVITY,
    }))
  }

  /** Reads the session, vehicles and parts. Sends no request. Rejects when the storage is unreadable. */
  static async open(dependencies: GarageDependencies): Promise<GarageClient> {
    const registry = await readDeviceRegistry(dependencies.storage, createRecordId, (error) =>
      dependencies.crashReporter.reportError(error, { area: 'storage' }),
    )
    const userId = registry.activeAccount?.userId
    const database = await RecordDatabase.open(dependencies, getNamespace(registry, userId))
    const client = new GarageClient(dependencies, registry, database)
    await client.sessions.restore(userId)
    if (client.sessions.session) {
      client.state.setState({ account: registry.activeAccount })
      client.startSyncEngine()
    }
    return client
  }

  /** The first account owns the existing records. Any other account gets its own namespace. */
  signIn = async (session: Session): Promise<void> => {
    const account = { userId: session.userId, email: session.email }
    const namespace = getNamespace(this.registry, account.userId)
    const recordStore =
      this.recordStores.get(namespace) ??
      this.addRecordStore(namespace, await RecordDatabase.open(this.dependencies, namespace))
    this.registry = await writeActiveAccount(this.dependencies.storage, this.registry, account)

    this.stopSyncEngine()
    await this.sessions.start(session)
    this.state.setState({ account, garageOwner: account, isSessionExpired: false, recordStore })
    this.startSyncEngine()
  }

  /** Keeps the garage and its queue on the phone. Works offline. */
  signOut = async (): Promise<void> => {
    const { session } = this.sessions
    await this.sessions.end()
    this.setSignedOut({ isSessionExpired: false })
    if (session) {
      this.revokeSession(session)
    }
  }

  /** If the request fails, the token stays valid on the server, but no device holds it. */
  revokeSession = (session: Session): void => {
    logOut(this.anonymousClient, session.refreshToken).catch(() => undefined)
  }

  /** Erases the account's records and files on the server, then on this phone. */
  deleteAccountData = async (): Promise<void> => {
    const { database } = this.state.getState().recordStore
    this.stopSyncEngine()
    try {
      const { dataEpoch } = await deleteAccountData(this.apiClient)
      await database.erase({ cursor: null, dataEpoch })
    } finally {
      this.startSyncEngine()
    }
  }

  /** Resolves with whether a pull and a push succeeded. False while signed out. */
  syncNow = async (): Promise<boolean> => (await this.state.getState().syncEngine?.sync()) ?? false

  /** Downloads the file first when it is not on the phone. Rejects when that is not possible. */
  getAttachmentUri = async (fileName: string): Promise<string> => {
    const { files } = this.dependencies
    if (!(await files.exists(fileName))) {
      const accessToken = this.sessions.session?.accessToken
      if (!accessToken) {
        throw new Error(`fileName=${fileName} is not on the device and there is no session`)
      }
      await downloadAttachment(this.apiClient, files, { fileName, accessToken })
    }
    return files.getUri(fileName)
  }

  stopSyncEngine(): void {
    this.state.getState().syncEngine?.stop()
    this.state.setState({ syncEngine: null, syncActivity: IDLE_ACTIVITY })
  }

  /** Does nothing while signed out or when the engine is running. */
  startSyncEngine(): void {
    const { session } = this.sessions
    const { account, recordStore } = this.state.getState()
    // During a sign-in, `session` is the new account's before `recordStore` is.
    if (!session || session.userId !== account?.userId || this.state.getState().syncEngine) {
      return
    }
    const { database } = recordStore
    const syncEngine = new SyncEngine(
      { ...this.dependencies, database, apiClient: this.apiClient },
      (syncActivity) => this.state.setState({ syncActivity }),
    )
    this.state.setState({ syncEngine })
  }

  private setSignedOut({ isSessionExpired }: Pick<GarageState, 'isSessionExpired'>): void {
    this.stopSyncEngine()
    this.state.setState({ account: null, isSessionExpired })
  }

  private addRecordStore(namespace: string, database: RecordDatabase): RecordStore {
    const recordStore = new RecordStore(database, () => this.registry.firstUserId !== null)
    this.recordStores.set(namespace, recordStore)
    return recordStore
  }
}
