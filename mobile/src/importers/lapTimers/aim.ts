import { parseLapTime } from '@/domain/lapTime'
import { parseUnambiguousDate } from '@/importers/dates'
import { createImportedLap, createLapImport } from '@/importers/importedLap'
import { assertRecordCount } from '@/importers/importError'
import type { CsvRowReader } from '@/importers/lapTimers/csvStream'
import {
  convertToMs,
  createStopDetector,
  excludeSlowLaps,
  findChannel,
  getSpeedFactor,
} from '@/importers/lapTimers/telemetry'
import { normalizeText, parseDecimal } from '@/importers/text'
import type { ExclusionReason } from '@/importers/types'

const PREAMBLE_KEY_PATTERN = /^(session|venue|track|vehicle|date|beacon markers|segment times)$/

/** RaceStudio 3 writes one value per cell; RaceStudio 2 writes the whole list in one cell. */
const splitList = (cells: string[] = []): string[] => cells.flatMap((cell) => cell.split(/,?\s+/))

/** Segment times are exact unless a spreadsheet rounded them. Markers have six digits. */
const getSegmentTimesMs = (segmentTexts: string[], markerSeconds: number[]): number[] =>
  Array.from({ length: Math.max(segmentTexts.length, markerSeconds.length) }, (_, index) => {
    const text = segmentTexts[index] ?? ''
    const segmentMs = parseLapTime(text)
    const markerMs = convertToMs((markerSeconds[index] ?? NaN) - (markerSeconds[index - 1] ?? 0))
    const isSegmentExact = segmentMs !== null && /[.,]\d{3}$/.test(text)
    return isSegmentExact || !Number.isFinite(markerMs) ? (segmentMs ?? 0) : markerMs
  })

export const createAimReader = (): CsvRowReader => {
  const stopDetector = createStopDetector()
  const preamble = new Map<string, string[]>()
  let speedIndex: number | null = null
  let speedFactor: number | null = null

  const readPreambleRow = (cells: string[]) => {
    const [key = '', ...values] = cells.map((cell) => cell.trim())
    const normalizedKey = normalizeText(key)
    // `Time` is both a preamble key, followed by a time of day, and the first channel name.
    if (normalizedKey === 'time' && /^[a-z]/i.test(values[0] ?? '')) {
      const gpsSpeedIndex = findChannel(cells, /^gps speed$/)
      speedIndex = gpsSpeedIndex >= 0 ? gpsSpeedIndex : findChannel(cells, /^(vehicle )?speed$/)
    } else if (PREAMBLE_KEY_PATTERN.test(normalizedKey)) {
      preamble.set(normalizedKey, values.filter(Boolean))
    }
  }

  const getValue = (key: string) => preamble.get(key)?.join(', ') || null

  return {
    readRow: (cells) => {
      if (speedIndex === null) {
        readPreambleRow(cells)
      } else if (speedFactor === null) {
        const isUnitRow = /^s(ec)?$/i.test(cells[0]?.trim() ?? '')
        speedFactor = isUnitRow ? getSpeedFactor(cells[speedIndex] ?? '') : null
      } else {
        const speedKmh = parseDecimal(cells[speedIndex]) * speedFactor
        stopDetector.addSample(parseDecimal(cells[0]), speedKmh)
      }
    },
    end: () => {
      const timesMs = getSegmentTimesMs(
        splitList(preamble.get('segment times')),
        splitList(preamble.get('beacon markers')).map(parseDecimal),
      )
      assertRecordCount(timesMs.length)
      const session = {
        date: parseUnambiguousDate(getValue('date') ?? ''),
        trackName: getValue('venue') ?? getValue('track') ?? getValue('session'),
        vehicleName: getValue('vehicle'),
      }
      let endSeconds = 0
      const laps = timesMs.map((timeMs, index) => {
        const startSeconds = endSeconds
        endSeconds += timeMs / 1000
        let exclusionReason: ExclusionReason | null = null
        if (index === 0) exclusionReason = 'outLap'
        else if (index === timesMs.length - 1) exclusionReason = 'inLap'
        else if (stopDetector.hasLongStop(startSeconds, endSeconds)) exclusionReason = 'longStop'
        return createImportedLap({ ...session, timeMs, exclusionReason })
      })
      return createLapImport('aim', excludeSlowLaps(laps))
    },
  }
}
