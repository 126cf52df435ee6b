import type { PullPage } from '@/services/syncService'
import { createLap } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { createSyncedDevices, installFakeTimers, syncInOrder } from '@test/syncScenario'

installFakeTimers()

test('a device does not download the records that it has pushed', async () => {
  const { server, phone } = await createSyncedDevices()
  const pulledRecords: PullPage['records'] = []
  server.overrideRoute('GET', '/sync', async (_request, handleByDefault) => {
    const response = await handleByDefault()
    pulledRecords.push(...(response.body as PullPage).records)
    return response
  })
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
