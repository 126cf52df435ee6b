import { createLargeHistory } from '@test/exportFixtures'
import {
  createHarrysLap,
  createHarrysXml,
  createRaceChronoCsv,
  type RaceChronoRow,
} from '@test/importFixtures'

import type { Phone } from '../support/Phone'
import { CARRERA_S, GOLF_R, GOLF_R_PARTS } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'
import { createCsvFile, listHistoryRecords } from '../support/transferFixtures'

const SESSION_CSV = createRaceChronoCsv([
  [0, 1],
  [64.2, 2],
  [178.315, 3],
  [230, 3, 0],
  [290, 3, 0],
  [291, 3],
  [371.1, 4],
  [483.44, 5],
  [596.311, 6],
  [660, 6],
])

const SERVICE_CSV = `Date,Odometer,Description,Cost,Shop,Invoice
03/04/2024,41200,Oil change,178.85,Atelier Nord,1042
05/06/2024,44950,Front pads and rotors,864.50,Garage Bélanger
01/07/2024,,Insurance,1320,
08/09/2024,49100,Water pump,n/c,Atelier Nord
11/11/2024,52300,Thermostat housing,689,Atelier Nord`

const chooseFile = (phone: Phone, name: string, text: string) =>
  phone.pickFile(
    new RegExp(phone.translate('transfer.import.chooseFile')),
    createCsvFile(name, text),
  )

const chooseAnotherFile = (phone: Phone) =>
  phone.press(phone.translate('transfer.import.chooseAnotherFile'))

captureScreens('export', async ({ launchPhone, capture }) => {
  const largeHistory = createLargeHistory()
  const vehicle = { ...GOLF_R, vin: largeHistory.vehicle.vin }
  const serviceEntries = largeHistory.serviceEntries.slice(-12)
  const history = { ...largeHistory, vehicle, parts: GOLF_R_PARTS, serviceEntries }
  const phone = await launchPhone({
    records: [...listHistoryRecords(history), { type: 'vehicle', record: CARRERA_S }],
  })
  const openExport = async (vehicleName: RegExp) => {
    await phone.press(vehicleName)
    await phone.press(new RegExp(phone.translate('garage.exportPdf')))
  }

  await openExport(/Golf R/)
  await capture(phone, 'export')
  await scrollDown(phone, 600)
  await capture(phone, 'export-preview')
  await scrollDown(phone)
  await capture(phone, 'export-spreadsheets')
  await phone.restart()
  await openExport(/Carrera S/)
  await scrollDown(phone)
  await capture(phone, 'export-stock-car')
})

captureScreens('lap import', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  const { translate } = phone
  await phone.openTab('Track')
  await phone.press(new RegExp(translate('track.importFromTimer')))
  await capture(phone, 'import-laps')

  await phone.fill(translate('transfer.import.pasteLabel'), '1:52.340\n1:53.1\n1:5x.2\n1:52.871')
  await phone.press(translate('transfer.import.previewPasted'))
  await capture(phone, 'import-laps-pasted')
  await chooseAnotherFile(phone)
  await phone.fill(translate('transfer.import.pasteLabel'), '')

  const laps = ['M3', 'Golf R'].map((vehicle) => createHarrysLap({ vehicle, track: 'Club Nord' }))
  await chooseFile(phone, 'LapTimer-All.hlptr', createHarrysXml(...laps))
  await capture(phone, 'import-laps-car-question')
  await phone.pickOption(
    translate('transfer.import.questions.vehicle', { vehicle: 'Golf R' }),
    /^Golf R/,
  )
  await capture(phone, 'import-laps-new-track')
  await chooseAnotherFile(phone)

  await chooseFile(phone, 'session_20260613_tremblant.csv', SESSION_CSV)
  await capture(phone, 'import-laps-preview')
  await scrollDown(phone)
  await capture(phone, 'import-laps-selection')
  await phone.press(new RegExp(translate('transfer.counts.laps', { count: 3 })))
  await capture(phone, 'import-done')
  await phone.press(translate('common.done'))
  await phone.press(translate('track.importLaps'))
  await capture(phone, 'import-laps-earlier')

  const rows = Array.from({ length: 200_000 }, (_, index): RaceChronoRow => [index / 20, 1])
  const session = await phone.page.context().newCDPSession(phone.page)
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 })
  await chooseFile(phone, 'endurance.csv', createRaceChronoCsv(rows))
  await capture(phone, 'import-reading')
})

captureScreens('service import', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  const { translate } = phone
  await phone.openTab('Service')
  await phone.press(new RegExp(translate('service.importFromApp')))
  await chooseFile(phone, 'history.xlsx', 'PK\x03\x04')
  await capture(phone, 'import-service-refused')

  await chooseFile(phone, 'golf-maintenance.csv', SERVICE_CSV)
  await capture(phone, 'import-service-questions')
  await phone.openPicker(translate('transfer.import.questions.dateOrder'))
  await capture(phone, 'import-service-date-order')
  await phone.select(new RegExp(translate('transfer.import.questions.dateOrders.dayFirst')))
  await phone.pickOption(
    translate('transfer.import.questions.distanceUnit'),
    new RegExp(translate('transfer.import.questions.distanceUnits.km')),
  )
  await scrollDown(phone)
  await capture(phone, 'import-service-selection')
})
