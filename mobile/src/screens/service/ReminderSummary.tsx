import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { isReminderDue } from '@/domain/reminders'
import ReminderProgress from '@/screens/service/ReminderProgress'
import { useCurrentOdometerKm } from '@/screens/service/useCurrentOdometerKm'
import { useReminders } from '@/screens/service/useReminders'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'

interface ReminderSummaryProps {
  vehicle: Vehicle
}

/** Shows every due reminder, or the next one when none is due, and links to their settings. */
const ReminderSummary = ({ vehicle }: ReminderSummaryProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatQuantity } = useFormatter()
  const odometerKm = useCurrentOdometerKm(vehicle)
  const reminders = useReminders(vehicle).filter(
    (reminder, index) => index === 0 || isReminderDue(reminder),
  )

  return (
    <ListGroup>
      {reminders.map((reminder) => (
        <View key={reminder.type} style={styles.reminder}>
          <ReminderProgress reminder={reminder} />
        </View>
      ))}
      <Touchable
        onPress={() => navigation.navigate('Reminders', { vehicleId: vehicle.id })}
        style={styles.link}
      >
        <Text variant="secondaryStrong" style={styles.linkLabel}>
          {translate('service.remindersAndOdometer')}
        </Text>
        {odometerKm > 0 && (
          <Text variant="secondary">{formatQuantity('distance', odometerKm)}</Text>
        )}
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  reminder: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  linkLabel: { flex: 1 },
})

export default ReminderSummary
