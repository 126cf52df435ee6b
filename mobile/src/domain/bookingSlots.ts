import { parseISO } from 'date-fns/parseISO'

import type { CalendarDate } from '@/domain/calendarDate'
import type { Formatter } from '@/domain/formatter'

/**
 * An ISO date and time on the garage's clock, with or without its UTC offset. It is read as text,
 * so neither the phone's time zone nor its time zone database affects what is displayed.
 */
export type LocalSlotStart = string

export interface SlotDay {
  date: CalendarDate
  slots: LocalSlotStart[]
}

/** No time zone changes its offset on this date, so every time of day exists on it. */
const DATE_WITHOUT_DST_CHANGE = '2001-02-01'

const getSlotDate = (slot: LocalSlotStart): CalendarDate => slot.slice(0, 10)

/** Returns `9:00 a.m.` or `9 h 00`. */
export const formatSlotTime = (slot: LocalSlotStart, { formatTime }: Formatter): string =>
  formatTime(parseISO(`${DATE_WITHOUT_DST_CHANGE}T${slot.slice(11, 16)}`))

/** Returns `Sat, Jan 16`. */
export const formatSlotDate = (slot: LocalSlotStart, { formatDate }: Formatter): string =>
  formatDate(getSlotDate(slot), 'weekday')

/** Returns `Sat, Jan 16 · 9:00 a.m.` */
export const formatSlot = (slot: LocalSlotStart, formatter: Formatter): string =>
  `${formatSlotDate(slot, formatter)} · ${formatSlotTime(slot, formatter)}`

/** `slots` must be in ascending order. */
export const groupSlotsByDay = (slots: readonly LocalSlotStart[]): SlotDay[] => {
  const days: SlotDay[] = []
  for (const slot of slots) {
    const date = getSlotDate(slot)
    const lastDay = days.at(-1)
    if (lastDay?.date === date) {
      lastDay.slots.push(slot)
    } else {
      days.push({ date, slots: [slot] })
    }
  }
  return days
}
