import type { ApplePay } from '@/platform/types'

/** Android's value. iOS resolves applePay.ios.ts, the only importer of the library. */
export const nativeApplePay: ApplePay | null = null
