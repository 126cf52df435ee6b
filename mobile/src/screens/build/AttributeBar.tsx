import { StyleSheet, View } from 'react-native'

import { getScoreSegments } from '@/components/gaugeGeometry'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { type AttributeScore, BASE_SCORE } from '@/domain/scores'
import { radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const AttributeBar = ({ attribute, delta, total }: AttributeScore) => {
  const translate = useTranslate()
  const { formatSignedNumber } = useFormatter()
  const { colors } = useTheme()
  const animatedTotal = useAnimatedNumber(total)
  const name = translate(`parts.attributes.${attribute}`)
  const isClamped = BASE_SCORE + delta !== total

  return (
    <Stack
      gap="xs"
      accessible
      aria-label={translate('build.attributeScore', {
        attribute: name,
        base: BASE_SCORE,
        delta,
        total,
      })}
    >
      <Row gap="xs" align="baseline" justify="flex-end" wrap>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        {delta !== 0 && (
          <Text variant="secondary">
            {BASE_SCORE}{' '}
            <Text variant="secondaryStrong" color={delta > 0 ? 'accentText' : 'error'}>
              {formatSignedNumber(delta)}
            </Text>
            {isClamped ? ' →' : ' ='}
          </Text>
        )}
        <Text variant="figure">{total}</Text>
      </Row>
      <View style={styles.track}>
        {getScoreSegments(animatedTotal).map(({ fromScore, toScore, color }) => (
          <View
            key={color}
            style={[
              styles.segment,
              {
                left: `${fromScore}%`,
                width: `${toScore - fromScore}%`,
                backgroundColor: colors[color],
              },
            ]}
          />
        ))}
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill },
  segment: { position: 'absolute', height: '100%' },
})

export default AttributeBar
