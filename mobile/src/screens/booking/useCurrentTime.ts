import { useEffect, useState } from 'react'

const UPDATE_INTERVAL_MS = 60_000

/** Returns the time in milliseconds since the epoch, and re-renders once a minute. */
export const useCurrentTime = (): number => {
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return nowMs
}
