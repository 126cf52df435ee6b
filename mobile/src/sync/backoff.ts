const INITIAL_DELAY_MS = 1000
const MAX_DELAY_MS = 5 * 60_000
const MAX_JITTER = 0.25

export const getBackoffDelayMs = (failureCount: number): number =>
  Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)

/** The jitter spreads out the phones that lost the same server. */
export const getJitteredDelayMs = (failureCount: number): number =>
  getBackoffDelayMs(failureCount) * (1 + Math.random() * MAX_JITTER)
