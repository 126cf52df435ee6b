import { StyleSheet } from 'react-native'

import Badge from '@/components/Badge'
import HeroPanel from '@/components/HeroPanel'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { BookingPhase } from '@/domain/bookings'
import { formatSlotDate, formatSlotTime } from '@/domain/bookingSlots'
import type { Booking } from '@/domain/records'
import { BOOKING_PHASE_STYLES } from '@/screens/booking/bookingPhaseStyles'
import { TONES } from '@/theme/colors'
import { spacing } from '@/theme/metrics'

interface BookingSummaryProps {
  booking: Booking
  phase: BookingPhase
}

const BookingSummary = ({ booking, phase }: BookingSummaryProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { icon, tone } = BOOKING_PHASE_STYLES[phase]
  const isVoid = phase !== 'requested' && phase !== 'confirmed'
  const timeColor = isVoid ? 'textSecondary' : 'text'

  return (
    <HeroPanel style={styles.panel}>
      <Row justify="space-between">
        <Badge label={translate(`booking.phases.${phase}.label`)} tone={tone} />
        <Icon name={icon} size={28} color={TONES[tone].content} />
      </Row>
      <Stack gap="none">
        <Text variant="headline" color={timeColor}>
          {formatSlotDate(booking.localSlotStart, formatter)}
        </Text>
        <Text variant="figureHero" color={timeColor}>
          {formatSlotTime(booking.localSlotStart, formatter)}
        </Text>
        <Text variant="label">{translate('booking.localTime', { city: booking.garageCity })}</Text>
      </Stack>
      <Text aria-live="polite">
        {translate(`booking.phases.${phase}.message`, { garage: booking.garageName })}
      </Text>
    </HeroPanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
})

export default BookingSummary
