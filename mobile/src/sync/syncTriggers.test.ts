import { focusManager, onlineManager } from '@tanstack/react-query'

import type { SyncEngine } from '@/sync/syncEngine'
import { startSyncTriggers } from '@/sync/syncTriggers'
import type { FakeServer } from '@dev/fakeServer/fakeServer'
import { createLap } from '@test/recordFactories'
import { TEST_USER_ID } from '@test/seedGarage'
import { createSyncedDevices, installFakeTimers } from '@test/syncScenario'
import type { TestDevice } from '@test/testDevice'

let server: FakeServer
let phone: TestDevice
let stopTriggers: () => void

const runTimers = (durationMs = 500) => jest.advanceTimersByTimeAsync(durationMs)
const saveLapOnServer = () => server.state.saveRecord(TEST_USER_ID, 'lap', createLap({ id: 'new' }))
const hasNewLap = () => phone.store.getRecord('lap', 'new') !== undefined

const launchWithTriggers = async () => {
  const { client, store } = await phone.launch()
  stopTriggers = startSyncTriggers({
    syncEngine: client.state.getState().syncEngine as SyncEngine,
    database: store.database,
    sessions: client.sessions,
    network: server.network,
  })
  await runTimers()
}

installFakeTimers()

beforeEach(async () => {
  ;({ server, phone } = await createSyncedDevices())
  onlineManager.setOnline(true)
  focusManager.setFocused(true)
})

afterEach(() => stopTriggers())

test('launch pulls', async () => {
  saveLapOnServer()

  await launchWithTriggers()

  expect(hasNewLap()).toBe(true)
})

test('a notification pulls', async () => {
  await launchWithTriggers()

  saveLapOnServer()
  await runTimers()

  expect(hasNewLap()).toBe(true)
})

test.each([
  ['returning to the foreground', (isActive: boolean) => focusManager.setFocused(isActive)],
  ['reconnecting', (isActive: boolean) => onlineManager.setOnline(isActive)],
])('%s pulls what was missed', async (_name, setActive) => {
  await launchWithTriggers()
  setActive(false)
  saveLapOnServer()
  await runTimers()
  const hadLapWhileInactive = hasNewLap()

  setActive(true)
  await runTimers()

  expect([hadLapWhileInactive, hasNewLap()]).toEqual([false, true])
})

test('local changes in quick succession share one push', async () => {
  await launchWithTriggers()
  server.requests.length = 0

  await phone.store.saveRecord('lap', createLap())
  await phone.store.saveRecord('lap', createLap())
  await runTimers()

  expect(server.getRequests('POST', '/sync')).toHaveLength(1)
  expect(phone.pendingCount).toBe(0)
})

test('an idle app sends no requests', async () => {
  await launchWithTriggers()
  server.requests.length = 0

  await runTimers(600_000)

  expect(server.requests).toEqual([])
})

test('a socket that is refused for an expired token reconnects with a new one', async () => {
  const removeOverride = server.overrideRoute('GET', '/sync', (_request, handle) => {
    removeOverride()
    server.state.accessTokens.clear()
    return handle()
  })
  await launchWithTriggers()
  await runTimers(2000)

  saveLapOnServer()
  await runTimers()

  expect(hasNewLap()).toBe(true)
})
