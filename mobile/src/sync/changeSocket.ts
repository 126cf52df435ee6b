import { env } from '@/config/env'
import type { Network, WebSocketLike } from '@/platform/types'
import { getJitteredDelayMs } from '@/sync/backoff'

const SOCKET_URL = `${env.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/notifications`

interface ChangeSocketOptions {
  network: Network
  getAccessToken: () => string | undefined
  /** Runs a sync, which also refreshes an expired access token. */
  sync: () => Promise<boolean>
}

/** Syncs on each of the server's notifications and reconnects with backoff, until it is closed. */
export const openChangeSocket = ({ network, getAccessToken, sync }: ChangeSocketOptions) => {
  let isClosed = false
  let failureCount = 0
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let socket: WebSocketLike | undefined

  // Notifications are lost while no socket is open, so each connection starts with a sync.
  const connect = async (): Promise<void> => {
    await sync()
    if (isClosed) {
      return
    }
    socket = network.openSocket(SOCKET_URL)
    socket.addEventListener('open', () =>
      socket?.send(JSON.stringify({ accessToken: getAccessToken() })),
    )
    socket.addEventListener('message', () => {
      failureCount = 0
      void sync()
    })
    socket.addEventListener('close', () => {
      if (!isClosed) {
        failureCount += 1
        reconnectTimer = setTimeout(connect, getJitteredDelayMs(failureCount))
      }
    })
  }
  void connect()

  return {
    close: (): void => {
      isClosed = true
      clearTimeout(reconnectTimer)
      socket?.close()
    },
  }
}
