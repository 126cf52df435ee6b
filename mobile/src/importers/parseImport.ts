import { ImportError, MAX_IMPORT_BYTES } from '@/importers/importError'
import { createAimReader } from '@/importers/lapTimers/aim'
import { createCsvStream } from '@/importers/lapTimers/csvStream'
import { createHarrysLapTimerParser } from '@/importers/lapTimers/harrysLapTimer'
import { createRaceChronoReader } from '@/importers/lapTimers/raceChrono'
import { createTrackAddictReader } from '@/importers/lapTimers/trackAddict'
import { createTableParser } from '@/importers/tables/tableParser'
import { normalizeLineBreaks, readTextBlocks } from '@/importers/textBlocks'
import type { FormatParser, ParsedImport } from '@/importers/types'
import type { ImportFile } from '@/platform/types'

const DETECTION_LENGTH = 16_384
const BINARY_SIGNATURE_PATTERN = /^(PK\x03\x04|%PDF)/

/** `delimiterPattern` captures the character after a cell that the format always has. */
const TELEMETRY_FORMATS = [
  {
    signature: /^[^\w\n]*this file is created using racechrono/im,
    delimiterPattern: /\b(?:lap_number|lap #)"? *([,;\t|])/i,
    createReader: createRaceChronoReader,
  },
  {
    signature: /^[ "]*# *racerender data/im,
    delimiterPattern: /^[ "]*time"? *([,;\t|])/im,
    createReader: createTrackAddictReader,
  },
  {
    signature: /^[^\w\n]*format\W+aim csv file/im,
    delimiterPattern: /format"? *([,;\t|])/i,
    createReader: createAimReader,
  },
]

export interface ParseOptions {
  signal?: AbortSignal
  /** Receives the fraction of the file that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

const createParser = (firstBlock: string): FormatParser => {
  const head = firstBlock.slice(0, DETECTION_LENGTH)
  if (head.trimStart().startsWith('<') && head.includes('<LapTimerDB')) {
    return createHarrysLapTimerParser()
  }
  const format = TELEMETRY_FORMATS.find(({ signature }) => signature.test(head))
  if (!format) return createTableParser()
  return createCsvStream(format.delimiterPattern.exec(head)?.[1] ?? ',', format.createReader())
}

const assertText = (text: string): void => {
  if (text.includes('\0') || BINARY_SIGNATURE_PATTERN.test(text)) {
    throw new ImportError('notText', 'content has a NUL character or a ZIP or PDF signature')
  }
}

const assertSize = (sizeBytes: number): void => {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    const message = `sizeBytes=${sizeBytes} exceeds MAX_IMPORT_BYTES=${MAX_IMPORT_BYTES}`
    throw new ImportError('fileTooLarge', message)
  }
}

const finishParsing = (parser: FormatParser | null): ParsedImport => {
  if (!parser) throw new ImportError('emptyFile', 'content is empty or only whitespace')
  const result = parser.end()
  const [{ laps, serviceEntries, errors }] = result.interpretations
  if (laps.length + serviceEntries.length + errors.length === 0) {
    throw new ImportError('noRecords', `format=${result.format} holds no lap or service entry`)
  }
  return result
}

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0))

/** Detects the format from the content and parses the file. Rejects with an ImportError. */
export const parseImportFile = async (
  file: ImportFile,
  { signal, onProgress }: ParseOptions = {},
): Promise<ParsedImport> => {
  assertSize(file.sizeBytes)
  let parser: FormatParser | null = null
  let readByteCount = 0
  for await (const { text, byteCount } of readTextBlocks(file.readChunks())) {
    // A document provider can report a size of 0.
    readByteCount += byteCount
    assertSize(readByteCount)
    assertText(text)
    if (!parser && text.trim()) parser = createParser(text)
    parser?.write(text)
    onProgress?.(readByteCount / Math.max(file.sizeBytes, readByteCount))
    await yieldToEventLoop()
    if (signal?.aborted) {
      throw new ImportError('cancelled', `aborted at readByteCount=${readByteCount}`)
    }
  }
  return finishParsing(parser)
}

/** Parses pasted text. Throws an ImportError. */
export const parseImportText = (pastedText: string): ParsedImport => {
  const text = normalizeLineBreaks(pastedText)
  assertText(text)
  const parser = text.trim() ? createParser(text) : null
  parser?.write(text)
  return finishParsing(parser)
}
