import type { ApplePay } from '@/platform/applePay/types'

/** Android's value. iOS resolves nativeApplePay.ios.ts, the only importer of the library. */
export const nativeApplePay: ApplePay | null = null
