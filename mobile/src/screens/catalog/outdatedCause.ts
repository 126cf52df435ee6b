/** Why the prices on screen may differ from the retailer's. */
export type OutdatedCause = 'offline' | 'failed' | 'updating'

interface RequestState {
  isOnline: boolean
  hasFailed: boolean
  /** True when the data on screen came from the server recently. */
  isCurrent: boolean
}

export const getOutdatedCause = (state: RequestState): OutdatedCause | null => {
  if (!state.isOnline) {
    return 'offline'
  }
  if (state.hasFailed) {
    return 'failed'
  }
  return state.isCurrent ? null : 'updating'
}
