import { isValid } from 'date-fns/isValid'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** A `YYYY-MM-DD` string. It has no time zone, and sorts in date order. */
export type CalendarDate = string

/** Returns the day that the phone's time zone shows at `date`. */
export const toCalendarDate = (date: Date): CalendarDate => lightFormat(date, 'yyyy-MM-dd')

/** Returns the start of that day in the phone's time zone. */
export const toLocalDate = (calendarDate: CalendarDate): Date => parseISO(calendarDate)

export const getToday = (): CalendarDate => toCalendarDate(new Date())

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(toLocalDate(text))
