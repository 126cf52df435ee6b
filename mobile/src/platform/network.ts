import type { Network } from '@/platform/types'

export const systemNetwork: Network = { openSocket: (url) => new WebSocket(url) }
