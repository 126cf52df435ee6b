import type { PullPage, PushRequest } from '@/services/syncService'
import { createNetworkError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createLap } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import {
  advanceClock,
  createSyncedDevices,
  installFakeTimers,
  syncInOrder,
} from '@test/syncScenario'

installFakeTimers()

const recordPulledRecords = (server: FakeServer): PullPage['records'] => {
  const pulledRecords: PullPage['records'] = []
  server.overrideRoute('GET', '/sync', async (_request, handleByDefault) => {
    const response = await handleByDefault()
    pulledRecords.push(...(response.body as PullPage).records)
    return response
  })
  return pulledRecords
}

test('a device does not download the records that it has pushed', async () => {
  const { server, phone } = await createSyncedDevices()
  const pulledRecords = recordPulledRecords(server)
  await phone.store.saveRecord('lap', createLap({ id: 'pushed' }))

  await syncInOrder(phone)

  expect(server.state.getRecord(TEST_USER_ID, 'lap', 'pushed')).toBeDefined()
  expect(pulledRecords).toEqual([])
})

test('a record that reaches the server between a pull and a push is still pulled', async () => {
  const { server, phone } = await createSyncedDevices()
  server.overrideRoute('POST', '/sync', (_request, handleByDefault) => {
    server.state.saveRecord(TEST_USER_ID, 'lap', createLap({ id: 'concurrent' }))
    return handleByDefault()
  })
  await phone.store.saveRecord('lap', createLap())

  await syncInOrder(phone)

  expect(phone.store.getRecord('lap', 'concurrent')).toBeDefined()
})

describe('a queue of several batches', () => {
  const LAP_COUNT = 3000
  const LAST_LAP_ID = `lap-${LAP_COUNT - 1}`

  const createDevicesWithQueue = async () => {
    const devices = await createSyncedDevices()
    await devices.phone.store.saveRecords(
      Array.from({ length: LAP_COUNT }, (_item, index) => ({
        type: 'lap',
        record: createLap({ id: `lap-${index}` }),
      })),
    )
    devices.server.requests.length = 0
    return devices
  }

  const getPushedBatches = (server: FakeServer) =>
    server.getRequests('POST', '/sync').map(({ body }) => (body as PushRequest).records)

  /** Makes each push take `durationMs`, and counts the pushes that are in flight at once. */
  const trackConcurrency = (server: FakeServer, durationMs: number) => {
    const concurrency = { current: 0, peak: 0 }
    server.overrideRoute('POST', '/sync', async (_request, handleByDefault) => {
      concurrency.current += 1
      concurrency.peak = Math.max(concurrency.peak, concurrency.current)
      advanceClock(durationMs)
      const response = await handleByDefault()
      concurrency.current -= 1
      return response
    })
    return concurrency
  }

  test('reaches another device in batches that the server accepts', async () => {
    const { server, phone, tablet } = await createDevicesWithQueue()

    await syncInOrder(phone, tablet)

    const batchSizes = getPushedBatches(server).map((records) => records.length)
    expect(Math.max(...batchSizes)).toBeLessThanOrEqual(1000)
    expect(tablet.store.getRecords('lap')).toHaveLength(LAP_COUNT + 1)
  })

  test('sends each record once', async () => {
    const { server, phone } = await createDevicesWithQueue()

    await syncInOrder(phone)

    expect(getPushedBatches(server).flat()).toHaveLength(LAP_COUNT)
  })

  test('is not downloaded again', async () => {
    const { server, phone } = await createDevicesWithQueue()
    const pulledRecords = recordPulledRecords(server)

    await syncInOrder(phone)

    expect(pulledRecords).toHaveLength(0)
  })

  test.each([
    { durationMs: 100, expectedConcurrency: 3 },
    { durationMs: 5000, expectedConcurrency: 1 },
  ])(
    'has $expectedConcurrency in flight when a batch takes $durationMs ms',
    async ({ durationMs, expectedConcurrency }) => {
      const { server, phone } = await createDevicesWithQueue()
      const concurrency = trackConcurrency(server, durationMs)

      await syncInOrder(phone)

      expect(concurrency.peak).toBe(expectedConcurrency)
    },
  )

  test('sends only the new version of a record that is edited while it waits', async () => {
    const { server, phone } = await createDevicesWithQueue()
    const removeOverride = server.overrideRoute('POST', '/sync', async (_request, handle) => {
      removeOverride()
      await phone.store.saveRecord('lap', createLap({ id: LAST_LAP_ID, notes: 'edited' }))
      return handle()
    })

    await syncInOrder(phone)

    const versions = getPushedBatches(server)
      .flat()
      .filter(({ id }) => id === LAST_LAP_ID)
    expect(versions.map(({ data }) => data?.notes)).toEqual(['edited'])
  })

  test('is completed by the next sync after one of the concurrent batches fails', async () => {
    const { server, phone, tablet } = await createDevicesWithQueue()
    let pushCount = 0
    server.overrideRoute('POST', '/sync', (_request, handle) => {
      pushCount += 1
      return pushCount === 2 ? Promise.reject(createNetworkError()) : handle()
    })
    expect(await phone.sync()).toBe(false)

    await syncInOrder(phone, tablet)

    expect(tablet.store.getRecords('lap')).toHaveLength(LAP_COUNT + 1)
  })
})
