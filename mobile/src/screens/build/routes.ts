export type BuildParamList = {
  BuildList: { vehicleId: string }
  SystemDetail: { vehicleId: string; system: string }
}

export const buildScreens = {}
