import { createImportedLap, createLapImport } from '@/importers/importedLap'
import { assertRecordCount, ImportError } from '@/importers/importError'
import type { CsvRowReader } from '@/importers/lapTimers/csvStream'
import {
  convertToMs,
  createStopDetector,
  excludeSlowLaps,
  findChannel,
  getLocalDate,
  KMH_PER_METRE_PER_SECOND,
} from '@/importers/lapTimers/telemetry'
import { normalizeText, parseDecimal } from '@/importers/text'
import type { ImportedLap } from '@/importers/types'

/** Consecutive rows with the same fragment and lap number. `lapNumber` is null between laps. */
interface Segment {
  fragment: string
  lapNumber: number | null
  firstSeconds: number
  lastSeconds: number
}

const findChannels = (cells: string[]) => {
  const channels = {
    timestamp: findChannel(cells, /^(timestamp|time s)$/),
    fragment: findChannel(cells, /^(fragment id|session fragment)$/),
    lapNumber: findChannel(cells, /^(lap number|lap)$/),
    speed: findChannel(cells, /^speed( m s)?$/),
  }
  return channels.timestamp >= 0 && channels.lapNumber >= 0 ? channels : null
}

/** Reading a damaged number as no lap would move a line crossing, and so change a lap time. */
const parseLapNumber = (text: string | undefined): number | null => {
  const lapNumber = parseDecimal(text)
  if (!Number.isInteger(lapNumber) && text?.trim()) {
    throw new ImportError('malformedFile', `lap_number=${text} is not an integer`)
  }
  return lapNumber || null
}

/** Tells whether the car crossed a timing line between two adjacent segments. */
const isLineCrossing = (before: Segment | undefined, after: Segment | undefined): boolean =>
  before !== undefined &&
  before.fragment === after?.fragment &&
  (before.lapNumber === null ||
    after.lapNumber === null ||
    after.lapNumber === before.lapNumber + 1)

export const createRaceChronoReader = (): CsvRowReader => {
  const stopDetector = createStopDetector()
  const segments: Segment[] = []
  let channels: ReturnType<typeof findChannels> = null
  let trackName: string | null = null

  const createLap = (segment: Segment, index: number): ImportedLap => {
    const nextSegment = segments[index + 1]
    // A row that lost its lap number would otherwise split one lap into two short ones.
    const isSplit = [segments[index - 2], segments[index + 2]].some(
      (other) => other?.lapNumber === segment.lapNumber,
    )
    const hasStart = !isSplit && isLineCrossing(segments[index - 1], segment)
    const hasFinish = isLineCrossing(segment, nextSegment)
    // The row written at a crossing opens the next lap, or closes a point-to-point lap.
    const finishSeconds =
      hasFinish && nextSegment && nextSegment.lapNumber !== null
        ? nextSegment.firstSeconds
        : segment.lastSeconds
    const stopReason = stopDetector.hasLongStop(segment.firstSeconds, finishSeconds)
      ? 'longStop'
      : null
    return createImportedLap({
      timeMs: convertToMs(finishSeconds - segment.firstSeconds),
      date: getLocalDate(segments[0]?.firstSeconds ?? NaN),
      trackName,
      exclusionReason: hasStart && hasFinish ? stopReason : 'incompleteLap',
    })
  }

  return {
    readRow: (cells) => {
      if (!channels) {
        channels = findChannels(cells)
        if (normalizeText(cells[0] ?? '') === 'track name') trackName = cells[1]?.trim() || null
        return
      }
      // The unit and source rows have no timestamp.
      const seconds = parseDecimal(cells[channels.timestamp])
      if (!Number.isFinite(seconds)) return

      const speedKmh = parseDecimal(cells[channels.speed]) * KMH_PER_METRE_PER_SECOND
      stopDetector.addSample(seconds, speedKmh)
      const fragment = cells[channels.fragment] ?? ''
      const lapNumber = parseLapNumber(cells[channels.lapNumber])
      const segment = segments.at(-1)
      if (segment?.fragment === fragment && segment.lapNumber === lapNumber) {
        segment.lastSeconds = seconds
      } else {
        segments.push({ fragment, lapNumber, firstSeconds: seconds, lastSeconds: seconds })
        assertRecordCount(segments.length)
      }
    },
    end: () => {
      const laps = segments.flatMap((segment, index) =>
        segment.lapNumber === null ? [] : [createLap(segment, index)],
      )
      return createLapImport('raceChrono', excludeSlowLaps(laps))
    },
  }
}
