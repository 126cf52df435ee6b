import fc from 'fast-check'

import { TEST_USER_ID } from '@test/seedGarage'
import { installFakeTimers, syncInOrder } from '@test/syncScenario'
import {
  clockErrorArbitrary,
  latenciesArbitrary,
  OTHER_EMAIL,
  RECORDS,
  stepArbitrary,
  SyncSimulation,
  type TestRecord,
} from '@test/syncSimulation'
import type { TestDevice } from '@test/testDevice'

// A queue of a few records then takes concurrent batches.
jest.mock('@/sync/pushLimits', () => ({
  ...jest.requireActual('@/sync/pushLimits'),
  MAX_BATCH_RECORDS: 2,
}))

const getLabel = (device: TestDevice, { type, id }: TestRecord) =>
  type === 'vehicle'
    ? device.store.getRecord(type, id)?.model
    : device.store.getRecord(type, id)?.notes

const expectConvergence = ({ server, devices, deletedIds, newestLabels }: SyncSimulation) => {
  for (const record of RECORDS) {
    const data = server.state.getRecord(TEST_USER_ID, record.type, record.id)?.data
    const serverLabel = data?.model ?? data?.notes
    expect(devices.map((device) => getLabel(device, record))).toEqual(
      devices.map(() => serverLabel),
    )
    if (![record.id, record.vehicleId].some((id) => deletedIds.has(id))) {
      expect(serverLabel).toBe(newestLabels.get(record.id))
    }
  }
  expect(devices.map((device) => device.pendingCount)).toEqual([0, 0, 0])
  expect(server.state.findAccount(OTHER_EMAIL)?.records.size ?? 0).toBe(0)
}

installFakeTimers()

test('three devices converge and keep the newest write to each record that nobody deleted', async () => {
  let reorderedResponseCount = 0

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' }),
      fc.tuple(clockErrorArbitrary, clockErrorArbitrary, clockErrorArbitrary),
      latenciesArbitrary,
      async (steps, initialClockErrors, latencies) => {
        jest.clearAllTimers()
        const simulation = new SyncSimulation(latencies)
        for (const clockErrorMs of initialClockErrors) {
          await simulation.addDevice(clockErrorMs)
        }

        for (const step of steps) {
          await simulation.runStep(step)
        }
        await simulation.deliverLateRequests()
        await syncInOrder(...simulation.devices)
        await simulation.discardRejectedRecords()
        await syncInOrder(...simulation.devices)

        expectConvergence(simulation)
        reorderedResponseCount += simulation.reorderedResponseCount
      },
    ),
    { numRuns: 50 },
  )

  expect(reorderedResponseCount).toBeGreaterThan(0)
})
