import type { VehicleHistory } from '@/exporters/types'
import type { TypedDraft } from '@/store/recordTypes'

export const listHistoryRecords = (history: VehicleHistory): TypedDraft[] => [
  { type: 'vehicle', record: history.vehicle },
  ...history.parts.map((record) => ({ type: 'buildPart' as const, record })),
  ...history.serviceEntries.map((record) => ({ type: 'serviceEntry' as const, record })),
  ...history.laps.map((record) => ({ type: 'lap' as const, record })),
]

export const createCsvFile = (name: string, text: string) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
})
