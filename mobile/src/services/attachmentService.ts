import type { AxiosInstance } from 'axios'

import type { FileStorage } from '@/platform/types'

// A 10 MB file does not fit in the default timeout on a slow uplink.
const UPLOAD_TIMEOUT_MS = 180_000

const getAttachmentPath = (fileName: string): string =>
  `/attachments/${encodeURIComponent(fileName)}`

export const uploadAttachment = async (
  client: AxiosInstance,
  files: FileStorage,
  upload: { fileName: string; dataEpoch: number | null; signal: AbortSignal },
): Promise<void> => {
  const form = new FormData()
  form.append('file', await files.createUploadPart(upload.fileName))
  await client.put(getAttachmentPath(upload.fileName), form, {
    params: { dataEpoch: upload.dataEpoch ?? undefined },
    timeout: UPLOAD_TIMEOUT_MS,
    signal: upload.signal,
  })
}

export const downloadAttachment = (
  client: AxiosInstance,
  files: FileStorage,
  { fileName, accessToken }: { fileName: string; accessToken: string },
): Promise<void> =>
  files.download(
    client.getUri({ url: getAttachmentPath(fileName) }),
    { Authorization: `Bearer ${accessToken}` },
    fileName,
  )
