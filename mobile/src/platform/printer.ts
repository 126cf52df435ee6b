import { Asset } from 'expo-asset'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import type { Printer } from '@/platform/types'
import { FONT_ASSETS } from '@/theme/fonts'

const LETTER_PAGE_POINTS = { width: 612, height: 792 }

/** The file outlives the share sheet, because Android apps read it after the sheet closes. */
const createExportFile = (fileName: string): File => {
  const directory = new Directory(Paths.cache, 'exports')
  directory.create({ idempotent: true })
  const file = new File(directory, fileName)
  if (file.exists) file.delete()
  return file
}

export const nativePrinter: Printer = {
  loadFonts: () =>
    Promise.all(
      Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => {
        const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync()
        const base64 = await new File(localUri ?? uri).base64()
        return { family, dataUri: `data:font/ttf;base64,${base64}` }
      }),
    ),

  sharePdf: async (html, fileName) => {
    // Without textZoom, Android applies the phone's text size and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...LETTER_PAGE_POINTS, textZoom: 100 })
    const file = createExportFile(fileName)
    await new File(uri).move(file)
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },

  shareCsv: async (text, fileName) => {
    const file = createExportFile(fileName)
    file.create()
    file.write(text)
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    })
  },
}
