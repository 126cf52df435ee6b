import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse, type FakeResponse } from '@dev/fakeServer/routeTypes'
import { createCartItem } from '@test/cartFactories'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { createSyncedDevices, installFakeTimers, syncInOrder } from '@test/syncScenario'
import { TestDevice } from '@test/testDevice'

const SECOND_EMAIL = 'second@example.com'
const SECOND_USER_ID = 'user-2'

installFakeTimers()

describe('the first sign-in', () => {
  const createScenario = async () => {
    const server = createFakeServer()
    const phone = await new TestDevice(server).launch()
    await phone.store.saveRecord('vehicle', createVehicle())
    await phone.store.saveRecord('cartItem', createCartItem())
    await syncInOrder(await phone.signIn())
    return { server, phone }
  }

  test('uploads the records made before it, without the cart', async () => {
    const { server } = await createScenario()

    expect(server.state.getRecords(TEST_USER_ID).map(({ type }) => type)).toEqual(['vehicle'])
  })

  test('keeps the cart', async () => {
    const { phone } = await createScenario()

    expect(phone.store.getRecords('cartItem')).toHaveLength(1)
  })

  test('lasts across a restart', async () => {
    const { phone } = await createScenario()

    await phone.launch()

    expect(phone.client.state.getState().account?.userId).toBe(TEST_USER_ID)
  })

  test('is cleared from the keychain after a reinstall', async () => {
    const { phone } = await createScenario()

    phone.storage.values.clear()
    await phone.launch()

    expect(phone.client.state.getState().account).toBeNull()
    expect(phone.keychainValue).toBeNull()
  })
})

test('a garage that is erased before the first sign-in is not uploaded', async () => {
  const server = createFakeServer()
  const phone = await new TestDevice(server).launch()
  await phone.store.saveRecord('vehicle', createVehicle())

  await phone.store.database.erase()
  await syncInOrder(await phone.signIn())

  expect(server.state.getRecords(TEST_USER_ID)).toEqual([])
})

test('a system backup whose tokens cannot be decrypted opens signed out, with its garage', async () => {
  const { phone } = await createSyncedDevices()
  jest.spyOn(phone.tokenStorage, 'read').mockRejectedValue(new Error('keystore has no key'))

  await phone.launch()

  expect(phone.client.state.getState().account).toBeNull()
  expect(phone.store.getRecords('lap')).toHaveLength(1)
})

describe('signing out', () => {
  test('keeps the garage and removes the tokens', async () => {
    const { phone } = await createSyncedDevices()

    await phone.client.signOut()
    await phone.launch()

    expect(phone.store.getRecords('lap')).toHaveLength(1)
    expect(phone.keychainValue).toBeNull()
  })

  test('revokes the refresh token', async () => {
    const { server, phone } = await createSyncedDevices()
    const refreshToken = phone.client.sessions.session?.refreshToken

    await phone.client.signOut()
    await jest.advanceTimersByTimeAsync(0)

    expect(server.getRequests('POST', '/auth/logout')).toMatchObject([{ body: { refreshToken } }])
  })

  test('a later deletion syncs at the next sign-in', async () => {
    const { phone, tablet } = await createSyncedDevices()
    await phone.client.signOut()
    await phone.store.deleteRecords([{ type: 'lap', id: 'lap' }])

    await syncInOrder(await phone.signIn(), tablet)

    expect(tablet.store.getRecords('lap')).toEqual([])
  })
})

describe('a second account on the same phone', () => {
  const createScenario = async () => {
    const { server, phone } = await createSyncedDevices()
    phone.fileNames.add('car.jpg')
    await phone.store.saveRecord('vehicle', createVehicle({ photoUri: 'car.jpg' }))
    await phone.store.saveRecord('cartItem', createCartItem())
    await phone.client.signOut()
    await syncInOrder(await phone.signIn(SECOND_EMAIL))
    return { server, phone }
  }

  test("sees none of the first one's records, also after a restart", async () => {
    const { phone } = await createScenario()
    const countAfterSignIn = phone.store.database.cache.getStoredCount('all')

    await phone.launch()

    expect([countAfterSignIn, phone.store.database.cache.getStoredCount('all')]).toEqual([0, 0])
  })

  test("uploads none of the first one's records or files", async () => {
    const { server } = await createScenario()

    expect(server.state.getRecords(SECOND_USER_ID)).toEqual([])
    expect(server.state.getAccount(SECOND_USER_ID).attachments.size).toBe(0)
  })

  test("leaves the first one's cart, queue and files for its return", async () => {
    const { server, phone } = await createScenario()

    await phone.client.signOut()
    await syncInOrder(await (await phone.launch()).signIn())

    expect(phone.store.getRecords('cartItem')).toHaveLength(1)
    expect(server.state.getAccount(TEST_USER_ID).attachments.has('car.jpg')).toBe(true)
  })

  test('does not receive a push that was retried across the switch', async () => {
    const { server, phone } = await createSyncedDevices()
    await phone.store.saveRecord('lap', createLap())
    const removeOverride = server.overrideRoute('POST', '/sync', async () => {
      removeOverride()
      await phone.client.signOut()
      await phone.signIn(SECOND_EMAIL)
      return createErrorResponse(401, 'invalid_token')
    })

    await phone.sync()
    await jest.advanceTimersByTimeAsync(60_000)

    expect(server.state.getRecords(SECOND_USER_ID)).toEqual([])
  })

  test("receives none of the first one's records when a data deletion fails during its sign-in", async () => {
    const { server, phone } = await createSyncedDevices()
    let failDeletion = () => {}
    const deletionResponse = new Promise<FakeResponse>((resolve) => {
      failDeletion = () => resolve(createErrorResponse(500, 'internal_error'))
    })
    server.overrideRoute('DELETE', '/me/data', () => deletionResponse)
    const deletion = phone.client.deleteAccountData()
    await phone.client.signOut()
    jest.spyOn(phone.tokenStorage, 'write').mockImplementationOnce(async () => {
      failDeletion()
      await deletion.catch(() => undefined)
    })

    await syncInOrder(await phone.signIn(SECOND_EMAIL))

    expect(server.state.getRecords(SECOND_USER_ID)).toEqual([])
  })
})

describe('deleting account data', () => {
  test("leaves none of the account's records or files on the phone", async () => {
    const { phone } = await createSyncedDevices()
    phone.fileNames.add('car.jpg')
    await phone.store.saveRecord('vehicle', createVehicle({ photoUri: 'car.jpg' }))
    await phone.store.saveRecord('cartItem', createCartItem())

    await phone.client.deleteAccountData()

    expect([...phone.storage.values].join()).not.toContain(VEHICLE_ID)
    expect(phone.fileNames.size).toBe(0)
  })

  test('another signed-in phone uploads nothing again', async () => {
    const { server, phone, tablet } = await createSyncedDevices()
    await tablet.store.saveRecord('vehicle', createVehicle({ model: 'GTI' }))

    await phone.client.deleteAccountData()
    await syncInOrder(tablet, phone)

    expect(server.state.getRecords(TEST_USER_ID)).toEqual([])
    expect([tablet.store.getRecords('vehicle'), tablet.store.getRecords('lap')]).toEqual([[], []])
  })

  test("another phone's unsynced change waits under needs attention", async () => {
    const { phone, tablet } = await createSyncedDevices()
    await tablet.store.saveRecord('lap', createLap({ id: 'new' }))

    await phone.client.deleteAccountData()
    await syncInOrder(tablet)

    expect(tablet.rejectedRecords).toMatchObject([
      { id: 'new', rejectionCause: 'account_data_deleted' },
    ])
  })

  test('a push that races the deletion writes nothing', async () => {
    const { server, phone, tablet } = await createSyncedDevices()
    await tablet.store.saveRecord('lap', createLap())
    server.overrideRoute('POST', '/sync', async (_request, handle) => {
      await phone.client.deleteAccountData()
      return handle()
    })

    await syncInOrder(tablet)

    expect(server.state.getRecords(TEST_USER_ID)).toEqual([])
  })

  test('a record made afterwards syncs', async () => {
    const { phone, tablet } = await createSyncedDevices()
    await phone.client.deleteAccountData()

    await phone.store.saveRecord('vehicle', createVehicle({ id: 'new' }))
    await syncInOrder(phone, tablet)

    expect(tablet.store.getRecords('vehicle')).toMatchObject([{ id: 'new' }])
  })

  test('a refusal changes nothing on the phone', async () => {
    const { server, phone } = await createSyncedDevices()
    server.overrideRoute('DELETE', '/me/data', () => createErrorResponse(409, 'order_pending'))

    await expect(phone.client.deleteAccountData()).rejects.toThrow()

    expect(phone.store.getRecords('lap')).toHaveLength(1)
    expect(await phone.sync()).toBe(true)
  })
})
