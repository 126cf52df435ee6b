import { useNavigation } from '@react-navigation/native'

import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { countCartUnits } from '@/domain/cart'
import { getVehicleTitle } from '@/domain/vehicle'
import { useRecords } from '@/store/recordHooks'

interface OtherCartsProps {
  currentVehicleId: string
}

/** Links to the carts of the other vehicles, since each vehicle has its own. */
const OtherCarts = ({ currentVehicleId }: OtherCartsProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const items = useRecords('cartItem')
  const carts = useRecords('vehicle')
    .map((vehicle) => ({
      vehicle,
      count: countCartUnits(items.filter(({ vehicleId }) => vehicleId === vehicle.id)),
    }))
    .filter(({ vehicle, count }) => vehicle.id !== currentVehicleId && count > 0)

  if (carts.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={translate('checkout.cart.otherCarts')} />
      <ListGroup>
        {carts.map(({ vehicle, count }) => (
          <ListRow
            key={vehicle.id}
            icon="cart-outline"
            title={getVehicleTitle(vehicle, locale)}
            subtitle={translate('checkout.itemCount', { count })}
            hasChevron
            onPress={() => navigation.navigate('Cart', { vehicleId: vehicle.id })}
          />
        ))}
      </ListGroup>
    </>
  )
}

export default OtherCarts
