import { createNetworkError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createLap } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import {
  createSyncedDevices,
  getModel,
  installFakeTimers,
  saveModel,
  syncInOrder,
} from '@test/syncScenario'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

let server: FakeServer
let phone: TestDevice
let tablet: TestDevice

installFakeTimers()

beforeEach(async () => {
  ;({ server, phone, tablet } = await createSyncedDevices())
})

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
  server.state.saveRecord(TEST_USER_ID, 'lap', createLap())
  const newPhone = await launchSignedInDevice(server)
  const removeOverride = server.overrideRoute('GET', '/sync', async ({ query }, handle) => {
    // The third page is requested after the first is stored, and before the second is.
    if (query.since === '2') {
      removeOverride()
      await newPhone.launch()
    }
    return handle()
  })
  await newPhone.sync()
  server.requests.length = 0

  await syncInOrder(newPhone)

  expect(server.requests[0]?.query.since).toBe('1')
  expect(newPhone.store.getRecords('lap')).toHaveLength(2)
})

test('a page is stored although the request for the next one fails', async () => {
  server.state.pullPageSize = 1
  const newPhone = await launchSignedInDevice(server)
  server.overrideRoute('GET', '/sync', ({ query }, handle) =>
    query.since ? createErrorResponse(422, 'invalid_request') : handle(),
  )

  const isSynced = await newPhone.sync()

  expect([isSynced, getModel(newPhone)]).toEqual([false, 'Golf R'])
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
