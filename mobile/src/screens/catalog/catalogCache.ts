import AsyncStorage from '@react-native-async-storage/async-storage'
import type { AxiosInstance } from 'axios'
import * as z from 'zod/mini'

import { type CatalogPart, catalogPartSchema } from '@/domain/catalog'
import type { Locale } from '@/domain/settings'
import { listCatalogParts } from '@/services/catalogService'
import { parseJson } from '@/utils/parseJson'

const KEY_PREFIX = 'catalogCache:'
const INDEX_KEY = 'catalogCacheIndex'
const PAGE_SIZE = 200

// These keep a value under Android's limit of about 2 MB, and leave room for the garage.
export const MAX_CACHED_PART_COUNT = 1000
export const MAX_CACHED_VEHICLE_COUNT = 5
const MAX_CACHED_TEXT_LENGTH = 800_000

const snapshotSchema = z.object({
  /** The number of fitting parts, which can exceed the number of saved ones. */
  totalCount: z.number(),
  parts: z.array(catalogPartSchema),
})

/** The parts that fit one fitment key, as last downloaded. */
export type CatalogSnapshot = z.infer<typeof snapshotSchema>

export const downloadSnapshot = async (
  client: AxiosInstance,
  fitmentKey: string,
  locale: Locale,
): Promise<CatalogSnapshot> => {
  const partsById = new Map<string, CatalogPart>()
  let textLength = 0
  let totalCount = 0
  let cursor: string | null | undefined
  do {
    const page = await listCatalogParts(client, { fitmentKey, locale, cursor, limit: PAGE_SIZE })
    totalCount = Math.max(totalCount, page.totalCount)
    cursor = page.nextCursor
    for (const item of page.items) {
      // Parsing drops the fields that the app does not show, such as the long list of keys.
      const part = catalogPartSchema.parse(item)
      textLength += JSON.stringify(part).length
      if (textLength <= MAX_CACHED_TEXT_LENGTH) {
        partsById.set(part.id, part)
      }
    }
  } while (cursor && partsById.size < MAX_CACHED_PART_COUNT && textLength < MAX_CACHED_TEXT_LENGTH)
  return { totalCount, parts: [...partsById.values()] }
}

/** Returns null when nothing readable is stored. */
export const readSnapshot = async (fitmentKey: string): Promise<CatalogSnapshot | null> =>
  parseJson(snapshotSchema, await AsyncStorage.getItem(KEY_PREFIX + fitmentKey))

/** Stores the snapshot, and removes the least recently written ones beyond the limit. */
export const writeSnapshot = async (
  fitmentKey: string,
  snapshot: CatalogSnapshot,
): Promise<void> => {
  const key = KEY_PREFIX + fitmentKey
  const recentKeys = parseJson(z.array(z.string()), await AsyncStorage.getItem(INDEX_KEY)) ?? []
  const storedKeys = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(KEY_PREFIX))
  const orderedKeys = [...new Set([key, ...recentKeys, ...storedKeys])]
  await AsyncStorage.multiSet([
    [key, JSON.stringify(snapshot)],
    [INDEX_KEY, JSON.stringify(orderedKeys.slice(0, MAX_CACHED_VEHICLE_COUNT))],
  ])
  if (orderedKeys.length > MAX_CACHED_VEHICLE_COUNT) {
    await AsyncStorage.multiRemove(orderedKeys.slice(MAX_CACHED_VEHICLE_COUNT))
  }
}
