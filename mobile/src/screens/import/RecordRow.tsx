import { StyleSheet } from 'react-native'

import Badge from '@/components/Badge'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { formatLapTime } from '@/domain/lapTime'
import type { ServiceType } from '@/domain/records'
import type { PlannedServiceEntry } from '@/importers/importPlan'
import type { PreviewRecord } from '@/screens/import/useImportPreview'
import { spacing } from '@/theme/metrics'
import { joinLabels } from '@/utils/joinLabels'

interface RecordRowProps {
  record: PreviewRecord
  /** False while the date order is unanswered. */
  isDateKnown: boolean
  fallbackType: ServiceType
  isSelected: boolean
  onToggle: () => void
}

const RecordRow = ({ record, isDateKnown, fallbackType, isSelected, onToggle }: RecordRowProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { date, notes, exclusionReason, isSelectable } = record
  const isLap = 'timeMs' in record
  const color = isSelected ? 'text' : 'textSecondary'

  const formatOdometer = ({ odometerKm, odometerValue }: PlannedServiceEntry) => {
    if (odometerKm !== null) return formatter.formatQuantity('distance', odometerKm)
    return odometerValue === null ? null : formatter.formatNumber(odometerValue)
  }

  const details = joinLabels([
    isDateKnown && date && formatter.formatDate(date),
    ...(isLap ? [record.trackName] : [formatOdometer(record), record.shop]),
  ])

  const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon name={isSelectable ? checkboxIcon : 'cancel'} color={color} />
      <Stack gap="none" fill>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant={isLap ? 'figure' : 'bodyStrong'} color={color}>
            {isLap
              ? formatLapTime(Math.max(record.timeMs, 0))
              : translate(`common.serviceTypes.${record.type ?? fallbackType}`)}
          </Text>
          {!isLap && record.costCents !== null && (
            <Text variant="figureSmall" color={color}>
              {formatter.formatMoney(record.costCents)}
            </Text>
          )}
        </Row>
        {details !== '' && <Text variant="secondary">{details}</Text>}
        {notes !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {joinLabels(notes.split('\n'))}
          </Text>
        )}
        {exclusionReason && (
          <Row style={styles.reason}>
            <Badge
              label={translate(`transfer.import.reasons.${exclusionReason}`)}
              tone={exclusionReason === 'duplicate' ? 'neutral' : 'warning'}
            />
          </Row>
        )}
      </Stack>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  reason: { paddingTop: spacing.xs },
})

export default RecordRow
