import * as z from 'zod/mini'

import { RECORD_SCHEMAS } from '@/domain/records'
import type { AnyRecord, RecordReference } from '@/store/recordTypes'
import { parseJson } from '@/utils/parseJson'

const DELETION_CAUSES = ['record_deleted', 'vehicle_deleted', 'account_data_deleted'] as const
const REJECTION_CAUSES = [
  ...DELETION_CAUSES,
  'invalid_data',
  'attachment_rejected',
  'attachment_missing',
  'attachment_quota_exceeded',
] as const

export type RejectionCause = (typeof REJECTION_CAUSES)[number]

const queuedChangeSchema = z.object({
  /** The corrected clock at the change, in epoch milliseconds. */
  changedAtMs: z.number(),
  /** The last server time known at the change, which is a lower bound of its true time. */
  lastServerTimeMs: z.number(),
})

export type QueuedChange = z.infer<typeof queuedChangeSchema>

/** Queues a record without changing its `updatedAt`. Clock correction leaves such a change alone. */
export const createUntimedChange = (): QueuedChange => ({ changedAtMs: 0, lastServerTimeMs: 0 })

/** A record and its sync state. Both share one key, so a change is never saved but not queued. */
export interface StoredRecord extends RecordReference {
  updatedAt: string
  /** Null in a tombstone, which is kept until the server acknowledges the deletion. */
  record: AnyRecord | null
  /** Present while the record waits for a push. */
  queuedChange?: QueuedChange
  /** True while the record's file waits for an upload. */
  isUploadQueued?: boolean
  /** Present while the record is listed under "needs attention". */
  rejectionCause?: RejectionCause
  /** The first field that the server refused, with `invalid_data`. */
  rejectedField?: string
  /** True when a record that was deleted on the server exists there again, and a pull skipped it. */
  isServerVersionSkipped?: boolean
}

const storedValueSchema = z.object({
  updatedAt: z.string(),
  record: z.unknown(),
  queuedChange: z.optional(queuedChangeSchema),
  isUploadQueued: z.optional(z.boolean()),
  rejectionCause: z.optional(z.enum(REJECTION_CAUSES)),
  rejectedField: z.optional(z.string()),
  isServerVersionSkipped: z.optional(z.boolean()),
})

/** Leaves out the type and id, which are in the key. */
export const serializeStoredRecord = (stored: StoredRecord): string => {
  const { updatedAt, record, queuedChange, isUploadQueued, rejectionCause, rejectedField } = stored
  return JSON.stringify({
    updatedAt,
    record,
    queuedChange,
    isUploadQueued,
    rejectionCause,
    rejectedField,
    isServerVersionSkipped: stored.isServerVersionSkipped,
  })
}

/** Returns null when `text` is not a stored record of the referenced type and id. */
export const parseStoredRecord = (
  reference: RecordReference,
  text: string,
): StoredRecord | null => {
  const value = parseJson(storedValueSchema, text)
  if (!value || Number.isNaN(Date.parse(value.updatedAt))) {
    return null
  }
  if (value.record === null) {
    return { ...reference, ...value, record: null }
  }
  const record = RECORD_SCHEMAS[reference.type].safeParse(value.record).data
  return record?.id === reference.id ? { ...reference, ...value, record } : null
}

/** True when the server no longer has the record, and this copy exists only for the user to review. */
export const isDeletedOnServer = ({ rejectionCause }: StoredRecord): boolean =>
  DELETION_CAUSES.some((cause) => cause === rejectionCause)

export const withUpdatedAt = (stored: StoredRecord, updatedAt: string): StoredRecord =>
  stored.updatedAt === updatedAt
    ? stored
    : { ...stored, updatedAt, record: stored.record && { ...stored.record, updatedAt } }
