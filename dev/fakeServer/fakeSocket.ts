import { EventEmitter } from 'node:events'

import type { WebSocketLike } from '@/platform/types'

import type { FakeServerState } from './serverState'

/** The client's end of the notification WebSocket. */
export const openFakeSocket = (state: FakeServerState, isReachable: boolean): WebSocketLike => {
  const events = new EventEmitter()
  const emitEvent = (type: string, event = {}) =>
    void Promise.resolve().then(() => events.emit(type, event))
  const sendChanged = () => emitEvent('message', { data: JSON.stringify({ type: 'changed' }) })
  const close = (): void => {
    state.accounts.forEach((account) => account.changeListeners.delete(sendChanged))
    emitEvent('close')
  }

  emitEvent(isReachable ? 'open' : 'close')
  return {
    close,
    addEventListener: (type, listener) => void events.on(type, listener),
    send: (text) => {
      const userId = state.accessTokens.get(JSON.parse(text).accessToken)
      if (userId) {
        state.getAccount(userId).changeListeners.add(sendChanged)
        emitEvent('message', { data: JSON.stringify({ type: 'ready' }) })
      } else {
        close()
      }
    },
  }
}
