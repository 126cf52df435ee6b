import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { createElement } from 'react'

import TabBar from '@/navigation/TabBar'
import AssistantScreen from '@/screens/assistant/AssistantScreen'
import CatalogScreen from '@/screens/catalog/CatalogScreen'
import DashboardScreen from '@/screens/garage/DashboardScreen'
import GarageScreen from '@/screens/garage/GarageScreen'
import ServiceScreen from '@/screens/service/ServiceScreen'
import TrackScreen from '@/screens/track/TrackScreen'

const garageStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { VehicleList: GarageScreen, Dashboard: DashboardScreen },
})

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => createElement(TabBar, props),
  screens: {
    Garage: garageStack,
    Catalog: CatalogScreen,
    Track: TrackScreen,
    Service: ServiceScreen,
    Assistant: AssistantScreen,
  },
})
