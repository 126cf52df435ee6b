import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useTranslate } from '@/context/SettingsContext'
import type { ShippingAddress } from '@/domain/cartAddress'

interface AddressCardProps {
  address: ShippingAddress
  onEdit?: () => void
}

const AddressCard = ({ address, onEdit }: AddressCardProps) => {
  const translate = useTranslate()
  const { name, line1, line2, city, province, postalCode } = address
  const lines = [line1, line2, `${city} ${province}  ${postalCode}`].filter(Boolean)

  return (
    <>
      <SectionHeader title={translate('checkout.address.shipTo')} />
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={name}
          subtitle={lines.join('\n')}
          hasChevron={onEdit !== undefined}
          accessibilityHint={translate('checkout.address.change')}
          onPress={onEdit}
        />
      </ListGroup>
    </>
  )
}

export default AddressCard
