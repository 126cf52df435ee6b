import type { BuildSheet } from '@/exporters/buildSheet/types'

/** The whole document is one string, which a phone must hold several times over while printing. */
export const MAX_BILL_DATA_LENGTH = 24_000_000

export interface SheetImages {
  /** Null when the sheet shows the illustration. */
  photoDataUri: string | null
  bills: { caption: string; dataUri: string }[]
  /** Images that could not be read, and the oldest bills beyond MAX_BILL_DATA_LENGTH. */
  omittedCount: number
}

export const loadSheetImages = async (
  { vehicle, bills }: BuildSheet,
  readDataUri: (fileName: string) => Promise<string>,
): Promise<SheetImages> => {
  const readIfAvailable = (fileName: string) => readDataUri(fileName).catch(() => null)
  const photoDataUri = vehicle.photoUri ? await readIfAvailable(vehicle.photoUri) : null

  const loadedBills: SheetImages['bills'] = []
  let dataLength = 0
  for (const { fileName, caption } of bills) {
    const dataUri = await readIfAvailable(fileName)
    if (dataUri === null) continue
    dataLength += dataUri.length
    if (dataLength > MAX_BILL_DATA_LENGTH) break
    loadedBills.push({ caption, dataUri })
  }

  const omittedPhotoCount = vehicle.photoUri && !photoDataUri ? 1 : 0
  return {
    photoDataUri,
    bills: loadedBills,
    omittedCount: bills.length - loadedBills.length + omittedPhotoCount,
  }
}
