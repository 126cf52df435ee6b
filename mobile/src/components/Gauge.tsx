import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import {
  createArcPath,
  GAUGE_ASPECT_RATIO,
  GAUGE_STROKE_WIDTH,
  GAUGE_VIEW_BOX,
  getScoreSegments,
} from '@/components/gaugeGeometry'
import Text from '@/components/Text'
import { useTheme } from '@/theme/theme'

interface GaugeProps {
  score: number
  size?: number
}

const Gauge = ({ score, size = 60 }: GaugeProps) => {
  const { colors } = useTheme()
  const height = size / GAUGE_ASPECT_RATIO
  const fontSize = Math.round(size * 0.4)

  return (
    <View style={{ width: size, height }}>
      <Svg width={size} height={height} viewBox={GAUGE_VIEW_BOX}>
        {getScoreSegments(score).map((segment) => (
          <Path
            key={segment.color}
            d={createArcPath(segment)}
            fill="none"
            stroke={colors[segment.color]}
            strokeWidth={GAUGE_STROKE_WIDTH}
          />
        ))}
      </Svg>
      <View style={[styles.center, { width: size, height: size }]}>
        <Text
          variant="figure"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {Math.round(score)}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  center: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
})

export default Gauge
