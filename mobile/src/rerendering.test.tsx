import { act, screen } from '@testing-library/react-native'

import Text from '@/components/Text'
import type { TypedDraft } from '@/store/recordTypes'
import { GarageClient } from '@/sync/garageClient'
import {
  createBuildPart,
  createLap,
  createServiceEntry,
  createVehicle,
} from '@test/recordFactories'
import { openTab, press, renderApp } from '@test/renderApp'

// Every string on screen goes through Text, so its calls show what was rendered again.
jest.mock('@/components/Text', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('@/components/Text').default),
}))

const VEHICLES: TypedDraft[] = [
  { type: 'vehicle', record: createVehicle({ stockPowerKw: 200 }) },
  {
    type: 'vehicle',
    record: createVehicle({
      id: 'other-vehicle',
      createdAt: '2026-02-01T00:00:00.000Z',
      model: 'GTI',
      stockPowerKw: 169,
    }),
  },
]

/** Launches the app, and returns a function that saves a record and lists the rendered strings. */
const launchGarage = async (records: TypedDraft[] = []) => {
  const openClient = jest.spyOn(GarageClient, 'open')
  await renderApp({ records: [...VEHICLES, ...records], settings: { unitSystem: 'metric' } })
  const client: GarageClient = await openClient.mock.results.at(-1)?.value
  const { recordStore } = client.state.getState()
  await act(() => recordStore.database.loadHistory())

  return async (draft: TypedDraft) => {
    // A virtualized list renders its remaining rows on a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve, 200)))
    jest.mocked(Text).mockClear()
    await act(() => recordStore.saveRecords([draft]))
    return jest.mocked(Text).mock.calls.flatMap(([{ children }]) => children)
  }
}

test('saving a lap re-renders no text on the Garage', async () => {
  const saveRecord = await launchGarage()

  expect(await saveRecord({ type: 'lap', record: createLap() })).toEqual([])
})

test("installing a part re-renders its car's power and nothing of the other car", async () => {
  const saveRecord = await launchGarage()
  const record = createBuildPart({ state: 'installed', powerDeltaKw: 15 })

  const renderedTexts = await saveRecord({ type: 'buildPart', record })

  expect(renderedTexts).toContain('215')
  expect(screen.getByText('169')).toBeOnTheScreen()
  expect(renderedTexts).not.toContain('169')
})

test('editing a service entry re-renders its row and no other', async () => {
  const entry = createServiceEntry({ type: 'repair', notes: 'Water pump' })
  const otherEntry = createServiceEntry({ type: 'repair', notes: 'Wheel bearing' })
  const saveRecord = await launchGarage(
    [entry, otherEntry].map((record) => ({ type: 'serviceEntry', record })),
  )
  await openTab('Service')
  await screen.findByText('Wheel bearing')

  const record = { ...entry, notes: 'Thermostat' }
  const renderedTexts = await saveRecord({ type: 'serviceEntry', record })

  expect(renderedTexts).toContain('Thermostat')
  expect(renderedTexts).not.toContain('Wheel bearing')
})

test('editing a lap re-renders its row and no other', async () => {
  const trackId = 'builtin-mosport'
  const slowestLap = createLap({ trackId, timeMs: 109_000 })
  const laps = [100_000, 101_000].map((timeMs) => createLap({ trackId, timeMs }))
  const saveRecord = await launchGarage(
    [...laps, slowestLap].map((record) => ({ type: 'lap', record })),
  )
  await openTab('Track')
  await press(/Mosport/)
  await screen.findByText('1:41.000')

  const record = { ...slowestLap, timeMs: 108_000 }
  const renderedTexts = await saveRecord({ type: 'lap', record })

  expect(renderedTexts).toContain('1:48.000')
  expect(renderedTexts).not.toContain('1:41.000')
})
