import { createNetworkError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import {
  advanceClock,
  createSyncedDevices,
  installFakeTimers,
  syncInOrder,
} from '@test/syncScenario'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

const DAY_MS = 86_400_000
const VEHICLE = { type: 'vehicle', id: VEHICLE_ID } as const

let server: FakeServer
let phone: TestDevice
let tablet: TestDevice

const getModel = (device: TestDevice) => device.store.getRecord('vehicle', VEHICLE_ID)?.model

const saveModel = (device: TestDevice, model: string) => {
  advanceClock()
  return device.store.saveRecord('vehicle', createVehicle({ model }))
}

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

describe('failures', () => {
  const failPushes = () =>
    server.overrideRoute('POST', '/sync', () => createErrorResponse(500, 'internal_error'))

  test('the queue survives a restart', async () => {
    await saveModel(phone, 'GTI')

    await syncInOrder(await phone.launch(), tablet)

    expect(getModel(tablet)).toBe('GTI')
  })

  test('a failed sync is retried with growing delays', async () => {
    await saveModel(phone, 'GTI')
    server.requests.length = 0
    failPushes()

    await phone.sync()
    await jest.advanceTimersByTimeAsync(10_000)

    // The retries follow delays of 1, 2 and 4 s plus jitter; the next delay is 8 s.
    expect(server.getRequests('POST', '/sync')).toHaveLength(4)
  })

  test('a retry empties the queue when the server is back', async () => {
    await saveModel(phone, 'GTI')
    const removeOverride = failPushes()
    await phone.sync()

    removeOverride()
    await jest.advanceTimersByTimeAsync(2000)

    expect(phone.pendingCount).toBe(0)
  })

  test('repeated failures are reported once, without the request', async () => {
    await saveModel(phone, 'GTI')
    failPushes()

    await phone.sync()
    await phone.sync()

    expect(phone.reportError.mock.calls).toEqual([
      [new Error('sync failed with code=internal_error'), { area: 'sync' }],
    ])
  })

  test('a retry after a lost response does not overwrite a later edit', async () => {
    const removeOverride = server.overrideRoute('POST', '/sync', async (_request, handle) => {
      removeOverride()
      await handle()
      throw createNetworkError()
    })
    await saveModel(phone, 'older')
    await phone.sync()
    await saveModel(tablet, 'newer')

    await syncInOrder(tablet, phone)

    expect(getModel(phone)).toBe('newer')
  })

  test('a kill during a restore resumes after the last stored page', async () => {
    server.state.pullPageSize = 1
    const newPhone = await launchSignedInDevice(server)
    const removeOverride = server.overrideRoute('GET', '/sync', async ({ query }, handle) => {
      if (query.since) {
        removeOverride()
        await newPhone.launch()
      }
      return handle()
    })
    await newPhone.sync()
    server.requests.length = 0

    await syncInOrder(newPhone)

    expect(server.requests[0]?.query.since).toBe('1')
    expect(newPhone.store.getRecords('lap')).toHaveLength(1)
  })

  test('full storage fails a pull with its own code, and the page is pulled again', async () => {
    await saveModel(tablet, 'GTI')
    await syncInOrder(tablet)
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'))

    await phone.sync()
    const { errorCode } = phone.client.state.getState().syncActivity
    await syncInOrder(phone)

    expect(errorCode).toBe('storage_error')
    expect(getModel(phone)).toBe('GTI')
  })

  test('a record of an unknown type does not stop a pull', async () => {
    server.state.saveRecord(TEST_USER_ID, 'fuelEntry' as 'lap', { id: 'future' })
    await saveModel(tablet, 'GTI')

    await syncInOrder(tablet, phone)

    expect(getModel(phone)).toBe('GTI')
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

test('2,500 records are pushed in batches that the server accepts', async () => {
  await phone.store.saveRecords(
    Array.from({ length: 2500 }, () => ({ type: 'lap', record: createLap() })),
  )

  await syncInOrder(phone, tablet)

  const batches = server.getRequests('POST', '/sync').map(({ body }) => body as { records: [] })
  expect(Math.max(...batches.map(({ records }) => records.length))).toBeLessThanOrEqual(1000)
  expect(tablet.store.getRecords('lap')).toHaveLength(2501)
})
