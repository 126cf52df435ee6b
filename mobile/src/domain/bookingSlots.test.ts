import { formatSlot, groupSlotsByDay } from '@/domain/bookingSlots'
import { createFormatter } from '@/domain/formatter'
import { createDefaultSettings, resolveUnits, type Locale } from '@/domain/settings'

const formatSlotInLocale = (locale: Locale, slot: string) =>
  formatSlot(slot, createFormatter(locale, resolveUnits(createDefaultSettings(locale, 'CA'))))

test.each<[Locale, string, string]>([
  ['en', '2026-11-02T09:00:00-05:00', 'Mon, Nov 2 · 9:00\u00A0a.m.'],
  ['en', '2026-11-02T12:00', 'Mon, Nov 2 · 12:00\u00A0p.m.'],
  ['fr', '2026-11-02T13:30', 'lun. 2 nov. · 13\u00A0h\u00A030'],
])('in %s, %s is displayed as %s', (locale, slot, expected) => {
  expect(formatSlotInLocale(locale, slot)).toBe(expected)
})

test('a slot keeps the garage’s date when it is already the next day on the phone', () => {
  expect(formatSlotInLocale('en', '2026-07-06T22:00:00-07:00')).toBe('Mon, Jul 6 · 10:00\u00A0p.m.')
})

test('a time that DST skips in the phone’s time zone is displayed unchanged', () => {
  expect(formatSlotInLocale('en', '2027-03-14T02:30:00-06:00')).toBe('Sun, Mar 14 · 2:30\u00A0a.m.')
})

test('slots are grouped by the garage’s date', () => {
  const slots = ['2026-07-06T09:00-07:00', '2026-07-06T22:00-07:00', '2026-07-08T09:00-07:00']

  expect(groupSlotsByDay(slots)).toEqual([
    { date: '2026-07-06', slots: slots.slice(0, 2) },
    { date: '2026-07-08', slots: slots.slice(2) },
  ])
})
