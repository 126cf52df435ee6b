export type VehicleParamList = {
  AddVehicle: undefined
  EditVehicle: { vehicleId: string }
}

export const vehicleScreens = {}
