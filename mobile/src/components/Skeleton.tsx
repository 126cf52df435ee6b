import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { useTranslate } from '@/context/SettingsContext'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface SkeletonProps {
  /** One block for each height. */
  heights: number[]
}

/** Pulsing blocks in the shape of the content that is loading. */
const Skeleton = ({ heights }: SkeletonProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.blocks, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.outline }]} />
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { borderRadius: radius.card },
})

export default Skeleton
