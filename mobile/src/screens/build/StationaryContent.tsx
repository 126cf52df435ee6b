import { type ReactNode, useMemo } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { useTheme } from '@/theme/theme'

interface StationaryContentProps {
  /** The row's horizontal translation, which `SwipeRow` injects. */
  swipeAnimatedValue?: Animated.Value
  children: ReactNode
}

/** Cancels the translation of a `SwipeRow`, so that its actions cover only the end of the row. */
const StationaryContent = ({ swipeAnimatedValue, children }: StationaryContentProps) => {
  const { colors } = useTheme()
  const translateX = useMemo(
    () => Animated.multiply(swipeAnimatedValue ?? 0, -1),
    [swipeAnimatedValue],
  )

  return (
    <View testID="swipe-row" style={[styles.viewport, { backgroundColor: colors.surface }]}>
      <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
})

export default StationaryContent
