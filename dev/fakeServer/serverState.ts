import type { TokenResponse } from '@/services/authService'
import type { SyncRecord } from '@/services/syncService'

export interface FakeAccount {
  userId: string
  email: string
  password: string
  dataEpoch: number
  revision: number
  /** By `type:id`, in revision order. */
  records: Map<string, { record: SyncRecord; revision: number }>
  attachments: Map<string, unknown>
  changeListeners: Set<() => void>
}

/** The fake server's accounts, tokens and records. */
export class FakeServerState {
  readonly accounts = new Map<string, FakeAccount>()
  /** Map a token to its user id. */
  readonly accessTokens = new Map<string, string>()
  readonly refreshTokens = new Map<string, string>()
  pullPageSize = 1000

  private tokenCount = 0

  constructor(readonly getTime: () => number) {}

  getTimestamp(): string {
    return new Date(this.getTime()).toISOString()
  }

  createAccount(email: string, password: string): FakeAccount {
    const account: FakeAccount = {
      userId: `user-${this.accounts.size + 1}`,
      email,
      password,
      dataEpoch: 0,
      revision: 0,
      records: new Map(),
      attachments: new Map(),
      changeListeners: new Set(),
    }
    this.accounts.set(account.userId, account)
    return account
  }

  findAccount(email: string): FakeAccount | undefined {
    return [...this.accounts.values()].find(
      (account) => account.email.toLowerCase() === email.toLowerCase(),
    )
  }

  getAccount(userId: string): FakeAccount {
    const account = this.accounts.get(userId)
    if (!account) {
      throw new Error(`fake server has no account with userId=${userId}`)
    }
    return account
  }

  createSession(userId: string): TokenResponse {
    const { email, dataEpoch } = this.getAccount(userId)
    this.tokenCount += 1
    const accessToken = `access-${this.tokenCount}`
    const refreshToken = `refresh-${this.tokenCount}`
    this.accessTokens.set(accessToken, userId)
    this.refreshTokens.set(refreshToken, userId)
    return { userId, email, accessToken, refreshToken, dataEpoch }
  }

  /** Includes tombstones. */
  getRecords(userId: string): SyncRecord[] {
    return [...this.getAccount(userId).records.values()].map(({ record }) => record)
  }

  getRecord(userId: string, type: string, id: string): SyncRecord | undefined {
    return this.getAccount(userId).records.get(`${type}:${id}`)?.record
  }

  /** Writes a record at the present time, as the web garage, an order or a booking does. */
  saveRecord<Fields extends { id: string }>(
    userId: string,
    type: SyncRecord['type'],
    fields: Fields,
  ): void {
    const { id, updatedAt: _updatedAt, ...data } = { updatedAt: null, ...fields }
    this.storeRecord(userId, { type, id, updatedAt: this.getTimestamp(), deletedAt: null, data })
    this.notifyChange(userId)
  }

  /** Stores `record` under a new revision. A vehicle's tombstone deletes its children. */
  storeRecord(userId: string, record: SyncRecord): void {
    const account = this.getAccount(userId)
    const key = `${record.type}:${record.id}`
    account.revision += 1
    account.records.delete(key)
    account.records.set(key, { record, revision: account.revision })

    if (record.type === 'vehicle' && record.deletedAt) {
      const { updatedAt, deletedAt } = record
      this.getRecords(userId)
        .filter((child) => child.data?.vehicleId === record.id)
        .forEach((child) =>
          this.storeRecord(userId, { ...child, updatedAt, deletedAt, data: null }),
        )
    }
  }

  notifyChange(userId: string): void {
    this.getAccount(userId).changeListeners.forEach((listener) => listener())
  }
}
