import type { VehicleSystem } from '@/domain/systems'
import BuildListScreen from '@/screens/build/BuildListScreen'
import BuildPartScreen from '@/screens/build/BuildPartScreen'
import PartEventScreen from '@/screens/build/PartEventScreen'
import PartFormScreen from '@/screens/build/PartFormScreen'
import SystemDetailScreen from '@/screens/build/SystemDetailScreen'

export type BuildParamList = {
  BuildList: { vehicleId: string }
  SystemDetail: { vehicleId: string; system: VehicleSystem }
  BuildPart: { vehicleId: string; partId: string }
  PartForm: { vehicleId: string; partId?: string; system?: VehicleSystem }
  PartEvent: { vehicleId: string; partId: string; action: 'install' | 'remove' }
}

export const buildScreens = {
  // From iOS 26, a right swipe anywhere goes back by default, also one that closes a row's actions.
  BuildList: { screen: BuildListScreen, options: { fullScreenGestureEnabled: false } },
  SystemDetail: SystemDetailScreen,
  BuildPart: BuildPartScreen,
  PartForm: PartFormScreen,
  PartEvent: PartEventScreen,
}
