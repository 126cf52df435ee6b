import { RECORD_SCHEMAS, type Draft, type RecordsByType, type RecordType } from '@/domain/records'

export type AnyRecord = RecordsByType[RecordType]

/** The record types that belong to one vehicle and are deleted with it. */
export type VehicleChildType = {
  [Type in RecordType]: RecordsByType[Type] extends { vehicleId: string } ? Type : never
}[RecordType]

export interface RecordReference {
  type: RecordType
  id: string
}

export type TypedDraft = {
  [Type in RecordType]: { type: Type; record: Draft<RecordsByType[Type]> }
}[RecordType]

interface RecordTypeOptions {
  syncDirection: 'pushAndPull' | 'pullOnly' | 'none'
  /** True for the types that the first screen needs. All other types are the history. */
  isLoadedAtLaunch?: boolean
  /** The field that holds the name of the record's file. */
  fileField?: 'photoUri' | 'attachmentUri'
}

export const RECORD_TYPE_OPTIONS: Record<RecordType, RecordTypeOptions> = {
  vehicle: { syncDirection: 'pushAndPull', isLoadedAtLaunch: true, fileField: 'photoUri' },
  buildPart: { syncDirection: 'pushAndPull', isLoadedAtLaunch: true },
  track: { syncDirection: 'pushAndPull' },
  lap: { syncDirection: 'pushAndPull' },
  serviceEntry: { syncDirection: 'pushAndPull', fileField: 'attachmentUri' },
  booking: { syncDirection: 'pullOnly' },
  cartItem: { syncDirection: 'none' },
  checkoutState: { syncDirection: 'none' },
  chatMessage: { syncDirection: 'none' },
}

export const isRecordType = (value: string): value is RecordType =>
  Object.hasOwn(RECORD_SCHEMAS, value)

export const isPushedType = (type: RecordType): boolean =>
  RECORD_TYPE_OPTIONS[type].syncDirection === 'pushAndPull'

export const getRecordKey = ({ type, id }: RecordReference): string => `${type}:${id}`

/** Inverts getRecordKey. Returns null for a key that names no record. */
export const parseRecordKey = (key: string): RecordReference | null => {
  const [type = '', ...idSegments] = key.split(':')
  return isRecordType(type) ? { type, id: idSegments.join(':') } : null
}

export const getVehicleId = (record: AnyRecord | null): string | null =>
  record && 'vehicleId' in record ? record.vehicleId : null

export const getFileName = (type: RecordType, record: AnyRecord | null): string | null => {
  const { fileField } = RECORD_TYPE_OPTIONS[type]
  const fields: Record<string, unknown> | null = record
  const fileName = fileField && fields?.[fileField]
  return typeof fileName === 'string' ? fileName : null
}
