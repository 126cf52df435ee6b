import type { RecordsByType } from '@/domain/records'
import type { components } from '@/services/generated/api'
import type { SyncRecord } from '@/services/syncService'

// Compile-time checks only: tsc fails here when a local schema and the API's type diverge.

type Schemas = components['schemas']
type SyncedType = SyncRecord['type']

type ApiData = { [Type in SyncedType]: Schemas[`${Capitalize<Type>}Data`] }
type LocalData = { [Type in SyncedType]: Omit<RecordsByType[Type], 'id' | 'updatedAt'> }

type FieldNames<Data> = { [Type in keyof Data]: keyof Data[Type] }
type AssertAssignable<Source extends Target, Target> = Source

export type ApiAcceptsLocalValues = AssertAssignable<LocalData, ApiData>
export type ApiKnowsEveryLocalField = AssertAssignable<FieldNames<LocalData>, FieldNames<ApiData>>
export type AppKnowsEveryApiField = AssertAssignable<FieldNames<ApiData>, FieldNames<LocalData>>
