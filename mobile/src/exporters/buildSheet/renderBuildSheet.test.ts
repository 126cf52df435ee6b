import { createBuildSheet } from '@/exporters/buildSheet/buildSheet'
import { loadSheetImages, MAX_BILL_DATA_LENGTH } from '@/exporters/buildSheet/images'
import { paginateTables } from '@/exporters/buildSheet/pagination'
import { renderBuildSheet } from '@/exporters/buildSheet/renderBuildSheet'
import type { BuildSheetOptions } from '@/exporters/buildSheet/types'
import type { VehicleHistory } from '@/exporters/types'
import { createHistory, createLargeHistory, createLocalization } from '@test/exportFixtures'
import { MemoryStorage } from '@test/memoryStorage'
import { openRecordStore } from '@test/openRecordStore'
import {
  createBuildPart,
  createLap,
  createServiceEntry,
  createVehicle,
} from '@test/recordFactories'

const ALL_OPTIONS = {
  includesVin: true,
  includesPrices: true,
  includesLaps: true,
  includesBills: true,
}
const ENGLISH = createLocalization('en', 'metric')

const createSheet = (
  history: Partial<VehicleHistory>,
  options: Partial<BuildSheetOptions> = {},
  localization = ENGLISH,
) =>
  createBuildSheet(
    createHistory(history),
    { ...ALL_OPTIONS, ...options },
    localization,
    '2027-01-10',
  )

const renderHtml = async (...parameters: Parameters<typeof createSheet>) => {
  const sheet = createSheet(...parameters)
  const images = await loadSheetImages(sheet, async (fileName) => `data:image/jpeg,${fileName}`)
  return renderBuildSheet(sheet, images, [], parameters[2] ?? ENGLISH)
}

test('only installed parts are listed and counted', () => {
  const parts = [
    createBuildPart({ name: 'Tune', state: 'installed', powerDeltaKw: 15 }),
    createBuildPart({ name: 'Turbo', state: 'planned', powerDeltaKw: 80 }),
  ]

  const sheet = createSheet({ parts })

  expect(sheet.figures[0]).toMatchObject({ value: '215', stockText: 'Stock 200' })
  expect(sheet.tables[0]?.groups.flatMap(({ rows }) => rows.map(([name]) => name?.text))).toEqual([
    'Tune',
  ])
})

test('380 Nm is printed as 280 lb-ft in imperial units', () => {
  const sheet = createSheet({}, {}, createLocalization('en', 'imperial'))

  expect(sheet.figures[1]).toMatchObject({ value: '280', unit: 'lb-ft' })
})

test('a French sheet has French dates and amounts, on the stored day', async () => {
  const serviceEntries = [createServiceEntry({ date: '2026-06-01', costCents: 48_995 })]

  const html = await renderHtml({ serviceEntries }, {}, createLocalization('fr', 'metric'))

  expect(html).toMatch(/1er juin 2026[^]*489,95\s\$/)
})

test('a track shows its average and best lap, without a deleted lap', async () => {
  const store = await openRecordStore(new MemoryStorage())
  for (const timeMs of [105_200, 107_000, 45_200]) {
    await store.saveRecord('lap', createLap({ id: String(timeMs), timeMs }))
  }
  await store.deleteRecords([{ type: 'lap', id: '45200' }])

  const html = await renderHtml({ laps: store.getRecords('lap') })

  expect(html).toMatch(/1:46\.100[^]*1:45\.200/)
})

test.each([
  ['includesVin', 'WVWVF7AU4JW000001'],
  ['includesPrices', '$'],
  ['includesLaps', '1:45.200'],
  ['includesBills', 'bill.jpg'],
])('%s decides whether %s appears anywhere in the document', async (option, text) => {
  const history = {
    vehicle: createVehicle({ vin: 'WVWVF7AU4JW000001' }),
    parts: [createBuildPart({ state: 'installed', priceCents: 79_900 })],
    serviceEntries: [createServiceEntry({ costCents: 8995, attachmentUri: 'bill.jpg' })],
    laps: [createLap()],
  }

  expect(await renderHtml(history)).toContain(text)
  expect(await renderHtml(history, { [option]: false })).not.toContain(text)
})

test('user text is escaped wherever it appears', async () => {
  const text = '"><script>alert(1)</script>'

  const html = await renderHtml({
    vehicle: createVehicle({
      model: text,
      trim: text,
      generation: text,
      vin: text,
      paintColor: text,
    }),
    parts: [createBuildPart({ state: 'installed', name: text })],
    serviceEntries: [createServiceEntry({ shop: text, notes: text, attachmentUri: text })],
    laps: [createLap({ trackId: 'custom', tire: text })],
    customTracks: [{ id: 'custom', name: text, lengthKm: null, builtIn: false, updatedAt: '' }],
  })

  expect(html).not.toContain('<script')
  expect(html).toContain('&quot;&gt;&lt;script&gt;')
})

describe('pagination', () => {
  test('a stock car fits on one page', () => {
    expect(paginateTables(createSheet({}))).toHaveLength(1)
  })

  test('every row appears once, in order', () => {
    const sheet = createSheet(createLargeHistory())
    const listRows = (items: Pick<(typeof sheet.tables)[number], 'groups'>[]) =>
      items.flatMap(({ groups }) => groups.flatMap(({ rows }) => rows))

    expect(listRows(paginateTables(sheet).flat())).toEqual(listRows(sheet.tables))
  })

  test('every page has a table header', async () => {
    const [, ...pages] = (await renderHtml(createLargeHistory())).split('class="page"')

    expect(pages.length).toBeGreaterThan(10)
    expect(pages.filter((page) => !page.includes('<thead>'))).toEqual([])
  })
})

describe('images', () => {
  const sheet = createSheet({
    serviceEntries: [
      createServiceEntry({ date: '2025-01-01', attachmentUri: 'old.jpg' }),
      createServiceEntry({ date: '2026-01-01', attachmentUri: 'new.jpg' }),
      createServiceEntry({ attachmentUri: 'scan.pdf' }),
    ],
  })

  test('a bill that cannot be read is counted as omitted', async () => {
    const images = await loadSheetImages(sheet, (fileName) =>
      fileName === 'new.jpg' ? Promise.reject(new Error('missing')) : Promise.resolve(fileName),
    )

    expect(images).toMatchObject({ bills: [{ dataUri: 'old.jpg' }], omittedCount: 1 })
  })

  test('the oldest bills are omitted beyond the size limit', async () => {
    const images = await loadSheetImages(sheet, async () => 'a'.repeat(MAX_BILL_DATA_LENGTH))

    expect(images.bills.map(({ caption }) => caption)).toEqual(['Jan 1, 2026 · Oil change'])
  })
})
