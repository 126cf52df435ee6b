import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileStorage } from '@/platform/types'
import { createRecordId } from '@/utils/ids'

const getMimeType = (fileName: string): string =>
  fileName.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg'

// The iOS container path changes between app updates, so no absolute path is stored.
const getDirectory = () => new Directory(Paths.document, 'attachments')

const getFile = (fileName: string) => new File(getDirectory(), fileName)

export const moveToFileStorage = async (source: File, fileName: string): Promise<void> => {
  getDirectory().create({ idempotent: true })
  await source.move(getFile(fileName), { overwrite: true })
}

export const nativeFileStorage: FileStorage = {
  getUri: async (fileName) => getFile(fileName).uri,
  exists: async (fileName) => getFile(fileName).exists,
  remove: async (fileName) => {
    const file = getFile(fileName)
    if (file.exists) {
      file.delete()
    }
  },
  download: async (url, headers, fileName) => {
    // Android streams into the destination, which would leave a partial file after a failure.
    const temporaryFile = new File(Paths.cache, createRecordId())
    await moveToFileStorage(await File.downloadFileAsync(url, temporaryFile, { headers }), fileName)
  },
  createUploadPart: async (fileName) => {
    const part = { uri: getFile(fileName).uri, name: fileName, type: getMimeType(fileName) }
    // React Native's FormData takes this object where the DOM type declares a Blob.
    return part as unknown as Blob
  },
  readAsDataUri: async (fileName) =>
    `data:${getMimeType(fileName)};base64,${await getFile(fileName).base64()}`,
  openExternally: (fileName) =>
    shareAsync(getFile(fileName).uri, { mimeType: getMimeType(fileName) }),
}
