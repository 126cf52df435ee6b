import { useEffect, useState } from 'react'

import { useAccount } from '@/context/useAccount'
import { type ChatQuota, findCurrentQuota } from '@/domain/chat'
import { getLimitResetTime } from '@/services/assistantService'
import { useRecords } from '@/store/recordHooks'

const EXPIRY_CHECK_INTERVAL_MS = 30_000

/** Returns today's quota, or undefined until an answer or `lastError` has reported one. */
export const useQuota = (lastError: unknown): ChatQuota | undefined => {
  const userId = useAccount().account?.userId ?? null
  const messages = useRecords('chatMessage')
  const [nowMs, setNowMs] = useState(Date.now)

  const resetsAt = getLimitResetTime(lastError)
  const reportedQuotas = [
    ...messages.map((message) => message.quota),
    resetsAt ? { userId, remainingCount: 0, resetsAt } : null,
  ]
  const quota = findCurrentQuota(reportedQuotas, userId, nowMs)
  const expiryMs = quota ? Date.parse(quota.resetsAt) : null

  // One long timeout would not do: timers stop while the app is in the background.
  useEffect(() => {
    if (expiryMs === null) {
      return
    }
    const interval = setInterval(
      () => Date.now() >= expiryMs && setNowMs(Date.now()),
      EXPIRY_CHECK_INTERVAL_MS,
    )
    return () => clearInterval(interval)
  }, [expiryMs])

  return quota
}
