import AsyncStorage from '@react-native-async-storage/async-storage'
import axios from 'axios'

import { env } from '@/config/env'
import {
  downloadSnapshot,
  MAX_CACHED_PART_COUNT,
  MAX_CACHED_VEHICLE_COUNT,
  readSnapshot,
  writeSnapshot,
} from '@/screens/catalog/catalogCache'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createCatalogItem } from '@test/catalogFactories'

const EMPTY_SNAPSHOT = { totalCount: 0, parts: [] }
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000

const downloadParts = (partCount: number, description = '') => {
  const server = createFakeServer()
  const items = Array.from({ length: partCount }, (_, index) =>
    createCatalogItem({ id: `part-${index}`, fitmentKeys: ['key'], description }),
  )
  setCatalogItems(server.state, items)
  const client = axios.create({ baseURL: env.apiUrl, adapter: server.network.httpAdapter })
  return downloadSnapshot(client, 'key', 'en')
}

beforeEach(() => AsyncStorage.clear())

test('a snapshot holds every page of a catalog', async () => {
  expect((await downloadParts(450)).parts).toHaveLength(450)
})

test('a snapshot of a larger catalog stops at the limit and keeps the total', async () => {
  const snapshot = await downloadParts(1500)

  expect([snapshot.parts.length, snapshot.totalCount]).toEqual([MAX_CACHED_PART_COUNT, 1500])
})

test('long descriptions keep a snapshot under the size that Android can read', async () => {
  const snapshot = await downloadParts(1000, 'é'.repeat(2000))

  expect(new Blob([JSON.stringify(snapshot)]).size).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES)
})

test('the least recently written snapshot is removed beyond the limit', async () => {
  const keys = Array.from({ length: MAX_CACHED_VEHICLE_COUNT }, (_, index) => `key-${index}`)
  for (const key of [...keys, 'key-0', 'new-key']) {
    await writeSnapshot(key, EMPTY_SNAPSHOT)
  }

  expect(await readSnapshot('key-0')).toEqual(EMPTY_SNAPSHOT)
  expect(await readSnapshot('key-1')).toBeNull()
})

test('an unreadable snapshot counts as absent', async () => {
  await AsyncStorage.setItem('catalogCache:key', '{"parts":')

  expect(await readSnapshot('key')).toBeNull()
})
