import { getErrorCode } from '@/services/apiError'
import { createNetworkError, createTimeoutError } from '@dev/fakeServer/fakeServer'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createSyncedDevices, installFakeTimers } from '@test/syncScenario'
import type { TestDevice } from '@test/testDevice'

/** Resolves with the request's error code, or with `ok`. Runs the retry timers. */
const getOutcome = async (device: TestDevice, method = 'GET'): Promise<string> => {
  const request = device.client.apiClient.request({ method, url: '/sync', data: { records: [] } })
  const outcome = request.then(() => 'ok', getErrorCode)
  await jest.advanceTimersByTimeAsync(5000)
  return outcome
}

const throwError = (createError: () => Error) => () => {
  throw createError()
}

installFakeTimers()

describe('an expired access token', () => {
  const createScenario = async () => {
    const scenario = await createSyncedDevices()
    scenario.server.state.accessTokens.clear()
    return scenario
  }

  test('is refreshed once for concurrent calls', async () => {
    const { server, phone } = await createScenario()

    const outcomes = await Promise.all([getOutcome(phone), getOutcome(phone, 'POST')])

    expect(outcomes).toEqual(['ok', 'ok'])
    expect(server.getRequests('POST', '/auth/refresh')).toHaveLength(1)
  })

  test('is replaced in the keychain', async () => {
    const { server, phone } = await createScenario()

    await getOutcome(phone)

    expect(phone.keychainValue).toContain([...server.state.accessTokens.keys()].join())
  })

  test('signs out and keeps the records when the refresh is refused', async () => {
    const { server, phone } = await createScenario()
    server.state.refreshTokens.clear()

    await getOutcome(phone)

    expect(phone.client.state.getState()).toMatchObject({ account: null, isSessionExpired: true })
    expect(phone.store.getRecords('lap')).toHaveLength(1)
  })

  test('signs out when the refreshed token is refused too', async () => {
    const { server, phone } = await createScenario()
    server.overrideRoute('GET', '/sync', () => createErrorResponse(401, 'invalid_token'))

    await getOutcome(phone)

    expect(server.getRequests('POST', '/auth/refresh')).toHaveLength(1)
    expect(phone.client.state.getState().account).toBeNull()
  })

  test.each([
    ['network_error', throwError(createNetworkError)],
    ['timeout', throwError(createTimeoutError)],
    ['server_error', () => ({ status: 500 })],
  ])('does not sign out when the refresh fails with %s', async (expectedCode, handle) => {
    const { server, phone } = await createScenario()
    server.overrideRoute('POST', '/auth/refresh', handle)

    expect(await getOutcome(phone)).toBe(expectedCode)
    expect(phone.client.state.getState().account).not.toBeNull()
  })

  test('a refresh that ends after a sign-out stores no tokens', async () => {
    const { server, phone } = await createScenario()
    server.overrideRoute('POST', '/auth/refresh', async (_request, handle) => {
      const response = await handle()
      await phone.client.signOut()
      return response
    })

    await getOutcome(phone)

    expect(phone.keychainValue).toBeNull()
  })
})

test.each([
  ['GET', 3],
  ['POST', 1],
] as const)('a %s is sent %i times while the network fails', async (method, expectedCount) => {
  const { server, phone } = await createSyncedDevices()
  server.requests.length = 0
  server.overrideRoute(method, '/sync', throwError(createNetworkError))

  expect(await getOutcome(phone, method)).toBe('network_error')
  expect(server.requests).toHaveLength(expectedCount)
})

test('a plain-text 413 is payload_too_large', async () => {
  const { server, phone } = await createSyncedDevices()
  server.overrideRoute('POST', '/sync', () => ({ status: 413, body: 'Content Too Large' }))

  expect(await getOutcome(phone, 'POST')).toBe('payload_too_large')
})

test('the installation id is the same after a restart', async () => {
  const { server, phone } = await createSyncedDevices()
  server.requests.length = 0

  await getOutcome(phone)
  await getOutcome(await phone.launch())

  const [first, second] = server.requests.map(({ headers }) => headers['x-installation-id'])
  expect(first).toMatch(/^[\w-]{21}$/)
  expect(second).toBe(first)
})
