import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions } from 'react-native'

import Badge from '@/components/Badge'
import IconTile from '@/components/IconTile'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { BookingPhase } from '@/domain/bookings'
import { formatSlot } from '@/domain/bookingSlots'
import type { Booking } from '@/domain/records'
import { BOOKING_PHASE_STYLES } from '@/screens/booking/bookingPhaseStyles'
import { TONES } from '@/theme/colors'
import { spacing } from '@/theme/metrics'
import { joinLabels } from '@/utils/joinLabels'

const MIN_WIDTH_FOR_TRAILING_BADGE = 375

interface BookingRowProps {
  booking: Booking
  phase: BookingPhase
}

const BookingRow = ({ booking, phase }: BookingRowProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const isTextLarge = useIsTextLarge()
  const { width, fontScale } = useWindowDimensions()
  const hasTrailingBadge = width / fontScale >= MIN_WIDTH_FOR_TRAILING_BADGE

  const { icon, tone } = BOOKING_PHASE_STYLES[phase]
  const serviceName = translate(`common.serviceTypes.${booking.serviceType}`)
  const badge = <Badge label={translate(`booking.phases.${phase}.label`)} tone={tone} />

  return (
    <Touchable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Row style={[styles.row, isTextLarge && styles.rowWithoutIcon]}>
        {!isTextLarge && <IconTile icon={icon} color={TONES[tone].content} />}
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{formatSlot(booking.localSlotStart, formatter)}</Text>
          <Text variant="secondary">
            {joinLabels([serviceName, `${booking.garageName}, ${booking.garageCity}`])}
          </Text>
          {!hasTrailingBadge && <Row style={styles.badgeRow}>{badge}</Row>}
        </Stack>
        {hasTrailingBadge && badge}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  rowWithoutIcon: { paddingLeft: spacing.lg },
  badgeRow: { marginTop: spacing.xs },
})

export default BookingRow
