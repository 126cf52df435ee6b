import { screen } from '@testing-library/react-native'

import type { PickResult } from '@/platform/types'
import { openServiceTab } from '@test/openServiceTab'
import { press, readStoredRecords } from '@test/renderApp'

const PICKED_PDF: PickResult = { status: 'picked', fileName: 'bill.pdf' }

const openAttachmentSheet = async () => {
  const { platform } = await openServiceTab()
  await press('Add an entry')
  await press('Attach the bill')
  return jest.mocked(platform)
}

test('a denied camera permission offers the file picker', async () => {
  const { pickers } = await openAttachmentSheet()
  pickers.pickPhoto.mockResolvedValue({ status: 'permissionDenied' })
  pickers.pickDocument.mockResolvedValue(PICKED_PDF)

  await press('Take a photo')
  await press('Choose a file')
  await press('Save')

  expect(await readStoredRecords('serviceEntry')).toMatchObject([{ attachmentUri: 'bill.pdf' }])
})

test('a file over 10 MB is refused with its cause', async () => {
  const { pickers } = await openAttachmentSheet()
  pickers.pickDocument.mockResolvedValue({ status: 'tooLarge' })

  await press('Choose a file')

  expect(screen.getByText('This file is over 10 MB. Choose a smaller one.')).toBeOnTheScreen()
})

test('the file of a discarded entry is removed', async () => {
  const { pickers, files } = await openAttachmentSheet()
  pickers.pickDocument.mockResolvedValue(PICKED_PDF)
  await press('Choose a file')

  await press('Back')
  await press('Discard')

  expect(files.remove).toHaveBeenCalledWith('bill.pdf')
})

test('a saved PDF opens in the system viewer', async () => {
  const { platform } = await openServiceTab({ entries: [{ attachmentUri: 'bill.pdf' }] })
  await press(/bill attached$/)

  await press(/^PDF of the bill/)

  expect(platform.files.openExternally).toHaveBeenCalledWith('bill.pdf')
})

test('a bill that is not on the phone says so', async () => {
  const { platform } = await openServiceTab({ entries: [{ attachmentUri: 'bill.jpg' }] })
  jest.mocked(platform.files.exists).mockResolvedValue(false)

  await press(/bill attached$/)

  expect(await screen.findByText(/^The bill is not on this phone yet/)).toBeOnTheScreen()
})
