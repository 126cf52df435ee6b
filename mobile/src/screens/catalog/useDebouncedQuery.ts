import debounce from 'lodash.debounce'
import { useEffect, useState } from 'react'

const DEBOUNCE_MS = 250

/** Returns the trimmed text once typing has paused. A cleared field applies at once. */
export const useDebouncedQuery = (text: string): string => {
  const [query, setQuery] = useState(text.trim())
  const [setQueryAfterPause] = useState(() => debounce(setQuery, DEBOUNCE_MS))

  useEffect(() => {
    setQueryAfterPause(text.trim())
    if (text === '') {
      setQueryAfterPause.flush()
    }
    return () => setQueryAfterPause.cancel()
  }, [text, setQueryAfterPause])

  return query
}
