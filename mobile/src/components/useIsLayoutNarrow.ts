import { useWindowDimensions } from 'react-native'

const MIN_SCALED_WIDTH = 340

/** True on the smallest phones, and on others from a moderately enlarged text size. */
export const useIsLayoutNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
