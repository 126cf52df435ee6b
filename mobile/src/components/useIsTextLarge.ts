import { useWindowDimensions } from 'react-native'

const MIN_SCALED_WIDTH = 300

/** True when the text size is too large for this window to hold controls side by side. */
export const useIsTextLarge = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
