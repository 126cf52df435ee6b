import { groupServiceEntriesByYear } from '@/domain/serviceHistory'
import { createServiceEntry } from '@test/recordFactories'

test('years and their entries are ordered newest first', () => {
  const entries = ['2025-12-31', '2026-01-01', '2026-06-01'].map((date) =>
    createServiceEntry({ date }),
  )

  expect(groupServiceEntriesByYear(entries)).toMatchObject([
    { year: '2026', entries: [{ date: '2026-06-01' }, { date: '2026-01-01' }] },
    { year: '2025', entries: [{ date: '2025-12-31' }] },
  ])
})

test('a yearly total adds the known costs', () => {
  const entries = [48_995, null, 1005].map((costCents) => createServiceEntry({ costCents }))

  expect(groupServiceEntriesByYear(entries)[0]?.totalCents).toBe(50_000)
})

test('a year without a known cost has no total', () => {
  expect(groupServiceEntriesByYear([createServiceEntry()])[0]?.totalCents).toBeNull()
})
