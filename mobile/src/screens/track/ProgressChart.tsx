import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg'

import { useFormatter } from '@/context/SettingsContext'
import { getPartName } from '@/domain/build'
import type { ProgressPoint } from '@/domain/lapProgress'
import { formatLapTime } from '@/domain/lapTime'
import {
  CHART_HEIGHT,
  type ChartLayout,
  createMarkerLabel,
  PLOT_INSETS,
} from '@/screens/track/chartLayout'
import { useTheme } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/typography'

const MAX_DOT_COUNT = 30
const LABEL_OFFSET = 5

interface ProgressChartProps {
  points: readonly ProgressPoint[]
  selectedIndex: number
  layout: ChartLayout
  width: number
}

/** Draws the best lap per day, with a dashed line between two days where parts were installed. */
const ProgressChart = ({ points, selectedIndex, layout, width }: ProgressChartProps) => {
  const { colors } = useTheme()
  const { formatDate, locale } = useFormatter()
  const { ticks, getX, getY } = layout

  const axisTextProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 12,
  }
  const coordinates = points.map(({ lap }, index) => ({ x: getX(index), y: getY(lap.timeMs), lap }))
  const bestTimeMs = Math.min(...points.map(({ lap }) => lap.timeMs))
  const bestIndex = points.findIndex(({ lap }) => lap.timeMs === bestTimeMs)

  const markers = points
    .map(({ installedParts }, index) => ({
      x: getX(index - 0.5),
      partNames: installedParts.map((part) => getPartName(part, locale)),
    }))
    .filter(({ partNames }) => partNames.length > 0)

  const lastIndex = points.length - 1
  const isSingleYear = new Set(points.map(({ lap }) => lap.date.slice(0, 4))).size === 1
  const dateAnchors = new Map<number, 'start' | 'middle' | 'end'>([
    [Math.floor(lastIndex / 2), 'middle'],
    [0, 'start'],
    [lastIndex, 'end'],
  ])

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map((timeMs) => (
        <G key={timeMs} y={getY(timeMs)}>
          <SvgText y={4} {...axisTextProps}>
            {formatLapTime(timeMs).replace('.000', '')}
          </SvgText>
          <Line x1={PLOT_INSETS.left - 10} x2={width} stroke={colors.outline} />
        </G>
      ))}
      {markers.map(({ x, partNames }, index) => {
        const labelWidth = (markers[index + 1]?.x ?? width) - x - 2 * LABEL_OFFSET
        const label = createMarkerLabel(partNames, labelWidth)
        return (
          <G key={x} x={x}>
            <Line
              y1={2}
              y2={CHART_HEIGHT - PLOT_INSETS.bottom + 6}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
            <SvgText
              x={LABEL_OFFSET}
              y={13}
              fill={colors.text}
              fontFamily={FONT_FAMILIES.semiBold}
              fontSize={12}
            >
              {label}
            </SvgText>
          </G>
        )
      })}
      <Polyline
        points={coordinates.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {coordinates.map(({ x, y, lap }, index) => {
        const isBest = index === bestIndex
        const isSelected = index === selectedIndex
        const color = isBest ? colors.bestLap : colors.accent
        return isBest || isSelected || points.length <= MAX_DOT_COUNT ? (
          <G key={lap.date} x={x} y={y}>
            {isSelected && <Circle r={10} fill={color} opacity={0.22} />}
            <Circle r={isBest ? 6 : 3.5} fill={color} />
          </G>
        ) : null
      })}
      {coordinates.map(
        ({ x, lap }, index) =>
          dateAnchors.has(index) && (
            <SvgText
              key={lap.date}
              x={x}
              y={CHART_HEIGHT - 4}
              textAnchor={dateAnchors.get(index)}
              {...axisTextProps}
            >
              {formatDate(lap.date, isSingleYear ? 'monthDay' : 'monthYear')}
            </SvgText>
          ),
      )}
    </Svg>
  )
}

export default ProgressChart
