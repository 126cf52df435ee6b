import { StyleSheet } from 'react-native'

import Stack from '@/components/Stack'
import Text from '@/components/Text'
import type { Vehicle } from '@/domain/records'
import { getVehicleName } from '@/domain/vehicle'
import { joinLabels } from '@/utils/joinLabels'

interface VehicleHeadingProps {
  vehicle: Pick<Vehicle, 'year' | 'make' | 'model' | 'trim' | 'generation'>
}

const VehicleHeading = ({ vehicle }: VehicleHeadingProps) => (
  <Stack gap="none" style={styles.heading}>
    <Text variant="label">
      {joinLabels([`${vehicle.year} ${vehicle.make}`, vehicle.generation])}
    </Text>
    <Text variant="headline" numberOfLines={2}>
      {getVehicleName(vehicle)}
    </Text>
  </Stack>
)

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
})

export default VehicleHeading
