import { env } from '@/config/env'
import { nativeApplePay } from '@/platform/applePay'
import { createCrashReporter } from '@/platform/crashReporter'
import { nativeFileStorage } from '@/platform/files'
import { nativeHaptics } from '@/platform/haptics'
import NativeDatePicker from '@/platform/NativeDatePicker'
import { systemNetwork } from '@/platform/network'
import { nativePickers } from '@/platform/pickers'
import { nativePrinter } from '@/platform/printer'
import { nativeTokenStorage } from '@/platform/tokenStorage'
import type { Platform } from '@/platform/types'

export const nativePlatform: Platform = {
  network: systemNetwork,
  tokenStorage: nativeTokenStorage,
  files: nativeFileStorage,
  pickers: nativePickers,
  DatePicker: NativeDatePicker,
  printer: nativePrinter,
  applePay: nativeApplePay,
  haptics: nativeHaptics,
  crashReporter: createCrashReporter(env.sentryDsn),
}
