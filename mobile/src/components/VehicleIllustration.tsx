import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import { useSvgId } from '@/components/useSvgId'
import { ILLUSTRATION_ASPECT_RATIO, VEHICLE_ILLUSTRATIONS } from '@/components/vehicleIllustrations'
import type { BodyStyle } from '@/domain/records'

interface VehicleIllustrationProps {
  bodyStyle: BodyStyle
  paintColor: string
}

const VehicleIllustration = ({ bodyStyle, paintColor }: VehicleIllustrationProps) => {
  const idPrefix = useSvgId()
  const xml = VEHICLE_ILLUSTRATIONS[bodyStyle].replace(/ id="|url\(#/g, `$&${idPrefix}`)

  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={xml} width="100%" height="100%" color={paintColor} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: ILLUSTRATION_ASPECT_RATIO },
})

export default memo(VehicleIllustration)
