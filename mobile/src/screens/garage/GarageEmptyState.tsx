import { StyleSheet } from 'react-native'

import EmptyState from '@/components/EmptyState'
import HeroPanel from '@/components/HeroPanel'
import VehicleIllustration from '@/components/VehicleIllustration'
import { useTranslate } from '@/context/SettingsContext'
import { useHasRestoreFailed } from '@/sync/syncHooks'
import { PAINT_COLORS } from '@/theme/colors'

interface GarageEmptyStateProps {
  onAddVehicle: () => void
}

/** After a failed restore the account may have vehicles, so the text does not call it empty. */
const GarageEmptyState = ({ onAddVehicle }: GarageEmptyStateProps) => {
  const translate = useTranslate()
  const hasRestoreFailed = useHasRestoreFailed()

  return (
    <EmptyState
      illustration={
        <HeroPanel style={styles.illustration}>
          <VehicleIllustration bodyStyle="sports" paintColor={PAINT_COLORS.silver} />
        </HeroPanel>
      }
      title={translate(hasRestoreFailed ? 'garage.unrestoredTitle' : 'garage.emptyTitle')}
      message={translate(hasRestoreFailed ? 'garage.unrestoredMessage' : 'garage.emptyMessage')}
      action={{
        label: translate(hasRestoreFailed ? 'garage.addCar' : 'garage.addFirstCar'),
        onPress: onAddVehicle,
      }}
    />
  )
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: 40 },
})

export default GarageEmptyState
