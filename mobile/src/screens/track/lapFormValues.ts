import type { CalendarDate } from '@/domain/calendarDate'
import type { LapSetup } from '@/domain/lapEntry'
import { type Lap, type TrackConditions, WHEEL_POSITIONS } from '@/domain/records'

type WheelPressuresKpa = Record<(typeof WHEEL_POSITIONS)[number], number | null>

interface SetupFormValues extends WheelPressuresKpa {
  conditions: TrackConditions
  airTempC: number | null
  tire: string
}

export interface LapFormValues extends SetupFormValues {
  timeText: string
  /** Empty until a track is chosen. */
  trackId: string
  date: CalendarDate
  notes: string
}

export const SETUP_FIELD_NAMES = ['conditions', 'airTempC', 'tire', ...WHEEL_POSITIONS] as const

export const createSetupValues = (setup: LapSetup): SetupFormValues => {
  const { conditions, airTempC, tire, pressuresKpa } = setup
  const [frontLeft = null, frontRight = null, rearLeft = null, rearRight = null] =
    pressuresKpa ?? []
  return { conditions, airTempC, tire, frontLeft, frontRight, rearLeft, rearRight }
}

export const createLapFields = (
  values: LapFormValues,
): LapSetup & Pick<Lap, 'trackId' | 'date' | 'notes'> => {
  const pressuresKpa = WHEEL_POSITIONS.map((wheel) => values[wheel])
  return {
    trackId: values.trackId,
    date: values.date,
    conditions: values.conditions,
    airTempC: values.airTempC,
    tire: values.tire.trim(),
    pressuresKpa: pressuresKpa.every((pressureKpa) => pressureKpa !== null) ? pressuresKpa : null,
    notes: values.notes.trim(),
  }
}
