import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import type { ProgressPoint } from '@/domain/lapProgress'
import { formatLapGap, formatLapTime } from '@/domain/lapTime'
import { CHART_HEIGHT, createChartLayout } from '@/screens/track/chartLayout'
import ProgressChart from '@/screens/track/ProgressChart'
import { getDeltaColor } from '@/theme/colors'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import { joinLabels } from '@/utils/joinLabels'

interface ProgressCardProps {
  /** At least two points. */
  points: readonly ProgressPoint[]
  onOpenLap: (lapId: string) => void
}

/** A tap on the chart or on the arrows selects a day, which the caption describes. */
const ProgressCard = ({ points, onOpenLap }: ProgressCardProps) => {
  const translate = useTranslate()
  const { formatDate, locale } = useFormatter()
  const [width, setWidth] = useState(0)
  const [selectedDate, setSelectedDate] = useState<string>()

  const point = points.find(({ lap }) => lap.date === selectedDate) ?? points.at(-1)
  if (!point) {
    return null
  }
  const selectedIndex = points.indexOf(point)
  const selectPoint = (index: number) => setSelectedDate(points[index]?.lap.date)
  const layout = createChartLayout(points, width)
  const partNames = point.installedParts.map((part) => getPartName(part, locale)).join(', ')

  return (
    <Card style={styles.card}>
      <Text variant="label" role="heading">
        {translate('track.chart.title')}
      </Text>
      <View
        aria-hidden
        testID="progress-chart"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          selectPoint(layout.getPointIndex(nativeEvent.locationX))
        }
      >
        {width > 0 && (
          <ProgressChart
            points={points}
            selectedIndex={selectedIndex}
            layout={layout}
            width={width}
          />
        )}
      </View>
      <Row gap="none" style={styles.caption}>
        <IconButton
          icon="chevron-left"
          label={translate('track.chart.previousDay')}
          isDisabled={selectedIndex === 0}
          onPress={() => selectPoint(selectedIndex - 1)}
        />
        <Touchable aria-live="polite" onPress={() => onOpenLap(point.lap.id)} style={styles.day}>
          <Text variant="secondaryStrong" align="center">
            {joinLabels([formatDate(point.lap.date), formatLapTime(point.lap.timeMs)])}
            {point.changeMs !== null && (
              <Text variant="secondaryStrong" color={getDeltaColor(-point.changeMs)}>
                {` ${formatLapGap(point.changeMs)}`}
              </Text>
            )}
          </Text>
          {partNames ? (
            <Text variant="caption" align="center" numberOfLines={2}>
              {translate('track.chart.newParts', { parts: partNames })}
            </Text>
          ) : null}
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={translate('track.chart.nextDay')}
          isDisabled={selectedIndex === points.length - 1}
          onPress={() => selectPoint(selectedIndex + 1)}
        />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  // `box-only` keeps locationX relative to the chart, whichever shape is touched.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  caption: { marginHorizontal: -spacing.md },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
})

export default ProgressCard
