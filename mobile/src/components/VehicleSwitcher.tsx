import { useState } from 'react'

import Chip from '@/components/Chip'
import OptionSheet from '@/components/OptionSheet'
import { useTranslate } from '@/context/SettingsContext'
import { useSelectedVehicle } from '@/context/useSelectedVehicle'
import { getVehicleTitle } from '@/domain/vehicle'

const VehicleSwitcher = () => {
  const translate = useTranslate()
  const { vehicles, selectedVehicle, selectVehicle } = useSelectedVehicle()
  const [isOpen, setIsOpen] = useState(false)

  if (!selectedVehicle) {
    return null
  }
  const name = getVehicleTitle(selectedVehicle)

  return (
    <>
      <Chip
        label={name}
        aria-label={translate('garage.selectedCar', { name })}
        trailingIcon="chevron-down"
        maxFontScale={1.2}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={translate('garage.switchCar')}
          options={vehicles.map((vehicle) => ({
            value: vehicle.id,
            label: getVehicleTitle(vehicle),
            description: vehicle.make,
          }))}
          value={selectedVehicle.id}
          onChange={selectVehicle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export default VehicleSwitcher
