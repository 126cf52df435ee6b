import { MAX_ATTACHMENT_BYTES } from '@/domain/limits'
import type { Pickers, PickResult } from '@/platform/types'
import { createRecordId } from '@/utils/ids'
import { writeBlob } from '@dev/standIns/files'

const CHUNK_BYTES = 256 * 1024

const chooseFile = (accept: string): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept })
    input.onchange = () => resolve(input.files?.[0] ?? null)
    input.oncancel = () => resolve(null)
    input.click()
  })

const convertToJpeg = async (file: File): Promise<Blob> => {
  const bitmap = await createImageBitmap(file)
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })
}

const pickAttachment = async (accept: string): Promise<PickResult> => {
  const file = await chooseFile(accept)
  if (!file) {
    return { status: 'cancelled' }
  }
  const isPdf = file.type === 'application/pdf'
  const blob = isPdf ? file : await convertToJpeg(file)
  if (blob.size > MAX_ATTACHMENT_BYTES) {
    return { status: 'tooLarge' }
  }
  const fileName = `${createRecordId()}.${isPdf ? 'pdf' : 'jpg'}`
  await writeBlob(fileName, blob)
  return { status: 'picked', fileName }
}

async function* readFileChunks(file: File): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    yield new Uint8Array(await file.slice(offset, offset + CHUNK_BYTES).arrayBuffer())
  }
}

/** Every picker is the browser's file dialog. The camera behaves as if permission were denied. */
export const pickersStandIn: Pickers = {
  pickPhoto: async (source) =>
    source === 'camera' ? { status: 'permissionDenied' } : pickAttachment('image/*'),
  pickDocument: ({ allowsPdf }) =>
    pickAttachment(allowsPdf ? 'image/*,application/pdf' : 'image/*'),
  recoverPendingPhoto: async () => ({ status: 'cancelled' }),
  pickImportFile: async () => {
    const file = await chooseFile('')
    return file && { name: file.name, sizeBytes: file.size, readChunks: () => readFileChunks(file) }
  },
}
