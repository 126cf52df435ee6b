import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { BLOCK_BYTES } from '@/importers/textBlocks'
import type { ImportFile } from '@/platform/types'
import { createHarrysLap, createHarrysXml, createImportFile } from '@test/importFixtures'
import { createVehicle } from '@test/recordFactories'
import {
  fill,
  openTab,
  pickDate,
  pickOption,
  press,
  readStoredRecords,
  renderApp,
  select,
} from '@test/renderApp'

const SERVICE_CSV = `Date,Km,Description,Cost
2025-01-10,80000,Oil change,90
2025-02-10,81000,Wipers,30
2025-02-30,84000,Tires,950`

const openImport = async (tabName: 'Track' | 'Service') => {
  const app = await renderApp({ records: [{ type: 'vehicle', record: createVehicle() }] })
  await openTab(tabName)
  await press(/^Import from/)
  return app
}

const importFile = async (tabName: 'Track' | 'Service', file: string | ImportFile) => {
  const { platform } = await openImport(tabName)
  jest
    .mocked(platform.pickers.pickImportFile)
    .mockResolvedValue(typeof file === 'string' ? createImportFile(file) : file)
  await press(/Choose a file/)
}

test('the preview names the bad row before anything is written', async () => {
  await importFile('Service', SERVICE_CSV)

  expect(await screen.findByText('Row 3 · Date')).toBeOnTheScreen()
  expect(screen.getByText('“2025-02-30” is not a valid date.')).toBeOnTheScreen()
  expect(await readStoredRecords('serviceEntry')).toEqual([])
})

test('only the selected rows are written', async () => {
  await importFile('Service', SERVICE_CSV)
  const wipersRow = await screen.findByRole('checkbox', { name: /Wipers/ })
  await act(async () => fireEvent.press(wipersRow))

  await press('Import 1 service entry')

  await screen.findByText('1 entry imported')
  expect(await readStoredRecords('serviceEntry')).toMatchObject([{ type: 'oil', costCents: 9000 }])
})

test('the import waits for the date order and the unit', async () => {
  await importFile('Service', 'Date,Odometer\n01/02/2020,50000')
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled()

  await pickOption('Date order in the file', /Day first/)
  await pickOption('Odometer unit in the file', /Miles/)
  await press('Import 1 service entry')

  await screen.findByText('1 entry imported')
  expect(await readStoredRecords('serviceEntry')).toMatchObject([
    { date: '2020-02-01', odometerKm: 80_467 },
  ])
})

test('a file with several cars imports the laps of the chosen one', async () => {
  await importFile(
    'Track',
    createHarrysXml(
      createHarrysLap({ vehicle: 'M3', lapTime: '01:40.00' }),
      createHarrysLap({ vehicle: 'Golf', lapTime: '01:50.00' }),
    ),
  )

  await press(/^Which car in the file/)
  await select(/^Golf/)
  await press('Import 1 lap')

  await screen.findByText('1 lap imported')
  expect(await readStoredRecords('lap')).toMatchObject([{ timeMs: 110_000 }])
})

test('pasted times are imported to the chosen track and date', async () => {
  await openImport('Track')
  await fill('Or paste lap times', '1:45,2')
  await press('Preview these laps')

  await pickOption('Track', /Mont-Tremblant Nord/)
  await pickDate('Date', '2026-06-13')
  await press('Import 1 lap')

  await screen.findByText('1 lap imported')
  expect(await readStoredRecords('lap')).toMatchObject([{ timeMs: 105_200, date: '2026-06-13' }])
})

test('the lists around the track picker pass a tap on while the keyboard is open', async () => {
  await openImport('Track')
  await fill('Or paste lap times', '1:45,2')
  await press('Preview these laps')

  await press(/^Track, /)

  const enclosingLists = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((list) => within(list).queryByRole('radio', { name: /Mont-Tremblant Nord/ }))
  expect(enclosingLists.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ])
})

test('a failed write keeps the preview', async () => {
  await importFile('Service', SERVICE_CSV)
  await screen.findByText('Row 3 · Date')
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'))

  await press('Import 2 service entries')

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import 2 service entries' })).toBeEnabled()
})

test('a file that is not text is refused with the cause', async () => {
  await importFile('Service', 'PK\x03\x04')

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen()
})

test('Cancel leaves a file that is still being read', async () => {
  await importFile('Track', {
    name: 'session.csv',
    sizeBytes: 4 * BLOCK_BYTES,
    async *readChunks() {
      yield Buffer.alloc(BLOCK_BYTES + 10, '1:45.200\n')
      await new Promise(() => undefined)
    },
  })
  await screen.findByText('24%')

  await press('Cancel')

  expect(await screen.findByRole('button', { name: /Choose a file/ })).toBeOnTheScreen()
})
