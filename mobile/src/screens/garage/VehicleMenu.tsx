import { useNavigation } from '@react-navigation/native'

import ActionSheet from '@/components/ActionSheet'
import { useRecordActions } from '@/components/useRecordActions'
import { useConfirmation } from '@/context/ConfirmationContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { Vehicle } from '@/domain/records'
import { getVehicleTitle } from '@/domain/vehicle'

interface VehicleMenuProps {
  vehicle: Vehicle
  onClose: () => void
}

const VehicleMenu = ({ vehicle, onClose }: VehicleMenuProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const requestConfirmation = useConfirmation()
  const { deleteWithUndo } = useRecordActions()
  const name = getVehicleTitle(vehicle, locale)

  const deleteVehicle = async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('garage.deleteTitle', { name }),
      message: translate('garage.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      navigation.goBack()
      deleteWithUndo([{ type: 'vehicle', id: vehicle.id }], translate('garage.deleted', { name }))
    }
  }

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        {
          label: translate('garage.editCar'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('EditVehicle', { vehicleId: vehicle.id }),
        },
        {
          label: translate('garage.deleteCar'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteVehicle,
        },
      ]}
    />
  )
}

export default VehicleMenu
