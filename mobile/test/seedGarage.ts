import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Platform } from '@/platform/types'
import { writeActiveAccount } from '@/store/deviceRegistry'
import type { TypedDraft } from '@/store/recordTypes'
import type { FakeServer } from '@dev/fakeServer/fakeServer'
import { openRecordStore } from '@test/openRecordStore'

export const TEST_CREDENTIALS = { email: 'owner@example.com', password: 'correct horse' }

/** The id that the fake server gives its first account. */
export const TEST_USER_ID = 'user-1'

interface SeedOptions {
  platform: Pick<Platform, 'tokenStorage'>
  server: FakeServer
  records?: TypedDraft[]
  isSignedIn?: boolean
}

/** Prepares AsyncStorage and the keychain as an earlier launch would have left them. */
export const seedGarage = async ({ platform, server, records = [], isSignedIn }: SeedOptions) => {
  const store = await openRecordStore(AsyncStorage)
  await store.saveRecords(records)

  if (isSignedIn) {
    const { email, password } = TEST_CREDENTIALS
    const account = server.state.findAccount(email) ?? server.state.createAccount(email, password)
    const registry = { installationId: '', firstUserId: null, activeAccount: null }
    await writeActiveAccount(AsyncStorage, registry, account)
    await platform.tokenStorage.write(JSON.stringify(server.state.createSession(account.userId)))
    const lastSyncAt = new Date().toISOString()
    await store.database.commit((transaction) => transaction.updateMetadata({ lastSyncAt }))
  }
}
