import { BASE_SCORE, MAX_SCORE } from '@/domain/scores'
import type { ColorName } from '@/theme/colors'

export const GAUGE_VIEW_BOX = '0 0 100 90'
export const GAUGE_ASPECT_RATIO = 100 / 90
export const GAUGE_STROKE_WIDTH = 10

const CENTER = 50
const RADIUS = 44
const START_DEGREES = 135
const SWEEP_DEGREES = 270

export interface ScoreSegment {
  fromScore: number
  toScore: number
  color: ColorName
}

/** Returns the track, the stock share, and the gain or loss of a score, in drawing order. */
export const getScoreSegments = (score: number): ScoreSegment[] => {
  const lowerScore = Math.min(score, BASE_SCORE)
  const segments: ScoreSegment[] = [
    { fromScore: 0, toScore: MAX_SCORE, color: 'surfaceVariant' },
    { fromScore: 0, toScore: lowerScore, color: 'gaugeBaseline' },
    {
      fromScore: lowerScore,
      toScore: Math.max(score, BASE_SCORE),
      color: score < BASE_SCORE ? 'error' : 'accent',
    },
  ]
  return segments.filter(({ fromScore, toScore }) => toScore > fromScore)
}

const getPoint = (score: number): string => {
  const radians = ((START_DEGREES + (SWEEP_DEGREES * score) / MAX_SCORE) * Math.PI) / 180
  const x = CENTER + RADIUS * Math.cos(radians)
  const y = CENTER + RADIUS * Math.sin(radians)
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

/** Returns the SVG path of a segment, in GAUGE_VIEW_BOX coordinates. */
export const createArcPath = ({ fromScore, toScore }: ScoreSegment): string => {
  const largeArcFlag = (SWEEP_DEGREES * (toScore - fromScore)) / MAX_SCORE > 180 ? 1 : 0
  return `M${getPoint(fromScore)}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getPoint(toScore)}`
}
