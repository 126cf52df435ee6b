import { useNavigation } from '@react-navigation/native'
import { FlatList, StyleSheet, View } from 'react-native'

import IconButton from '@/components/IconButton'
import Screen, { screenStyles } from '@/components/Screen'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import { useSelectedVehicle } from '@/context/useSelectedVehicle'
import { useOpenDashboard } from '@/navigation/useOpenDashboard'
import GarageNotices from '@/screens/account/GarageNotices'
import SyncStatusButton from '@/screens/account/SyncStatusButton'
import GarageEmptyState from '@/screens/garage/GarageEmptyState'
import VehicleCard from '@/screens/garage/VehicleCard'
import { useIsRestoring, useSyncNow } from '@/sync/syncHooks'
import { spacing } from '@/theme/metrics'

/** Cards that fill the tallest phone. */
const INITIAL_CARD_COUNT = 3

const CardSeparator = () => <View style={styles.separator} />

const GarageScreen = () => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { vehicles } = useSelectedVehicle()
  const isRestoring = useIsRestoring()
  const refreshControl = useRefreshControl(useSyncNow())
  const openDashboard = useOpenDashboard()

  const openAddVehicle = () => navigation.navigate('AddVehicle')

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={translate('common.tabs.Garage')}
      isLastActionFilled={vehicles.length > 0}
      actions={
        <>
          <SyncStatusButton />
          <IconButton
            icon="cog-outline"
            label={translate('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          {vehicles.length > 0 && (
            <IconButton
              icon="plus"
              container="accent"
              label={translate('garage.addCar')}
              onPress={openAddVehicle}
            />
          )}
        </>
      }
    >
      <FlatList
        data={vehicles}
        initialNumToRender={INITIAL_CARD_COUNT}
        refreshControl={refreshControl}
        contentContainerStyle={screenStyles.listContent}
        renderItem={({ item }) => <VehicleCard vehicle={item} onPress={openDashboard} />}
        ListHeaderComponent={GarageNotices}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={isRestoring ? null : <GarageEmptyState onAddVehicle={openAddVehicle} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
})

export default GarageScreen
