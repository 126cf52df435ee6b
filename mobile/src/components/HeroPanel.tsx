import { StyleSheet, View, type ViewProps } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { useSvgId } from '@/components/useSvgId'
import { HERO_GRADIENT } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { darkTheme, ThemeContext } from '@/theme/theme'

/** A dark gradient card. Its children use the dark theme in both appearances. */
const HeroPanel = ({ style, children, ...viewProps }: ViewProps) => {
  const gradientId = useSvgId()

  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx="50" cy="38" r="78" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={HERO_GRADIENT.center} />
              <Stop offset="1" stopColor={HERO_GRADIENT.edge} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeContext value={darkTheme}>{children}</ThemeContext>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: HERO_GRADIENT.edge,
  },
})

export default HeroPanel
