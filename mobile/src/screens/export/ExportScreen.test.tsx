import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { createBuildPart, createServiceEntry, createVehicle } from '@test/recordFactories'
import { press, renderApp, type RenderedApp } from '@test/renderApp'

const VIN = 'WVWVF7AU4JW000001'

const openExport = async () => {
  const app = await renderApp({
    records: [
      { type: 'vehicle', record: createVehicle({ vin: VIN }) },
      { type: 'buildPart', record: createBuildPart({ name: 'Carbon intake', state: 'installed' }) },
      { type: 'serviceEntry', record: createServiceEntry({ attachmentUri: 'bill.jpg' }) },
    ],
  })
  await press(/Golf R/)
  await press(/Export PDF/)
  await screen.findByTestId('sheet-preview')
  return app
}

const toggleSwitch = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('switch', { name })))

const exportPdf = async ({ platform }: RenderedApp) => {
  await press(/Export PDF$/)
  await waitFor(() => expect(platform.printer.sharePdf).toHaveBeenCalledTimes(1))
  const [html, fileName] = jest.mocked(platform.printer.sharePdf).mock.calls[0] ?? []
  return { html, fileName }
}

test('acceptance check 12: Export PDF shares the build sheet, even offline', async () => {
  const app = await openExport()
  await app.setOnline(false)

  const { html, fileName } = await exportPdf(app)

  expect(fileName).toBe('2019 Volkswagen Golf R - Build sheet.pdf')
  expect(html).toMatch(/Golf R[^]*System scores[^]*Carbon intake[^]*Oil change/)
})

test('the VIN switch applies to the preview and to the PDF', async () => {
  const app = await openExport()
  const preview = within(screen.getByTestId('sheet-preview'))
  expect(preview.getByText(VIN)).toBeOnTheScreen()

  await toggleSwitch('VIN')

  expect(preview.queryByText(VIN)).toBeNull()
  expect((await exportPdf(app)).html).not.toContain(VIN)
})

test('a bill photo that cannot be read is not left out silently', async () => {
  const { platform } = await openExport()
  jest.mocked(platform.files.readAsDataUri).mockRejectedValue(new Error('missing'))
  await toggleSwitch('Bill photos')

  await press(/Export PDF$/)

  expect(await screen.findByText('Leave out 1 photo?')).toBeOnTheScreen()
  expect(platform.printer.sharePdf).not.toHaveBeenCalled()
})

test('a failed print shows a message', async () => {
  const { platform } = await openExport()
  jest.mocked(platform.printer.sharePdf).mockRejectedValue(new Error('disk full'))

  await press(/Export PDF$/)

  expect(await screen.findByText(/could not be created/)).toBeOnTheScreen()
})
