import type { FakeServer } from '@dev/fakeServer/fakeServer'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import {
  advanceClock,
  createSyncedDevices,
  getModel,
  installFakeTimers,
  saveModel,
  syncInOrder,
} from '@test/syncScenario'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

const DAY_MS = 86_400_000
const VEHICLE = { type: 'vehicle', id: VEHICLE_ID } as const

let server: FakeServer
let phone: TestDevice
let tablet: TestDevice

installFakeTimers()

beforeEach(async () => {
  ;({ server, phone, tablet } = await createSyncedDevices())
})

describe('last write wins', () => {
  test('a second device receives the records', () => {
    expect(tablet.store.getRecords('lap')).toEqual(phone.store.getRecords('lap'))
    expect(getModel(tablet)).toBe('Golf R')
  })

  test('the newer edit wins although it is pushed first', async () => {
    await saveModel(phone, 'older')
    await saveModel(tablet, 'newer')

    await syncInOrder(tablet, phone, tablet)

    expect([getModel(phone), getModel(tablet)]).toEqual(['newer', 'newer'])
  })

  test('an edit made during a push is kept', async () => {
    const removeOverride = server.overrideRoute('POST', '/sync', async (_request, handle) => {
      removeOverride()
      await saveModel(phone, 'during the push')
      return handle()
    })
    await saveModel(phone, 'before the push')

    await syncInOrder(phone, tablet)

    expect([getModel(phone), getModel(tablet)]).toEqual(['during the push', 'during the push'])
  })

  test('a superseded push adopts the stored record', async () => {
    server.overrideRoute('POST', '/sync', (_request, handle) => {
      server.state.saveRecord(TEST_USER_ID, 'vehicle', createVehicle({ model: 'from the web' }))
      return handle()
    })
    await saveModel(phone, 'older')

    await syncInOrder(phone)

    expect(getModel(phone)).toBe('from the web')
  })

  test("pulling the device's own push keeps its record identical", async () => {
    await saveModel(phone, 'GTI')
    const vehicles = phone.store.getRecords('vehicle')

    await syncInOrder(phone)

    expect(phone.store.getRecords('vehicle')).toBe(vehicles)
  })

  test.each([DAY_MS, -DAY_MS])(
    'a clock set by %i ms while offline is corrected',
    async (errorMs) => {
      const [early, late] = errorMs > 0 ? [phone, tablet] : [tablet, phone]
      phone.clockErrorMs = errorMs
      await saveModel(early, 'older')
      await saveModel(late, 'newer')

      await syncInOrder(tablet, phone, tablet)

      expect([getModel(phone), getModel(tablet)]).toEqual(['newer', 'newer'])
    },
  )
})

test('a response that arrives after the app was suspended does not set the clock', async () => {
  server.overrideRoute('GET', '/sync', async (_request, handle) => {
    const response = await handle()
    advanceClock(DAY_MS)
    return response
  })

  await phone.sync()

  expect(phone.store.database.metadata.clockOffsetMs).toBe(0)
})

test('a wrong clock is corrected before a merge although the app was suspended in the pull', async () => {
  phone.clockErrorMs = -DAY_MS
  await saveModel(tablet, 'older')
  await syncInOrder(tablet)
  await saveModel(phone, 'newer')
  const removeOverride = server.overrideRoute('GET', '/sync', async (_request, handle) => {
    removeOverride()
    const response = await handle()
    advanceClock(60_000)
    return response
  })

  await syncInOrder(phone, tablet)

  expect(getModel(tablet)).toBe('newer')
})

describe('deletion', () => {
  test('a deleted car does not return from a stale phone', async () => {
    await phone.store.deleteRecords([VEHICLE])
    await syncInOrder(phone)
    await saveModel(tablet, 'edited on the stale phone')

    await syncInOrder(tablet, phone)

    expect([getModel(phone), getModel(tablet)]).toEqual([undefined, undefined])
    expect(tablet.store.getRecords('lap')).toEqual([])
  })

  test('an older deletion loses to a newer edit, and the children are restored', async () => {
    await phone.store.deleteRecords([VEHICLE])
    await saveModel(tablet, 'newer')

    await syncInOrder(tablet, phone)

    expect(getModel(phone)).toBe('newer')
    expect(phone.store.getRecords('lap')).toHaveLength(1)
  })

  test('a car that is saved again before its deletion is pushed gets its children back', async () => {
    await phone.store.deleteRecords([VEHICLE])
    await saveModel(phone, 'GTI')

    await syncInOrder(phone)

    expect(phone.store.getRecords('lap')).toHaveLength(1)
  })

  test('an acknowledged deletion leaves no record key', async () => {
    await phone.store.deleteRecords([VEHICLE])

    await syncInOrder(phone)

    expect([...phone.storage.values.keys()].filter((key) => /:(vehicle|lap):/.test(key))).toEqual(
      [],
    )
  })
})

test('a record that an earlier app version could not read is pulled after the update', async () => {
  server.state.saveRecord(TEST_USER_ID, 'lap', createLap({ id: 'skipped' }))
  const cursor = String(server.state.getAccount(TEST_USER_ID).revision)
  await phone.store.database.commit((transaction) =>
    transaction.updateMetadata({ cursor, appVersion: '0.9.0' }),
  )

  await syncInOrder(phone)

  expect(phone.store.getRecord('lap', 'skipped')).toBeDefined()
})

describe('after the server is restored from an older backup', () => {
  beforeEach(async () => {
    const account = server.state.getAccount(TEST_USER_ID)
    const backup = { revision: account.revision, records: new Map(account.records) }
    await saveModel(phone, 'GTI')
    await phone.store.saveRecord('lap', createLap({ id: 'recent' }))
    await syncInOrder(phone)
    Object.assign(account, backup)
  })

  test.each([false, true])(
    'an acknowledged edit is kept (needsFullPull=%s)',
    async (needsFullPull) => {
      await phone.store.database.commit((transaction) =>
        transaction.updateMetadata({ needsFullPull }),
      )

      await syncInOrder(phone, tablet)

      expect([getModel(phone), getModel(tablet)]).toEqual(['GTI', 'GTI'])
    },
  )

  test('a record that the backup lacks is pushed again', async () => {
    await syncInOrder(phone)

    expect(server.state.getRecord(TEST_USER_ID, 'lap', 'recent')).toBeDefined()
  })
})

test('a first restore publishes its progress page by page', async () => {
  server.state.pullPageSize = 1
  const newPhone = await launchSignedInDevice(server)
  const progress = new Set()
  newPhone.client.state.subscribe((state) => progress.add(state.syncActivity.restoreProgress))

  await newPhone.sync()

  expect([...progress]).toEqual([
    null,
    { receivedCount: 0, totalCount: 0 },
    { receivedCount: 1, totalCount: 2 },
    { receivedCount: 2, totalCount: 2 },
  ])
})
