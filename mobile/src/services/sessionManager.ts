import * as z from 'zod/mini'

import type { CrashReporter, TokenStorage } from '@/platform/types'
import { getErrorStatus } from '@/services/apiError'
import { parseJson } from '@/utils/parseJson'

const sessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
})

export type Session = z.infer<typeof sessionSchema>

interface SessionManagerOptions {
  tokenStorage: TokenStorage
  crashReporter: CrashReporter
  requestRefresh: (refreshToken: string) => Promise<Session>
  /** Called when the server has refused the session. */
  onExpired: () => void
}

/** Holds the signed-in user's tokens, mirrors them to the keychain and refreshes them. */
export class SessionManager {
  session: Session | null = null

  private pendingRefresh: { refreshToken: string; result: Promise<void> } | null = null

  constructor(private readonly options: SessionManagerOptions) {}

  /**
   * Restores the stored session if it is `activeUserId`'s, and clears it otherwise. The iOS keychain
   * survives a reinstall, after which there is no active user.
   */
  async restore(activeUserId: string | undefined): Promise<void> {
    try {
      const text = await this.options.tokenStorage.read()
      const session = parseJson(sessionSchema, text)
      if (session && session.userId === activeUserId) {
        this.session = session
      } else if (text !== null) {
        await this.options.tokenStorage.clear()
      }
    } catch (error) {
      this.reportError(error)
    }
  }

  /** When the keychain refuses the write, the session lasts until the app is closed. */
  async start({ userId, email, accessToken, refreshToken }: Session): Promise<void> {
    this.session = { userId, email, accessToken, refreshToken }
    await this.options.tokenStorage.write(JSON.stringify(this.session)).catch(this.reportError)
  }

  /** Rejects when the keychain cannot be cleared, since the next launch would be signed in. */
  async end(): Promise<void> {
    const { session } = this
    // Set first, so that a refresh in flight does not write its tokens after the clear.
    this.session = null
    await this.options.tokenStorage.clear().catch((error: unknown) => {
      this.session = session
      throw error
    })
  }

  /** Ends the session if `accessToken`, which the server refused, is still the current one. */
  async expire(accessToken: string): Promise<void> {
    if (this.session?.accessToken === accessToken) {
      this.session = null
      this.options.onExpired()
      await this.options.tokenStorage.clear().catch(this.reportError)
    }
  }

  /**
   * Replaces `refusedAccessToken`, unless that has already happened. Concurrent calls share one
   * request. A 401 ends the session; any other failure rejects and keeps it.
   */
  refresh(refusedAccessToken: string): Promise<void> {
    const { session } = this
    if (session?.accessToken !== refusedAccessToken) {
      return Promise.resolve()
    }
    if (this.pendingRefresh?.refreshToken !== session.refreshToken) {
      const result = this.requestSession(session).finally(() => {
        if (this.pendingRefresh?.result === result) {
          this.pendingRefresh = null
        }
      })
      this.pendingRefresh = { refreshToken: session.refreshToken, result }
    }
    return this.pendingRefresh.result
  }

  private async requestSession(previous: Session): Promise<void> {
    try {
      const next = await this.options.requestRefresh(previous.refreshToken)
      if (this.session === previous) {
        await this.start(next)
      }
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error
      }
      await this.expire(previous.accessToken)
    }
  }

  private reportError = (error: unknown): void =>
    this.options.crashReporter.reportError(error, { area: 'keychain' })
}
