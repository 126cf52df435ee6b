import type { RecordCache } from '@/store/recordCache'
import type { StoredRecord } from '@/store/storedRecord'
import { pushBatch } from '@/sync/pushBatch'
import type { SyncContext } from '@/sync/syncContext'

const MAX_BATCH_RECORDS = 1000

interface PushRate {
  maxBatchCharacters: number
  concurrency: number
}

/** Keeps a request within the timeout on a slow uplink. */
const SLOW_RATE: PushRate = { maxBatchCharacters: 300_000, concurrency: 1 }
/** The server works on one batch while the phone stores a result and sends the next. */
const FAST_RATE: PushRate = { maxBatchCharacters: 500_000, concurrency: 2 }
/** An uplink that pushes a batch at the slow rate in this time can take the fast rate. */
const FAST_BATCH_DURATION_MS = 1500

type QueueIterator = Generator<StoredRecord, void>

/** Yields the records that are queued now, and skips each one that has changed since. */
function* iterateQueue(cache: RecordCache): QueueIterator {
  for (const stored of cache.getStoredGroup('pushQueue')) {
    if (cache.getStored(stored) === stored) {
      yield stored
    }
  }
}

/** Returns an empty batch when `queue` is exhausted. */
const takeBatch = (queue: QueueIterator, { maxBatchCharacters }: PushRate): StoredRecord[] => {
  const batch: StoredRecord[] = []
  let characterCount = 0
  while (batch.length < MAX_BATCH_RECORDS && characterCount <= maxBatchCharacters) {
    const { done, value: stored } = queue.next()
    if (done) {
      break
    }
    batch.push(stored)
    characterCount += JSON.stringify(stored.record).length
  }
  return batch
}

/** Concurrent calls can share `queue`. A failure closes it, which stops the others. */
const drainQueue = async (context: SyncContext, queue: QueueIterator, rate: PushRate) => {
  try {
    for (let batch = takeBatch(queue, rate); batch.length > 0; batch = takeBatch(queue, rate)) {
      await pushBatch(context, batch)
    }
  } finally {
    queue.return()
  }
}

/** Times a first batch at the slow rate, then pushes the rest at the rate that the uplink allows. */
const pushQueuedRecords = async (context: SyncContext): Promise<void> => {
  const queue = iterateQueue(context.database.cache)
  const startMs = context.getTime()
  await pushBatch(context, takeBatch(queue, SLOW_RATE))
  const rate = context.getTime() - startMs < FAST_BATCH_DURATION_MS ? FAST_RATE : SLOW_RATE

  const tasks = Array.from({ length: rate.concurrency }, () => drainQueue(context, queue, rate))
  // A failure is thrown only when no request is in flight, so that none overlaps the next sync.
  await Promise.allSettled(tasks)
  await Promise.all(tasks)
}

/** Pushes until the queue is empty, and returns whether anything was sent. */
export const pushChanges = async (context: SyncContext): Promise<boolean> => {
  let hasPushed = false
  while (context.database.cache.getStoredCount('pushQueue') > 0) {
    await pushQueuedRecords(context)
    hasPushed = true
  }
  return hasPushed
}
