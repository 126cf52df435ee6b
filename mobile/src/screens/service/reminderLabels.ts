import type { Formatter } from '@/domain/formatter'
import type { Reminder, ReminderStatus } from '@/domain/reminders'
import type { Translate } from '@/lang/i18n'
import type { Tone } from '@/theme/colors'

const MAX_DISPLAYED_DAY_COUNT = 60
const DAYS_PER_MONTH = 365.25 / 12

export const REMINDER_TONES: Record<ReminderStatus, Tone> = {
  overdue: 'error',
  dueSoon: 'warning',
  upcoming: 'neutral',
}

const formatAmount = (translate: Translate, formatter: Formatter, reminder: Reminder): string => {
  if (reminder.limitedBy === 'distance') {
    return formatter.formatQuantity('distance', Math.abs(reminder.remainingKm))
  }
  const dayCount = Math.abs(reminder.remainingDays)
  return dayCount <= MAX_DISPLAYED_DAY_COUNT
    ? translate('service.dayCount', { count: dayCount })
    : translate('service.monthCount', { count: Math.round(dayCount / DAYS_PER_MONTH) })
}

/** `status` gives `Due in 400 mi`, `badge` gives `Oil due in 400 mi`, `caption` `Oil in 400 mi`. */
export const describeReminder = (
  translate: Translate,
  formatter: Formatter,
  reminder: Reminder,
  style: 'status' | 'badge' | 'caption',
): string => {
  const remaining =
    reminder.limitedBy === 'distance' ? reminder.remainingKm : reminder.remainingDays
  const pendingKey = remaining === 0 ? 'now' : 'ahead'
  return translate(`service.reminder.${style}.${remaining < 0 ? 'overdue' : pendingKey}`, {
    type: translate(`service.shortTypes.${reminder.type}`),
    amount: formatAmount(translate, formatter, reminder),
  })
}
