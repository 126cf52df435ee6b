import { isInRange, RANGES } from '@/domain/limits'
import { createImportedLap } from '@/importers/importedLap'
import { assertRecordCount } from '@/importers/importError'
import {
  findLabelExclusion,
  parseImportedLapTime,
  removeTimeUnits,
} from '@/importers/tables/lapTable'
import type { ImportedLap, ParsedImport, RowError } from '@/importers/types'

const MAX_LINE_LENGTH = 2000
const MINUTES_TIME = String.raw`(?:\d{1,2}:)?\d{1,3}[:']\d{1,2}(?:[.,"]\d+)?|\d{1,2}\.\d{2}\.\d{1,3}`
const SECONDS_TIME = String.raw`\d{2,3}[.,]\d+`
const TIME_PATTERN = new RegExp(
  String.raw`(?<![\d.]|\d[:/-])(?:${MINUTES_TIME}|${SECONDS_TIME})(?![\d:/]|\.\d)`,
  'g',
)
const STATISTIC_PATTERN = /^(average|avg|mean|moyenne|optimal|theoretical|th[ée]orique|total)\b/i
const BEST_LAP_PATTERN = /^(best|fastest|pb|meilleur)\b/i
const GAP_PATTERN = /(^|\s|\()[+−-]\d[\d:.,]*/g

/**
 * A line holds one time with an optional label (`Lap 3: 1:45.200 +0.531`), or only times with
 * minutes. Any other line gives no time, because it may hold sector times, samples or costs.
 */
const parseLine = (line: string): ImportedLap[] => {
  if (line.length > MAX_LINE_LENGTH) return []
  const text = removeTimeUnits(line).replace(GAP_PATTERN, ' ')
  const timeTexts = text.match(TIME_PATTERN) ?? []
  const label = text.replace(TIME_PATTERN, ' ')
  const hasMinutes = timeTexts.every((timeText) => /[:']/.test(timeText))
  const isValid =
    timeTexts.length === 1 ? /^\D*(\d{1,3}\D*)?$/.test(label) : hasMinutes && !/\w/.test(label)
  const timesMs = isValid ? timeTexts.map(parseImportedLapTime) : []
  if (!timesMs.every((timeMs) => timeMs !== null)) return []
  return timesMs.map((timeMs) =>
    createImportedLap({ timeMs, exclusionReason: findLabelExclusion(label) }),
  )
}

/** Removes the statistics, and each best lap that repeats the time of another row. */
const removeSummaryRows = <Row extends { value: string }>(rows: Row[]): Row[] => {
  const listTimesMs = ({ value }: Row) => parseLine(value).map((lap) => lap.timeMs)
  const lapRows = rows.filter(({ value }) => !STATISTIC_PATTERN.test(value))
  const isBestLap = ({ value }: Row) => BEST_LAP_PATTERN.test(value)
  const timesMs = new Set(lapRows.filter((row) => !isBestLap(row)).flatMap(listTimesMs))
  return lapRows.filter(
    (row) => !(isBestLap(row) && listTimesMs(row).some((timeMs) => timesMs.has(timeMs))),
  )
}

/** Parses lap times without a header. Returns null unless half of the rows or more hold times. */
export const parseLapList = (text: string): ParsedImport | null => {
  const lines = text
    .split('\n')
    .map((line, index) => ({ value: line.trim(), lineNumber: index + 1 }))
    .filter(({ value }) => /\w/.test(value))
  assertRecordCount(lines.length)
  // The lines above the first time are a title.
  const firstIndex = lines.findIndex(({ value }) => /\d[:'.,]\d/.test(value))
  const rows = removeSummaryRows(lines.slice(Math.max(firstIndex, 0)))

  const laps: ImportedLap[] = []
  const errors: RowError[] = []
  rows.forEach((row, index) => {
    const rowLaps = parseLine(row.value)
    const position = { ...row, rowNumber: index + 1, columnName: '' }
    if (rowLaps.length === 0) {
      errors.push({ ...position, code: 'invalidLapTime' })
    } else if (rowLaps.some((lap) => !isInRange(lap.timeMs, RANGES.lapTimeMs))) {
      errors.push({ ...position, code: 'outOfRange' })
    } else {
      laps.push(...rowLaps)
    }
  })
  assertRecordCount(laps.length)

  const invalidRowCount = errors.filter(({ code }) => code === 'invalidLapTime').length
  if (rows.length === 0 || invalidRowCount > rows.length / 2) return null
  const content = { laps, serviceEntries: [], errors }
  return { format: 'lapList', interpretations: [{ dateOrder: 'dayFirst', ...content }] }
}
