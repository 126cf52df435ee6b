import Badge from '@/components/Badge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { isReminderDue } from '@/domain/reminders'
import { describeReminder, REMINDER_TONES } from '@/screens/service/reminderLabels'
import { useReminders } from '@/screens/service/useReminders'

interface ReminderBadgeProps {
  vehicle: Vehicle
}

/** Shows the most urgent reminder, or nothing when none is due. */
const ReminderBadge = ({ vehicle }: ReminderBadgeProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const reminder = useReminders(vehicle).find(isReminderDue)

  return reminder ? (
    <Badge
      label={describeReminder(translate, formatter, reminder, 'badge')}
      tone={REMINDER_TONES[reminder.status]}
    />
  ) : null
}

export default ReminderBadge
