import { UNDO_TIMEOUT_MS } from '@/store/recordStore'
import { MemoryStorage } from '@test/memoryStorage'
import { openRecordStore } from '@test/openRecordStore'
import {
  createBuildPart,
  createLap,
  createServiceEntry,
  createVehicle,
  VEHICLE_ID,
} from '@test/recordFactories'

const VEHICLE = { type: 'vehicle', id: VEHICLE_ID } as const

const createGarage = async () => {
  const storage = new MemoryStorage()
  const remove = jest.fn(async (_fileName: string) => {})
  const store = await openRecordStore(storage, { files: { remove } })
  await store.saveRecords([
    { type: 'vehicle', record: createVehicle({ photoUri: 'car.jpg' }) },
    { type: 'buildPart', record: createBuildPart({ id: 'part' }) },
    { type: 'lap', record: createLap({ id: 'lap' }) },
    { type: 'serviceEntry', record: createServiceEntry({ id: 'oil', attachmentUri: 'bill.pdf' }) },
  ])
  return { storage, store, remove }
}

describe('saving', () => {
  test('a saved record is there at the next launch', async () => {
    const { storage, store } = await createGarage()

    const reopened = await openRecordStore(storage)
    await reopened.database.loadHistory()

    expect(reopened.getRecords('lap')).toEqual(store.getRecords('lap'))
    expect(reopened.getRecords('lap')).toHaveLength(1)
  })

  test('a save writes one key, however large the garage is', async () => {
    const { storage, store } = await createGarage()
    const multiSet = jest.spyOn(storage, 'multiSet')

    await store.saveRecord('lap', createLap())

    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([1])
  })

  test('a batch is written in one multiSet', async () => {
    const { storage, store } = await createGarage()
    const multiSet = jest.spyOn(storage, 'multiSet')

    await store.saveRecords(
      Array.from({ length: 50 }, () => ({ type: 'lap', record: createLap() })),
    )

    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([50])
  })

  test('a save keeps the arrays of other types and vehicles identical', async () => {
    const { store } = await createGarage()
    const vehicles = store.getRecords('vehicle')
    const laps = store.getVehicleRecords('lap', VEHICLE_ID)

    await store.saveRecord('lap', createLap({ vehicleId: 'other' }))

    expect(store.getRecords('vehicle')).toBe(vehicles)
    expect(store.getVehicleRecords('lap', VEHICLE_ID)).toBe(laps)
  })

  test('a record that moves to another vehicle leaves the first one', async () => {
    const { store } = await createGarage()

    await store.saveRecord('lap', createLap({ id: 'lap', vehicleId: 'other' }))

    expect(store.getVehicleRecords('lap', VEHICLE_ID)).toEqual([])
    expect(store.getVehicleRecords('lap', 'other')).toHaveLength(1)
  })

  test('updatedAt advances when the clock goes back', async () => {
    const getTime = jest.fn().mockReturnValueOnce(5000).mockReturnValueOnce(1000)
    const store = await openRecordStore(new MemoryStorage(), { getTime })

    await store.saveRecord('vehicle', createVehicle())
    await store.saveRecord('vehicle', createVehicle())

    expect(store.getRecord('vehicle', VEHICLE_ID)?.updatedAt).toBe(new Date(5001).toISOString())
  })

  test('a draft that could not be read back rejects its whole batch', async () => {
    const { store } = await createGarage()

    const save = store.saveRecords([
      { type: 'lap', record: createLap() },
      { type: 'lap', record: createLap({ timeMs: NaN }) },
    ])

    await expect(save).rejects.toThrow('timeMs')
    expect(store.getRecords('lap')).toHaveLength(1)
  })
})

describe('deleting', () => {
  test('a vehicle is purged with its children when the phone has no account', async () => {
    const { storage, store } = await createGarage()

    await store.deleteRecords([VEHICLE])

    expect([...storage.values]).toEqual([['rennbuch:v1:first:launchIndex', '[]']])
  })

  test("a vehicle's photo and bills are removed with it", async () => {
    const { store, remove } = await createGarage()

    await store.deleteRecords([VEHICLE])

    expect(remove.mock.calls.flat().sort()).toEqual(['bill.pdf', 'car.jpg'])
  })

  test('a replaced photo is removed', async () => {
    const { store, remove } = await createGarage()

    await store.saveRecord('vehicle', createVehicle({ photoUri: 'new.jpg' }))

    expect(remove.mock.calls).toEqual([['car.jpg']])
  })

  test('a file that another record references is kept', async () => {
    const { store, remove } = await createGarage()
    await store.saveRecord('serviceEntry', createServiceEntry({ attachmentUri: 'bill.pdf' }))

    await store.deleteRecords([{ type: 'serviceEntry', id: 'oil' }])

    expect(remove).not.toHaveBeenCalled()
  })
})

describe('a scheduled deletion', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('hides a vehicle and its children at once', async () => {
    const { store } = await createGarage()

    store.scheduleDeletion([VEHICLE], jest.fn())

    expect(store.getRecords('vehicle')).toEqual([])
    expect(store.getRecords('lap')).toEqual([])
  })

  test('reaches the storage after the timeout', async () => {
    const { storage, store } = await createGarage()

    store.scheduleDeletion([VEHICLE], jest.fn())
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS)

    expect((await openRecordStore(storage)).getRecords('vehicle')).toEqual([])
  })

  test('can be undone', async () => {
    const { store } = await createGarage()

    store.scheduleDeletion([VEHICLE], jest.fn()).undo()
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS)

    expect(store.getVehicleRecords('lap', VEHICLE_ID)).toHaveLength(1)
  })

  test('is cancelled by saving the record again', async () => {
    const { store } = await createGarage()

    store.scheduleDeletion([{ type: 'lap', id: 'lap' }], jest.fn())
    await store.saveRecord('lap', createLap({ id: 'lap' }))
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS)

    expect(store.getRecord('lap', 'lap')).toBeDefined()
  })

  test('reports a failed write and shows the record again', async () => {
    const { storage, store } = await createGarage()
    const onError = jest.fn()
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk I/O error'))

    store.scheduleDeletion([VEHICLE], onError)
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS)

    expect(onError).toHaveBeenCalledTimes(1)
    expect(store.getRecords('vehicle')).toHaveLength(1)
  })
})
