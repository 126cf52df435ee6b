import { parseImportFile } from '@/importers/parseImport'
import {
  createHarrysLap,
  createHarrysXml,
  createImportFile,
  parseLines,
} from '@test/importFixtures'

const parseLap = (fields: Record<string, string>) =>
  parseLines(createHarrysXml(createHarrysLap(fields))).laps[0]

test('a lap has its own local date, not the UTC date of a fix', () => {
  expect(parseLap({})).toMatchObject({
    timeMs: 105_200,
    date: '2026-06-13',
    trackName: 'Calabogie',
    exclusionReason: null,
  })
})

test.each([
  [{ tags: 'Demo' }, 'demoLap'],
  [{ tags: 'Challenge' }, 'demoLap'],
  [{ tags: 'Me,Challenge' }, null],
  [{ lapRecordingType: '3' }, 'incompleteLap'],
  [{ lapTime: '00:04.00' }, 'outOfRange'],
])('%j gives the exclusion reason %s', (fields, expectedReason) => {
  expect(parseLap(fields)?.exclusionReason).toBe(expectedReason)
})

test('a lap with a long stop is excluded', () => {
  const recording = ['00:30.00', '01:00.00']
    .map((time) => `<fix><speed>0.0</speed><relativeToStart>900.0,${time}</relativeToStart></fix>`)
    .join('')

  expect(parseLap({ recording })?.exclusionReason).toBe('longStop')
})

test('Windows-1252 text and entities are decoded', async () => {
  const xml = createHarrysXml(createHarrysLap({ vehicle: '&apos;19 Coupé' }))

  const { interpretations } = await parseImportFile(createImportFile(Buffer.from(xml, 'latin1')))

  expect(interpretations[0].laps[0]?.vehicleName).toBe("'19 Coupé")
})

test('a truncated file is refused', () => {
  const xml = createHarrysXml(createHarrysLap({})).slice(0, -20)

  expect(() => parseLines(xml)).toThrow(expect.objectContaining({ code: 'malformedFile' }))
})
