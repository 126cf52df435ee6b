import fc from 'fast-check'

import { installFakeTimers, syncInOrder } from '@test/syncScenario'
import {
  clockErrorArbitrary,
  getLabel,
  latenciesArbitrary,
  OTHER_EMAIL,
  RECORDS,
  stepArbitrary,
  SyncSimulation,
} from '@test/syncSimulation'

// A queue of a few records then takes concurrent batches.
jest.mock('@/sync/pushLimits', () => ({
  ...jest.requireActual('@/sync/pushLimits'),
  MAX_BATCH_RECORDS: 2,
}))

const expectConvergence = (simulation: SyncSimulation) => {
  const { server, devices, deletedIds, newestLabels } = simulation
  for (const record of RECORDS) {
    const serverLabel = simulation.getServerLabel(record)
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
