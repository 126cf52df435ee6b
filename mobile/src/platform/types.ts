import type { AxiosAdapter } from 'axios'
import type { ComponentType } from 'react'

import type { CalendarDate } from '@/domain/calendarDate'

export interface TokenStorage {
  read: () => Promise<string | null>
  write: (text: string) => Promise<void>
  clear: () => Promise<void>
}

/** Photos and bills in permanent storage, addressed by a relative name such as `V1StGXR8.jpg`. */
export interface FileStorage {
  getUri: (fileName: string) => Promise<string>
  exists: (fileName: string) => Promise<boolean>
  /** Does nothing when the file is missing. */
  remove: (fileName: string) => Promise<void>
  /** Rejects on a non-2xx response and leaves no partial file. */
  download: (url: string, headers: Record<string, string>, fileName: string) => Promise<void>
  /** Returns the value to append to a FormData. */
  createUploadPart: (fileName: string) => Promise<Blob>
  readAsDataUri: (fileName: string) => Promise<string>
  /** Hands the file to the system's viewer or share sheet. */
  openExternally: (fileName: string) => Promise<void>
}

/** `picked` means that the file is already in FileStorage, and that an image is a small JPEG. */
export type PickResult =
  { status: 'picked'; fileName: string } | { status: 'cancelled' | 'permissionDenied' | 'tooLarge' }

export interface ImportFile {
  name: string
  sizeBytes: number
  /** Each call reads the file from its start. */
  readChunks: () => AsyncIterable<Uint8Array>
}

export interface Pickers {
  pickPhoto: (source: 'camera' | 'library') => Promise<PickResult>
  pickDocument: (options: { allowsPdf: boolean }) => Promise<PickResult>
  /** Returns the photo that was taken while Android ended the app to free memory, if any. */
  recoverPendingPhoto: () => Promise<PickResult>
  pickImportFile: () => Promise<ImportFile | null>
}

export interface DatePickerProps {
  value: CalendarDate
  minimumDate?: CalendarDate
  maximumDate?: CalendarDate
  onSelect: (date: CalendarDate) => void
  onDismiss: () => void
}

export interface PrintFont {
  family: string
  dataUri: string
}

export interface Printer {
  /** Returns the app's fonts as data URIs, because the iOS print view loads no local URL. */
  loadFonts: () => Promise<PrintFont[]>
  /** Prints `html` on Letter paper without margins, and opens the share sheet. */
  sharePdf: (html: string, fileName: string) => Promise<void>
  shareCsv: (text: string, fileName: string) => Promise<void>
}

export interface ApplePayLine {
  label: string
  amountCents: number
}

export interface ApplePayRequest {
  lines: ApplePayLine[]
  /** The sheet displays "Pay <label>", so the label is the merchant's name. */
  total: ApplePayLine
}

export interface ApplePayAuthorization {
  /** The serialized PKPaymentToken. It is sent to the API once, and never stored or logged. */
  token: string
  /** Displays the result and dismisses the sheet, which stays open until this is called. */
  completePayment: (isSuccessful: boolean) => Promise<void>
}

export interface ApplePay {
  isAvailable: () => Promise<boolean>
  /** Presents the sheet. Resolves to null when the user cancels it. */
  requestPayment: (request: ApplePayRequest) => Promise<ApplePayAuthorization | null>
}

export interface Haptics {
  playImpact: () => void
  playSuccess: () => void
}

export interface CrashReporter {
  reportError: (error: unknown, context?: Record<string, string | number>) => void
}

export interface WebSocketLike {
  send(text: string): void
  close(): void
  addEventListener(
    type: 'open' | 'message' | 'close',
    listener: (event: { data?: unknown }) => void,
  ): void
}

export interface Network {
  /** Undefined selects the default adapter of axios. */
  httpAdapter?: AxiosAdapter
  openSocket: (url: string) => WebSocketLike
}

/** What only a phone can run. The browser preview and Jest pass stand-ins. */
export interface Platform {
  network: Network
  tokenStorage: TokenStorage
  files: FileStorage
  pickers: Pickers
  /** A modal calendar that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>
  printer: Printer
  /** Null on Android. */
  applePay: ApplePay | null
  haptics: Haptics
  crashReporter: CrashReporter
}
