import { del, get, set } from 'idb-keyval'

import type { FileStorage } from '@/platform/types'

const readBlob = async (fileName: string): Promise<Blob> => {
  const blob = await get<Blob>(fileName)
  if (!blob) {
    throw new Error(`fileName=${fileName} is not in IndexedDB`)
  }
  return blob
}

const createObjectUrl = async (fileName: string) => URL.createObjectURL(await readBlob(fileName))

export const writeBlob = (fileName: string, blob: Blob): Promise<void> => set(fileName, blob)

/** Keeps the files in IndexedDB. */
export const fileStorageStandIn: FileStorage = {
  getUri: createObjectUrl,
  exists: async (fileName) => (await get(fileName)) !== undefined,
  remove: del,
  download: async (url, headers, fileName) => {
    const response = await fetch(url, { headers })
    if (!response.ok) {
      throw new Error(`download of url=${url} returned status=${response.status}`)
    }
    await writeBlob(fileName, await response.blob())
  },
  createUploadPart: readBlob,
  readAsDataUri: async (fileName) => {
    const reader = new FileReader()
    reader.readAsDataURL(await readBlob(fileName))
    return new Promise((resolve) => (reader.onload = () => resolve(String(reader.result))))
  },
  openExternally: async (fileName) => void window.open(await createObjectUrl(fileName)),
}
