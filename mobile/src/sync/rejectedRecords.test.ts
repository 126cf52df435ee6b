import {
  discardRecord,
  discardUnreadableRecord,
  requestFullPull,
  retryRecord,
  saveRecordAsCopy,
} from '@/sync/rejectedRecords'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import {
  createSyncedDevices,
  getModel,
  installFakeTimers,
  saveModel,
  syncInOrder,
} from '@test/syncScenario'

const DAY_MS = 86_400_000
const VEHICLE = { type: 'vehicle', id: VEHICLE_ID } as const
const LAP = { type: 'lap', id: 'lap' } as const

installFakeTimers()

describe('an invalid record', () => {
  const createScenario = async () => {
    const scenario = await createSyncedDevices()
    await scenario.phone.store.saveRecords([
      { type: 'lap', record: createLap({ id: 'lap', timeMs: 5 }) },
      { type: 'lap', record: createLap({ id: 'valid' }) },
    ])
    await syncInOrder(scenario.phone, scenario.tablet)
    return scenario
  }

  test('stays on the phone with its cause, also after a restart', async () => {
    const { phone } = await createScenario()

    await phone.launch()

    expect(phone.rejectedRecords).toMatchObject([
      { ...LAP, rejectionCause: 'invalid_data', rejectedField: 'timeMs', record: { timeMs: 5 } },
    ])
  })

  test('does not block the rest of its batch', async () => {
    const { tablet } = await createScenario()

    expect(tablet.store.getRecord('lap', 'valid')).toBeDefined()
  })

  test("is not replaced by another device's edit", async () => {
    const { phone, tablet } = await createScenario()
    await tablet.store.saveRecord('lap', createLap({ id: 'lap', timeMs: 99_000 }))

    await syncInOrder(tablet, phone)

    expect(phone.store.getRecord('lap', 'lap')?.timeMs).toBe(5)
  })

  test('syncs once it is edited', async () => {
    const { phone, tablet } = await createScenario()

    await phone.store.saveRecord('lap', createLap({ id: 'lap', timeMs: 50_000 }))
    await syncInOrder(phone, tablet)

    expect(phone.rejectedRecords).toEqual([])
    expect(tablet.store.getRecord('lap', 'lap')?.timeMs).toBe(50_000)
  })

  test("is replaced by the server's version when discarded", async () => {
    const { phone } = await createScenario()

    await discardRecord(phone.store.database, LAP)
    await syncInOrder(phone)

    expect(phone.rejectedRecords).toEqual([])
    expect(phone.store.getRecord('lap', 'lap')?.timeMs).toBe(105_200)
  })
})

test('discarding a vehicle that the server never accepted leaves no orphan', async () => {
  const { phone } = await createSyncedDevices()
  await phone.store.saveRecord('vehicle', createVehicle({ id: 'new', year: 19 }))
  await phone.store.saveRecord('lap', createLap({ vehicleId: 'new' }))
  await syncInOrder(phone)

  await discardRecord(phone.store.database, { type: 'vehicle', id: 'new' })
  await syncInOrder(phone)

  expect(phone.store.getVehicleRecords('lap', 'new')).toEqual([])
})

describe('a 422 for a whole request', () => {
  const createScenario = async () => {
    const scenario = await createSyncedDevices()
    const removeOverride = scenario.server.overrideRoute('POST', '/sync', ({ body }, handle) =>
      JSON.stringify(body).includes('"refused"')
        ? createErrorResponse(422, 'invalid_request')
        : handle(),
    )
    await scenario.phone.store.saveRecords(
      ['first', 'refused', 'last'].map((id) => ({ type: 'lap', record: createLap({ id }) })),
    )
    await syncInOrder(scenario.phone)
    return { ...scenario, removeOverride }
  }

  test('rejects only the invalid record', async () => {
    const { phone } = await createScenario()

    expect(phone.rejectedRecords.map(({ id }) => id)).toEqual(['refused'])
    expect(phone.pendingCount).toBe(0)
  })

  test('can be retried', async () => {
    const { phone, tablet, removeOverride } = await createScenario()
    removeOverride()

    await retryRecord(phone.store.database, { type: 'lap', id: 'refused' })
    await syncInOrder(phone, tablet)

    expect(tablet.store.getRecord('lap', 'refused')).toBeDefined()
  })
})

describe('changes to a car that was deleted elsewhere', () => {
  const createScenario = async () => {
    const scenario = await createSyncedDevices()
    const { phone, tablet } = scenario
    await tablet.store.deleteRecords([VEHICLE])
    await syncInOrder(tablet)
    await phone.store.saveRecord('vehicle', createVehicle({ model: 'GTI' }))
    await phone.store.saveRecord('lap', createLap({ id: 'new', timeMs: 99_000 }))
    await syncInOrder(phone)
    return scenario
  }

  test('wait under needs attention', async () => {
    const { phone } = await createScenario()

    expect(phone.rejectedRecords).toMatchObject([
      { ...VEHICLE, rejectionCause: 'record_deleted' },
      { type: 'lap', id: 'new', rejectionCause: 'vehicle_deleted' },
    ])
  })

  test('can be saved as a copy of the car with its new lap', async () => {
    const { phone, tablet } = await createScenario()

    await saveRecordAsCopy(phone.store.database, VEHICLE)
    await syncInOrder(phone, tablet)

    const [copy] = tablet.store.getRecords('vehicle')
    expect(copy?.model).toBe('GTI')
    expect(tablet.store.getRecords('lap')).toMatchObject([{ vehicleId: copy?.id, timeMs: 99_000 }])
    expect(phone.rejectedRecords).toEqual([])
  })

  test.each([discardRecord, saveRecordAsCopy])(
    'no longer hide a car that has the same id after an erasure (%p)',
    async (resolveRecord) => {
      const { phone, tablet } = await createScenario()
      await tablet.client.deleteAccountData()
      await saveModel(tablet, 'after the erasure')
      await syncInOrder(tablet, phone)

      await resolveRecord(phone.store.database, VEHICLE)
      await syncInOrder(phone)

      expect(getModel(phone)).toBe('after the erasure')
    },
  )

  test('a lap can be saved to another car', async () => {
    const { phone } = await createScenario()
    await phone.store.saveRecord('vehicle', createVehicle({ id: 'other' }))

    await saveRecordAsCopy(phone.store.database, { type: 'lap', id: 'new' }, 'other')

    expect(phone.store.getVehicleRecords('lap', 'other')).toMatchObject([{ timeMs: 99_000 }])
  })
})

test('discarding a change to erased data restores the record that now has its id', async () => {
  const { phone, tablet } = await createSyncedDevices()
  await saveModel(tablet, 'before the erasure')
  await phone.client.deleteAccountData()
  await saveModel(phone, 'after the erasure')
  await syncInOrder(phone, tablet)

  await discardRecord(tablet.store.database, VEHICLE)
  await syncInOrder(tablet)

  expect(getModel(tablet)).toBe('after the erasure')
})

test('the pull that reveals an erasure also corrects the time of the rejected change', async () => {
  const { phone, tablet } = await createSyncedDevices()
  tablet.clockErrorMs = DAY_MS
  await saveModel(tablet, 'GTI')
  const updatedAt = new Date().toISOString()
  await phone.client.deleteAccountData()

  await syncInOrder(tablet)

  expect(tablet.rejectedRecords).toMatchObject([{ ...VEHICLE, updatedAt }])
})

describe('an unreadable record', () => {
  const createScenario = async () => {
    const { phone } = await createSyncedDevices()
    phone.storage.values.set('rennbuch:v1:first:lap:lap', '{"truncated')
    return phone.launch()
  }

  test('is restored from the server by a full pull', async () => {
    const phone = await createScenario()

    await requestFullPull(phone.store.database)
    await syncInOrder(phone)

    expect(phone.store.getRecord('lap', 'lap')).toBeDefined()
    expect(phone.store.database.unreadableRecords).toEqual([])
  })

  test('is no longer listed once discarded', async () => {
    const phone = await createScenario()

    await discardUnreadableRecord(phone.store.database, LAP)
    await phone.launch()

    expect(phone.store.database.unreadableRecords).toEqual([])
  })
})
