import { systemNetwork } from '@/platform/network'
import type { Platform } from '@/platform/types'
import { applePayStandIn } from '@dev/standIns/applePay'
import DatePickerStandIn from '@dev/standIns/DatePickerStandIn'
import { fileStorageStandIn } from '@dev/standIns/files'
import { pickersStandIn } from '@dev/standIns/pickers'
import { printerStandIn } from '@dev/standIns/printer'

const TOKEN_KEY = 'keychain'

export const browserPlatform: Platform = {
  network: systemNetwork,
  tokenStorage: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (text) => localStorage.setItem(TOKEN_KEY, text),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: fileStorageStandIn,
  pickers: pickersStandIn,
  DatePicker: DatePickerStandIn,
  printer: printerStandIn,
  applePay: applePayStandIn,
  haptics: { playImpact: () => undefined, playSuccess: () => undefined },
  crashReporter: { reportError: (error, context) => console.warn('Crash report', error, context) },
}
