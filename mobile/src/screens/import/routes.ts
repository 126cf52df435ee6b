import type { ImportKind } from '@/importers/types'
import ImportScreen from '@/screens/import/ImportScreen'

export type ImportParamList = {
  ImportRecords: { vehicleId: string; kind: ImportKind; trackId?: string }
}

export const importScreens = { ImportRecords: ImportScreen }
