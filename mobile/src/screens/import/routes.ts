export type ImportParamList = {
  ImportRecords: { vehicleId: string; kind: 'laps' | 'serviceEntries'; trackId?: string }
}

export const importScreens = {}
