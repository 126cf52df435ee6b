export type ExportParamList = {
  ExportBuildSheet: { vehicleId: string }
}

export const exportScreens = {}
