import fc from 'fast-check'

import { isCalendarDate } from '@/domain/calendarDate'
import { ImportError, MAX_IMPORT_BYTES, MAX_RECORD_COUNT } from '@/importers/importError'
import { parseImportFile, parseImportText } from '@/importers/parseImport'
import { BLOCK_BYTES, readTextBlocks } from '@/importers/textBlocks'
import { createImportFile, createRaceChronoCsv, type RaceChronoRow } from '@test/importFixtures'

const SERVICE_CSV = 'Date,Coût,Notes\r\n2025-03-14,89.95,Été\r\n'

const createLongSession = () =>
  createRaceChronoCsv(
    Array.from({ length: 20_000 }, (_, index): RaceChronoRow => [
      index / 20,
      Math.floor(index / 2000) || '',
    ]),
  )

test.each([
  ['UTF-8', Buffer.from(SERVICE_CSV)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${SERVICE_CSV}`)],
  ['Windows-1252', Buffer.from(SERVICE_CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${SERVICE_CSV}`, 'utf16le')],
])('%s is decoded', async (_, bytes) => {
  const { interpretations } = await parseImportFile(createImportFile(bytes, 3))

  expect(interpretations[0].serviceEntries).toMatchObject([{ costCents: 8995, notes: 'Été' }])
})

test('no block boundary splits a character or a CRLF pair', async () => {
  const suffix = 'é🏁\r\n’x'
  for (let shift = 0; shift <= Buffer.byteLength(suffix); shift += 1) {
    const file = createImportFile('a'.repeat(BLOCK_BYTES - shift) + suffix)
    let text = ''

    for await (const block of readTextBlocks(file.readChunks())) text += block.text

    expect(text.slice(BLOCK_BYTES - shift)).toBe('é🏁\n’x')
  }
})

test('the chunk size does not change the result', async () => {
  const csv = createLongSession()
  const expectedResult = parseImportText(csv)

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1000, max: 1_000_000 }), async (chunkBytes) => {
      expect(await parseImportFile(createImportFile(csv, chunkBytes))).toEqual(expectedResult)
    }),
    { numRuns: 5 },
  )
})

test('progress is reported per block and ends at 1', async () => {
  const onProgress = jest.fn()

  await parseImportFile(createImportFile(createLongSession()), { onProgress })

  const sizeBytes = createLongSession().length
  expect(onProgress).toHaveBeenNthCalledWith(1, expect.closeTo(BLOCK_BYTES / sizeBytes))
  expect(onProgress).toHaveBeenLastCalledWith(1)
})

test('an abort stops the reading after the current block', async () => {
  const controller = new AbortController()
  const onProgress = jest.fn(() => controller.abort())

  const result = parseImportFile(createImportFile(createLongSession()), {
    signal: controller.signal,
    onProgress,
  })

  await expect(result).rejects.toMatchObject({ code: 'cancelled' })
  expect(onProgress).toHaveBeenCalledTimes(1)
})

test('a file over the size limit is refused before it is read', async () => {
  const file = { name: 'laps.csv', sizeBytes: MAX_IMPORT_BYTES + 1, readChunks: jest.fn() }

  await expect(parseImportFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' })
  expect(file.readChunks).not.toHaveBeenCalled()
})

test.each([
  ['emptyFile', ' \n'],
  ['notText', 'PK\x03\x04workbook'],
  ['unrecognizedFormat', 'Name,Phone\nLéo,555'],
  ['noRecords', 'Date,Cost\n'],
  ['tooManyRecords', `Date,Cost\n${'2025-03-14,5\n'.repeat(MAX_RECORD_COUNT + 1)}`],
])('a file is refused as %s', async (code, content) => {
  await expect(parseImportFile(createImportFile(content))).rejects.toMatchObject({ code })
})

test('any text gives an ImportError, or records that are valid to store', () => {
  const header = fc.constantFrom(
    '',
    'Date,Odometer,Cost,Notes\n',
    'Date;Track;Lap time\n',
    '##Service\na,b,c,d,e,f\n',
    '"## Costs"\nCostTitle,Date,Cost\n',
    '"Format","AiM CSV File"\nSegment Times,',
    '# RaceRender Data\nTime,UTC Time\n',
    `${createRaceChronoCsv([])}\n`,
    '<LapTimerDB>',
  )
  const token = fc.oneof(
    fc.constantFrom(',', ',', ';', '\n', '"', '2025-03-14', '01/02/25', '1:45.2', '89,95', '1e9'),
    fc.string({ maxLength: 3 }),
  )

  fc.assert(
    fc.property(header, fc.array(token, { maxLength: 40 }), (headerText, tokens) => {
      try {
        const { interpretations } = parseImportText(headerText + tokens.join(''))
        return interpretations.every(
          ({ laps, serviceEntries }) =>
            laps.every((lap) => lap.exclusionReason !== null || lap.timeMs >= 20_000) &&
            serviceEntries.every(
              (entry) => isCalendarDate(entry.date) && Number.isInteger(entry.costCents ?? 0),
            ),
        )
      } catch (error) {
        return error instanceof ImportError
      }
    }),
    { numRuns: 500 },
  )
})
