import { act, fireEvent, screen } from '@testing-library/react-native'

import type { BuildPart } from '@/domain/records'
import { createBuildPart, createVehicle } from '@test/recordFactories'
import { fill, pickDate, press, readStoredRecords, renderApp } from '@test/renderApp'

const openBuildList = async (parts: BuildPart[]) => {
  const app = await renderApp({
    records: [
      { type: 'vehicle', record: createVehicle() },
      ...parts.map((record) => ({ type: 'buildPart' as const, record })),
    ],
  })
  await press(/Golf R/)
  await press(/^Build list/)
  return app
}

const readPart = async (name: string) =>
  (await readStoredRecords('buildPart')).find((part) => part.name === name)

const installedTune = createBuildPart({
  name: 'Stage 1',
  state: 'installed',
  exclusiveGroup: 'ecu_tune',
  powerDeltaKw: 30,
  installedAt: '2026-01-05',
})
const plannedTune = createBuildPart({
  name: 'Stage 2',
  exclusiveGroup: 'ecu_tune',
  powerDeltaKw: 45,
})

test('an install stores its date and odometer reading', async () => {
  await openBuildList([plannedTune])
  await press(/^Stage 2/)
  await press('Install')
  await pickDate('Install date', '2026-06-01')
  await fill('Odometer', '84,500')

  await press('Mark installed')

  await screen.findByText('Stage 2 installed')
  expect(await readPart('Stage 2')).toMatchObject({
    state: 'installed',
    installedAt: '2026-06-01',
    installedOdoKm: 84_500,
  })
})

test('installing a second tune removes the first after confirmation', async () => {
  await openBuildList([installedTune, plannedTune])
  await press(/^Stage 2/)
  await press('Install')
  await press('Mark installed')

  await press('Replace')

  await screen.findByText('Stage 2 installed')
  expect(await readPart('Stage 1')).toMatchObject({ state: 'removed' })
})

test('a screen reader reinstalls a removed part with one action', async () => {
  await openBuildList([{ ...installedTune, state: 'removed', removedAt: '2026-03-01' }])
  const row = await screen.findByRole('button', { name: /^Stage 1/ })

  await act(
    async () =>
      void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Reinstall' } }),
  )

  await screen.findByText('Stage 1 installed')
  expect(await readPart('Stage 1')).toMatchObject({
    state: 'installed',
    previousInstalls: [{ removedAt: '2026-03-01' }],
  })
})

test('the summary projects the power of the plan', async () => {
  await openBuildList([installedTune, plannedTune])

  expect(await screen.findByTestId('projected-power')).toHaveTextContent(/^With plan245kW\+15/)
})

test('a price that is not a number gets an error and is not saved', async () => {
  await openBuildList([])
  await press('Add a custom part')
  await fill('Name', 'Intake')
  await fill('Price each', '12,3,4')

  await press('Save')

  expect(await screen.findByText('Enter a number, such as 12.5.')).toBeOnTheScreen()
  expect(await readStoredRecords('buildPart')).toEqual([])
})

test('an ambiguous price shows how it was read', async () => {
  await openBuildList([])
  await press('Add a custom part')

  await fill('Price each', '1,250')

  expect(screen.getByText('Read as $1,250.00')).toBeOnTheScreen()
})
