import fc from 'fast-check'

import { createFakeServer, createNetworkError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createLap, createVehicle } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { advanceClock, installFakeTimers, syncInOrder } from '@test/syncScenario'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

const DAY_MS = 86_400_000
const STEP_MS = 60_000

const RECORDS = [
  { type: 'vehicle', id: 'vehicle-1', vehicleId: 'vehicle-1' },
  { type: 'vehicle', id: 'vehicle-2', vehicleId: 'vehicle-2' },
  { type: 'lap', id: 'lap-1', vehicleId: 'vehicle-1' },
  { type: 'lap', id: 'lap-2', vehicleId: 'vehicle-1' },
  { type: 'lap', id: 'lap-3', vehicleId: 'vehicle-2' },
] as const

type TestRecord = (typeof RECORDS)[number]

const ACTION_WEIGHTS = {
  edit: 8,
  delete: 1,
  sync: 4,
  syncWithLostResponse: 2,
  syncWithEditDuringPush: 2,
  syncWithKillDuringPush: 1,
  restart: 1,
  setClock: 2,
}

const clockErrorArbitrary = fc.constantFrom(0, DAY_MS, -DAY_MS)

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
      weight,
    })),
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  record: fc.constantFrom(...RECORDS),
  clockErrorMs: clockErrorArbitrary,
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Runs steps on real clients, and tracks the newest write to each record by the true time. */
class Simulation {
  readonly newestLabels = new Map<string, string>()
  readonly deletedIds = new Set<string>()
  private writeCount = 0

  constructor(private readonly server: FakeServer) {}

  async runStep(device: TestDevice, { action, record, clockErrorMs }: Step): Promise<void> {
    advanceClock(STEP_MS)
    switch (action) {
      case 'edit':
        return this.editRecord(device, record)
      case 'delete':
        if (device.store.getRecord(record.type, record.id)) {
          this.deletedIds.add(record.id)
        }
        return device.store.deleteRecords([record])
      case 'sync':
        return void (await device.sync())
      case 'syncWithLostResponse':
        return this.syncWithFault(device, () => Promise.reject(createNetworkError()))
      case 'syncWithEditDuringPush':
        return this.syncWithFault(device, () => this.editRecord(device, record))
      case 'syncWithKillDuringPush':
        return this.syncWithFault(device, () => device.launch())
      case 'restart':
        return void (await device.launch())
      case 'setClock':
        // No client can date a change made between two settings of its clock with no sync between.
        await device.sync()
        device.clockErrorMs = clockErrorMs
    }
  }

  private async editRecord(device: TestDevice, { type, id, vehicleId }: TestRecord) {
    if (type === 'lap' && !device.store.getRecord('vehicle', vehicleId)) {
      return
    }
    advanceClock(STEP_MS)
    this.writeCount += 1
    const label = `write ${this.writeCount}`
    this.newestLabels.set(id, label)
    await (type === 'vehicle'
      ? device.store.saveRecord(type, createVehicle({ id, model: label }))
      : device.store.saveRecord(type, createLap({ id, vehicleId, notes: label })))
  }

  /** Runs `causeFault` after the server has applied the first push and before it responds. */
  private async syncWithFault(device: TestDevice, causeFault: () => Promise<unknown>) {
    const removeOverride = this.server.overrideRoute('POST', '/sync', async (_request, handle) => {
      removeOverride()
      const response = await handle()
      await causeFault()
      return response
    })
    await device.sync()
    removeOverride()
  }
}

const getLabel = (device: TestDevice, { type, id }: TestRecord) =>
  type === 'vehicle'
    ? device.store.getRecord(type, id)?.model
    : device.store.getRecord(type, id)?.notes

installFakeTimers()

test('three devices converge and keep the newest write to each record that nobody deleted', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' }),
      fc.tuple(clockErrorArbitrary, clockErrorArbitrary, clockErrorArbitrary),
      async (steps, initialClockErrors) => {
        const server = createFakeServer()
        server.state.pullPageSize = 2
        const devices: TestDevice[] = []
        for (const clockErrorMs of initialClockErrors) {
          devices.push(Object.assign(await launchSignedInDevice(server), { clockErrorMs }))
        }
        await syncInOrder(...devices)
        const simulation = new Simulation(server)

        for (const step of steps) {
          await simulation.runStep(devices[step.deviceIndex] as TestDevice, step)
        }
        await syncInOrder(...devices, ...devices)

        for (const record of RECORDS) {
          const data = server.state.getRecord(TEST_USER_ID, record.type, record.id)?.data
          const serverLabel = data?.model ?? data?.notes
          expect(devices.map((device) => getLabel(device, record))).toEqual(
            devices.map(() => serverLabel),
          )
          if (![record.id, record.vehicleId].some((id) => simulation.deletedIds.has(id))) {
            expect(serverLabel).toBe(simulation.newestLabels.get(record.id))
          }
        }
        expect(devices.map((device) => device.pendingCount)).toEqual([0, 0, 0])
      },
    ),
    { numRuns: 100 },
  ))
