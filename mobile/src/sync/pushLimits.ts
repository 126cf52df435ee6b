export const MAX_BATCH_RECORDS = 1000

interface PushRate {
  maxBatchCharacters: number
  concurrency: number
}

/** Keeps a request within the timeout on a slow uplink. */
export const SLOW_RATE: PushRate = { maxBatchCharacters: 300_000, concurrency: 1 }
/** The server works on one batch while the phone stores a result and sends the next. */
export const FAST_RATE: PushRate = { maxBatchCharacters: 500_000, concurrency: 3 }
/** An uplink that pushes the first batch in this time can take the fast rate within the timeout. */
export const FIRST_BATCH_CHARACTERS = 100_000
export const FAST_FIRST_BATCH_MS = 400
