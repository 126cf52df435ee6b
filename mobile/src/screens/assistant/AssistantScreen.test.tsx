import { screen, waitFor } from '@testing-library/react-native'

import { type ChatMessage, MAX_THREAD_LENGTH } from '@/domain/chat'
import type { TypedDraft } from '@/store/recordTypes'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createCatalogItem } from '@test/catalogFactories'
import { createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { fill, openTab, press, readStoredRecords, renderApp, select } from '@test/renderApp'

const INPUT_LABEL = 'Your question'
const intake = createCatalogItem()
const pads = createCatalogItem({ id: 'pads', nameEn: 'Track pads', system: 'Braking' })

const renderAssistant = async (records: TypedDraft[] = []) => {
  const app = await renderApp({
    records: [{ type: 'vehicle', record: createVehicle() }, ...records],
  })
  await openTab('Assistant')
  await screen.findByText('What is the best first mod?')
  return app
}

const sendQuestion = async (text: string) => {
  await fill(INPUT_LABEL, text)
  await press('Send')
}

const getInput = () => screen.getByLabelText(INPUT_LABEL)

const createMessage = (sequence: number): ChatMessage => ({
  id: `message-${sequence}`,
  updatedAt: '2026-01-01T00:00:00.000Z',
  createdAt: '2026-01-01T00:00:00.000Z',
  vehicleId: VEHICLE_ID,
  sequence,
  role: sequence % 2 === 0 ? 'user' : 'assistant',
  text: `Message ${sequence}`,
  parts: [],
  highlights: [],
  suggestions: [],
  quota: null,
})

test('an answer comes with the note and the remaining count, and empties the input', async () => {
  await renderAssistant()

  await sendQuestion('More power?')

  expect(await screen.findByText('29 left today')).toBeOnTheScreen()
  expect(screen.getByText('Answer to: More power?')).toBeOnTheScreen()
  expect(screen.getByText(/Automated answer/)).toBeOnTheScreen()
  expect(getInput()).toHaveDisplayValue('')
})

test('a follow-up sends the previous question and its parts', async () => {
  const { server } = await renderAssistant()
  setCatalogItems(server.state, [intake])
  await press('What is the best first mod?')

  await press('Anything cheaper?')

  await screen.findByText('28 left today')
  expect(server.getRequests('POST', '/assistant')[1]?.body).toMatchObject({
    previousExchanges: [{ question: 'What is the best first mod?', partIds: [intake.id] }],
  })
})

test('a recommendation is added to the plan once', async () => {
  const { server } = await renderAssistant()
  setCatalogItems(server.state, [intake, pads])
  await sendQuestion('What next?')

  await press('Add all 2 to plan')

  await waitFor(() => expect(screen.queryByText('Add all 2 to plan')).not.toBeOnTheScreen())
  const parts = await readStoredRecords('buildPart')
  expect(parts.map((part) => `${part.catalogPartId} ${part.state}`).sort()).toEqual([
    'intake planned',
    'pads planned',
  ])
})

test('each vehicle has its own thread', async () => {
  const record = createVehicle({ id: 'other', model: 'Jetta', createdAt: '2026-02-01T00:00:00Z' })
  await renderAssistant([{ type: 'vehicle', record }])
  await sendQuestion('More power?')
  await screen.findByText('Answer to: More power?')

  await press(/2019 Golf R/)
  await select(/Jetta/)

  expect(await screen.findByText('Ask about your Jetta')).toBeOnTheScreen()
  expect(screen.queryByText('Answer to: More power?')).toBeNull()
})

test('a failed request keeps the text and saves nothing', async () => {
  const { server } = await renderAssistant()
  server.overrideRoute('POST', '/assistant', () => createErrorResponse(500, 'server_error'))

  await sendQuestion('More power?')

  expect(await screen.findByText('Retry')).toBeOnTheScreen()
  expect(getInput()).toHaveDisplayValue('More power?')
  expect(await readStoredRecords('chatMessage')).toEqual([])
})

test('the daily limit keeps the text and disables sending', async () => {
  const { server } = await renderAssistant()
  const details = { resetsAt: new Date(Date.now() + 3_600_000).toISOString() }
  server.overrideRoute('POST', '/assistant', () => ({
    status: 429,
    body: { code: 'assistant_limit_reached', details },
  }))

  await sendQuestion('More power?')

  expect(await screen.findByText(/You can ask again at/)).toBeOnTheScreen()
  expect(getInput()).toHaveDisplayValue('More power?')
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('sending is disabled while offline', async () => {
  const { setOnline } = await renderAssistant()
  await fill(INPUT_LABEL, 'More power?')

  await setOnline(false)

  expect(screen.getByText(/The assistant needs a connection/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a question over the limit is kept whole and cannot be sent', async () => {
  await renderAssistant()

  await fill(INPUT_LABEL, 'a'.repeat(1001))

  expect(screen.getByText(/1,001 of 1,000 characters/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a full thread drops its oldest exchange', async () => {
  const messages = Array.from({ length: MAX_THREAD_LENGTH }, (_, index) => createMessage(index))
  await renderAssistant(messages.map((record) => ({ type: 'chatMessage', record })))

  await sendQuestion('More power?')

  await screen.findByText('29 left today')
  await waitFor(async () => {
    const sequences = (await readStoredRecords('chatMessage')).map(({ sequence }) => sequence)
    expect([sequences.length, Math.min(...sequences)]).toEqual([MAX_THREAD_LENGTH, 2])
  })
})
