import { discardRecord } from '@/sync/rejectedRecords'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { createSyncedDevices, installFakeTimers, syncInOrder } from '@test/syncScenario'

const createScenario = async () => {
  const scenario = await createSyncedDevices()
  scenario.phone.fileNames.add('car.jpg')
  await scenario.phone.store.saveRecord('vehicle', createVehicle({ photoUri: 'car.jpg' }))
  return scenario
}

installFakeTimers()

test("a car's photo is downloaded by another device", async () => {
  const { phone, tablet } = await createScenario()

  await syncInOrder(phone, tablet)

  expect(await tablet.client.getAttachmentUri('car.jpg')).toBe('file:///car.jpg')
  expect(tablet.fileNames).toContain('car.jpg')
})

test('an edit that keeps the photo does not upload it again', async () => {
  const { server, phone } = await createScenario()
  await syncInOrder(phone)

  await phone.store.saveRecord('vehicle', createVehicle({ photoUri: 'car.jpg', model: 'GTI' }))
  await syncInOrder(phone)

  expect(server.getRequests('PUT', '/attachments/:id')).toHaveLength(1)
})

test('a photo that the server has dropped is uploaded again with the next edit', async () => {
  const { server, phone } = await createScenario()
  await syncInOrder(phone)
  const { attachments } = server.state.getAccount(TEST_USER_ID)
  attachments.clear()

  await phone.store.saveRecord('vehicle', createVehicle({ photoUri: 'car.jpg', model: 'GTI' }))
  await syncInOrder(phone)

  expect([...attachments.keys()]).toEqual(['car.jpg'])
})

test('a failing upload does not block records', async () => {
  const { server, phone, tablet } = await createScenario()
  server.overrideRoute('PUT', '/attachments/:id', () => createErrorResponse(500, 'internal_error'))
  await phone.store.saveRecord('lap', createLap({ id: 'new' }))

  expect(await phone.client.syncNow()).toBe(true)
  await syncInOrder(tablet)

  expect(tablet.store.getRecord('lap', 'new')).toBeDefined()
})

test('an interrupted upload resumes after a restart', async () => {
  const { server, phone } = await createScenario()
  const removeOverride = server.overrideRoute('PUT', '/attachments/:id', () => ({ status: 503 }))
  await phone.sync()
  removeOverride()

  await syncInOrder(await phone.launch())

  expect(server.state.getAccount(TEST_USER_ID).attachments.has('car.jpg')).toBe(true)
})

test.each([
  [413, 'payload_too_large', 'attachment_rejected'],
  [415, 'unsupported_attachment_type', 'attachment_rejected'],
  [409, 'attachment_quota_exceeded', 'attachment_quota_exceeded'],
])('a %i %s needs attention and keeps the file', async (status, code, rejectionCause) => {
  const { server, phone } = await createScenario()
  server.overrideRoute('PUT', '/attachments/:id', () => createErrorResponse(status, code))

  await syncInOrder(phone, phone)

  expect(phone.rejectedRecords).toMatchObject([{ id: VEHICLE_ID, rejectionCause }])
  expect(phone.fileNames).toContain('car.jpg')
})

describe('a file that is missing from the phone', () => {
  test('needs attention, and its record still syncs', async () => {
    const { phone, tablet } = await createScenario()
    phone.fileNames.clear()

    await syncInOrder(phone, tablet)

    expect(phone.rejectedRecords).toMatchObject([{ rejectionCause: 'attachment_missing' }])
    expect(tablet.store.getRecord('vehicle', VEHICLE_ID)?.photoUri).toBe('car.jpg')
  })

  test('can be discarded without its record', async () => {
    const { phone, tablet } = await createScenario()
    phone.fileNames.clear()
    await syncInOrder(phone)

    await discardRecord(phone.store.database, { type: 'vehicle', id: VEHICLE_ID })
    await syncInOrder(phone, tablet)

    expect(tablet.store.getRecord('vehicle', VEHICLE_ID)?.photoUri).toBeNull()
  })
})
