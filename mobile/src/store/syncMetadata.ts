import * as z from 'zod/mini'

export const syncMetadataSchema = z.object({
  /** The `since` parameter of the next pull. */
  cursor: z.nullable(z.string()),
  /** Makes the next pull start from the beginning, to restore records that the phone dropped. */
  needsFullPull: z.boolean(),
  /** The version of the app that pulled up to `cursor`. */
  appVersion: z.optional(z.string()),
  dataEpoch: z.nullable(z.number()),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
  lastServerTimeMs: z.number(),
  /** The end of the last complete sync. Null until the first restore has finished. */
  lastSyncAt: z.nullable(z.string()),
})

export type SyncMetadata = z.infer<typeof syncMetadataSchema>

export const INITIAL_SYNC_METADATA: SyncMetadata = {
  cursor: null,
  needsFullPull: false,
  dataEpoch: null,
  clockOffsetMs: 0,
  lastServerTimeMs: 0,
  lastSyncAt: null,
}
