import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const DURATION_MS = 700

/**
 * Counts from the previous value to `targetValue`. A change on a covered screen is animated when
 * the screen is shown again, so the owner sees the effect of an install.
 */
export const useAnimatedNumber = (targetValue: number): number => {
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  const [value, setValue] = useState(targetValue)
  const latestValue = useRef(targetValue)

  useEffect(() => {
    const startValue = latestValue.current
    if (!isFocused || isMotionReduced || startValue === targetValue) {
      return
    }
    const startTimeMs = performance.now()
    const drawFrame = () => {
      const remainingFraction = Math.max(0, 1 - (performance.now() - startTimeMs) / DURATION_MS)
      latestValue.current = targetValue + (startValue - targetValue) * remainingFraction ** 3
      setValue(latestValue.current)
      if (remainingFraction > 0) {
        frameId = requestAnimationFrame(drawFrame)
      }
    }
    let frameId = requestAnimationFrame(drawFrame)
    return () => cancelAnimationFrame(frameId)
  }, [targetValue, isFocused, isMotionReduced])

  return isMotionReduced ? targetValue : value
}
