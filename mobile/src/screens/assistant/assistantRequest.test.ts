import { BUILT_IN_TRACKS } from '@/domain/builtInTracks'
import { SYSTEM_UNITS } from '@/domain/units'
import { type AssistantContext, createAssistantRequest } from '@/screens/assistant/assistantRequest'
import {
  createBuildPart,
  createLap,
  createServiceEntry,
  createVehicle,
} from '@test/recordFactories'

const trackId = BUILT_IN_TRACKS[0]!.id

const createRequest = (overrides: Partial<AssistantContext>) =>
  createAssistantRequest('question', {
    locale: 'en',
    units: SYSTEM_UNITS.metric,
    vehicle: createVehicle(),
    parts: [],
    laps: [],
    customTracks: [],
    serviceEntries: [],
    messages: [],
    today: '2026-07-01',
    ...overrides,
  })

test('laps are summarized by track', () => {
  const laps = [105_200, 107_000].map((timeMs) => createLap({ trackId, timeMs }))

  expect(createRequest({ laps }).trackSummaries).toMatchObject([
    { bestLap: { timeMs: 105_200 }, averageLapMs: 106_100, lapCount: 2 },
  ])
})

test('the wet and dry laps of one date are separate track days', () => {
  const laps = [createLap({ trackId }), createLap({ trackId, conditions: 'wet', timeMs: 120_000 })]

  expect(createRequest({ laps }).trackDays).toMatchObject([
    { conditions: 'dry', bestLapMs: 105_200 },
    { conditions: 'wet', bestLapMs: 120_000 },
  ])
})

test('a reminder counts from the derived odometer', () => {
  const serviceEntries = [
    createServiceEntry({ type: 'oil', odometerKm: 50_000 }),
    createServiceEntry({ type: 'repair', date: '2026-06-20', odometerKm: 57_500 }),
  ]

  expect(createRequest({ serviceEntries }).serviceReminders).toMatchObject([
    { type: 'oil', remainingKm: 500, isOverdue: false },
  ])
})

test('the VIN, notes and shops stay on the phone', () => {
  const request = createRequest({
    vehicle: createVehicle({ vin: 'private' }),
    parts: [createBuildPart({ notes: 'private' })],
    laps: [createLap({ trackId, notes: 'private' })],
    serviceEntries: [createServiceEntry({ shop: 'private', notes: 'private' })],
  })

  expect(JSON.stringify(request)).not.toContain('private')
})
