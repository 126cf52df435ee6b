import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { tabs } from '@/navigation/tabs'
import { accountScreens } from '@/screens/account/routes'
import { bookingScreens } from '@/screens/booking/routes'
import { buildScreens } from '@/screens/build/routes'
import { catalogScreens } from '@/screens/catalog/routes'
import { checkoutScreens } from '@/screens/checkout/routes'
import { exportScreens } from '@/screens/export/routes'
import { importScreens } from '@/screens/import/routes'
import { serviceScreens } from '@/screens/service/routes'
import { trackScreens } from '@/screens/track/routes'
import { vehicleScreens } from '@/screens/vehicle/routes'
import OnboardingScreen from '@/screens/onboarding/OnboardingScreen'
import SettingsScreen from '@/screens/settings/SettingsScreen'

export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    Onboarding: OnboardingScreen,
    Settings: SettingsScreen,
    ...accountScreens,
    ...bookingScreens,
    ...buildScreens,
    ...catalogScreens,
    ...checkoutScreens,
    ...exportScreens,
    ...importScreens,
    ...serviceScreens,
    ...trackScreens,
    ...vehicleScreens,
  },
})
