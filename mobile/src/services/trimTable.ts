import AsyncStorage from '@react-native-async-storage/async-storage'
import type { AxiosInstance } from 'axios'

import { toTrimRow, type TrimRow } from '@/domain/trims'
import { SNAPSHOT_ETAG, SNAPSHOT_TRIM_ROWS } from '@/services/generated/vehicleSnapshot'
import { fetchChangedTrims } from '@/services/vehicleService'

const STORAGE_KEY = 'rennbuch/trimTable'

export interface TrimTable {
  etag: string
  rows: TrimRow[]
}

interface StoredTrimTable extends TrimTable {
  /** The snapshot of the app version that stored this table. A newer snapshot supersedes it. */
  snapshotEtag: string
}

export const BUNDLED_TRIM_TABLE: TrimTable = { etag: SNAPSHOT_ETAG, rows: SNAPSHOT_TRIM_ROWS }

/** Resolves with the last downloaded table, or with the bundled one. */
export const readTrimTable = async (): Promise<TrimTable> => {
  const text = await AsyncStorage.getItem(STORAGE_KEY)
  const stored: StoredTrimTable | null = JSON.parse(text ?? 'null')
  return stored?.snapshotEtag === SNAPSHOT_ETAG ? stored : BUNDLED_TRIM_TABLE
}

/** Resolves with the server's table, and stores it when it differs from `current`. */
export const refreshTrimTable = async (
  client: AxiosInstance,
  current: TrimTable,
): Promise<TrimTable> => {
  const changed = await fetchChangedTrims(client, current.etag)
  if (!changed) {
    return current
  }
  const table: StoredTrimTable = {
    etag: changed.etag,
    rows: changed.trims.map(toTrimRow),
    snapshotEtag: SNAPSHOT_ETAG,
  }
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(table))
  return table
}
