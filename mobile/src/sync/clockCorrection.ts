import { type StoredRecord, withUpdatedAt } from '@/store/storedRecord'
import type { Transaction } from '@/store/transaction'

/** A smaller difference between two offsets is attributed to latency and drift. */
const CLOCK_CHANGE_THRESHOLD_MS = 15_000

export interface ClockSample {
  serverTimeMs: number
  /** The device's time when the request was sent, and when its response arrived. */
  sentAtMs: number
  receivedAtMs: number
}

/** True when the app was suspended during the request, so the server's time is out of date. */
export const isSampleStale = ({ sentAtMs, receivedAtMs }: ClockSample): boolean =>
  Math.abs(receivedAtMs - sentAtMs) > CLOCK_CHANGE_THRESHOLD_MS

/**
 * Stores the offset to the server's clock. If the device's clock was set since the last sync, a
 * queued change may carry a wrong time: its true time lies between the last server time known at the
 * change and the present one, and a time outside that interval is shifted by the clock's change.
 */
export const correctClock = (
  transaction: Transaction,
  pushQueue: readonly StoredRecord[],
  sample: ClockSample,
): void => {
  if (isSampleStale(sample)) {
    return
  }
  const { serverTimeMs, receivedAtMs } = sample
  const clockOffsetMs = serverTimeMs - receivedAtMs
  const shiftMs = clockOffsetMs - transaction.metadata.clockOffsetMs
  transaction.updateMetadata({ clockOffsetMs, lastServerTimeMs: serverTimeMs })
  if (Math.abs(shiftMs) < CLOCK_CHANGE_THRESHOLD_MS) {
    return
  }

  for (const stored of pushQueue) {
    const change = stored.queuedChange
    if (
      change &&
      (change.changedAtMs < change.lastServerTimeMs ||
        change.changedAtMs > serverTimeMs + CLOCK_CHANGE_THRESHOLD_MS)
    ) {
      const changedAtMs = Math.min(change.changedAtMs + shiftMs, serverTimeMs)
      const corrected = withUpdatedAt(stored, new Date(changedAtMs).toISOString())
      transaction.put({ ...corrected, queuedChange: { ...change, changedAtMs } })
    }
  }
}
