import { StyleSheet } from 'react-native'

import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { convertFromMetric } from '@/domain/units'
import { getDeltaColor } from '@/theme/colors'

interface PowerFigureProps {
  quantity: 'power' | 'torque'
  stockValue: number
  delta: number
  /** The large form also shows the stock value, and horsepower beside kilowatts. */
  isLarge?: boolean
}

const PowerFigure = ({ quantity, stockValue, delta, isLarge }: PowerFigureProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const animatedValue = useAnimatedNumber(stockValue + delta)
  const isTextLarge = useIsTextLarge()
  const isDeltaOnOwnLine = isTextLarge && !isLarge
  const unit = formatter.units[quantity]
  const horsepower = formatter.formatNumber(convertFromMetric(animatedValue, 'hp'))

  const deltaText = delta !== 0 && (
    <Text variant="secondaryStrong" color={getDeltaColor(delta)}>
      {isLarge
        ? formatter.formatQuantityDelta(quantity, delta)
        : formatter.formatValueDelta(quantity, delta)}
    </Text>
  )

  return (
    <Stack
      gap="none"
      style={isLarge || isTextLarge ? styles.contentWidth : styles.equalWidth}
      accessible
      testID={`${quantity}-figure`}
    >
      <Text variant="label">{translate(`common.${quantity}`)}</Text>
      <Row gap="xs" align="baseline" wrap rowGap="none">
        <Text variant={isLarge ? 'figureLarge' : 'figureMedium'}>
          {formatter.formatValue(quantity, animatedValue)}
        </Text>
        <Text variant="secondary">
          {formatter.getUnitSymbol(unit)}
          {isLarge && unit === 'kW' && ` · ${horsepower}\u00A0${formatter.getUnitSymbol('hp')}`}
        </Text>
        {!isLarge && !isDeltaOnOwnLine && deltaText}
      </Row>
      {isDeltaOnOwnLine && deltaText}
      {isLarge && (
        <Row gap="xs" wrap rowGap="none">
          <Text variant="secondary">
            {translate('garage.stockFigure', {
              value: formatter.formatValue(quantity, stockValue),
            })}
          </Text>
          {deltaText}
        </Row>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
})

export default PowerFigure
