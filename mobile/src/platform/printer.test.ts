import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { nativePrinter } from '@/platform/printer'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '')

test('the printed PDF is shared under the given name', async () => {
  const printedFile = new File(Paths.cache, 'random.pdf')
  printedFile.write('%PDF')
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 })

  await nativePrinter.sharePdf('<html></html>', 'Golf.pdf')

  expect(getSharedFile().name).toBe('Golf.pdf')
  expect(await getSharedFile().text()).toBe('%PDF')
})

test('a second export replaces the file of the first', async () => {
  await nativePrinter.shareCsv('first', 'Golf.csv')

  await nativePrinter.shareCsv('second', 'Golf.csv')

  expect(await getSharedFile().text()).toBe('second')
})
