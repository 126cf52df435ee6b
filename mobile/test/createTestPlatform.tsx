import { TextInput } from 'react-native'

import type { DatePickerProps, Network, Platform } from '@/platform/types'
import { createApplePayMock } from '@test/createApplePayMock'

const DatePickerMock = ({ onSelect }: DatePickerProps) => (
  <TextInput testID="date-input" onChangeText={onSelect} />
)

const cancelPicker = async () => ({ status: 'cancelled' as const })

/** Every function is a Jest mock. Pickers are cancelled, and every file exists. */
export const createTestPlatform = (network: Network): Platform => {
  let keychainValue: string | null = null

  return {
    network,
    tokenStorage: {
      read: jest.fn(async () => keychainValue),
      write: jest.fn(async (text) => void (keychainValue = text)),
      clear: jest.fn(async () => void (keychainValue = null)),
    },
    files: {
      getUri: jest.fn(async (fileName) => `file:///${fileName}`),
      exists: jest.fn(async () => true),
      remove: jest.fn(async () => undefined),
      download: jest.fn(async () => undefined),
      createUploadPart: jest.fn(async (fileName) => new Blob([fileName])),
      readAsDataUri: jest.fn(async (fileName) => `data:image/jpeg;base64,${btoa(fileName)}`),
      openExternally: jest.fn(async () => undefined),
    },
    pickers: {
      pickPhoto: jest.fn(cancelPicker),
      pickDocument: jest.fn(cancelPicker),
      recoverPendingPhoto: jest.fn(cancelPicker),
      pickImportFile: jest.fn(async () => null),
    },
    DatePicker: DatePickerMock,
    printer: {
      loadFonts: jest.fn(async () => []),
      sharePdf: jest.fn(async () => undefined),
      shareCsv: jest.fn(async () => undefined),
    },
    applePay: createApplePayMock(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  }
}
