import { useFormatter } from '@/context/SettingsContext'
import { getVehicleTitle } from '@/domain/vehicle'
import type { Order } from '@/services/orderService'
import { useRecord } from '@/store/recordHooks'

/** Falls back to the name stored with the order once the vehicle is deleted. */
export const useOrderVehicleTitle = (order: Order | undefined): string => {
  const { locale } = useFormatter()
  const vehicle = useRecord('vehicle', order?.vehicleId)
  return vehicle ? getVehicleTitle(vehicle, locale) : (order?.vehicleName ?? '')
}
