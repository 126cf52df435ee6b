import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import HeroPanel from '@/components/HeroPanel'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useSvgId } from '@/components/useSvgId'
import VehicleIllustration from '@/components/VehicleIllustration'
import type { Vehicle } from '@/domain/records'
import { useAttachmentUri } from '@/sync/syncHooks'
import { HERO_GRADIENT } from '@/theme/colors'
import { spacing } from '@/theme/metrics'
import { darkTheme, ThemeContext } from '@/theme/theme'

/** Grey text is not legible on a photo. */
const PHOTO_THEME = {
  ...darkTheme,
  colors: { ...darkTheme.colors, textSecondary: darkTheme.colors.text },
}

interface PhotoProps {
  uri: string
  hasFooter: boolean
}

/** Darkens the edges of the photo that lie under text. */
const Photo = ({ uri, hasFooter }: PhotoProps) => {
  const gradientId = useSvgId()
  const color = HERO_GRADIENT.edge
  // Large text reaches the middle of the photo, so then all of it is darkened.
  const minOpacity = useIsTextLarge() ? 0.6 : 0

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        contentFit="cover"
        testID="vehicle-photo"
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.85} />
              <Stop offset="0.34" stopColor={color} stopOpacity={0.62} />
              <Stop offset="0.52" stopColor={color} stopOpacity={minOpacity} />
              <Stop offset="0.66" stopColor={color} stopOpacity={hasFooter ? 0.75 : minOpacity} />
              <Stop offset="1" stopColor={color} stopOpacity={hasFooter ? 0.95 : minOpacity} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  )
}

interface VehicleHeroProps {
  vehicle: Pick<Vehicle, 'bodyStyle' | 'paintColor' | 'photoUri'>
  header?: ReactNode
  footer?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** A dark panel filled by the owner's photo, or showing the body style in the owner's paint. */
const VehicleHero = ({ vehicle, header, footer, style }: VehicleHeroProps) => {
  const photoUri = useAttachmentUri(vehicle.photoUri)

  return (
    <HeroPanel style={style}>
      {photoUri ? <Photo uri={photoUri} hasFooter={Boolean(footer)} /> : null}
      <ThemeContext value={photoUri ? PHOTO_THEME : darkTheme}>
        {header}
        <View style={[styles.illustration, photoUri ? styles.hidden : null]}>
          <VehicleIllustration bodyStyle={vehicle.bodyStyle} paintColor={vehicle.paintColor} />
        </View>
        {footer}
      </ThemeContext>
    </HeroPanel>
  )
}

const styles = StyleSheet.create({
  illustration: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  hidden: { opacity: 0 },
})

export default VehicleHero
