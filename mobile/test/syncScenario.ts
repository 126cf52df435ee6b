import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { launchSignedInDevice, type TestDevice } from '@test/testDevice'

/** Runs the tests of the calling file under fake timers. */
export const installFakeTimers = (): void => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => {
    jest.clearAllTimers()
    jest.useRealTimers()
  })
}

export const advanceClock = (durationMs = 1000): void => jest.setSystemTime(Date.now() + durationMs)

/** Syncs each device in turn, a second apart, and expects success. */
export const syncInOrder = async (...devices: TestDevice[]): Promise<void> => {
  for (const device of devices) {
    advanceClock()
    expect(await device.sync()).toBe(true)
  }
  advanceClock()
}

/** Returns two devices of one account that share a vehicle and a lap with the id `lap`. */
export const createSyncedDevices = async () => {
  const server = createFakeServer()
  const phone = await launchSignedInDevice(server)
  const tablet = await launchSignedInDevice(server)
  await phone.store.saveRecord('vehicle', createVehicle())
  await phone.store.saveRecord('lap', createLap({ id: 'lap' }))
  await syncInOrder(phone, tablet)
  return { server, phone, tablet }
}

export const getModel = (device: TestDevice) => device.store.getRecord('vehicle', VEHICLE_ID)?.model

export const saveModel = (device: TestDevice, model: string) => {
  advanceClock()
  return device.store.saveRecord('vehicle', createVehicle({ model }))
}
