import { StyleSheet, View } from 'react-native'

import Text from '@/components/Text'
import { type Tone, TONES } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface BadgeProps {
  label: string
  tone?: Tone
}

const Badge = ({ label, tone = 'neutral' }: BadgeProps) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].container] }]}>
      <Text variant="captionStrong" color={TONES[tone].content}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
})

export default Badge
