import { screen } from '@testing-library/react-native'

import type { TypedDraft } from '@/store/recordTypes'
import { createLap, createVehicle } from '@test/recordFactories'
import { fill, openTab, press, renderApp } from '@test/renderApp'

const openTrackForm = async (records: TypedDraft[] = []) => {
  await renderApp({
    records: [
      { type: 'vehicle', record: createVehicle() },
      {
        type: 'track',
        record: { id: 'custom', name: 'Autocross', lengthKm: null, builtIn: false },
      },
      ...records,
    ],
  })
  await openTab('Track')
  await press(/^Autocross/)
  await press('Edit track')
}

test('the name of another track is refused', async () => {
  await openTrackForm()

  await fill('Track name', 'mont tremblant')
  await press('Save track')

  expect(screen.getByText('A track already has this name.')).toBeOnTheScreen()
})

test('deleting a track without laps returns to the list without it', async () => {
  await openTrackForm()

  await press('Delete track')

  expect(screen.getByText('No laps yet')).toBeOnTheScreen()
  expect(screen.queryByText('Autocross')).toBeNull()
})

test('a track with laps cannot be deleted', async () => {
  await openTrackForm([{ type: 'lap', record: createLap({ trackId: 'custom' }) }])

  expect(screen.getByRole('button', { name: 'Delete track' })).toBeDisabled()
})
