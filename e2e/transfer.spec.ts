import { readFile } from 'node:fs/promises'

import type { VehicleHistory } from '@/exporters/types'
import { createLargeHistory } from '@test/exportFixtures'
import { createRaceChronoCsv } from '@test/importFixtures'
import { createBuildPart, createServiceEntry, createVehicle } from '@test/recordFactories'

import { expect, test } from './support/fixtures'
import type { Phone } from './support/Phone'
import { createCsvFile, listHistoryRecords } from './support/transferFixtures'

const downloadExport = async (phone: Phone, buttonName: string | RegExp) => {
  const downloadEvent = phone.page.waitForEvent('download')
  await phone.press(buttonName)
  const file = await downloadEvent
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') }
}

const openExport = async (phone: Phone) => {
  await phone.press(/Golf R/)
  await phone.press(new RegExp(phone.translate('garage.exportPdf')))
  await phone.page.getByTestId('sheet-preview').waitFor()
}

/** Prints the document that the app hands to the printer. */
const printBuildSheet = async (phone: Phone) => {
  await openExport(phone)
  const { name, text } = await downloadExport(
    phone,
    new RegExp(`${phone.translate('transfer.export.sharePdf')}$`),
  )
  const page = await phone.page.context().newPage()
  await page.setContent(text)
  await page.evaluate('document.fonts.ready')
  const pdf = await page.pdf({ format: 'Letter' })
  return { name, page, pdfPageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length }
}

const HISTORY: VehicleHistory = {
  vehicle: createVehicle(),
  parts: [
    createBuildPart({
      name: 'Carbon intake',
      state: 'installed',
      powerDeltaKw: 15,
      attributeDeltas: { airflow: 12 },
    }),
  ],
  serviceEntries: [createServiceEntry({ costCents: 48_995, notes: 'Été, "OEM"\n=filtre' })],
  laps: [],
  customTracks: [],
}

test('acceptance check 12: the PDF has the vehicle, scores, parts and service history', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: listHistoryRecords(HISTORY) })

  const { name, page, pdfPageCount } = await printBuildSheet(phone)

  expect(name).toContain('2019 Volkswagen Golf R - Build sheet.pdf')
  expect(pdfPageCount).toBe(1)
  await expect(page.locator('.hero')).toContainText(/Golf R\s+Power\s+215kW/)
  await expect(page.locator('.score').first()).toContainText(/54\s+Engine/)
  await expect(page.getByRole('row', { name: /Carbon intake/ })).toBeVisible()
  await expect(page.getByRole('row', { name: /Oil change.*\$489\.95/ })).toBeVisible()
  expect(await page.evaluate("[...document.fonts].some((font) => font.status === 'loaded')")).toBe(
    true,
  )
})

test('no page of a long French sheet overflows its paper', async ({ launchPhone }) => {
  const phone = await launchPhone({
    settings: { locale: 'fr' },
    records: listHistoryRecords(createLargeHistory()),
  })

  const { page, pdfPageCount } = await printBuildSheet(phone)

  await expect(page.locator('.page')).toHaveCount(pdfPageCount ?? 0)
})

test('an exported service history imports into another garage once', async ({ launchPhone }) => {
  const firstPhone = await launchPhone({ records: listHistoryRecords(HISTORY) })
  await openExport(firstPhone)
  const { name, text } = await downloadExport(firstPhone, /Service history/)
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: createVehicle() }] })
  await phone.openTab('Service')

  await phone.press(/Import from another app/)
  await phone.pickFile(/Choose a file/, createCsvFile(name, text))
  await phone.press('Import 1 service entry')
  await phone.press('Done')
  await expect(phone.getByText('$489.95').last()).toBeVisible()
  await phone.press('Import from another app')
  await phone.pickFile(/Choose a file/, createCsvFile(name, text))

  await expect(phone.getByText('Already in your log')).toBeVisible()
  await expect(phone.getButton('Import')).toBeDisabled()
})

test('a lap timer import adds only the complete lap, and can be undone', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: createVehicle() }] })
  const csv = createRaceChronoCsv([
    [0, ''],
    [10, 1],
    [115.2, 2],
    [170, 2],
  ])
  await phone.openTab('Track')

  await phone.press(/Import from a lap timer/)
  await phone.pickFile(/Choose a file/, createCsvFile('session.csv', csv))
  await phone.press('Import 1 lap')
  await phone.press('Done')
  await expect(phone.getByText('1:45.200').first()).toBeVisible()
  await phone.press('Import laps')
  await phone.press('Undo import, 1 lap')
  await phone.goBack()

  await expect(phone.getButton(/Import from a lap timer/)).toBeVisible()
})
