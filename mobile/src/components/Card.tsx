import { StyleSheet, View, type ViewProps } from 'react-native'

import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const Card = ({ style, ...viewProps }: ViewProps) => {
  const { colors } = useTheme()
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
})

export default Card
