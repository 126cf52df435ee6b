import { type PullPage, pullRecords } from '@/services/syncService'
import { type ClockSample, isSampleStale } from '@/sync/clockCorrection'
import type { SyncContext } from '@/sync/syncContext'

interface TimedPage {
  page: PullPage
  sample: ClockSample
}

export interface Prefetch {
  cursor: string
  response: Promise<TimedPage>
}

const requestPage = async (
  { apiClient, getTime, signal }: SyncContext,
  cursor: string | null,
  countRemaining: boolean,
): Promise<TimedPage> => {
  const sentAtMs = getTime()
  const page = await pullRecords(apiClient, { since: cursor ?? undefined, countRemaining }, signal)
  const sample = { serverTimeMs: Date.parse(page.serverTime), sentAtMs, receivedAtMs: getTime() }
  return { page, sample }
}

/** Repeats the request once after a stale sample, because merging the page needs a correct clock. */
export const fetchPage = async (
  context: SyncContext,
  cursor: string | null,
  countRemaining: boolean,
): Promise<TimedPage> => {
  const response = await requestPage(context, cursor, countRemaining)
  return isSampleStale(response.sample) ? requestPage(context, cursor, countRemaining) : response
}

/**
 * Requests the page after `cursor`, and resolves on the next turn of the event loop. By then the
 * request has left, so the server works while the caller blocks the thread to store a page.
 */
export const prefetchPage = async (context: SyncContext, cursor: string): Promise<Prefetch> => {
  const response = fetchPage(context, cursor, false)
  // A failure reaches the caller when it awaits `response`.
  const settlement = response.catch(() => undefined)
  await Promise.race([settlement, new Promise((resolve) => setTimeout(resolve))])
  return { cursor, response }
}
