import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'

import { nativeFileStorage } from '@/platform/files'
import { nativePickers } from '@/platform/pickers'

interface ImageSize {
  width: number
  height: number
}

const MEGABYTE = 1024 * 1024
const PHOTO_SIZE: ImageSize = { width: 4284, height: 5712 }

/** File sizes in bytes by URI. */
const mockFiles = new Map<string, number>()
const mockPaths = { document: 'container-1/documents', cache: 'container-1/cache' }
/** The photo encodes to 11 MB at its full size. */
const mockJpegBytesPerPixel = (11 * MEGABYTE) / (PHOTO_SIZE.width * PHOTO_SIZE.height)
const mockPhotoSize = PHOTO_SIZE

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({}))
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string
    constructor(...segments: (string | { uri: string })[]) {
      this.uri = segments.map((item) => (typeof item === 'string' ? item : item.uri)).join('/')
    }
    get exists() {
      return mockFiles.has(this.uri)
    }
    get size() {
      return mockFiles.get(this.uri) ?? 0
    }
    create() {}
    move(destination: { uri: string }) {
      mockFiles.set(destination.uri, this.size)
      mockFiles.delete(this.uri)
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths
    },
  }
})

jest.mock('expo-image-manipulator', () => {
  const createContext = (size: ImageSize) => ({
    resize: ({ width }: ImageSize) =>
      createContext({ width, height: Math.round((size.height * width) / size.width) }),
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }: { format: string }) => {
        const uri = `${mockPaths.cache}/converted.${format}`
        mockFiles.set(uri, size.width * size.height * mockJpegBytesPerPixel)
        return { uri }
      },
    }),
  })
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => createContext(mockPhotoSize) },
  }
})

const pickDocument = async (name: string, mimeType: string, sizeBytes: number) => {
  const uri = `${mockPaths.cache}/${name}`
  mockFiles.set(uri, sizeBytes)
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, mimeType, lastModified: 0 }] })
  const result = await nativePickers.pickDocument({ allowsPdf: true })
  return { status: result.status, fileName: result.status === 'picked' ? result.fileName : '' }
}

/** Moves the documents to a new container and clears the cache, as an iOS update can. */
const replaceContainer = () => {
  const documents = [...mockFiles].filter(([uri]) => uri.startsWith(mockPaths.document))
  const newDirectory = 'container-2/documents'
  mockFiles.clear()
  documents.forEach(([uri, size]) =>
    mockFiles.set(uri.replace(mockPaths.document, newDirectory), size),
  )
  mockPaths.document = newDirectory
}

test('a 3 MB HEIC that converts to 11 MB is stored as a downscaled JPEG', async () => {
  const { fileName } = await pickDocument('bill.heic', 'image/heic', 3 * MEGABYTE)

  expect(fileName).toMatch(/^[\w-]+\.jpg$/)
  expect(mockFiles.get(await nativeFileStorage.getUri(fileName))).toBeLessThan(3 * MEGABYTE)
})

test('the size of an image is checked after its conversion', async () => {
  expect((await pickDocument('bill.png', 'image/png', 25 * MEGABYTE)).status).toBe('picked')
})

test.each([
  [10 * MEGABYTE, 'picked'],
  [10 * MEGABYTE + 1, 'tooLarge'],
])('a PDF of %d bytes has the status %s', async (sizeBytes, expectedStatus) => {
  expect((await pickDocument('bill.pdf', 'application/pdf', sizeBytes)).status).toBe(expectedStatus)
})

test('a bill is found after the container path changes and the cache is cleared', async () => {
  const { fileName } = await pickDocument('bill.pdf', 'application/pdf', MEGABYTE)

  replaceContainer()

  expect(await nativeFileStorage.exists(fileName)).toBe(true)
})

test('a denied permission does not open the camera', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse)

  expect(await nativePickers.pickPhoto('camera')).toEqual({ status: 'permissionDenied' })
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})
