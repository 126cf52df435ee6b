import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import { fromTrimRow } from '@/domain/trims'
import { SNAPSHOT_TRIM_ROWS } from '@/services/generated/vehicleSnapshot'
import { createFakeServer, createTimeoutError } from '@dev/fakeServer/fakeServer'
import { DECODABLE_VIN } from '@dev/fakeServer/vehicleRoutes'
import { createVehicle } from '@test/recordFactories'
import { fill, pickOption, press, readStoredRecords, renderApp, select } from '@test/renderApp'

const VIN_LABEL = 'Vehicle identification number'

const enterVin = async (vin: string) => {
  await press('Add your first car')
  await fill(VIN_LABEL, vin)
}

const openEditForm = async () => {
  await press(/Golf R/)
  await press('Edit car')
}

test('choosing another trim changes the stock power', async () => {
  await renderApp({ settings: { unitSystem: 'imperial' } })
  await enterVin(DECODABLE_VIN)

  await select('Competition')

  expect(screen.getByLabelText('Stock power')).toHaveDisplayValue('444')
})

test('a VIN of another make names the supported makes', async () => {
  await renderApp()

  await enterVin('11111111111111111')

  expect(
    await screen.findByText('Only Audi, VW, BMW, Porsche and Mercedes-Benz are supported.'),
  ).toBeOnTheScreen()
})

test('Retry decodes a VIN whose request timed out', async () => {
  const { server } = await renderApp()
  const restoreRoute = server.overrideRoute('GET', '/vin/:vin', () => {
    throw createTimeoutError()
  })
  await enterVin(DECODABLE_VIN)
  await screen.findByText('Rennbuch is taking too long to answer.')
  restoreRoute()

  await press('Retry')

  expect(await screen.findByText('M3')).toBeOnTheScreen()
})

test('a European VIN preselects the make and leaves the year open', async () => {
  await renderApp()
  await enterVin('WBSBL91000JP00001')

  await press('Choose year, make and model')

  expect(screen.getByRole('button', { name: 'Make, BMW' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Year, Choose' })).toBeOnTheScreen()
})

test('a valid VIN that cannot be decoded offline is not called invalid', async () => {
  const { setOnline } = await renderApp()
  await setOnline(false)

  await enterVin('WBS8M9C51J5K00000')

  expect(screen.getByText('Identify your car to save.')).toBeOnTheScreen()
})

test('the pickers save an import with its VIN while offline', async () => {
  const { setOnline } = await renderApp()
  await setOnline(false)
  await enterVin('WVWZZZAUZJW000001')
  await press('Choose year, make and model')
  await pickOption('Year', '2018')
  await pickOption('Model', 'Golf R')
  await select('Dual-clutch')

  await press('Save to garage')

  await screen.findByText('2018 Golf R')
  expect(await readStoredRecords('vehicle')).toMatchObject([
    { vin: 'WVWZZZAUZJW000001', fitmentKey: expect.stringMatching(/golf-r.*dual-clutch/) },
  ])
})

test('a car that is typed in has no fitment key', async () => {
  await renderApp()
  await press('Add your first car')
  await select('Year, make, model')
  await press('My car isn’t listed')
  await fill('Year', '1988')
  await pickOption('Make', 'Porsche')
  await fill('Model', '944')
  await fill('Stock power', '162')
  await fill('Stock torque', '330')

  await press('Save to garage')

  await screen.findByText('1988 944')
  expect(await readStoredRecords('vehicle')).toMatchObject([
    { stockPowerKw: 162, fitmentKey: null },
  ])
})

test('a trim table from the server is still offered after an offline restart', async () => {
  const server = createFakeServer()
  const newTrim = { ...fromTrimRow(SNAPSHOT_TRIM_ROWS[0]!), yearFrom: 2040, yearTo: 2040 }
  server.overrideRoute('GET', '/vehicle-trims', () => ({
    status: 200,
    body: [newTrim],
    headers: { etag: 'new' },
  }))
  const { restart, setOnline } = await renderApp({ server })
  await press('Add your first car')
  await waitFor(async () => expect(await AsyncStorage.getItem('rennbuch/trimTable')).not.toBeNull())
  await setOnline(false)

  await restart()

  await press('Add your first car')
  await select('Year, make, model')
  await press(/^Year, /)
  expect(await screen.findByRole('radio', { name: '2040' })).toBeOnTheScreen()
})

test('editing in other units keeps the exact values of untouched fields', async () => {
  const vehicle = createVehicle({ stockPowerKw: 214.77, stockTorqueNm: 380, odometerKm: 50_001 })
  await renderApp({
    records: [{ type: 'vehicle', record: vehicle }],
    settings: { unitSystem: 'imperial' },
  })
  await openEditForm()
  await select('Red')

  await press('Save')

  await screen.findByText('Build list')
  expect(await readStoredRecords('vehicle')).toEqual([
    { ...vehicle, paintColor: '#C4262E', updatedAt: expect.any(String) },
  ])
})

test('a failed write is shown and the form keeps its values', async () => {
  await renderApp({ records: [{ type: 'vehicle', record: createVehicle() }] })
  await openEditForm()
  await fill('Stock power', '222')
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'))

  await press('Save')

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Stock power')).toHaveDisplayValue('222')
})

test('discarding the form removes the photo that was picked', async () => {
  const { platform } = await renderApp({ records: [{ type: 'vehicle', record: createVehicle() }] })
  jest
    .mocked(platform.pickers.pickPhoto)
    .mockResolvedValue({ status: 'picked', fileName: 'car.jpg' })
  await openEditForm()
  await press('Photo of your car')
  await press('Choose a photo')
  await press('Back')

  await press('Discard')

  await waitFor(() => expect(platform.files.remove).toHaveBeenCalledWith('car.jpg'))
})

test('the French model name carries over to the text field and back to the picker', async () => {
  await renderApp({ settings: { locale: 'fr' } })
  await press('Ajouter ma première voiture')
  await select('Année et modèle')
  await pickOption('Année', '2011')
  await pickOption('Marque', 'BMW')
  await pickOption('Modèle', 'Série 3')

  await press('Ma voiture n’est pas dans la liste')
  expect(screen.getByDisplayValue('Série 3')).toBeOnTheScreen()

  await press('Choisir dans la liste')
  expect(screen.getByLabelText('Modèle, Série 3')).toBeOnTheScreen()
})
