import type { CalendarDate } from '@/domain/calendarDate'
import { parseLapTime } from '@/domain/lapTime'
import { createImportedLap, createLapImport } from '@/importers/importedLap'
import { assertRecordCount } from '@/importers/importError'
import type { CsvRowReader } from '@/importers/lapTimers/csvStream'
import {
  convertToMs,
  createStopDetector,
  excludeSlowLaps,
  findChannel,
  getLocalDate,
  getSpeedFactor,
} from '@/importers/lapTimers/telemetry'
import { parseDecimal } from '@/importers/text'
import type { ExclusionReason, ImportedLap } from '@/importers/types'

const LAP_COMMENT_PATTERN = /^#\s*lap (\d+):\s*([\d:]+(?:[.,]\d+)?)/i
const VEHICLE_COMMENT_PATTERN = /^#\s*vehicle:([^,]+)/i

const findChannels = (cells: string[]) => {
  const time = findChannel(cells, /^time$/)
  const speed = findChannel(cells, /^speed\b/)
  const utcTime = findChannel(cells, /^utc time$/)
  return time < 0 ? null : { time, utcTime, speed, speedFactor: getSpeedFactor(cells[speed] ?? '') }
}

/** Lap times come from the comments, because the `Lap` column changes up to a second late. */
export const createTrackAddictReader = (): CsvRowReader => {
  const stopDetector = createStopDetector()
  const laps: ImportedLap[] = []
  let channels: ReturnType<typeof findChannels> = null
  let vehicleName: string | null = null
  let date: CalendarDate | null = null
  let lapStartSeconds = 0
  let currentSeconds = 0

  const addLap = (timeMs: number, exclusionReason: ExclusionReason | null) => {
    laps.push(createImportedLap({ timeMs, date, vehicleName, exclusionReason }))
    assertRecordCount(laps.length)
    lapStartSeconds = currentSeconds
  }

  const readComment = (comment: string) => {
    vehicleName ??= VEHICLE_COMMENT_PATTERN.exec(comment)?.[1]?.trim() || null
    const [, lapNumber, timeText = ''] = LAP_COMMENT_PATTERN.exec(comment) ?? []
    const timeMs = parseLapTime(timeText)
    if (timeMs === null) return
    const stopReason = stopDetector.hasLongStop(lapStartSeconds, currentSeconds) ? 'longStop' : null
    addLap(timeMs, Number(lapNumber) === 0 ? 'outLap' : stopReason)
  }

  return {
    readRow: (cells) => {
      if (cells[0]?.trimStart().startsWith('#')) {
        readComment(cells.join(',').trim())
      } else if (!channels) {
        channels = findChannels(cells)
      } else {
        const seconds = parseDecimal(cells[channels.time])
        if (!Number.isFinite(seconds)) return
        currentSeconds = seconds
        date ??= getLocalDate(parseDecimal(cells[channels.utcTime]))
        stopDetector.addSample(seconds, parseDecimal(cells[channels.speed]) * channels.speedFactor)
      }
    },
    end: () => {
      if (currentSeconds > lapStartSeconds) {
        addLap(convertToMs(currentSeconds - lapStartSeconds), 'incompleteLap')
      }
      return createLapImport('trackAddict', excludeSlowLaps(laps))
    },
  }
}
