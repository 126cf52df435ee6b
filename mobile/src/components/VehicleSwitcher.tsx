import { useState } from 'react'
import { useWindowDimensions } from 'react-native'

import Chip from '@/components/Chip'
import OptionSheet from '@/components/OptionSheet'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useSelectedVehicle } from '@/context/useSelectedVehicle'
import { getVehicleName, getVehicleTitle } from '@/domain/vehicle'

/** In a narrower window the chip leaves out the year. */
const MIN_WIDTH_FOR_YEAR = 360

const VehicleSwitcher = () => {
  const translate = useTranslate()
  const { locale } = useFormatter()
  const { vehicles, selectedVehicle, selectVehicle } = useSelectedVehicle()
  const { width } = useWindowDimensions()
  const [isOpen, setIsOpen] = useState(false)

  if (!selectedVehicle) {
    return null
  }
  const name = getVehicleTitle(selectedVehicle, locale)

  return (
    <>
      <Chip
        label={width < MIN_WIDTH_FOR_YEAR ? getVehicleName(selectedVehicle) : name}
        aria-label={translate('garage.selectedCar', { name })}
        trailingIcon="chevron-down"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={translate('garage.switchCar')}
          options={vehicles.map((vehicle) => ({
            value: vehicle.id,
            label: getVehicleTitle(vehicle, locale),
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
