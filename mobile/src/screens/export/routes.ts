import ExportScreen from '@/screens/export/ExportScreen'

export type ExportParamList = {
  ExportBuildSheet: { vehicleId: string }
}

export const exportScreens = { ExportBuildSheet: ExportScreen }
