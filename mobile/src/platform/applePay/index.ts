export { nativeApplePay } from '@/platform/applePay/nativeApplePay'
export type * from '@/platform/applePay/types'
