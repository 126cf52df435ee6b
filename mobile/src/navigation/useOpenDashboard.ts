import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useSettings } from '@/context/SettingsContext'

/** Returns a function that selects a vehicle and shows its Dashboard above the Garage. */
export const useOpenDashboard = (): ((vehicleId: string) => void) => {
  const navigation = useNavigation()
  const { updateSettings } = useSettings()

  return useCallback(
    (vehicleId) => {
      updateSettings({ selectedVehicleId: vehicleId })
      navigation.navigate(
        'Tabs',
        {
          screen: 'Garage',
          params: { screen: 'Dashboard', params: { vehicleId }, initial: false },
        },
        { pop: true },
      )
    },
    [navigation, updateSettings],
  )
}
