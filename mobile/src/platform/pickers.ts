import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { MAX_ATTACHMENT_BYTES } from '@/domain/limits'
import { moveToFileStorage } from '@/platform/files'
import type { Pickers, PickResult } from '@/platform/types'
import { createRecordId } from '@/utils/ids'

const MAX_IMAGE_EDGE_PIXELS = 2400
const JPEG_QUALITY = 0.8
const CHUNK_BYTES = 256 * 1024
const PDF_MIME_TYPE = 'application/pdf'

const storeFile = async (uri: string, extension: 'jpg' | 'pdf'): Promise<PickResult> => {
  const file = new File(uri)
  if (file.size > MAX_ATTACHMENT_BYTES) {
    return { status: 'tooLarge' }
  }
  const fileName = `${createRecordId()}.${extension}`
  await moveToFileStorage(file, fileName)
  return { status: 'picked', fileName }
}

/** Converts to a downscaled JPEG first, because Android cannot show every HEIC file. */
const storeImage = async (uri: string): Promise<PickResult> => {
  const original = await ImageManipulator.manipulate(uri).renderAsync()
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(original.width, original.height))
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync()
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  return storeFile(jpeg.uri, 'jpg')
}

const storePickedImage = async (result: ImagePicker.ImagePickerResult): Promise<PickResult> => {
  const asset = result.assets?.[0]
  return asset ? storeImage(asset.uri) : { status: 'cancelled' }
}

async function* readFileChunks(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly)
  try {
    for (let offset = 0, size = file.size; offset < size; offset += CHUNK_BYTES) {
      yield handle.readBytes(Math.min(CHUNK_BYTES, size - offset))
    }
  } finally {
    handle.close()
  }
}

export const nativePickers: Pickers = {
  pickPhoto: async (source) => {
    // The system's library picker needs no permission.
    if (source === 'library') {
      return storePickedImage(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }))
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync()
    return permission.granted
      ? storePickedImage(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }))
      : { status: 'permissionDenied' }
  },

  pickDocument: async ({ allowsPdf }) => {
    const result = await getDocumentAsync({
      type: allowsPdf ? ['image/*', PDF_MIME_TYPE] : 'image/*',
    })
    const asset = result.assets?.[0]
    if (!asset) {
      return { status: 'cancelled' }
    }
    return asset.mimeType === PDF_MIME_TYPE ? storeFile(asset.uri, 'pdf') : storeImage(asset.uri)
  },

  recoverPendingPhoto: async () => {
    const result = await ImagePicker.getPendingResultAsync()
    return result && 'assets' in result ? storePickedImage(result) : { status: 'cancelled' }
  },

  pickImportFile: async () => {
    const asset = (await getDocumentAsync()).assets?.[0]
    if (!asset) {
      return null
    }
    const file = new File(asset.uri)
    return { name: asset.name, sizeBytes: file.size, readChunks: () => readFileChunks(file) }
  },
}
