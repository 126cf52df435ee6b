import Badge from '@/components/Badge'
import ProgressBar from '@/components/ProgressBar'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Reminder, ReminderStatus } from '@/domain/reminders'
import { describeReminder, REMINDER_TONES } from '@/screens/service/reminderLabels'
import type { ColorName } from '@/theme/colors'

const BAR_COLORS: Record<ReminderStatus, ColorName> = {
  overdue: 'error',
  dueSoon: 'accent',
  upcoming: 'gaugeBaseline',
}

interface ReminderProgressProps {
  reminder: Reminder
}

const ReminderProgress = ({ reminder }: ReminderProgressProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const typeLabel = translate(`common.serviceTypes.${reminder.type}`)
  const { odometerKm } = reminder.lastEntry
  const date = formatter.formatDate(reminder.lastEntry.date)

  return (
    <Stack gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong">{typeLabel}</Text>
        <Badge
          label={describeReminder(translate, formatter, reminder, 'status')}
          tone={REMINDER_TONES[reminder.status]}
        />
      </Row>
      <ProgressBar
        label={translate('service.intervalUsed')}
        fraction={reminder.progress}
        color={BAR_COLORS[reminder.status]}
      />
      <Text variant="secondary">
        {odometerKm
          ? translate('service.lastDoneAt', {
              date,
              odometer: formatter.formatQuantity('distance', odometerKm),
            })
          : translate('service.lastDone', { date })}
      </Text>
    </Stack>
  )
}

export default ReminderProgress
