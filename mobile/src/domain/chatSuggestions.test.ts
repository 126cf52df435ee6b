import { listSuggestionKeys } from '@/domain/chatSuggestions'
import { createBuildPart, createLap } from '@test/recordFactories'

const NO_HISTORY = { parts: [], laps: [], reminders: [] }
const tune = createBuildPart({ state: 'installed', powerDeltaKw: 30 })

test('a stock car starts with the first mod', () => {
  expect(listSuggestionKeys(NO_HISTORY)[0]).toBe('firstMod')
})

test('added power on stock brakes suggests brakes', () => {
  expect(listSuggestionKeys({ ...NO_HISTORY, parts: [tune] })).toContain('brakesAfterTune')
})

test('upgraded brakes are not suggested again', () => {
  const parts = [tune, createBuildPart({ state: 'installed', system: 'Braking' })]

  expect(listSuggestionKeys({ ...NO_HISTORY, parts })).not.toContain('brakesAfterTune')
})

test('a car with laps is past its first track day', () => {
  expect(listSuggestionKeys({ ...NO_HISTORY, laps: [createLap()] })).not.toContain('firstTrackDay')
})
