import { screen } from '@testing-library/react-native'

import { createBuildPart, createVehicle } from '@test/recordFactories'
import { press, renderApp } from '@test/renderApp'

const vehicle = { type: 'vehicle', record: createVehicle() } as const

test('a card shows the power with the installed parts', async () => {
  const tune = createBuildPart({ state: 'installed', powerDeltaKw: 15 })
  await renderApp({ records: [vehicle, { type: 'buildPart', record: tune }] })

  expect(screen.getByTestId('power-figure')).toHaveTextContent('Power215kW+15')
})

test('Undo brings a deleted car back', async () => {
  await renderApp({ records: [vehicle] })
  await press(/Golf R/)
  await press('More actions')
  await press('Delete car')
  await press('Delete')
  await screen.findByText('Your garage is empty')

  await press('Undo')

  expect(await screen.findByText('Golf R')).toBeOnTheScreen()
})
