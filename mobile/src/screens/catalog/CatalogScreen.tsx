import { CommonActions, useNavigation } from '@react-navigation/native'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import VehicleSwitcher from '@/components/VehicleSwitcher'
import VehicleTab from '@/components/VehicleTab'
import { useTranslate } from '@/context/SettingsContext'
import type { RouteProps } from '@/navigation/types'
import CatalogBrowser from '@/screens/catalog/CatalogBrowser'
import CartButton from '@/screens/checkout/CartButton'

const CatalogScreen = ({ route }: RouteProps<'Catalog'>) => {
  const navigation = useNavigation()
  const translate = useTranslate()

  return (
    <VehicleTab tabName="Catalog">
      {(vehicle) => (
        <Screen
          isTabRoot
          isScrollable={vehicle.fitmentKey === null}
          title={translate('common.tabs.Catalog')}
          actions={
            <>
              <VehicleSwitcher />
              <CartButton vehicleId={vehicle.id} />
            </>
          }
        >
          {vehicle.fitmentKey === null ? (
            <EmptyState
              icon="car-search-outline"
              title={translate('catalog.noFitmentTitle')}
              message={translate('catalog.noFitmentMessage')}
              action={{
                label: translate('catalog.openBuildList'),
                onPress: () => navigation.navigate('BuildList', { vehicleId: vehicle.id }),
              }}
            />
          ) : (
            <CatalogBrowser
              vehicle={vehicle}
              fitmentKey={vehicle.fitmentKey}
              system={route.params?.system}
              onSystemChange={(system) => navigation.dispatch(CommonActions.setParams({ system }))}
            />
          )}
        </Screen>
      )}
    </VehicleTab>
  )
}

export default CatalogScreen
