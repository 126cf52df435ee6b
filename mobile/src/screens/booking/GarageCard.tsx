import Icon from '@/components/Icon'
import ListItem from '@/components/ListItem'
import ListRow from '@/components/ListRow'
import Text from '@/components/Text'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { formatSlot } from '@/domain/bookingSlots'
import SlotPicker, { type SlotPickerProps } from '@/screens/booking/SlotPicker'

interface GarageCardProps extends SlotPickerProps {
  isExpanded: boolean
  onToggle: () => void
}

const GarageCard = ({ isExpanded, onToggle, ...pickerProps }: GarageCardProps) => {
  const translate = useTranslate()
  const formatter = useFormatter()
  const { name, address, city, slots } = pickerProps.garage
  const [firstSlot] = slots

  return (
    <ListItem isFirst isLast>
      <ListRow
        icon="car-wrench"
        title={name}
        subtitle={`${address}, ${city}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textSecondary" />
        }
      >
        {!isExpanded && (
          <Text variant="secondaryStrong" color={firstSlot ? 'success' : 'textSecondary'}>
            {firstSlot
              ? translate('booking.firstSlot', { slot: formatSlot(firstSlot, formatter) })
              : translate('booking.noSlots')}
          </Text>
        )}
      </ListRow>
      {isExpanded && <SlotPicker {...pickerProps} />}
    </ListItem>
  )
}

export default GarageCard
