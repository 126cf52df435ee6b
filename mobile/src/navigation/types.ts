import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native'

import type { VehicleSystem } from '@/domain/systems'
import type { AccountParamList } from '@/screens/account/routes'
import type { BookingParamList } from '@/screens/booking/routes'
import type { BuildParamList } from '@/screens/build/routes'
import type { CatalogParamList } from '@/screens/catalog/routes'
import type { CheckoutParamList } from '@/screens/checkout/routes'
import type { ExportParamList } from '@/screens/export/routes'
import type { ImportParamList } from '@/screens/import/routes'
import type { ServiceParamList } from '@/screens/service/routes'
import type { TrackParamList } from '@/screens/track/routes'
import type { VehicleParamList } from '@/screens/vehicle/routes'

export type GarageStackParamList = {
  VehicleList: undefined
  Dashboard: { vehicleId: string }
}

export type TabParamList = {
  Garage: NavigatorScreenParams<GarageStackParamList> | undefined
  Catalog: { system?: VehicleSystem } | undefined
  Track: undefined
  Service: undefined
  Assistant: undefined
}

export type RootStackParamList = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Settings: undefined
} & AccountParamList &
  BookingParamList &
  BuildParamList &
  CatalogParamList &
  CheckoutParamList &
  ExportParamList &
  ImportParamList &
  ServiceParamList &
  TrackParamList &
  VehicleParamList

type ParamList = RootStackParamList & TabParamList & GarageStackParamList

export type RouteProps<RouteName extends keyof ParamList> = StaticScreenProps<ParamList[RouteName]>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
