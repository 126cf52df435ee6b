import { useNavigation } from '@react-navigation/native'

import { useSettings } from '@/context/SettingsContext'
import type { VehicleSystem } from '@/domain/systems'
import type { TabParamList } from '@/navigation/types'

type OpenTab = (tabName: Exclude<keyof TabParamList, 'Garage'>, system?: VehicleSystem) => void

/** Returns a function that selects the vehicle, closes the stacked screens and shows a tab. */
export const useOpenTab = (vehicleId: string): OpenTab => {
  const navigation = useNavigation()
  const { updateSettings } = useSettings()

  return (tabName, system) => {
    updateSettings({ selectedVehicleId: vehicleId })
    const target =
      tabName === 'Catalog' ? { screen: tabName, params: { system } } : { screen: tabName }
    navigation.navigate('Tabs', target, { pop: true })
  }
}
