import { countCartUnits } from '@/domain/cart'
import { useVehicleRecords } from '@/store/recordHooks'

export const useCart = (vehicleId: string) => {
  const items = useVehicleRecords('cartItem', vehicleId)
  return { items, count: countCartUnits(items) }
}
