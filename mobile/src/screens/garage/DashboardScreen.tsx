import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@/components/IconButton'
import LightStatusBar from '@/components/LightStatusBar'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import ScreenHeader from '@/components/ScreenHeader'
import Stack from '@/components/Stack'
import { useRefreshControl } from '@/components/useRefreshControl'
import VehicleHero from '@/components/VehicleHero'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { getVehicleTitle } from '@/domain/vehicle'
import type { RouteProps } from '@/navigation/types'
import PowerFigures from '@/screens/garage/PowerFigures'
import Shortcuts from '@/screens/garage/Shortcuts'
import SystemTiles from '@/screens/garage/SystemTiles'
import VehicleMenu from '@/screens/garage/VehicleMenu'
import { useRecord, useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { HERO_GRADIENT } from '@/theme/colors'
import { PAGE_MARGIN, radius, spacing } from '@/theme/metrics'

const DashboardScreen = ({ route }: RouteProps<'Dashboard'>) => {
  const { vehicleId } = route.params
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const insets = useSafeAreaInsets()
  const vehicle = useRecord('vehicle', vehicleId)
  const parts = useVehicleRecords('buildPart', vehicleId)
  const refreshControl = useRefreshControl(useSyncNow())
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isScrolled, setIsScrolled] = useState(false)

  if (!vehicle) {
    return <MissingRecordScreen />
  }

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        title={getVehicleTitle(vehicle, locale)}
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label={translate('garage.editCar')}
              onPress={() => navigation.navigate('EditVehicle', { vehicleId })}
            />
            <IconButton
              icon="dots-horizontal"
              label={translate('common.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
    </View>
  )

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y !== 0)}
      >
        <VehicleHero
          vehicle={vehicle}
          header={header}
          footer={<PowerFigures vehicle={vehicle} isLarge />}
          style={[styles.hero, { paddingTop: insets.top }]}
        />
        <Stack gap="sm" style={styles.content}>
          <SystemTiles vehicleId={vehicleId} parts={parts} />
          <Shortcuts vehicle={vehicle} parts={parts} />
        </Stack>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      {isMenuOpen && <VehicleMenu vehicle={vehicle} onClose={() => setIsMenuOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: {
    borderRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  header: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.md },
  statusBarBackground: { position: 'absolute', width: '100%', backgroundColor: HERO_GRADIENT.edge },
})

export default DashboardScreen
