import { Image } from 'expo-image'
import { useState } from 'react'
import { type DimensionValue, StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import { useApiClient } from '@/context/useApiClient'
import type { CatalogPart } from '@/domain/catalog'
import { lightColors } from '@/theme/colors'
import { SYSTEM_ICONS } from '@/theme/icons'
import { radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface PartImageProps {
  part: Pick<CatalogPart, 'imageUrl' | 'system'>
  size: number
  /** Defaults to `size`. */
  width?: DimensionValue
}

/** Shows the system's icon for a part that has no image, or whose image does not load. */
const PartImage = ({ part, size, width = size }: PartImageProps) => {
  const { colors } = useTheme()
  const client = useApiClient()
  // A list reuses this component for other parts, so a boolean would hide their images.
  const [failedUrl, setFailedUrl] = useState<string | null>(null)
  const { imageUrl } = part
  const hasImage = imageUrl && imageUrl !== failedUrl
  // A black part with a transparent background would not show on the dark theme's tile.
  const backgroundColor = (hasImage ? lightColors : colors).surfaceVariant

  return (
    <View aria-hidden style={[styles.frame, { width, height: size, backgroundColor }]}>
      {hasImage ? (
        <Image
          source={{ uri: client.getUri({ url: imageUrl }) }}
          recyclingKey={imageUrl}
          contentFit="contain"
          accessibilityLabel=""
          onError={() => setFailedUrl(imageUrl)}
          style={styles.image}
        />
      ) : (
        <Icon name={SYSTEM_ICONS[part.system]} size={size * 0.45} color="textSecondary" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  image: { width: '92%', height: '92%' },
})

export default PartImage
