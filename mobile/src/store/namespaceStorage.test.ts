import fc from 'fast-check'

import { MAX_QUESTION_LENGTH, MAX_THREAD_LENGTH } from '@/domain/chat'
import { MemoryStorage } from '@test/memoryStorage'
import { openRecordStore } from '@test/openRecordStore'
import { createBuildPart, createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'

const PREFIX = 'rennbuch:v1:first:'
const INDEX_KEY = `${PREFIX}launchIndex`
const LAP_KEY = `${PREFIX}lap:lap-0`
const CHAT_MESSAGE = {
  vehicleId: VEHICLE_ID,
  role: 'user' as const,
  text: 'x'.repeat(MAX_QUESTION_LENGTH),
  parts: [],
  highlights: [],
  suggestions: [],
  quota: null,
  createdAt: '2026-06-01T14:00:00.000Z',
}

const createStorage = async (lapCount = 2): Promise<MemoryStorage> => {
  const storage = new MemoryStorage()
  const store = await openRecordStore(storage)
  await store.saveRecords([
    { type: 'vehicle', record: createVehicle() },
    { type: 'buildPart', record: createBuildPart() },
    ...Array.from({ length: lapCount }, (_item, index) => ({
      type: 'lap' as const,
      record: createLap({ id: `lap-${index}` }),
    })),
  ])
  return storage
}

const openWithHistory = async (storage: MemoryStorage) => {
  const store = await openRecordStore(storage)
  await store.database.loadHistory()
  return store
}

describe('launch', () => {
  test('lists no keys and reads no lap', async () => {
    const storage = await createStorage()
    const getAllKeys = jest.spyOn(storage, 'getAllKeys')
    const multiGet = jest.spyOn(storage, 'multiGet')

    const store = await openRecordStore(storage)

    expect(store.getVehicleRecords('buildPart', VEHICLE_ID)).toHaveLength(1)
    expect(getAllKeys).not.toHaveBeenCalled()
    expect(multiGet.mock.calls.flat(2)).not.toContain(LAP_KEY)
  })

  test('6,000 laps load, and no value nears the 2 MB that Android can read', async () => {
    const storage = await createStorage(6000)

    const store = await openWithHistory(storage)

    expect(store.getRecords('lap')).toHaveLength(6000)
    expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(2000)
  })

  test('6,000 laps and a full chat thread load without reading the cached catalog', async () => {
    const storage = await createStorage(6000)
    await (
      await openRecordStore(storage)
    ).saveRecords(
      Array.from({ length: MAX_THREAD_LENGTH }, (_item, sequence) => ({
        type: 'chatMessage',
        record: { ...CHAT_MESSAGE, id: `message-${sequence}`, sequence },
      })),
    )
    storage.values.set('catalogCache:golf', 'x'.repeat(3_000_000))
    const multiGet = jest.spyOn(storage, 'multiGet')

    const store = await openWithHistory(storage)

    expect(store.getRecords('lap')).toHaveLength(6000)
    expect(store.getRecords('chatMessage')).toHaveLength(MAX_THREAD_LENGTH)
    expect(multiGet.mock.calls.flat(2)).not.toContain('catalogCache:golf')
  })

  test.each(['', '{"truncated', '{}'])('rebuilds an index that holds %j', async (index) => {
    const storage = await createStorage()
    storage.values.set(INDEX_KEY, index)

    const store = await openRecordStore(storage)

    expect(store.getRecords('vehicle')).toHaveLength(1)
    expect(storage.values.get(INDEX_KEY)).toContain(VEHICLE_ID)
  })

  test('a vehicle that the index lacks is found with the history and indexed again', async () => {
    const storage = await createStorage()
    storage.values.set(INDEX_KEY, '[]')

    await openWithHistory(storage)

    expect((await openRecordStore(storage)).getRecords('vehicle')).toHaveLength(1)
  })

  test('rejects on a read error and writes nothing', async () => {
    const storage = await createStorage()
    const multiSet = jest.spyOn(storage, 'multiSet')
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('disk I/O error'))

    await expect(openRecordStore(storage)).rejects.toThrow('disk I/O error')
    expect(multiSet).not.toHaveBeenCalled()
  })

  test('the history loads at the second attempt after a read error', async () => {
    const storage = await createStorage()
    const store = await openRecordStore(storage)
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'))

    await expect(store.database.loadHistory()).rejects.toThrow('disk I/O error')
    await store.database.loadHistory()

    expect(store.getRecords('lap')).toHaveLength(2)
  })
})

describe('full storage', () => {
  const diskFullError = new Error('database or disk is full')

  test('the garage still opens, even when its index needs a repair', async () => {
    const storage = await createStorage()
    storage.values.delete(INDEX_KEY)
    jest.spyOn(storage, 'multiSet').mockRejectedValue(diskFullError)

    expect((await openWithHistory(storage)).getRecords('lap')).toHaveLength(2)
  })

  test('a save rejects and leaves the records in memory unchanged', async () => {
    const storage = await createStorage()
    const store = await openWithHistory(storage)
    jest.spyOn(storage, 'multiSet').mockRejectedValue(diskFullError)

    await expect(store.saveRecord('vehicle', createVehicle({ model: 'GTI' }))).rejects.toThrow()

    expect(store.getRecord('vehicle', VEHICLE_ID)?.model).toBe('Golf R')
  })

  test('a batch that was written in part is rolled back', async () => {
    const storage = await createStorage()
    const store = await openWithHistory(storage)
    const expectedValues = new Map(storage.values)
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (pairs) => {
      pairs.slice(0, 2).forEach(([key, value]) => storage.values.set(key, value))
      throw diskFullError
    })

    const laps = [createLap({ id: 'lap-0', timeMs: 99_000 }), createLap(), createLap()]
    await expect(
      store.saveRecords(laps.map((record) => ({ type: 'lap', record }))),
    ).rejects.toThrow()

    expect(storage.values).toEqual(expectedValues)
  })

  test('the next save succeeds once there is space', async () => {
    const storage = await createStorage()
    const store = await openWithHistory(storage)
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(diskFullError)

    await expect(store.saveRecord('lap', createLap())).rejects.toThrow()
    await store.saveRecord('lap', createLap())

    expect(store.getRecords('lap')).toHaveLength(3)
  })
})

describe('an unreadable value', () => {
  test('is listed and kept, whatever it holds, and the other records load', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string({ minLength: 1 }), fc.json()), async (value) => {
        const storage = await createStorage()
        storage.values.set(LAP_KEY, value)

        const store = await openWithHistory(storage)

        expect(store.database.unreadableRecords).toEqual([{ type: 'lap', id: 'lap-0' }])
        expect(store.getRecords('lap')).toHaveLength(1)
        expect(storage.values.get(LAP_KEY)).toBe(value)
      }),
    ))

  test('is copied before a record with its id replaces it', async () => {
    const storage = await createStorage()
    storage.values.set(LAP_KEY, '{"truncated')
    const store = await openRecordStore(storage)

    await store.saveRecord('lap', createLap({ id: 'lap-0' }))

    expect(storage.values.get(`${PREFIX}unreadable:lap:lap-0`)).toBe('{"truncated')
    expect(store.database.unreadableRecords).toEqual([])
  })
})

test('no lap is returned while only a part of the history has been read', async () => {
  const storage = await createStorage(600)
  const store = await openRecordStore(storage)
  const readValues = storage.multiGet.bind(storage)
  const lapCounts: number[] = []
  storage.multiGet = (keys) => {
    lapCounts.push(store.getRecords('lap').length)
    return readValues(keys)
  }

  await store.database.loadHistory()

  expect(lapCounts).toEqual([0, 0, 0])
  expect(store.getRecords('lap')).toHaveLength(600)
})
