import { SETTINGS_STORAGE_KEY, settingsSchema } from '@/domain/settings'
import { getRecordKey } from '@/store/recordTypes'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import fixture from '@test/fixtures/storage-v1.json'
import { MemoryStorage } from '@test/memoryStorage'
import { TEST_CREDENTIALS } from '@test/seedGarage'
import { TestDevice } from '@test/testDevice'

const FIRST_NAMESPACE_PREFIX = 'rennbuch:v1:first:'

const values = new Map(Object.entries(fixture.asyncStorage))

const launchReleasedPhone = () => {
  const server = createFakeServer()
  server.state.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password)
  const phone = new TestDevice(server, new MemoryStorage(new Map(values)))
  phone.keychainValue = fixture.keychain
  return phone.launch()
}

test('every record opens with its content and its sync state', async () => {
  const { database } = (await launchReleasedPhone()).store

  const records = database.cache.getStoredGroup('all')

  expect(database.unreadableRecords).toEqual([])
  expect(records).toHaveLength(11)
  for (const stored of records) {
    const value = values.get(FIRST_NAMESPACE_PREFIX + getRecordKey(stored))
    expect(stored).toMatchObject(JSON.parse(value ?? ''))
  }
})

test('the session and the sync cursor are kept', async () => {
  const phone = await launchReleasedPhone()

  expect(phone.client.state.getState().account?.email).toBe(TEST_CREDENTIALS.email)
  expect(phone.store.database.metadata).toMatchObject({ cursor: '6', dataEpoch: 0 })
})

test("a second account's hidden garage opens when it signs in", async () => {
  const phone = await launchReleasedPhone()

  await phone.signIn('second@example.com')

  expect(phone.store.getRecords('vehicle')).toMatchObject([{ model: 'M2' }])
})

test('the settings open', () => {
  const settings = settingsSchema.parse(JSON.parse(values.get(SETTINGS_STORAGE_KEY) ?? ''))

  expect(settings).toMatchObject({ locale: 'fr', unitOverrides: { power: 'hp' } })
})
