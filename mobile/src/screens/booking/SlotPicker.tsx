import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Button from '@/components/Button'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { groupSlotsByDay, type LocalSlotStart } from '@/domain/bookingSlots'
import SlotButton from '@/screens/booking/SlotButton'
import type { PartnerGarage } from '@/services/bookingService'
import { spacing } from '@/theme/metrics'

const DAYS_PER_PAGE = 6

export interface SlotPickerProps {
  garage: PartnerGarage
  pendingSlot: LocalSlotStart | undefined
  isDisabled: boolean
  onSelect: (slot: LocalSlotStart) => void
}

const SlotPicker = ({ garage, pendingSlot, isDisabled, onSelect }: SlotPickerProps) => {
  const translate = useTranslate()
  const { formatDate } = useFormatter()
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE)
  const days = groupSlotsByDay(garage.slots)

  return (
    <Stack gap="lg" style={styles.container}>
      <Text variant="secondary">
        {days.length > 0
          ? translate('booking.slotHint', { city: garage.city })
          : translate('booking.noSlotsHint', { phone: garage.phone })}
      </Text>
      {days.slice(0, dayCount).map(({ date, slots }) => (
        <Stack key={date} gap="sm">
          <Text variant="label" role="heading">
            {formatDate(date, 'weekday')}
          </Text>
          <Row gap="sm" wrap>
            {slots.map((slot) => (
              <SlotButton
                key={slot}
                slot={slot}
                isPending={slot === pendingSlot}
                isDisabled={isDisabled}
                onPress={() => onSelect(slot)}
              />
            ))}
          </Row>
        </Stack>
      ))}
      {days.length > dayCount && (
        <Button
          variant="text"
          label={translate('booking.laterDates')}
          onPress={() => setDayCount(dayCount + DAYS_PER_PAGE)}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})

export default SlotPicker
