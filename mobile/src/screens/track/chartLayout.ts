import { calculateTimeTicks, type ProgressPoint } from '@/domain/lapProgress'
import { clampToRange } from '@/domain/limits'

export const CHART_HEIGHT = 150
export const PLOT_INSETS = { left: 48, right: 10, top: 24, bottom: 26 }

const MIN_LABEL_LENGTH = 6
const LABEL_CHARACTER_WIDTH = 6.4

export interface ChartLayout {
  ticks: number[]
  getX: (pointIndex: number) => number
  getY: (timeMs: number) => number
  /** Returns the index of the point nearest to `x`. */
  getPointIndex: (x: number) => number
}

/** Days are evenly spaced, so that a winter without laps does not compress the seasons. */
export const createChartLayout = (points: readonly ProgressPoint[], width: number): ChartLayout => {
  const times = points.map((point) => point.lap.timeMs)
  const ticks = calculateTimeTicks(Math.min(...times), Math.max(...times))
  const [minimumMs, maximumMs] = [Math.min(...ticks), Math.max(...ticks)]
  const lastIndex = points.length - 1
  const stepWidth = (width - PLOT_INSETS.left - PLOT_INSETS.right) / lastIndex
  const plotHeight = CHART_HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom

  return {
    ticks,
    getX: (pointIndex) => PLOT_INSETS.left + pointIndex * stepWidth,
    getY: (timeMs) =>
      PLOT_INSETS.top + ((maximumMs - timeMs) / (maximumMs - minimumMs)) * plotHeight,
    getPointIndex: (x) =>
      clampToRange(Math.round((x - PLOT_INSETS.left) / stepWidth), {
        minimum: 0,
        maximum: lastIndex,
      }),
  }
}

/** Shortens `name` so that it fits `width` with `suffix`. Returns '' when too little would remain. */
export const truncateLabel = (name: string, width: number, suffix: string): string => {
  const maxLength = Math.floor(width / LABEL_CHARACTER_WIDTH) - suffix.length
  if (name.length <= maxLength) return name + suffix
  return maxLength < MIN_LABEL_LENGTH ? '' : `${name.slice(0, maxLength - 1).trimEnd()}…${suffix}`
}
