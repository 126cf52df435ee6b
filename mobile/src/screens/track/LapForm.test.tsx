import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'

import { getToday } from '@/domain/calendarDate'
import type { Lap } from '@/domain/records'
import type { Settings } from '@/domain/settings'
import { createLap, createVehicle } from '@test/recordFactories'
import {
  fill,
  openTab,
  pickDate,
  press,
  readStoredRecords,
  renderApp,
  select,
} from '@test/renderApp'

const PREVIOUS_LAP = createLap({ trackId: 'builtin-icar', timeMs: 107_000 })

const openTrackTab = async (laps: Lap[], settings?: Partial<Settings>) => {
  await renderApp({
    settings,
    records: [
      { type: 'vehicle', record: createVehicle() },
      ...laps.map((record) => ({ type: 'lap' as const, record })),
    ],
  })
  await openTab('Track')
}

const openLapForm = async (laps: Lap[] = [PREVIOUS_LAP], settings?: Partial<Settings>) => {
  await openTrackTab(laps, settings)
  await press(/^(Add a lap|Ajouter un tour)$/)
}

const readNewLaps = async () =>
  (await readStoredRecords('lap')).filter((lap) => lap.id !== PREVIOUS_LAP.id)

test('a faster lap is announced as the new best', async () => {
  await openLapForm()

  await fill('Lap time', '145200')
  await press('Save')

  expect(await screen.findByText('New best lap! 1:45.200 is 1.800 s faster.')).toBeOnTheScreen()
})

test('a lap under 20 seconds is refused', async () => {
  await openLapForm()

  await fill('Lap time', '19999')
  await press('Save')

  expect(screen.getByText('A lap must take from 20 seconds to 15 minutes.')).toBeOnTheScreen()
  expect(await readNewLaps()).toEqual([])
})

test('a time far below the best lap shows a warning', async () => {
  await openLapForm()

  await fill('Lap time', '45200')

  expect(screen.getByText(/Is a digit missing/)).toBeOnTheScreen()
})

test('"Save and add another" leaves only the time to type', async () => {
  await openLapForm()
  await select('Wet')
  await fill('Tires', 'Cup 2')
  await fill('Front left', '220')
  await press(/^Use 220.kPa for the others$/)
  await fill('Lap time', '150000')

  await press('Save and add another')
  await fill('Lap time', '151000')
  await press('Save')

  const setup = { conditions: 'wet', tire: 'Cup 2', pressuresKpa: [220, 220, 220, 220] }
  expect(await readNewLaps()).toMatchObject([setup, setup])
})

test('Done closes the form after a series of laps', async () => {
  await openLapForm()
  await fill('Lap time', '150000')
  await press('Save and add another')

  await press('Done')

  expect(screen.getByLabelText('Laps, 2')).toBeOnTheScreen()
})

test('the setup follows the chosen date', async () => {
  const todayLap = { ...PREVIOUS_LAP, date: getToday(), tire: 'Cup 2' }
  await openLapForm([todayLap, createLap({ date: '2025-06-01', tire: 'PS4S' })])
  expect(screen.getByLabelText('Tires')).toHaveDisplayValue('Cup 2')

  await pickDate('Date', '2025-06-01')

  expect(screen.getByLabelText('Tires')).toHaveDisplayValue('PS4S')
})

test('one pressure makes the other three required', async () => {
  await openLapForm()
  await fill('Lap time', '145200')

  await fill('Front left', '220')
  await press('Save')

  expect(screen.getAllByText('Fill in this field.')).toHaveLength(3)
})

test('commas typed in English are stored and reopen in psi', async () => {
  await openLapForm([PREVIOUS_LAP], { unitSystem: 'metric', unitOverrides: { pressure: 'psi' } })
  await fill('Lap time', '1:45,2')
  await fill('Front left', '32,5')
  await press(/for the others$/)
  await press('Save')

  await press(/^ICAR/)
  await press(/^1:45\.200, /)
  await press('Edit lap')

  expect(screen.getByLabelText('Rear right')).toHaveDisplayValue('32.5')
})

test('editing the time keeps the exact stored pressures', async () => {
  const lap = { ...PREVIOUS_LAP, pressuresKpa: [221.37, 221.37, 210.01, 210.01] }
  await openTrackTab([lap], { unitSystem: 'imperial' })
  await press(/^ICAR/)
  await press(/^1:47\.000, /)
  await press('Edit lap')

  await fill('Lap time', '146000')
  await press('Save')

  expect(await readStoredRecords('lap')).toMatchObject([
    { id: lap.id, timeMs: 106_000, pressuresKpa: lap.pressuresKpa },
  ])
})

test('a double tap on Save stores one lap', async () => {
  await openLapForm()
  await fill('Lap time', '145200')
  const saveButton = screen.getByRole('button', { name: 'Save' })

  await act(async () => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })

  expect(await readNewLaps()).toHaveLength(1)
})

test('a failed write is reported and keeps the typed time', async () => {
  await openLapForm()
  await fill('Lap time', '145200')
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'))

  await press('Save and add another')

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Lap time')).toHaveDisplayValue('1:45.200')
})

test('a custom track typed in French with 4,265 is 4.265 km long', async () => {
  await openLapForm([], { locale: 'fr', unitSystem: 'metric' })
  await press(/^Circuit, /)
  await fill('Chercher par nom ou par ville', 'Autocross Laval')
  await press('Ajouter votre circuit')

  await fill('Longueur', '4,265')
  await press('Enregistrer le circuit')

  expect(await readStoredRecords('track')).toMatchObject([
    { name: 'Autocross Laval', lengthKm: 4.265, builtIn: false },
  ])
})
