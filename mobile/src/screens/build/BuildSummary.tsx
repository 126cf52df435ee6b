import { StyleSheet } from 'react-native'

import Card from '@/components/Card'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { calculateInvestedCents, calculatePlannedCents, projectPlan } from '@/domain/build'
import { calculatePower } from '@/domain/power'
import type { BuildPart, Vehicle } from '@/domain/records'
import ScoreChanges from '@/screens/build/ScoreChanges'
import { getDeltaColor } from '@/theme/colors'

interface BuildSummaryProps {
  vehicle: Vehicle
  parts: readonly BuildPart[]
}

/** The money spent, and the car as it would be with every planned and purchased part installed. */
const BuildSummary = ({ vehicle, parts }: BuildSummaryProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const isTextLarge = useIsTextLarge()
  const projectedParts = projectPlan(parts)
  const projected = calculatePower(vehicle, projectedParts)
  const powerDeltaKw = projected.powerKw - calculatePower(vehicle, parts).powerKw
  const plannedCents = calculatePlannedCents(parts)
  const hasPlan = parts.some(({ state }) => state === 'planned' || state === 'purchased')
  const columnStyle = isTextLarge ? styles.stackedColumn : styles.column

  return (
    <Card>
      <Row align="flex-start" wrap={isTextLarge}>
        <Stack gap="none" style={columnStyle} accessible>
          <Text variant="label">{translate('build.invested')}</Text>
          <Text variant="figureMedium">
            {formatter.formatRoundedMoney(calculateInvestedCents(parts))}
          </Text>
          {plannedCents > 0 && (
            <Text variant="secondary">
              {translate('build.plannedCost', {
                amount: formatter.formatRoundedMoney(plannedCents),
              })}
            </Text>
          )}
        </Stack>
        <Stack gap="none" style={columnStyle} accessible testID="projected-power">
          <Text variant="label">{translate(hasPlan ? 'build.withPlan' : 'common.power')}</Text>
          <Row gap="xs" align="baseline" wrap>
            <Text variant="figureMedium">{formatter.formatValue('power', projected.powerKw)}</Text>
            <Text variant="secondary">{formatter.getUnitSymbol(formatter.units.power)}</Text>
            {powerDeltaKw !== 0 && (
              <Text variant="secondaryStrong" color={getDeltaColor(powerDeltaKw)}>
                {formatter.formatValueDelta('power', powerDeltaKw)}
              </Text>
            )}
          </Row>
          <Text variant="secondary">{formatter.formatQuantity('torque', projected.torqueNm)}</Text>
        </Stack>
      </Row>
      <ScoreChanges partsBefore={parts} partsAfter={projectedParts} />
    </Card>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  stackedColumn: { width: '100%' },
})

export default BuildSummary
