export type ServiceParamList = {
  AddServiceEntry: { vehicleId: string }
}

export const serviceScreens = {}
