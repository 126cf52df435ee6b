import { StyleSheet } from 'react-native'

import Card from '@/components/Card'
import Gauge from '@/components/Gauge'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { CatalogPart, PartImpact, ScoreChange } from '@/domain/catalog'
import { convertFromMetric } from '@/domain/units'
import { getAttributeDeltaLabels } from '@/lang/partLabels'
import { type ColorName, getDeltaColor } from '@/theme/colors'
import { spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { joinLabels } from '@/utils/joinLabels'

interface PartImpactCardProps {
  part: CatalogPart
  impact: PartImpact
  background: ColorName
}

/** The vehicle's power, torque and scores before and after the part. */
const PartImpactCard = ({ part, impact, background }: PartImpactCardProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const formatter = useFormatter()
  const isTextLarge = useIsTextLarge()
  const { powerBefore, powerAfter, scoreChange, otherScoreChanges } = impact

  const attributeLabels = getAttributeDeltaLabels(translate, formatter, part.attributeDeltas).map(
    (label) => label.replaceAll(' ', '\u00A0'),
  )

  const formatScoreChange = ({ system, before, after }: ScoreChange) => {
    const scores = before === after ? [after] : [before, '→', after]
    return [translate(`parts.systems.${system}`), ...scores].join('\u00A0')
  }

  const renderFigure = (quantity: 'power' | 'torque', before: number, after: number) => {
    const unit = formatter.units[quantity]
    // The difference of the rounded values, so that the three displayed numbers add up.
    const delta =
      Math.round(convertFromMetric(after, unit)) - Math.round(convertFromMetric(before, unit))
    return (
      <Stack accessible gap="none" style={styles.figure}>
        <Text variant="label">{translate(`common.${quantity}`)}</Text>
        <Text variant="figureSmall">
          {delta === 0 ? '' : `${formatter.formatValue(quantity, before)} → `}
          {formatter.formatQuantity(quantity, after)}
        </Text>
        {delta === 0 ? (
          <Text variant="caption">{translate('catalog.noChange')}</Text>
        ) : (
          <Text variant="captionStrong" color={getDeltaColor(delta)}>
            {`${formatter.formatSignedNumber(delta)}\u00A0${formatter.getUnitSymbol(unit)}`}
          </Text>
        )}
      </Stack>
    )
  }

  return (
    <Card style={[styles.card, { backgroundColor: colors[background] }]}>
      <Row accessible>
        {!isTextLarge && <Gauge score={scoreChange.after} />}
        <Stack fill gap="none">
          <Text variant="bodyStrong">{formatScoreChange(scoreChange)}</Text>
          <Text variant="secondary">{joinLabels(attributeLabels)}</Text>
          {otherScoreChanges.length > 0 && (
            <Text variant="secondaryMedium">
              {joinLabels(otherScoreChanges.map(formatScoreChange))}
            </Text>
          )}
        </Stack>
      </Row>
      <Row wrap align="flex-start" style={[styles.figures, { borderTopColor: colors.outline }]}>
        {renderFigure('power', powerBefore.powerKw, powerAfter.powerKw)}
        {renderFigure('torque', powerBefore.torqueNm, powerAfter.torqueNm)}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  figures: { paddingTop: spacing.md, borderTopWidth: 1 },
  figure: { flexGrow: 1 },
})

export default PartImpactCard
