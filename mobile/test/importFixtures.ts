import { parseImportText } from '@/importers/parseImport'
import type { ImportContent } from '@/importers/types'
import type { ImportFile } from '@/platform/types'

/** 2026-06-13 20:30 in Toronto, which is already June 14 in UTC. */
export const EVENING_UNIX_SECONDS = Date.UTC(2026, 5, 14, 0, 30) / 1000

export const createImportFile = (content: string | Uint8Array, chunkBytes = 65_536): ImportFile => {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content
  return {
    name: 'history.csv',
    sizeBytes: bytes.length,
    async *readChunks() {
      for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
        yield bytes.subarray(offset, offset + chunkBytes)
      }
    },
  }
}

/** Parses the lines of a file, and returns its first interpretation. */
export const parseLines = (...lines: string[]): ImportContent =>
  parseImportText(lines.join('\n')).interpretations[0]

export const summarizeLaps = ({ laps }: ImportContent) =>
  laps.map(({ timeMs, exclusionReason }) => [timeMs, exclusionReason])

export type RaceChronoRow = [
  seconds: number,
  lapNumber: number | '',
  speed?: number,
  fragment?: number,
]

export const createRaceChronoCsv = (rows: RaceChronoRow[]): string =>
  [
    'This file is created using RaceChrono Pro v9.1.3 ( http://racechrono.com/ ).',
    'Format,3',
    'Track name,"Mont-Tremblant"',
    'Created,01/03/2026,11:44',
    '',
    'timestamp,fragment_id,lap_number,elapsed_time,distance_traveled,speed,speed',
    'unix time,,,s,m,m/s,m/s',
    ',,,,,100: gps,200: obd',
    ...rows.map(([seconds, lapNumber, speed = 30, fragment = 0]) =>
      [EVENING_UNIX_SECONDS + seconds, fragment, lapNumber, seconds, 0, speed, 0].join(),
    ),
  ].join('\n')

export const createHarrysLap = (fields: Record<string, string>): string => {
  const allFields = {
    date: '13-JUN-26,20:30:00',
    lapTime: '01:45.20',
    track: 'Calabogie',
    recording: '<fix index="0"><date>14-JUN-26,00:30:00.00</date><speed>150</speed></fix>',
    ...fields,
  }
  const children = Object.entries(allFields).map(([name, text]) => `<${name}>${text}</${name}>`)
  return `<lap index="0">${children.join('')}</lap>`
}

export const createHarrysXml = (...laps: string[]): string =>
  `<?xml version="1.0" encoding="windows-1252"?>\n<LapTimerDB>${laps.join('\n')}</LapTimerDB>`
