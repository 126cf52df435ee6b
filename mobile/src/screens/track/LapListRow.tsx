import { memo } from 'react'
import { StyleSheet } from 'react-native'

import Icon from '@/components/Icon'
import ListItem from '@/components/ListItem'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getToday } from '@/domain/calendarDate'
import type { LapRow } from '@/domain/lapList'
import { formatLapGap, formatLapTime } from '@/domain/lapTime'
import type { Lap } from '@/domain/records'
import { CONDITION_ICONS } from '@/screens/track/conditionIcons'
import { spacing } from '@/theme/metrics'
import { joinLabels } from '@/utils/joinLabels'

/** The row's fields are separate props, because every save creates new row objects. */
interface LapListRowProps extends Pick<LapRow, 'lap' | 'position' | 'isLastInGroup'> {
  bestLap: Lap
  hasDate: boolean
  onPress: (lapId: string) => void
}

const LapListRow = (props: LapListRowProps) => {
  const { lap, position, isLastInGroup, bestLap, hasDate, onPress } = props
  const translate = useTranslate()
  const { formatDate } = useFormatter()
  const isTextLarge = useIsTextLarge()
  const isBest = lap.id === bestLap.id
  const isCurrentYear = lap.date.startsWith(getToday().slice(0, 4))

  const time = formatLapTime(lap.timeMs)
  const gap = isBest ? translate('track.best') : formatLapGap(lap.timeMs - bestLap.timeMs)
  const conditions = translate(`common.conditions.${lap.conditions}`)
  const details = joinLabels([
    hasDate && formatDate(lap.date, isCurrentYear ? 'monthDay' : 'full'),
    lap.tire,
  ])

  const gapLabel = (
    <Row gap="sm">
      <Icon name={CONDITION_ICONS[lap.conditions]} size={18} color="textSecondary" />
      <Text
        variant="secondaryStrong"
        color={isBest ? 'bestLap' : 'textSecondary'}
        align="right"
        style={styles.gap}
      >
        {gap}
      </Text>
    </Row>
  )

  return (
    <ListItem
      isFirst={position === 1}
      isLast={isLastInGroup}
      background={isBest ? 'bestLapContainer' : 'surface'}
    >
      <Touchable
        aria-label={[time, gap, conditions, details].filter(Boolean).join(', ')}
        onPress={() => onPress(lap.id)}
        style={styles.row}
      >
        <Text variant="figureSmall" color="textSecondary" style={styles.position}>
          {position}
        </Text>
        <Stack gap="none" fill>
          <Row wrap justify="space-between" rowGap="none">
            <Text variant="figure" color={isBest ? 'bestLap' : 'text'}>
              {time}
            </Text>
            {isTextLarge && gapLabel}
          </Row>
          <Text variant="secondary" numberOfLines={isTextLarge ? 3 : 2}>
            {details || conditions}
          </Text>
        </Stack>
        {!isTextLarge && gapLabel}
      </Touchable>
    </ListItem>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  position: { minWidth: 22 },
  gap: { minWidth: 54, fontVariant: ['tabular-nums'] },
})

export default memo(LapListRow)
