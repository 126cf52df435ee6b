import type { RecordCache } from '@/store/recordCache'
import { RECORD_TYPE_OPTIONS } from '@/store/recordTypes'
import type { StoredRecord } from '@/store/storedRecord'
import { pushBatch } from '@/sync/pushBatch'
import {
  FAST_FIRST_BATCH_MS,
  FAST_RATE,
  FIRST_BATCH_CHARACTERS,
  MAX_BATCH_RECORDS,
  SLOW_RATE,
} from '@/sync/pushLimits'
import type { SyncContext } from '@/sync/syncContext'

/** The average length of a field's name, its punctuation and a value that is not text. */
const FIELD_CHARACTERS = 15

type QueueIterator = Generator<StoredRecord, void>

/** Yields the records that are queued now, and skips each one that has changed since. */
function* iterateQueue(cache: RecordCache): QueueIterator {
  const queue = cache.getStoredGroup('pushQueue')
  // The server writes each type to its own table, so a batch of one type costs it the least.
  const types = Object.keys(RECORD_TYPE_OPTIONS)
  for (const stored of types.flatMap((type) => queue.filter((item) => item.type === type))) {
    if (cache.getStored(stored) === stored) {
      yield stored
    }
  }
}

/** Approximates the length of `JSON.stringify(value)` without building the text. */
const estimateJsonLength = (value: unknown): number => {
  if (typeof value === 'string') {
    return value.length
  }
  let length = 0
  if (typeof value === 'object' && value !== null) {
    for (const field of Object.values(value)) {
      length += FIELD_CHARACTERS + estimateJsonLength(field)
    }
  }
  return length
}

/** Returns an empty batch when `queue` is exhausted. */
const takeBatch = (queue: QueueIterator, maxCharacters: number): StoredRecord[] => {
  const batch: StoredRecord[] = []
  let characterCount = 0
  while (batch.length < MAX_BATCH_RECORDS && characterCount <= maxCharacters) {
    const { done, value: stored } = queue.next()
    if (done) {
      break
    }
    batch.push(stored)
    characterCount += estimateJsonLength(stored.record)
  }
  return batch
}

/** Concurrent calls can share `queue`. A failure closes it, which stops the others. */
const drainQueue = async (context: SyncContext, queue: QueueIterator, maxCharacters: number) => {
  try {
    let batch = takeBatch(queue, maxCharacters)
    while (batch.length > 0) {
      await pushBatch(context, batch)
      batch = takeBatch(queue, maxCharacters)
    }
  } finally {
    queue.return()
  }
}

/** Times a small first batch, then pushes the rest at the rate that the uplink allows. */
const pushQueuedRecords = async (context: SyncContext): Promise<void> => {
  const queue = iterateQueue(context.database.cache)
  const startMs = context.getTime()
  await pushBatch(context, takeBatch(queue, FIRST_BATCH_CHARACTERS))
  const rate = context.getTime() - startMs < FAST_FIRST_BATCH_MS ? FAST_RATE : SLOW_RATE

  const tasks = Array.from({ length: rate.concurrency }, () =>
    drainQueue(context, queue, rate.maxBatchCharacters),
  )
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
