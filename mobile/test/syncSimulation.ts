import fc from 'fast-check'

import { discardRecord } from '@/sync/rejectedRecords'
import { createFakeServer, createNetworkError } from '@dev/fakeServer/fakeServer'
import { createErrorResponse, type FakeResponse } from '@dev/fakeServer/routeTypes'
import { createLap, createVehicle } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { advanceClock, syncInOrder } from '@test/syncScenario'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

const DAY_MS = 86_400_000
const STEP_MS = 60_000

export const OTHER_EMAIL = 'other@example.com'

export const RECORDS = [
  { type: 'vehicle', id: 'vehicle-1', vehicleId: 'vehicle-1' },
  { type: 'vehicle', id: 'vehicle-2', vehicleId: 'vehicle-2' },
  { type: 'vehicle', id: 'vehicle-3', vehicleId: 'vehicle-3' },
  { type: 'lap', id: 'lap-1', vehicleId: 'vehicle-1' },
  { type: 'lap', id: 'lap-2', vehicleId: 'vehicle-1' },
  { type: 'lap', id: 'lap-3', vehicleId: 'vehicle-2' },
  { type: 'lap', id: 'lap-4', vehicleId: 'vehicle-2' },
  { type: 'lap', id: 'lap-5', vehicleId: 'vehicle-3' },
  { type: 'lap', id: 'lap-6', vehicleId: 'vehicle-3' },
] as const

type TestRecord = (typeof RECORDS)[number]

const ACTION_WEIGHTS = { edit: 8, delete: 1, sync: 3, syncWithFault: 8, restart: 1, setClock: 2 }

const FAULT_WEIGHTS = {
  failedRequest: 3,
  lateRequest: 3,
  lostResponse: 3,
  edit: 3,
  delete: 2,
  peerWrite: 6,
  storageFailure: 3,
  kill: 2,
  accountSwitch: 2,
  erasure: 1,
  peerErasure: 1,
}

const createWeightedArbitrary = <Name extends string>(weights: Record<Name, number>) =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name as Name),
      weight,
    })),
  )

export const clockErrorArbitrary = fc.constantFrom(0, DAY_MS, -DAY_MS)

export const stepArbitrary = fc.record({
  action: createWeightedArbitrary(ACTION_WEIGHTS),
  deviceIndex: fc.constantFrom(0, 1, 2),
  editedRecords: fc.subarray([...RECORDS], { minLength: 1 }),
  deletedRecord: fc.constantFrom(...RECORDS),
  clockErrorMs: clockErrorArbitrary,
  fault: createWeightedArbitrary(FAULT_WEIGHTS),
  faultMethod: fc.constantFrom('GET', 'POST'),
  faultRequestIndex: fc.constantFrom(0, 1, 2),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never
type RequestHandler = () => Promise<FakeResponse>

/** Latencies in microtasks, which order concurrent requests without a timer. */
export const latenciesArbitrary = fc.infiniteStream(fc.noBias(fc.constantFrom(0, 30, 100, 300)))

const waitForMicrotasks = async (count: number): Promise<void> => {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve()
  }
}

export const getLabel = (device: TestDevice, { type, id }: TestRecord) =>
  type === 'vehicle'
    ? device.store.getRecord(type, id)?.model
    : device.store.getRecord(type, id)?.notes

/** Runs steps on real clients, and tracks the newest write to each record by the true time. */
export class SyncSimulation {
  readonly server = createFakeServer()
  readonly devices: TestDevice[] = []
  readonly newestLabels = new Map<string, string>()
  readonly deletedIds = new Set<string>()
  /** Push responses that arrived before that of an earlier push. */
  reorderedResponseCount = 0

  private readonly lateRequests: RequestHandler[] = []
  private readonly pushesInFlight: object[] = []
  private writeCount = 0
  private isDataErased = false

  constructor(private readonly latencies: Iterator<number>) {
    this.server.state.pullPageSize = 2
    this.server.overrideRoute('GET', '/sync', (_request, handle) => {
      // Fires the timer of a prefetch, so that the previous page is stored during this request.
      jest.advanceTimersByTime(0)
      return this.handleWithLatency(handle)
    })
    this.server.overrideRoute('POST', '/sync', async (request, handle) => {
      this.pushesInFlight.push(request)
      const response = await this.handleWithLatency(handle)
      const index = this.pushesInFlight.indexOf(request)
      this.pushesInFlight.splice(index, 1)
      this.reorderedResponseCount += index > 0 ? 1 : 0
      return response
    })
  }

  async addDevice(clockErrorMs: number): Promise<void> {
    const device = Object.assign(await launchSignedInDevice(this.server), { clockErrorMs })
    this.devices.push(device)
    await syncInOrder(device)
  }

  async runStep(step: Step): Promise<void> {
    const device = this.getDevice(step.deviceIndex)
    advanceClock(STEP_MS)
    switch (step.action) {
      case 'edit':
        return this.editRecords(device, step.editedRecords)
      case 'delete':
        return this.deleteRecord(device, step.deletedRecord)
      case 'sync':
        await this.syncAndCompare(device)
        return this.deliverLateRequests()
      case 'syncWithFault':
        return this.syncWithFault(device, step)
      case 'restart':
        return void (await device.launch())
      case 'setClock':
        // No client can date a change made between two settings of its clock with no sync between.
        await this.syncAndCompare(device)
        device.clockErrorMs = step.clockErrorMs
    }
  }

  async deliverLateRequests(): Promise<void> {
    await Promise.all(this.lateRequests.splice(0).map((handle) => handle()))
  }

  async discardRejectedRecords(): Promise<void> {
    for (const { store, rejectedRecords } of this.devices) {
      await Promise.all(rejectedRecords.map((stored) => discardRecord(store.database, stored)))
    }
  }

  getServerLabel({ type, id }: TestRecord): unknown {
    const data = this.server.state.getRecord(TEST_USER_ID, type, id)?.data
    return data?.model ?? data?.notes
  }

  /** Detects a change that the cursor has skipped, before a later write replaces it. */
  private async syncAndCompare(device: TestDevice): Promise<void> {
    await syncInOrder(device)
    const records = RECORDS.filter(
      ({ id }) => !device.rejectedRecords.some((item) => item.id === id),
    )
    expect(records.map((record) => getLabel(device, record))).toEqual(
      records.map((record) => this.getServerLabel(record)),
    )
  }

  private getDevice(index: number): TestDevice {
    return this.devices[index % this.devices.length] as TestDevice
  }

  private async handleWithLatency(handle: RequestHandler): Promise<FakeResponse> {
    await waitForMicrotasks(this.latencies.next().value)
    const response = await handle()
    await waitForMicrotasks(this.latencies.next().value)
    return response
  }

  private async editRecords(device: TestDevice, records: TestRecord[]): Promise<void> {
    advanceClock(STEP_MS)
    for (const { type, id, vehicleId } of records) {
      if (type === 'vehicle' || device.store.getRecord('vehicle', vehicleId)) {
        this.writeCount += 1
        const label = `write ${this.writeCount}`
        this.newestLabels.set(id, label)
        await (type === 'vehicle'
          ? device.store.saveRecord(type, createVehicle({ id, model: label }))
          : device.store.saveRecord(type, createLap({ id, vehicleId, notes: label })))
      }
    }
  }

  private async deleteRecord(device: TestDevice, record: TestRecord): Promise<void> {
    if (device.store.getRecord(record.type, record.id)) {
      this.deletedIds.add(record.id)
      await device.store.deleteRecords([record])
    }
  }

  private async syncWithFault(device: TestDevice, step: Step): Promise<void> {
    const { server } = this
    let requestCount = 0
    let faultyResponse: Promise<FakeResponse> | undefined
    const removeOverride = server.overrideRoute(step.faultMethod, '/sync', (_request, handle) => {
      if (requestCount++ !== step.faultRequestIndex) {
        return handle()
      }
      faultyResponse = this.handleWithFault(device, step, handle)
      return faultyResponse
    })
    await device.sync()
    removeOverride()
    // A sync that fails does not wait for its prefetch.
    await faultyResponse?.catch(() => undefined)
    jest.restoreAllMocks()

    if (this.isDataErased) {
      this.isDataErased = false
      this.newestLabels.clear()
      this.deletedIds.clear()
      await syncInOrder(...this.devices)
    }
  }

  private async handleWithFault(device: TestDevice, step: Step, handle: RequestHandler) {
    if (step.fault === 'failedRequest') {
      return createErrorResponse(500, 'internal_error')
    }
    if (step.fault === 'lateRequest') {
      this.lateRequests.push(handle)
      return createErrorResponse(500, 'internal_error')
    }
    const peer = this.getDevice(step.deviceIndex + 1)
    if (step.fault === 'peerWrite') {
      await this.editRecords(peer, step.editedRecords)
      await peer.sync()
      return handle()
    }
    const response = await handle()
    switch (step.fault) {
      case 'lostResponse':
        // The client retries a GET after a network error, on a timer.
        if (step.faultMethod === 'GET') {
          return createErrorResponse(500, 'internal_error')
        }
        throw createNetworkError()
      case 'edit':
        await this.editRecords(device, step.editedRecords)
        break
      case 'delete':
        await this.deleteRecord(device, step.deletedRecord)
        break
      case 'storageFailure':
        jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'))
        break
      case 'kill':
        await device.launch()
        break
      case 'accountSwitch':
        await device.client.signOut()
        await (await device.signIn(OTHER_EMAIL)).sync()
        await device.client.signOut()
        await device.signIn()
        break
      case 'erasure':
      case 'peerErasure':
        await (step.fault === 'erasure' ? device : peer).client.deleteAccountData()
        this.isDataErased = true
    }
    return response
  }
}
