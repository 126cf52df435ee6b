import { SaxesParser } from 'saxes'

import { parseLapTime } from '@/domain/lapTime'
import { MAX_LENGTHS } from '@/domain/limits'
import { parseUnambiguousDate } from '@/importers/dates'
import { createImportedLap, createLapImport } from '@/importers/importedLap'
import { assertRecordCount, ImportError } from '@/importers/importError'
import { createStopDetector } from '@/importers/lapTimers/telemetry'
import { parseDecimal } from '@/importers/text'
import type { ExclusionReason, FormatParser, ImportedLap } from '@/importers/types'

// LapTimerDB > lap > recording > fix > speed. A fix has its own `date`, in UTC.
const LAP_DEPTH = 2
const LAP_FIELD_DEPTH = 3
const FIX_FIELD_DEPTH = 5
const INCOMPLETE_RECORDING_TYPE = '3'

type LapFields = Map<string, string>

const getExclusionReason = (fields: LapFields, hasLongStop: boolean): ExclusionReason | null => {
  const tags = (fields.get('tags') ?? '').toLowerCase().split(/\s*,\s*/)
  if (tags.includes('demo') || (tags.includes('challenge') && !tags.includes('me'))) {
    return 'demoLap'
  }
  if (fields.get('lapRecordingType') === INCOMPLETE_RECORDING_TYPE) return 'incompleteLap'
  return hasLongStop ? 'longStop' : null
}

const createLap = (fields: LapFields, hasLongStop: boolean): ImportedLap =>
  createImportedLap({
    timeMs: parseLapTime(fields.get('lapTime') ?? '') ?? 0,
    date: parseUnambiguousDate(fields.get('date') ?? ''),
    trackName: fields.get('track') || null,
    vehicleName: fields.get('vehicle') || null,
    notes: (fields.get('note') ?? '').slice(0, MAX_LENGTHS.notes),
    exclusionReason: getExclusionReason(fields, hasLongStop),
  })

export const createHarrysLapTimerParser = (): FormatParser => {
  const parser = new SaxesParser()
  const laps: ImportedLap[] = []
  const fields: LapFields = new Map()
  let stopDetector = createStopDetector()
  let depth = 0
  let elementText = ''
  let speedKmh = NaN

  const readFixField = (name: string) => {
    if (name === 'speed') {
      speedKmh = parseDecimal(elementText)
    } else if (name === 'relativeToStart') {
      // The text is `distance,elapsed time`.
      const elapsedMs = parseLapTime(elementText.split(',')[1] ?? '')
      stopDetector.addSample((elapsedMs ?? NaN) / 1000, speedKmh)
    }
  }

  const appendText = (text: string) => {
    elementText += text
  }

  parser.on('error', (error) => {
    throw new ImportError('malformedFile', `XML is not well-formed: ${error.message}`)
  })
  parser.on('text', appendText)
  parser.on('cdata', appendText)
  parser.on('opentag', () => {
    depth += 1
    elementText = ''
    if (depth === LAP_DEPTH) {
      fields.clear()
      stopDetector = createStopDetector()
    }
  })
  parser.on('closetag', ({ name }) => {
    if (depth === FIX_FIELD_DEPTH) {
      readFixField(name)
    } else if (depth === LAP_FIELD_DEPTH) {
      fields.set(name, elementText.trim())
    } else if (depth === LAP_DEPTH && name === 'lap') {
      laps.push(createLap(fields, stopDetector.hasLongStop(0, Infinity)))
      assertRecordCount(laps.length)
    }
    depth -= 1
  })

  return {
    // The XML declaration is valid only at the first character.
    write: (text) => parser.write(depth === 0 ? text.trimStart() : text),
    end: () => {
      parser.close()
      return createLapImport('harrysLapTimer', laps)
    },
  }
}
