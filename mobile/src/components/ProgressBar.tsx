import { StyleSheet, View } from 'react-native'

import { clampToRange } from '@/domain/limits'
import type { ColorName } from '@/theme/colors'
import { radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  fraction: number
  color?: ColorName
}

const ProgressBar = ({ label, fraction, color = 'accent' }: ProgressBarProps) => {
  const { colors } = useTheme()
  const percent = Math.round(clampToRange(fraction, { minimum: 0, maximum: 1 }) * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
})

export default ProgressBar
