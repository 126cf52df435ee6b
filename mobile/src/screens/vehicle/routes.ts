import AddVehicleScreen from '@/screens/vehicle/AddVehicleScreen'
import EditVehicleScreen from '@/screens/vehicle/EditVehicleScreen'

export type VehicleParamList = {
  AddVehicle: undefined
  EditVehicle: { vehicleId: string }
}

export const vehicleScreens = { AddVehicle: AddVehicleScreen, EditVehicle: EditVehicleScreen }
