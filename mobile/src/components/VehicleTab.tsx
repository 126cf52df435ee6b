import { useNavigation } from '@react-navigation/native'
import { Fragment, type ReactNode } from 'react'

import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useTranslate } from '@/context/SettingsContext'
import { useSelectedVehicle } from '@/context/useSelectedVehicle'
import type { Vehicle } from '@/domain/records'
import { FEATURE_ICONS } from '@/theme/icons'

interface VehicleTabProps {
  tabName: 'Catalog' | 'Track' | 'Service' | 'Assistant'
  /** Mounted anew for each vehicle. */
  children: (vehicle: Vehicle) => ReactNode
}

/** Renders a tab for the selected vehicle, or invites the owner to add one. */
const VehicleTab = ({ tabName, children }: VehicleTabProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { selectedVehicle } = useSelectedVehicle()

  if (selectedVehicle) {
    return <Fragment key={selectedVehicle.id}>{children(selectedVehicle)}</Fragment>
  }

  return (
    <Screen isTabRoot title={translate(`common.tabs.${tabName}`)}>
      <EmptyState
        icon={FEATURE_ICONS[tabName]}
        title={translate('garage.noCarTitle')}
        message={translate(`garage.noCarMessages.${tabName}`)}
        action={{
          label: translate('garage.addCar'),
          onPress: () => navigation.navigate('AddVehicle'),
        }}
      />
    </Screen>
  )
}

export default VehicleTab
