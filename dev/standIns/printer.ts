import { Asset } from 'expo-asset'

import type { Printer } from '@/platform/types'
import { FONT_ASSETS } from '@/theme/fonts'

const fetchDataUri = async (url: string): Promise<string> => {
  const blob = await (await fetch(url)).blob()
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result))
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

const downloadText = (text: string, fileName: string, type: string) => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type }))
  link.download = fileName
  link.click()
}

/** A page cannot make a PDF, so this downloads the HTML that the phone would print. */
export const printerStandIn: Printer = {
  loadFonts: () =>
    Promise.all(
      Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => ({
        family,
        dataUri: await fetchDataUri(Asset.fromModule(assetModule).uri),
      })),
    ),
  sharePdf: async (html, fileName) => downloadText(html, `${fileName}.html`, 'text/html'),
  shareCsv: async (text, fileName) => downloadText(text, fileName, 'text/csv'),
}
