import { act, screen, waitFor } from '@testing-library/react-native'

import type { TypedDraft } from '@/store/recordTypes'
import { createFakeServer, createTimeoutError } from '@dev/fakeServer/fakeServer'
import { createVehicle } from '@test/recordFactories'
import { fill, press, renderApp, select } from '@test/renderApp'
import { TEST_CREDENTIALS, TEST_USER_ID } from '@test/seedGarage'

const GARAGE: TypedDraft[] = [{ type: 'vehicle', record: createVehicle() }]

const openSignIn = async (records: TypedDraft[] = []) => {
  const server = createFakeServer()
  server.state.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password)
  const app = await renderApp({ server, records })
  await press(/^Sync status/)
  await press('Sign in')
  return app
}

const submitCredentials = async (overrides = {}, buttonName = 'Sign in') => {
  const { email, password } = { ...TEST_CREDENTIALS, ...overrides }
  await fill('Email', email)
  await fill('Password', password)
  await press(buttonName)
}

test('signing in shows the restore, then returns to the caller', async () => {
  const { server } = await openSignIn()
  server.state.saveRecord(TEST_USER_ID, 'vehicle', createVehicle())
  server.state.saveRecord(TEST_USER_ID, 'vehicle', createVehicle({ id: 'second' }))
  server.state.pullPageSize = 1
  let releaseSecondPage = () => {}
  const secondPage = new Promise<void>((resolve) => (releaseSecondPage = resolve))
  server.overrideRoute('GET', '/sync', ({ query }, handle) =>
    query.since ? secondPage.then(handle) : handle(),
  )

  await submitCredentials()
  expect(await screen.findByText('1 of 2 items')).toBeOnTheScreen()
  await act(async () => releaseSecondPage())

  expect(await screen.findByText('Your garage is backed up.')).toBeOnTheScreen()
})

test('a first restore that fails says so on the Garage', async () => {
  const { server } = await openSignIn()
  server.overrideRoute('GET', '/sync', () => ({ status: 500 }))
  await submitCredentials()
  await screen.findByText('Sync failed')

  await press('Back')

  expect(await screen.findByText(/^Your garage has not finished syncing/)).toBeOnTheScreen()
  expect(screen.getByText('No cars on this phone yet')).toBeOnTheScreen()
})

test('a wrong password is named and keeps the form', async () => {
  await openSignIn()

  await submitCredentials({ password: 'wrong' })

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_CREDENTIALS.email)
})

test('a timeout offers Retry, which signs in', async () => {
  const { server } = await openSignIn()
  const removeOverride = server.overrideRoute('POST', '/auth/login', () => {
    throw createTimeoutError()
  })
  await submitCredentials()

  removeOverride()
  await press('Retry')

  expect(await screen.findByText('Your garage is backed up.')).toBeOnTheScreen()
})

test('a malformed email and a short new password are refused without a request', async () => {
  const { server } = await openSignIn()
  await select('Create account')

  await submitCredentials({ email: 'owner.example.com', password: 'short' }, 'Create account')

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen()
  expect(server.getRequests('POST', '/auth/register')).toEqual([])
})

test("the phone's garage is uploaded after the prompt is accepted", async () => {
  const { server } = await openSignIn(GARAGE)
  await submitCredentials()

  await press('Back up and sign in')

  await waitFor(() => expect(server.state.getRecords(TEST_USER_ID)).toHaveLength(1))
})

test('declining both prompts uploads nothing and stores no token', async () => {
  const { server, platform } = await openSignIn(GARAGE)
  await submitCredentials()

  await press('Don’t back up')
  await press('Stay signed out')

  await waitFor(() => expect(server.getRequests('POST', '/auth/logout')).toHaveLength(1))
  expect(server.state.getRecords(TEST_USER_ID)).toEqual([])
  expect(platform.tokenStorage.write).not.toHaveBeenCalled()
})

test("erasing the phone's garage signs in without uploading it", async () => {
  const { server, platform } = await openSignIn(GARAGE)
  await submitCredentials()

  await press('Don’t back up')
  await press('Erase and sign in')
  await screen.findByText('Your garage is backed up.')
  await press('Back')

  expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen()
  expect(server.state.getRecords(TEST_USER_ID)).toEqual([])
  expect(platform.tokenStorage.write).toHaveBeenCalled()
})

test('a password reset is requested for the typed email', async () => {
  const { server } = await openSignIn()
  await fill('Email', ` ${TEST_CREDENTIALS.email} `)

  await press('Forgot your password?')
  await press('Send the link')

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen()
  expect(server.getRequests('POST', '/auth/password-reset')).toMatchObject([
    { body: { email: TEST_CREDENTIALS.email, locale: 'en' } },
  ])
})
