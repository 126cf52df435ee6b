import { calculateTimeTicks, type ProgressPoint } from '@/domain/lapProgress'
import { clampToRange } from '@/domain/limits'

export const CHART_HEIGHT = 150
export const PLOT_INSETS = { left: 48, right: 10, top: 24, bottom: 26 }

const MIN_NAME_LENGTH = 6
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

/** Returns `Coilovers +2`, shortened to `Coilo… +2` or `+3` to fit `width`, or else ''. */
export const createMarkerLabel = (partNames: readonly string[], width: number): string => {
  const [name = '', ...otherNames] = partNames
  const suffix = otherNames.length > 0 ? ` +${otherNames.length}` : ''
  const maxLength = Math.floor(width / LABEL_CHARACTER_WIDTH)
  const maxNameLength = maxLength - suffix.length

  if (name.length <= maxNameLength) return name + suffix
  if (maxNameLength >= MIN_NAME_LENGTH) {
    return `${name.slice(0, maxNameLength - 1).trimEnd()}…${suffix}`
  }
  const countLabel = `+${partNames.length}`
  return countLabel.length <= maxLength ? countLabel : ''
}
